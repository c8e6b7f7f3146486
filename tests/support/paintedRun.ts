// A course seen through an exact pinhole camera, with jointed figures and a stand-in for the pose model.
import { extent, least } from 'd3-array';
import type { Point } from '@/analysis/contract';
import type { DrillContext } from '@/analysis/drills/types';
import { cutOut, YuvPicture } from '@/analysis/frames/picture';
import { sizeWithin, wholeFrame } from '@/analysis/frames/select';
import type { Box, Clip, Picture } from '@/analysis/frames/types';
import { packedI420 } from '@/analysis/frames/yuvLayout';
import { centreOf, clamp, distance, lerp, plus, shifted, times } from '@/analysis/maths/geometry';
import { JOINT } from '@/analysis/models/joints';
import type { Model } from '@/analysis/models/types';
import { Canvas, type Colour, steadyTimes } from './paintedClip';
import { type Figure, landmarksOf, type Spot, type Stroke, strokesOf } from './runFigure';

export type { Figure };

export interface RunScene {
  figures: Figure[];
  durationSec?: number;
  times?: number[];
  /** Where the cones stand; the first and last are tapped. */
  conesM?: number[];
  cone?: Partial<typeof CONE>;
  /** The colour of a floor with white lanes, in place of turf. */
  track?: Colour;
  /** Tape across the course in place of the cones, or nothing at all. */
  taped?: boolean;
  bare?: boolean;
  /** A cone that marks no line. */
  strayConeM?: number;
  /** Where the two taps aim, if not at the first and last cones. */
  tappedM?: [number, number];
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
  /** The picture has a sixth of its detail. */
  blurred?: (timeSec: number) => boolean;
  poseFails?: (timeSec: number) => boolean;
}

const SIZE = { width: 640, height: 360 };
/** `mirror` is -1 for a course that runs right to left. Angles are degrees. */
const CAMERA = { offsetM: 0, upM: 1.1, backM: 9.5, fov: 68, yaw: 0, tilt: 1, roll: 0, mirror: 1 };

const WHITE: Colour = [240, 240, 240];
const CONE = { widthM: 0.2, heightM: 0.3, colour: [250, 110, 20] as Colour };

const turn = (a: number, b: number, degrees: number) => {
  const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
  return [a * cos - b * sin, a * sin + b * cos];
};

/** From -1 to 1, the same for the same numbers. */
const scatter = (a: number, b: number) => (Math.sin(a * 12.9898 + b * 78.233) * 43758.5453) % 1;

export function lensOf(scene: Pick<RunScene, 'camera'>, middleM: number) {
  const { offsetM, upM, backM, fov, yaw, tilt, roll, mirror } = { ...CAMERA, ...scene.camera };
  const focal = SIZE.width / 2 / Math.tan((fov * Math.PI) / 360);
  return ([along, up, behind]: Spot) => {
    const [side, level] = turn(mirror * (along - middleM - offsetM), backM + behind, yaw);
    const [out, down] = turn(level, upM - up, -tilt);
    const [x, y] = turn(side / out, down / out, roll);
    return { x: SIZE.width / 2 + focal * x, y: SIZE.height / 2 + focal * y, pixelsPerM: focal / out };
  };
}

type Lens = ReturnType<typeof lensOf>;

function textured([red, green, blue]: Colour, grainAt: (x: number, y: number) => number): Uint8Array {
  const canvas = new Canvas(SIZE);
  canvas.fill((x, y) => {
    const grain = grainAt(x, y);
    return [red + grain, green + grain, blue + grain];
  });
  return canvas.pixels;
}

const WALL = textured([165, 155, 145], (x, y) => 30 * scatter(Math.floor(x / 14), Math.floor(y / 9)));
const TURF = textured([110, 125, 105], (x, y) => 8 * scatter(x >> 2, y >> 1));

function sceneryThrough(lens: Lens): Canvas {
  const [left, right] = [lens([-5, 0, 8]), lens([15, 0, 8])];
  const canvas = new Canvas(SIZE);
  canvas.pixels.set(WALL);
  const [pixels, turf] = [canvas.pixels, TURF].map(({ buffer }) => new Uint32Array(buffer));
  for (let x = 0; x < SIZE.width; x++) {
    const top = Math.max(0, Math.ceil(lerp(left.y, right.y, (x - left.x) / (right.x - left.x))));
    for (let at = top * SIZE.width + x; at < pixels.length; at += SIZE.width) pixels[at] = turf[at];
  }
  return canvas;
}

