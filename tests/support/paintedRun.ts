// A course seen through an exact pinhole camera, with jointed figures and a stand-in for the pose model.
import type { Point } from '@/analysis/contract';
import type { DrillContext } from '@/analysis/drills/types';
import type { Box, Clip, Picture } from '@/analysis/frames/types';
import { centreOf, clamp, distance, lerp } from '@/analysis/maths/geometry';
import { JOINT } from '@/analysis/models/joints';
import type { People } from '@/analysis/models/types';
import { type Canvas, type Colour, paintedClip, steadyTimes } from './paintedClip';
import type { Motion } from './runMotion';

type Spot = [alongM: number, upM: number, behindM: number];

export interface Figure {
  motion: Motion;
  behindM?: number;
  heightM?: number;
  shirt?: Colour;
  /** When set, the figure waits in a three-point stance and rises from this moment. */
  crouchedUntilSec?: number;
}

export interface RunScene {
  figures: Figure[];
  durationSec?: number;
  times?: number[];
  /** Where the cones stand; the first and last are tapped. */
  conesM?: number[];
  taped?: boolean;
  /** Pixels by which each tap misses. */
  tapError?: Point;
  camera?: Partial<typeof CAMERA>;
  ground?: 'shadows' | 'reflections';
  exposure?: (timeSec: number) => number;
  noise?: number;
  /** Pixels by which the whole picture has slid. */
  slide?: (timeSec: number) => Point;
  /** The time shown by the frame with a given timestamp. */
  shownSec?: (timeSec: number) => number;
  poseFails?: (timeSec: number) => boolean;
}

const SIZE = { width: 640, height: 360 };
/** `mirror` is -1 for a course that runs right to left. Angles are degrees. */
const CAMERA = { offsetM: 0, upM: 1.1, backM: 9.5, fov: 68, yaw: 0, tilt: 1, roll: 0, mirror: 1 };

const turn = (a: number, b: number, degrees: number) => {
  const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
  return [a * cos - b * sin, a * sin + b * cos];
};

/** From -1 to 1, the same for the same numbers. */
const scatter = (a: number, b: number) => (Math.sin(a * 12.9898 + b * 78.233) * 43758.5453) % 1;

function lensOf(scene: RunScene, middleM: number) {
  const { offsetM, upM, backM, fov, yaw, tilt, roll, mirror } = { ...CAMERA, ...scene.camera };
  const focal = SIZE.width / 2 / Math.tan((fov * Math.PI) / 360);
  return ([along, up, behind]: Spot) => {
    const [side, level] = turn(mirror * (along - middleM - offsetM), backM + behind, yaw);
    const [out, down] = turn(level, upM - up, -tilt);
    const [x, y] = turn(side / out, down / out, roll);
    return { x: SIZE.width / 2 + focal * x, y: SIZE.height / 2 + focal * y, pixelsPerM: focal / out };
  };
}

