import { least, max, min } from 'd3-array';
import type { Point } from '../../contract';
import { frameIndices, sizeWithin, wholeFrame } from '../../frames/select';
import type { Box, Clip, Frame, Picture, Plane, Size } from '../../frames/types';
import { centreOf, distance } from '../../maths/geometry';
import { cameraShiftFrom, sceneryPatches } from '../../tracking/cameraShift';
import { changeBetween, withoutRepeats } from '../../tracking/repeats';
import type { Arc } from './arcs';
import { type Keep, keeper } from './keep';

/** A pixel is then 6 mm, which a foot leaving the floor covers in about 2 ms. */
const PIXELS_PER_BODY = 300;
/** Faster frames add cost and little else, since contact is timed between frames. */
const MAX_HZ = 60;
/** The arc's length is rough, and the feet must be seen planted at both ends. */
const MARGIN_SEC = 0.3;
/** In body heights: room for a crouch, swinging arms and a landing off the spot. */
const WIDTH = 1.2;
const MARGIN_ABOVE = 0.3;
const MARGIN_BELOW = 0.8;
/** Fine enough to follow the camera to under a pixel of a still. */
const SCENERY_SIDE = 256;
const SHAKE_REACH = { x: 3, y: 4 };
const MIN_AGREEMENT = 0.4;
/** In scenery pixels: a smaller shift is the matcher's noise. */
const MIN_SHAKE = 0.2;

export interface Still {
  timeSec: number;
  picture: Picture;
}

/** The frames around one arc, steadied and cut down to the athlete, to be looked at in any order. */
export interface Excerpt {
  arc: Arc;
  /** The part of the clip's frame that the stills show. */
  box: Box;
  /** Still pixels per upright pixel. */
  scale: number;
  stills: Still[];
  /** The whole frame at the apex. */
  scene: Picture;
  /** The farthest that the camera moved, in upright pixels. */
  shake: number;
}

/** Slow motion understates the height that gravity gives, and plain clothes the height swept. */
export const likelyHeight = (arc: Arc): number => Math.max(arc.bodyHeight, 0.8 * (arc.bottom - arc.top));

function framing(arc: Arc, frame: Size): { box: Box; size: Size; scale: number } {
  const body = likelyHeight(arc);
  const scale = PIXELS_PER_BODY / body;
  const x = Math.max(0, arc.x - (WIDTH * body) / 2);
  const y = Math.max(0, arc.top - MARGIN_ABOVE * body);
  const evenly = (length: number): number => 2 * Math.floor((length * scale) / 2);
  const width = evenly(Math.min(frame.width, arc.x + (WIDTH * body) / 2) - x);
  const height = evenly(Math.min(frame.height, arc.bottom + MARGIN_BELOW * body) - y);
  return { box: { x, y, width: width / scale, height: height / scale }, size: { width, height }, scale };
}

/** Follows the scenery beside the athlete from a first picture on. Shifts are in upright pixels. */
function cameraFollower(first: Plane, arc: Arc, frame: Size): (scenery: Plane) => Point {
  const scale = frame.height / first.height;
  const beside = (patch: Box): boolean => Math.abs(centreOf(patch).x * scale - arc.x) > likelyHeight(arc) / 4;
  const shiftOf = cameraShiftFrom(first, sceneryPatches(first).filter(beside));
  let around = { x: 0, y: 0 };
  return (scenery) => {
    const near = shiftOf(scenery, { reach: { x: 1, y: 1 }, around });
    const stayed = near.agreement >= MIN_AGREEMENT && distance(near.shift, around) < MIN_SHAKE;
    const { shift, agreement } = stayed ? near : shiftOf(scenery, { reach: SHAKE_REACH, around });
    if (agreement >= MIN_AGREEMENT) around = shift;
    const moved = Math.hypot(around.x, around.y) >= MIN_SHAKE;
    return moved ? { x: around.x * scale, y: around.y * scale } : { x: 0, y: 0 };
  };
}

/** A frame, with the work that overlapping excerpts share. */
interface SeenFrame extends Frame {
  scenery: Plane;
  change: number;
  keep: Keep;
}

/** Takes an arc's frames one by one, and gives its excerpt with the last. */
function gatherer(clip: Clip, arc: Arc, indices: number[]): (frame: SeenFrame) => Excerpt | undefined {
  const { box, size, scale } = framing(arc, clip);
  const apexIndex = least(indices, (index) => Math.abs(clip.times[index] - arc.apexSec));
  const gathered: (Still & { change: number; shake: number })[] = [];
  let follow: ((scenery: Plane) => Point) | undefined;
  let scene: Picture | undefined;
  return ({ index, timeSec, picture, scenery, change, keep }) => {
    if (!indices.includes(index)) return undefined;
    follow ??= cameraFollower(scenery, arc, clip);
    const { x, y } = follow(scenery);
    gathered.push({
      timeSec,
      picture: keep({ ...box, x: box.x + x, y: box.y + y }, size),
      change,
      shake: Math.hypot(x, y),
    });
    if (index === apexIndex) scene = picture.copy();
    if (index !== indices.at(-1) || !scene) return undefined;
    const shake = max(gathered, (still) => still.shake) ?? 0;
    return { arc, box, scale, scene, shake, stills: withoutRepeats(gathered) };
  };
}

/** Decodes the arcs' frames in one pass, and yields each excerpt as soon as it is whole. It lasts until the next. */
export async function* excerptsOf(
  clip: Clip,
  arcs: Arc[],
  onProgress: (fraction: number) => void,
): AsyncGenerator<Excerpt> {
  const spans = arcs.map(({ apexSec, riseSec }) => {
    const halfSec = riseSec + MARGIN_SEC;
    const all = frameIndices(clip, { fromSec: apexSec - halfSec, toSec: apexSec + halfSec });
    // An even stride meets every run of doubled frames at the same place, which keeps their times even.
    const stride = Math.max(1, Math.round(all.length / (2 * halfSec * MAX_HZ)));
    return all.filter((_, i) => i % stride === 0);
  });
  const open = new Set(arcs.map((arc, i) => ({ from: spans[i][0], gather: gatherer(clip, arc, spans[i]) })));
  const keep = keeper();
  const wanted = [...new Set(spans.flat())].sort((a, b) => a - b);
  let done = 0;
  let previous: Plane | undefined;
  for await (const frame of clip.frames(wanted)) {
    onProgress(++done / wanted.length);
    const scenery = frame.picture.luma(wholeFrame(clip), sizeWithin(clip, SCENERY_SIDE));
    const change = previous ? changeBetween(previous, scenery) : Infinity;
    const seen = { ...frame, scenery, change, keep: keep(frame, min(open, ({ from }) => from) ?? 0) };
    previous = scenery;
    for (const gathering of open) {
      const excerpt = gathering.gather(seen);
      if (!excerpt) continue;
      open.delete(gathering);
      yield excerpt;
    }
  }
}