function paintCone(canvas: Canvas, lens: Lens, alongM: number, cone: typeof CONE, mirrored: boolean) {
  const { widthM, heightM, colour } = cone;
  const [foot, tip] = [lens([alongM, 0, 0]), lens([alongM, heightM, 0])];
  const [half, tall] = [(widthM / 2) * foot.pixelsPerM, foot.y - tip.y];
  const bottom = lens([alongM, 0, -widthM / 2]).y;
  canvas.cover({ x: foot.x - 2 * half, y: tip.y, width: 4 * half, height: 2 * tall }, colour, (x, y) => {
    const up = (foot.y - y) / tall;
    const inside = half * lerp(1, 0.2, Math.abs(up)) - Math.abs(x - lerp(foot.x, tip.x, up));
    const reflection = mirrored ? 0.7 * Math.min(1, inside + 0.5, 8 * (1 - Math.abs(up))) : 0;
    return Math.max(reflection, Math.min(inside, bottom - y, y - tip.y) + 0.5);
  });
}

function paintStroke(canvas: Canvas, lens: Lens, { from, to, radiusM, colour }: Stroke) {
  canvas.capsule(lens(from), lens(to), radiusM * lens(from).pixelsPerM, colour);
}

/** The even-sided box of the frame that some strokes touch. */
function boxAround(strokes: Stroke[], lens: Lens): Box {
  const ends = strokes.flatMap(({ from, to }) => [lens(from), lens(to)]);
  const reach = 0.16 * ends[0].pixelsPerM + 2;
  const [[x, right], [y, bottom]] = (['x', 'y'] as const).map((axis) => {
    const [low, high] = extent(ends, (end) => end[axis]) as number[];
    const side = axis === 'x' ? SIZE.width : SIZE.height;
    return [low - reach, high + reach].map((edge) => 2 * Math.round(clamp(edge, 0, side) / 2));
  });
  return { x, y, width: right - x, height: bottom - y };
}

const frameOf = (canvas: Canvas) => (canvas.picture() as YuvPicture).frame;

/** Paints only the parts of the frame that hold a figure, which is what keeps these tests quick. */
function painterOf(scene: RunScene, lens: Lens, conesM: number[]): (timeSec: number) => Uint8Array {
  const scenery = sceneryThrough(lens);
  if (scene.track) {
    const lane = (behindM: number, radiusM: number, colour: Colour) =>
      paintStroke(scenery, lens, { from: [-6, 0, behindM], to: [16, 0, behindM], radiusM, colour });
    lane(0, 0.55, scene.track);
    for (const behindM of [-1.1, 0.1, 1.3]) lane(behindM, 0.005, WHITE);
  }
  for (const alongM of scene.taped ? conesM : [])
    paintStroke(scenery, lens, {
      from: [alongM, 0, -1],
      to: [alongM, 0, 1.2],
      radiusM: 0.015,
      colour: WHITE,
    });
  const paintCones = (canvas: Canvas, through: Lens) => {
    for (const alongM of [...(scene.taped || scene.bare ? [] : conesM), scene.strayConeM ?? []].flat())
      paintCone(canvas, through, alongM, { ...CONE, ...scene.cone }, scene.ground === 'reflections');
  };
  const withCones = new Canvas(SIZE);
  withCones.pixels.set(scenery.pixels);
  paintCones(withCones, lens);
  const empty = frameOf(withCones);
  const farthestFirst = [...scene.figures].sort((a, b) => (b.behindM ?? 0.35) - (a.behindM ?? 0.35));

  return (timeSec) => {
    const bytes = empty.bytes.slice();
    const figures = farthestFirst.map((figure) => strokesOf(figure, timeSec, scene.ground));
    for (const box of figures.map((strokes) => boxAround(strokes, lens))) {
      const patch = new Canvas({ width: box.width, height: box.height });
      for (let row = 0; row < box.height; row++) {
        const from = 4 * ((box.y + row) * SIZE.width + box.x);
        patch.pixels.set(scenery.pixels.subarray(from, from + 4 * box.width), 4 * row * box.width);
      }
      const through: Lens = (spot) => ({ ...lens(spot), ...plus(lens(spot), times(box, -1)) });
      const isBehind = ({ from }: Stroke) => from[2] > 0;
      for (const stroke of figures.flat().filter(isBehind)) paintStroke(patch, through, stroke);
      paintCones(patch, through);
      for (const stroke of figures.flat().filter((each) => !isBehind(each)))
        paintStroke(patch, through, stroke);
      const painted = frameOf(patch);
      for (const [name, scale] of [
        ['y', 1],
        ['u', 2],
        ['v', 2],
      ] as const) {
        const [from, to] = [painted[name], empty[name]];
        for (let row = 0; row < from.height; row++) {
          const line = painted.bytes.subarray(from.offset + row * from.width).subarray(0, from.width);
          bytes.set(line, to.offset + (box.y / scale + row) * to.width + box.x / scale);
        }
      }
    }
    return bytes;
  };
}

