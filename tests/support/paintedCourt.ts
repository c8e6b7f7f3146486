// A side-on hoop, and balls that fly by the laws of physics. Places are in rim widths from the rim's centre.
import type { Point } from '@/analysis/contract';
import { GRAVITY } from '@/analysis/drills/shots/hoop';
import type { Clip } from '@/analysis/frames/types';
import { type Canvas, type Colour, paintedClip, steadyTimes } from './paintedClip';

export const COURT_SIZE = { width: 320, height: 200 };
export const RIM_PIXELS = 20;
const RIM_AT = { x: 230, y: 76 };
export const PAINTED_RIM: [Point, Point] = [
  { x: RIM_AT.x - RIM_PIXELS / 2, y: RIM_AT.y },
  { x: RIM_AT.x + RIM_PIXELS / 2, y: RIM_AT.y },
];

/** Free flight from a place at a velocity, for a time. */
type Leg = [x: number, y: number, vx: number, vy: number, sec: number];

const arriving = (x: number, y: number): Leg => [
  x - 8 * 1.05,
  y - 11 * 1.05 + (GRAVITY * 1.05 ** 2) / 2,
  8,
  11 - GRAVITY * 1.05,
  1.05,
];
const THROUGH_NET: Leg[] = [
  [0, 0.1, 0, 3, 0.2],
  [0, 1.13, 0.3, 4, 0.5],
];

/** What the ball does, and how long after it arrives it shakes the net. */
export const PLAYS = {
  swish: { legs: [arriving(0, 0.1), ...THROUGH_NET], netSec: 0 },
  rimAndIn: { legs: [arriving(0.35, -0.3), [0.35, -0.3, -0.6, -5.5, 0.58], ...THROUGH_NET], netSec: 0.58 },
  bank: { legs: [arriving(0.6, -1), [0.6, -1, -3, 3.4, 0.2], ...THROUGH_NET], netSec: 0.2 },
  rimOut: { legs: [arriving(-0.45, -0.3), [-0.45, -0.3, -3, -6, 1]] },
  // Goes out through the top of the frame, and comes down beside the hoop.
  highRebound: { legs: [arriving(0.3, -0.3), [0.3, -0.3, -1.3, -14.5, 1.7]] },
  airBall: { legs: [arriving(-1.5, 0), [-1.5, 0, 8, 11, 0.4]] },
  inFrontOfNet: { legs: [arriving(0, 0), [0, 0, 4, 11, 0.4]] },
  pass: { legs: [[-8, 3.2, 12, -7, 0.9]] },
  dribble: { legs: [0, 1, 2].map((): Leg => [-1, 5.5, 0, -9, 0.83]) },
} satisfies Record<string, { legs: Leg[]; netSec?: number }>;

export interface Play {
  kind: keyof typeof PLAYS;
  /** When its first flight ends: for a shot, when it reaches the hoop. */
  atSec: number;
}

export function ballAt({ kind, atSec }: Play, timeSec: number): Point | undefined {
  const { legs } = PLAYS[kind];
  let sec = timeSec - atSec + legs[0][4];
  for (const [x, y, vx, vy, legSec] of sec < 0 ? [] : legs) {
    if (sec <= legSec) return { x: x + vx * sec, y: y + vy * sec + (GRAVITY * sec ** 2) / 2 };
    sec -= legSec;
  }
  return undefined;
}

/** How far the net's mouth has swung to the side. */
export function netSwingAt(plays: Play[], timeSec: number): number {
  return plays.reduce((swing, { kind, atSec }) => {
    const sec = timeSec - atSec - (PLAYS[kind]['netSec'] ?? Infinity);
    return sec > 0 ? swing + 0.3 * Math.exp(-2 * sec) * Math.sin(14 * sec) : swing;
  }, 0);
}

/** Where each of the net's crossing cords starts on the rim, and ends at the mouth. */
const CORDS = [-1, 1].flatMap((side) =>
  [
    [0.45, 0.27],
    [0.45, -0.1],
    [0.15, -0.27],
  ].map((ends) => ends.map((x) => side * x)),
);

export interface CourtScene {
  plays: Play[];
  durationSec: number;
  times?: number[];
  hasNet?: boolean;
  hasRim?: boolean;
  repeatingScenery?: boolean;
  ballColour?: Colour;
  /** How far the whole picture has moved, in pixels. */
  shiftAt?: (timeSec: number) => Point;
  /** Painted behind the hoop, and in front of everything. */
  behind?: (canvas: Canvas, timeSec: number) => void;
  inFront?: (canvas: Canvas, timeSec: number) => void;
}

export function paintedCourt(scene: CourtScene): Clip {
  const {
    plays,
    hasNet = true,
    hasRim = true,
    repeatingScenery = false,
    ballColour = [205, 95, 35],
    times = steadyTimes(scene.durationSec, 30),
  } = scene;
  const background = (canvas: Canvas) => canvas.fill(() => [125, 140, 160]);

  function paint(canvas: Canvas, timeSec: number): void {
    const shift = scene.shiftAt?.(timeSec) ?? { x: 0, y: 0 };
    const at = (x: number, y: number) => ({
      x: RIM_AT.x + shift.x + x * RIM_PIXELS,
      y: RIM_AT.y + shift.y + y * RIM_PIXELS,
    });
    const paintBalls = (some: Play[]) => {
      for (const ball of some.flatMap((play) => ballAt(play, timeSec) ?? [])) {
        canvas.capsule(at(ball.x, ball.y), at(ball.x, ball.y), 0.27 * RIM_PIXELS, ballColour);
      }
    };
    for (let i = 0; i < 30; i++) {
      const scatter = repeatingScenery ? i : i * i;
      const corner = at(-11 + ((i * 7.313) % 15), -3.4 + ((scatter * 3.717) % 9));
      canvas.rectangle({ ...corner, width: 9, height: 7 }, [95, 110, 105]);
    }
    scene.behind?.(canvas, timeSec);
    canvas.rectangle({ ...at(0.85, -1.9), width: 5, height: 2.2 * RIM_PIXELS }, [240, 240, 240]);
    paintBalls(plays.filter(({ kind }) => kind !== 'inFrontOfNet'));
    const swing = netSwingAt(plays, timeSec);
    for (const [top, mouth] of hasNet ? CORDS : []) {
      canvas.capsule(at(top, 0), at(mouth + swing, 0.95), 0.4, [245, 245, 245]);
    }
    if (hasRim) {
      canvas.capsule(at(0.5, 0), at(0.85, 0), 1, [120, 120, 125]);
      canvas.capsule(at(-0.47, 0), at(0.47, 0), 1, [190, 40, 30]);
    }
    paintBalls(plays.filter(({ kind }) => kind === 'inFrontOfNet'));
    scene.inFront?.(canvas, timeSec);
  }
  return paintedClip({ ...COURT_SIZE, times, background, paint });
}
