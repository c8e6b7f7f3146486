// Paints a ball script as a filmed athlete, well enough for the real models to find the person and the ball.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { Readable } from 'node:stream';
import { mean, range } from 'd3-array';
import type { Point } from '@/analysis/contract';
import type { Size } from '@/analysis/frames/types';
import { clamp, lerp, squareAround } from '@/analysis/maths/geometry';
import type { BallScript } from './ballScript';
import { Canvas, type Colour, type Painting, steadyTimes } from './paintedClip';

const BALL_RADIUS = 0.115;
const SKIN: Colour = [190, 135, 100];
const DARK: Colour = [28, 24, 24];
/** Within a frame, as a phone's shutter indoors smears the ball. */
const EXPOSURES_SEC = [-0.004, 0, 0.004];

/** The ball is the colour of a look-alike in both: skin and floor in one, shoes and socks in the other. */
const LOOKS = {
  basketball: { wall: [150, 170, 190], floor: [205, 165, 115], shirt: [35, 70, 160], ball: [205, 95, 35] },
  football: { wall: [120, 165, 215], floor: [75, 125, 60], shirt: [185, 35, 45], ball: [238, 238, 232] },
} as const;

export type Sport = keyof typeof LOOKS;

const shaded = ([red, green, blue]: Colour, light: number): Colour => [
  red * light,
  green * light,
  blue * light,
];

/** Draws in metres, up from the floor and across from the athlete's middle. */
class Pen {
  constructor(
    private readonly canvas: Canvas,
    private readonly origin: Point,
    private readonly scale: number,
  ) {}

  private at({ x, y }: Point): Point {
    return { x: this.origin.x + x * this.scale, y: this.origin.y - y * this.scale };
  }

  /** A lit core on a darker outline reads as round. */
  limb(from: Point, to: Point, radius: number, colour: Colour): void {
    this.canvas.capsule(this.at(from), this.at(to), radius * this.scale, shaded(colour, 0.8));
    this.canvas.capsule(this.at(from), this.at(to), 0.7 * radius * this.scale, colour);
  }

  disc(centre: Point, radius: number, colour: Colour, opacity = 1, flatness = 1): void {
    const [{ x, y }, size] = [this.at(centre), radius * this.scale];
    const coverage = (px: number, py: number) =>
      opacity * clamp(size + 0.5 - Math.sqrt((px - x) ** 2 + ((py - y) * flatness) ** 2), 0, 1);
    this.canvas.cover(squareAround({ x, y }, 2 * size), colour, coverage);
  }
}

interface Posture {
  /** In metres that the hips are lowered. */
  crouch: number;
  /** Each to the left of the picture, then to the right. */
  hands: Point[];
  feet: Point[];
}

function paintPerson(pen: Pen, shirt: Colour, { crouch, hands, feet }: Posture): void {
  const [hipY, shoulderY] = [0.92 - crouch, 1.42 - 1.3 * crouch];
  [-1, 1].forEach((side, i) => {
    const hip = { x: 0.09 * side, y: hipY };
    const ankle = { x: feet[i].x, y: feet[i].y + 0.09 };
    const knee = { x: (hip.x + ankle.x) / 2 + side * (0.02 + 0.3 * crouch), y: (hip.y + ankle.y) / 2 };
    pen.limb(knee, ankle, 0.052, SKIN);
    pen.limb(hip, knee, 0.068, SKIN);
    pen.limb(hip, { x: lerp(hip.x, knee.x, 0.6), y: lerp(hip.y, knee.y, 0.6) }, 0.088, DARK);
    pen.limb(ankle, { x: ankle.x + 0.06 * side, y: feet[i].y + 0.04 }, 0.045, [240, 240, 240]);
  });
  pen.limb({ x: 0, y: shoulderY }, { x: 0, y: shoulderY + 0.15 }, 0.05, SKIN);
  pen.limb({ x: 0, y: hipY + 0.14 }, { x: 0, y: shoulderY - 0.13 }, 0.17, shirt);
  const faceY = shoulderY + 0.21;
  pen.disc({ x: 0, y: faceY + 0.035 }, 0.095, DARK);
  pen.limb({ x: 0, y: faceY - 0.03 }, { x: 0, y: faceY }, 0.075, SKIN);
  pen.disc({ x: 0, y: faceY - 0.055 }, 0.025, [120, 55, 50], 1, 3);
  [-1, 1].forEach((side, i) => {
    const shoulder = { x: 0.18 * side, y: shoulderY - 0.03 };
    const elbow = { x: (shoulder.x + hands[i].x) / 2 + 0.07 * side, y: (shoulder.y + hands[i].y) / 2 - 0.03 };
    pen.disc({ x: 0.032 * side, y: faceY + 0.01 }, 0.013, DARK);
    pen.limb(shoulder, elbow, 0.043, SKIN);
    pen.limb(elbow, hands[i], 0.037, SKIN);
    pen.limb({ x: 0.08 * side, y: shoulderY - 0.01 }, shoulder, 0.06, shirt);
  });
}