function skeletonOf({ motion, behindM = 0.35, heightM = 1.7, crouchedUntilSec }: Figure, timeSec: number) {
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

type Lens = ReturnType<typeof lensOf>;

function paintFigure(
  canvas: Canvas,
  lens: Lens,
  figure: Figure,
  timeSec: number,
  ground?: RunScene['ground'],
) {
  const { hips, shoulders, head, sides, heightM } = skeletonOf(figure, timeSec);
  const skin: Colour = [190, 140, 110];
  const shorts: Colour = [30, 30, 40];
  const limbs: [Spot, Spot, number, Colour][] = [
    [hips, shoulders, 0.075, figure.shirt ?? [40, 70, 200]],
    [head, head, 0.06, skin],
    ...sides.flatMap(({ knee, ankle, toe, hand }): typeof limbs => [
      [hips, knee, 0.045, shorts],
      [knee, ankle, 0.03, skin],
      [ankle, toe, 0.025, shorts],
      [shoulders, hand, 0.022, skin],
    ]),
  ];
  const draw = (move: (spot: Spot) => Spot, tint: (colour: Colour) => Colour) => {
    for (const [from, to, radius, colour] of limbs) {
      const [a, b] = [lens(move(from)), lens(move(to))];
      canvas.capsule(a, b, radius * heightM * a.pixelsPerM, tint(colour));
    }
  };
  if (ground === 'shadows')
    draw(
      ([along, up, behind]) => [along + 1.6 * up, 0, behind + 1.2 * up],
      () => [45, 50, 45],
    );
  if (ground === 'reflections') {
    draw(
      ([along, up, behind]) => [along, -up, behind],
      ([r, g, b]) => [55 + r / 2, 62 + g / 2, 52 + b / 2],
    );
  }
  draw(
    (spot) => spot,
    (colour) => colour,
  );
}

function paintScenery(canvas: Canvas, lens: Lens) {
  const [left, right] = [lens([-5, 0, 8]), lens([15, 0, 8])];
  canvas.fill((x, y) => {
    const grain = 8 * scatter(x >> 2, y >> 1);
    if (y > lerp(left.y, right.y, (x - left.x) / (right.x - left.x)))
      return [110 + grain, 125 + grain, 105 + grain];
    const brick = 30 * scatter(Math.floor(x / 14), Math.floor(y / 9));
    return [165 + brick, 155 + brick, 145 + brick];
  });
}

function paintCone(canvas: Canvas, lens: Lens, alongM: number) {
  const [foot, tip] = [lens([alongM, 0, 0]), lens([alongM, 0.3, 0])];
  const half = 0.1 * foot.pixelsPerM;
  const bottom = lens([alongM, 0, -0.1]).y;
  canvas.cover(
    { x: foot.x - 2 * half, y: tip.y, width: 4 * half, height: bottom - tip.y },
    [250, 110, 20],
    (x, y) => {
      const share = (y - tip.y) / (foot.y - tip.y);
      return Math.min(half * share - Math.abs(x - lerp(tip.x, foot.x, share)), bottom - y) + 0.5;
    },
  );
}

function expose({ pixels }: Canvas, gain: number, noise: number, timeSec: number) {
  let seed = Math.round(timeSec * 1000) + 1;
  for (let i = 0; i < pixels.length; i++) {
    seed = (Math.imul(seed, 1664525) + 1013904223) | 0;
    pixels[i] = clamp(pixels[i] * gain + (noise * seed) / 2 ** 31, 0, 255);
  }
}

function slid(picture: Picture, by: Point): Picture {
  const back = (box: Box) => ({ ...box, x: box.x - by.x, y: box.y - by.y });
  return Object.assign(Object.create(picture), {
    luma: (box, size) => picture.luma(back(box), size),
    chroma: (box, size) => picture.chroma(back(box), size),
  });
}

/** Reports the figure nearest the middle of the crop, a little noisily, as the model would. */
function peopleIn(scene: RunScene, lens: Lens, timeOf: (picture: Picture) => number): People {
  return {
    find: async () => [],
    async pose(picture, crop) {
      const timeSec = timeOf(picture);
      const by = scene.slide?.(timeSec) ?? { x: 0, y: 0 };
      const gapTo = ({ hips }) => distance(lens(hips), centreOf(crop));
      const [body] = scene.figures
        .map((figure) => skeletonOf(figure, timeSec))
        .sort((a, b) => gapTo(a) - gapTo(b));
      if (!body || gapTo(body) > crop.width / 3 || scene.poseFails?.(timeSec)) {
        return { presence: 0, landmarks: [], nextCrop: crop };
      }
      const spots: Spot[] = Array(33).fill(body.head);
      (['left', 'right'] as const).forEach((side, i) => {
        const { knee, ankle, toe } = body.sides[i];
        const joints = {
          Shoulder: body.shoulders,
          Hip: body.hips,
          Knee: knee,
          Ankle: ankle,
          Heel: ankle,
          Toe: toe,
        };
        for (const [name, spot] of Object.entries(joints)) spots[JOINT[side + name]] = spot;
      });
      const landmarks = spots.map(lens).map(({ x, y }, joint) => ({
        x: x + by.x + 0.7 * scatter(joint, timeSec),
        y: y + by.y + 0.7 * scatter(timeSec, joint),
        visibility: 1,
      }));
      return { presence: 1, landmarks, nextCrop: crop };
    },
  };
}

export function paintedRun(scene: RunScene): DrillContext {
  const { figures, conesM = [0, 10], tapError = { x: 0, y: 0 }, shownSec = (timeSec) => timeSec } = scene;
  const ends = [conesM[0], conesM[conesM.length - 1]];
  const lens = lensOf(scene, (ends[0] + ends[1]) / 2);
  const painted = paintedClip({
    ...SIZE,
    times: scene.times ?? steadyTimes(scene.durationSec ?? 4, 30),
    background: (canvas) => paintScenery(canvas, lens),
    paint(canvas, timeSec) {
      const farthestFirst = [...figures].sort((a, b) => (b.behindM ?? 0) - (a.behindM ?? 0));
      for (const figure of farthestFirst) paintFigure(canvas, lens, figure, shownSec(timeSec), scene.ground);
      if (!scene.taped) for (const alongM of conesM) paintCone(canvas, lens, alongM);
      if (scene.exposure || scene.noise)
        expose(canvas, scene.exposure?.(timeSec) ?? 1, scene.noise ?? 0, timeSec);
    },
  });
  const shown = new WeakMap<Picture, number>();
  const clip: Clip = {
    ...painted,
    async *frames(indices) {
      for await (const frame of painted.frames(indices)) {
        const picture = scene.slide ? slid(frame.picture, scene.slide(frame.timeSec)) : frame.picture;
        // Each painted picture has a buffer of its own, so it serves as its own copy.
        picture.copy = () => picture;
        shown.set(picture, shownSec(frame.timeSec));
        yield { ...frame, picture };
      }
    },
  };
  const [first, second] = ends
    .map((alongM) => lens([alongM, 0, 0]))
    .map(({ x, y }) => ({ x: x + tapError.x, y: y + tapError.y }));
  return {
    clip,
    marks: { markers: [first, second] },
    people: peopleIn(scene, lens, (picture) => shown.get(picture) ?? 0),
    loadModel: async () => () => Promise.reject(new Error('Painted runs have no models')),
    onProgress: () => undefined,
  };
}
