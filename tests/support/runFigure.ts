// The jointed figures of painted runs.
import { clamp, lerp } from '@/analysis/maths/geometry';
import { JOINT } from '@/analysis/models/joints';
import type { Colour } from './paintedClip';
import type { Motion } from './runMotion';

export type Spot = [alongM: number, upM: number, behindM: number];

export interface Figure {
  motion: Motion;
  behindM?: number;
  heightM?: number;
  shirt?: Colour;
  trousers?: Colour;
  /** When set, the figure waits in a three-point stance and rises from this moment. */
  crouchedUntilSec?: number;
}

const CASTS = {
  shadows: {
    move: ([along, up, behind]: Spot): Spot => [along + 1.6 * up, 0, behind + 1.2 * up],
    tint: (): Colour => [45, 50, 45],
  },
  reflections: {
    move: ([along, up, behind]: Spot): Spot => [along, -up, behind],
    tint: ([r, g, b]: Colour): Colour => [55 + r / 2, 62 + g / 2, 52 + b / 2],
  },
};

export function skeletonOf(
  { motion, behindM = 0.35, heightM = 1.7, crouchedUntilSec }: Figure,
  timeSec: number,
) {
  const chestM = motion(timeSec);
  const speed = (motion(timeSec) - motion(timeSec - 0.1)) / 0.1;
  const effort = clamp(Math.abs(speed) / 3, 0, 1);
  const crouch =
    crouchedUntilSec === undefined ? 0 : 1 - clamp((timeSec - crouchedUntilSec) / 0.6, 0, 1) ** 2;
  const lean = lerp(0.25 * effort * Math.sign(speed), 1.4, crouch);
  const at = (ahead: number, up: number): Spot => [chestM + ahead * heightM, up * heightM, behindM];
  const hipsUp = lerp(0.52, 0.42, crouch);
  const spine = (share: number) =>
    at(0.29 * (share - 0.75) * Math.sin(lean), hipsUp + 0.29 * share * Math.cos(lean));
  const hipsAhead = -0.2175 * Math.sin(lean);
  const sides = [0, Math.PI].map((offset) => {
    const phase = (2 * Math.PI * chestM) / 2.8 + offset;
    const stride = lerp(0.08 * Math.cos(offset), 0.22 * Math.sin(phase), effort);
    const lift = 0.15 * effort * Math.max(0, Math.cos(phase));
    return {
      knee: at(hipsAhead + stride / 2 + 0.05 * effort + 0.15 * crouch, 0.28 + lift / 2),
      ankle: at(hipsAhead + stride, 0.05 + lift),
      toe: at(hipsAhead + stride + 0.05, 0.025 + lift),
      hand: at(-stride, lerp(0.5 + 0.12 * effort, 0.03, crouch)),
    };
  });
  return { hips: spine(0), shoulders: spine(1), head: spine(1.42), sides, heightM };
}

export interface Stroke {
  from: Spot;
  to: Spot;
  radiusM: number;
  colour: Colour;
}

/** A figure's limbs, after whatever they cast on the ground. */
export function strokesOf(figure: Figure, timeSec: number, ground?: keyof typeof CASTS): Stroke[] {
  const { hips, shoulders, head, sides, heightM } = skeletonOf(figure, timeSec);
  const skin: Colour = [190, 140, 110];
  const shorts: Colour = [30, 30, 40];
  const stroke = (from: Spot, to: Spot, radius: number, colour: Colour) => ({
    from,
    to,
    radiusM: radius * heightM,
    colour,
  });
  const limbs = [
    stroke(hips, shoulders, 0.075, figure.shirt ?? [40, 70, 200]),
    stroke(head, head, 0.06, skin),
    ...sides.flatMap(({ knee, ankle, toe, hand }) => [
      stroke(hips, knee, 0.045, figure.trousers ?? shorts),
      stroke(knee, ankle, 0.03, figure.trousers ?? skin),
      stroke(ankle, toe, 0.025, shorts),
      stroke(shoulders, hand, 0.022, skin),
    ]),
  ];
  if (!ground) return limbs;
  const { move, tint } = CASTS[ground];
  const cast = limbs.map((limb) => ({
    ...limb,
    from: move(limb.from),
    to: move(limb.to),
    colour: tint(limb.colour),
  }));
  return [...cast, ...limbs];
}

/** BlazePose's 33 landmarks, as far as runs read them. */
export function landmarksOf(figure: Figure, timeSec: number): Spot[] {
  const { head, shoulders, hips, sides } = skeletonOf(figure, timeSec);
  const spots: Spot[] = Array(33).fill(head);
  ['left', 'right'].forEach((side, i) => {
    const { knee, ankle, toe, hand } = sides[i];
    const joints = {
      Shoulder: shoulders,
      Wrist: hand,
      Hip: hips,
      Knee: knee,
      Ankle: ankle,
      Heel: ankle,
      Toe: toe,
    };
    for (const [name, spot] of Object.entries(joints)) spots[JOINT[side + name]] = spot;
  });
  return spots;
}