function postureAt(script: BallScript, sport: Sport, timeSec: number): Posture {
  const ball = script.at(timeSec);
  const { by } = ball.move;
  const recent = range(-0.5, 0.5, 0.04).map((offSec) => script.at(Math.max(0, timeSec + offSec)));
  const usualY = mean(recent, ({ y, move }) => (move.by.startsWith('hand') ? y : 1)) ?? 1;
  const nearSide = ball.x > 0 ? 1 : -1;
  const handAt = (side: number): Point => {
    if (by === 'hands') return { x: ball.x + side * 0.14, y: ball.y + BALL_RADIUS };
    if (by === 'hand' && side === nearSide) return { x: 0.42 * side, y: Math.max(ball.y, usualY) + 0.26 };
    return { x: 0.3 * side, y: 0.85 };
  };
  const footAt = (side: number): Point => {
    const rest = side * (sport === 'basketball' ? 0.3 : 0.13);
    const reach = by === 'feet' && side === nearSide ? clamp((0.6 - ball.y) / 0.3, 0, 1) : 0;
    return { x: lerp(rest, ball.x, reach), y: reach * clamp(ball.y - 0.08, 0, 0.2) };
  };
  return {
    crouch: clamp(0.45 * (0.8 - usualY), 0, 0.3),
    hands: [-1, 1].map(handAt),
    feet: [-1, 1].map(footAt),
  };
}

function paintBall(pen: Pen, script: BallScript, sport: Sport, timeSec: number): void {
  const colour = LOOKS[sport].ball;
  const centres = EXPOSURES_SEC.map((offSec) => script.at(Math.max(0, timeSec + offSec)));
  for (const { x, y } of centres)
    pen.disc({ x, y: y + BALL_RADIUS }, BALL_RADIUS, shaded(colour, 0.72), 0.65);
  const centre = { x: centres[1].x, y: centres[1].y + BALL_RADIUS };
  for (const size of [0.88, 0.7, 0.5, 0.3]) {
    const off = 0.4 * (1 - size) * BALL_RADIUS;
    pen.disc(
      { x: centre.x - off, y: centre.y + off },
      size * BALL_RADIUS,
      shaded(colour, 1.07 - 0.25 * size),
      0.8,
    );
  }
  const spin = centres[1].move.by === 'hands' || centres[1].y === 0 ? 0 : 5 * timeSec;
  for (const k of range(5)) {
    const [angle, reach] = [spin + (2 * Math.PI * k) / 5, 0.68 * BALL_RADIUS];
    const spot = { x: centre.x + reach * Math.cos(angle), y: centre.y + reach * Math.sin(angle) };
    if (sport === 'football') pen.disc(spot, 0.024, DARK, 0.85);
  }
  if (sport === 'football') pen.disc(centre, 0.03, DARK, 0.85);
  else pen.disc(centre, 0.95 * BALL_RADIUS, DARK, 0.6, 14);
}

/** The athlete drifts from side to side and towards the lens, with a ball's shadow and someone watching. */
export function ballDrillPainting(
  script: BallScript,
  sport: Sport,
  size: Size,
  { watcherShare = 0.4, otherBall }: { watcherShare?: number; otherBall?: BallScript } = {},
): Painting {
  const look = LOOKS[sport];
  const horizonY = 0.55 * size.height;
  const penAt = (canvas: Canvas, across: number, bodyShare: number) => {
    const scale = (bodyShare * size.height) / 1.75;
    // The lens is a metre off the floor.
    return new Pen(canvas, { x: across * size.width, y: horizonY + scale }, scale);
  };
  return {
    ...size,
    times: steadyTimes(script.nowSec, 30),
    background(canvas) {
      canvas.fill((x, y) => {
        const grain =
          0.04 * Math.sin(0.9 * x + 3 * Math.sin(0.7 * y)) + 0.05 * Math.sin(0.013 * x + 0.021 * y);
        return shaded(y < horizonY + 0.06 * size.height ? look.wall : look.floor, 0.95 + grain);
      });
      const feet = [-0.13, 0.13].map((x) => ({ x, y: 0 }));
      const hands = [-0.26, 0.26].map((x) => ({ x, y: 0.82 }));
      paintPerson(penAt(canvas, 0.86, watcherShare), [225, 200, 70], { crouch: 0, hands, feet });
    },
    paint(canvas, timeSec) {
      const pen = penAt(canvas, 0.45 + 0.12 * Math.sin(timeSec / 5), 0.52 + 0.06 * Math.sin(timeSec / 8));
      const { x, move } = script.at(timeSec);
      pen.disc({ x: 0, y: 0.02 }, 0.45, DARK, 0.25, 6);
      pen.disc({ x, y: 0 }, 0.14, DARK, 0.3, 4);
      if (move.behind) paintBall(pen, script, sport, timeSec);
      paintPerson(pen, look.shirt, postureAt(script, sport, timeSec));
      if (!move.behind) paintBall(pen, script, sport, timeSec);
      if (otherBall) paintBall(pen, otherBall, sport, timeSec);
    },
  };
}

/** Encodes a steady-rate painting as a phone would. */
export async function writePainting({ width, height, times, background, paint }: Painting, path: string) {
  const backdrop = new Canvas({ width, height });
  background?.(backdrop);
  function* frames(): Generator<Uint8Array> {
    for (const timeSec of times) {
      const canvas = new Canvas({ width, height });
      canvas.pixels.set(backdrop.pixels);
      paint(canvas, timeSec);
      yield canvas.pixels;
    }
  }
  const input = `-f rawvideo -pix_fmt rgb0 -s ${width}x${height} -r ${Math.round(1 / times[1])} -i -`;
  const output = '-c:v libx264 -preset veryfast -bf 0 -g 30 -crf 23 -pix_fmt yuv420p';
  const ffmpeg = spawn('ffmpeg', [...`-v error -y ${input} ${output}`.split(' '), path], {
    stdio: ['pipe', 'inherit', 'inherit'],
  });
  Readable.from(frames()).pipe(ffmpeg.stdin);
  const [status] = await once(ffmpeg, 'close');
  if (status !== 0) throw new Error(`ffmpeg could not write ${path}.`);
}
