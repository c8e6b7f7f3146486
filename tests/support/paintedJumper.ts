// A side-on mannequin, lifelike enough for the real models, whose every contact time is known exactly.
import type { Point } from '@/analysis/contract';
import { GRAVITY } from '@/analysis/drills/jump/gravity';
import { clamp, lerp } from '@/analysis/maths/geometry';
import { type Canvas, type Colour, paintedClip, steadyTimes } from './paintedClip';

/** Heights are in body heights above the floor. */
export interface Posture {
  hips: number;
  toes: number;
  /** From 0 (flat) to 1 (fully pointed). */
  point: number;
}

export type Movement = (timeSec: number) => Posture;

const [THIGH, SHIN, FOOT, TOE_RADIUS] = [0.245, 0.246, 0.115, 0.017];
const footAngle = (point: number) => lerp(0.3, 1.05, point);
const reach = (point: number) => THIGH + SHIN - 0.003 + TOE_RADIUS + FOOT * Math.sin(footAngle(point));
const STANDING: Posture = { hips: reach(0), toes: 0, point: 0 };
const ease = (share: number) => (1 - Math.cos(Math.PI * clamp(share, 0, 1))) / 2;

export const stand: Movement = () => STANDING;

/** A crouch, a push and a landing around a true free fall. `tuck` shortens the legs, and `box` raises the landing. */
export function jump(takeoffSec: number, flightSec: number, { tuck = 0, box = 0 } = {}): Movement {
  const speed = (GRAVITY * flightSec) / 2 + (box - tuck) / flightSec;
  function grounded(outsideSec: number, edgeSpeed: number, floor: number, bend: number): Posture {
    const [depth, pushSec] = [0.2, 0.4 / edgeSpeed];
    const sunk = depth * (1 - (1 - Math.min(1, outsideSec / pushSec)) ** 2);
    const hips = lerp(reach(1) - bend - sunk, STANDING.hips, ease((outsideSec - pushSec) / 0.4));
    return { hips: floor + hips, toes: floor, point: 1 - ease(outsideSec / 0.1) };
  }
  return (timeSec) => {
    const airSec = timeSec - takeoffSec;
    if (airSec < 0) return grounded(-airSec, speed, 0, 0);
    if (airSec > flightSec) return grounded(airSec - flightSec, GRAVITY * flightSec - speed, box, tuck);
    const rise = speed * airSec - (GRAVITY * airSec ** 2) / 2;
    return { hips: reach(1) + rise, toes: rise + tuck * ease((2 * airSec) / flightSec - 0.5), point: 1 };
  };
}

/** Bounces out of a deep squat onto tiptoe and back, as fast as a jump, without leaving the floor. */
export const bounce =
  (topSec: number): Movement =>
  (timeSec) => {
    const fromTop = Math.abs(timeSec - topSec);
    const sunk = Math.min(0.25, (GRAVITY * fromTop ** 2) / 2);
    const hips = lerp(reach(1) - sunk, STANDING.hips, ease((fromTop - 0.35) / 0.4));
    return { hips, toes: 0, point: 1 - ease(fromTop / 0.15) };
  };

export const inTurn =
  (first: Movement, fromSec: number, second: Movement): Movement =>
  (timeSec) =>
    (timeSec < fromSec ? first : second)(timeSec);

export interface Figure {
  move: Movement;
  /** In pixels. */
  x?: number;
  floorY?: number;
  height?: number;
  /** Where a point one pixel above the floor casts its hard shadow. */
  sun?: Point;
  shoe?: Colour;
}

export interface Light {
  gain: (timeSec: number) => number;
  /** The most that noise adds to a level or takes from it. */
  noise?: number;
}

const SKIN: Colour = [214, 160, 128];
const FLOOR: Colour = [176, 168, 156];
const SHADOW: Colour = [78, 76, 78];
type Limb = [from: Point, to: Point, radius: number, colour: Colour];