function expose(bytes: Uint8Array, gain: number, noise: number, timeSec: number) {
  const levels = new Uint8ClampedArray(bytes.buffer);
  let seed = Math.round(timeSec * 1000) + 1;
  for (let i = 0; i < levels.length; i++) {
    seed = (Math.imul(seed, 1664525) + 1013904223) | 0;
    const grey = i < SIZE.width * SIZE.height ? 0 : 128;
    levels[i] = grey + (levels[i] - grey) * gain + (0.7 * noise * seed) / 2 ** 31;
  }
}

/** A picture that tells of each crop that a model is given, in the frame's own pixels. */
function telling(seen: Picture, onCrop: (crop: Box) => void, shift: Point = { x: 0, y: 0 }): Picture {
  const picture: Picture = {
    ...SIZE,
    luma: (...asked) => seen.luma(...asked),
    chroma: (...asked) => seen.chroma(...asked),
    rgb(crop, size) {
      onCrop(shifted(crop, shift));
      return seen.rgb(crop, size);
    },
    // Each painted picture has a buffer of its own, so it serves as its own copy.
    copy: () => picture,
    corrected: (correction) => telling(seen.corrected(correction), onCrop, correction.shift),
  };
  return picture;
}

const NO_HEAT = new Float32Array(64 * 64 * 39).fill(-20);

/** The pose model's outputs for the figure nearest the middle of the crop, a little noisily. */
function poseOutputs(scene: RunScene, lens: Lens, timeSec: number, crop: Box): Float32Array[] {
  const gapTo = (landmarks: Point[]) => distance(landmarks[JOINT.leftHip], centreOf(crop));
  const nearest = least(
    scene.figures.map((figure) => landmarksOf(figure, timeSec).map(lens)),
    gapTo,
  );
  const isSeen = nearest && gapTo(nearest) <= crop.width / 3 && !scene.poseFails?.(timeSec);
  const values = new Float32Array(39 * 5);
  nearest?.forEach(({ x, y }, joint) => {
    const noisy = [x + 0.7 * scatter(joint, timeSec) - crop.x, y + 0.7 * scatter(timeSec, joint) - crop.y];
    values.set([...noisy.map((pixels) => (256 * pixels) / crop.width), 0, 9], 5 * joint);
  });
  return [values, Float32Array.of(isSeen ? 1 : 0), NO_HEAT];
}

export function paintedRun(scene: RunScene): DrillContext {
  const { conesM = [0, 10], tapError = { x: 0, y: 0 }, shownSec = (timeSec) => timeSec } = scene;
  const ends = [conesM[0], conesM[conesM.length - 1]];
  const lens = lensOf(scene, (ends[0] + ends[1]) / 2);
  const paint = painterOf(scene, lens, conesM);
  let outputs: Float32Array[] = [];

  function pictureAt(timeSec: number): Picture {
    const bytes = paint(shownSec(timeSec));
    if (scene.exposure || scene.noise)
      expose(bytes, scene.exposure?.(timeSec) ?? 1, scene.noise ?? 0, shownSec(timeSec));
    let picture = new YuvPicture({ ...SIZE, ...packedI420(SIZE).channels, bytes, fullRange: true });
    for (const side of scene.blurred?.(timeSec) ? [320, 160, 106, 640] : [])
      picture = cutOut(picture, wholeFrame(picture), sizeWithin(SIZE, side));
    const back = times(scene.slide?.(timeSec) ?? { x: 0, y: 0 }, -1);
    if (back.x || back.y) picture = cutOut(picture, shifted(wholeFrame(SIZE), back), SIZE);
    return telling(picture, (crop) => {
      outputs = poseOutputs(scene, lens, shownSec(timeSec), shifted(crop, back));
    });
  }

  const clip: Clip = {
    ...SIZE,
    times: scene.times ?? steadyTimes(scene.durationSec ?? 4, 30),
    async *frames(indices) {
      for (const index of indices)
        yield { index, timeSec: clip.times[index], picture: pictureAt(clip.times[index]) };
    },
  };
  const [first, second] = (scene.tappedM ?? ends).map((alongM) => plus(lens([alongM, 0, 0]), tapError));
  const loadModel = async (): Promise<Model> => async () => outputs;
  return {
    clip,
    marks: { markers: [first, second] },
    loadModel,
    onProgress: () => undefined,
  };
}