/** In body heights, with y upward. */
function limbsOf({ hips, toes, point }: Posture, shoe: Colour): Limb[] {
  const from = (start: Point, length: number, angle: number) => ({
    x: start.x + length * Math.sin(angle),
    y: start.y + length * Math.cos(angle),
  });
  const toe = { x: 0.1, y: toes + TOE_RADIUS };
  const ankle = from(toe, FOOT, footAngle(point) - Math.PI / 2);
  const heel = from(ankle, 0.035, footAngle(point) - 2.6);
  const bend = Math.acos(Math.min(1, (hips - ankle.y) / (THIGH + SHIN)));
  const knee = from(ankle, SHIN, bend);
  const hip = from(knee, THIGH, -bend);
  const lean = 0.6 * bend;
  const [shoulder, head] = [from(hip, 0.27, lean), from(hip, 0.4, lean)];
  const elbow = from(shoulder, 0.17, 2.6);
  const hand = from(elbow, 0.18, 1.6);
  const face = (x: number, y: number) => ({ x: head.x + x, y: head.y + y });
  const [shorts, shirt, hair]: Colour[] = [
    [40, 56, 110],
    [196, 44, 40],
    [48, 32, 22],
  ];
  const leg: Limb[] = [
    [knee, ankle, 0.021, SKIN],
    [knee, from(ankle, 0.6 * SHIN, bend), 0.03, SKIN],
    [hip, knee, 0.036, SKIN],
    [hip, from(knee, 0.4 * THIGH, -bend), 0.05, shorts],
    [ankle, toe, TOE_RADIUS, shoe],
    [heel, toe, TOE_RADIUS, shoe],
    [heel, ankle, 0.022, shoe],
  ];
  const behind = (p: Point) => ({ x: p.x - 0.05, y: p.y + 0.012 });
  const shaded = ([red, green, blue]: Colour): Colour => [0.8 * red, 0.8 * green, 0.8 * blue];
  return [
    ...leg.map(([a, b, radius, colour]): Limb => [behind(a), behind(b), radius, shaded(colour)]),
    ...leg,
    [shoulder, head, 0.026, SKIN],
    [from(hip, 0.06, lean), from(hip, 0.25, lean), 0.063, shirt],
    [face(-0.008, 0.012), face(-0.008, 0.012), 0.056, hair],
    [face(0.012, 0), face(0.018, -0.028), 0.04, SKIN],
    [face(0.05, -0.002), face(0.058, -0.014), 0.008, SKIN],
    [face(0.036, 0.006), face(0.042, 0.006), 0.004, hair],
    [face(0.04, -0.036), face(0.052, -0.036), 0.003, shirt],
    [shoulder, elbow, 0.026, [160, 30, 30]],
    [elbow, hand, 0.019, SKIN],
  ];
}

function paintFigure(canvas: Canvas, figure: Figure, timeSec: number): void {
  const { move, x = 180, floorY = 560, height = 320, sun, shoe = [34, 32, 36] } = figure;
  const posture = move(timeSec);
  const limbs = limbsOf(posture, shoe);
  const upright = (p: Point) => ({ x: x + p.x * height, y: floorY - p.y * height });
  if (sun) {
    const cast = (p: Point) => ({
      x: x + (p.x + sun.x * p.y) * height,
      y: floorY - 4 + sun.y * p.y * height,
    });
    for (const [a, b, radius] of limbs) canvas.capsule(cast(a), cast(b), 0.7 * radius * height, SHADOW);
  }
  for (const [a, b, radius, colour] of limbs) canvas.capsule(upright(a), upright(b), radius * height, colour);
}

function expose({ pixels }: Canvas, { gain, noise = 0 }: Light, timeSec: number): void {
  const share = gain(timeSec);
  let seed = Math.round(1000 * timeSec);
  const random = () => (seed = (Math.imul(seed, 1664525) + 1013904223) >>> 0) / 2 ** 32;
  for (let at = 0; at < pixels.length; at++)
    pixels[at] = clamp(share * pixels[at] + noise * (2 * random() - 1), 0, 255);
}

export function jumpClip(figures: Figure[], times = steadyTimes(2.6, 30), light?: Light) {
  return paintedClip({
    width: 360,
    height: 640,
    times,
    background: (canvas) =>
      canvas.fill((x, y) => {
        const joint = y % 40 < 2 || (x + 40 * Math.floor(y / 40)) % 80 < 2;
        return y > 380 ? FLOOR : joint ? [170, 176, 180] : [208, 214, 216];
      }),
    paint: (canvas, timeSec) => {
      for (const figure of figures) paintFigure(canvas, figure, timeSec);
      if (light) expose(canvas, light, timeSec);
    },
  });
}
