import { greatest, pairs, sum } from 'd3-array';
import type { Point } from '../../contract';
import { distance } from '../../maths/geometry';
import { GRAVITY, type Sighting } from './hoop';

/** Sightings of one thing in smooth flight, in order. A bounce, or the net's grip, ends an arc. */
export type Arc = readonly Sighting[];

/** In rim widths a second: twice a long shot's speed, for toy hoops and balls near the camera. */
const MAX_SPEED = 40;
/** The longest that a ball may go unseen within an arc: the time it takes to pass behind the net. */
export const MAX_GAP_SEC = 0.21;
/** Speed is read over at least this long, so that one rough sighting does not throw it. */
const SPEED_BASE_SEC = 0.09;
/** How far a sighting may be from its predicted place, in rim widths, before speed and time add to it. */
const PLACE_SLACK = 0.14;
/** Re-timed video shows a frame up to this early or late, which moves the ball along its path. */
const TIMING_SLACK_SEC = 0.028;
/** Perspective makes a ball seem to fall faster or slower than gravity by up to this share. */
const GRAVITY_SLACK = 0.7;
/** The net or the rim can hide this much of a ball's width. */
const MAX_WIDTH_RATIO = 1.8;
/** Fewer sightings, or less travel in rim widths, can line up by chance. */
const MIN_ARC = { sightings: 4, travel: 0.6 };
/** A ball crosses the watched area in less than this. */
const LONGEST_ARC_SEC = 2;
const SEARCH_EVERY_SEC = 0.4;

export const firstOf = (arc: Arc): Sighting => arc[0];
export const lastOf = (arc: Arc): Sighting => arc[arc.length - 1];

/** The velocity at the last of these sightings, which may run backwards in time. */
export function velocityAtEnd(path: Arc): Point {
  const end = lastOf(path);
  let from = path.length - 2;
  while (from > 0 && Math.abs(end.timeSec - path[from].timeSec) < SPEED_BASE_SEC) from--;
  const { x, y, timeSec } = path[from];
  const spanSec = end.timeSec - timeSec;
  return { x: (end.x - x) / spanSec, y: (end.y - y) / spanSec + (GRAVITY * spanSec) / 2 };
}

export const velocityAtStart = (arc: Arc): Point => velocityAtEnd([...arc].reverse());

/** Where a freely falling ball is this long after (or before) it was at `from`. */
export const flown = (from: Point, velocity: Point, sec: number): Point => ({
  x: from.x + velocity.x * sec,
  y: from.y + velocity.y * sec + (GRAVITY * sec * sec) / 2,
});

const alike = (a: Sighting, b: Sighting): boolean =>
  a.width < MAX_WIDTH_RATIO * b.width && b.width < MAX_WIDTH_RATIO * a.width;

/** Under 1 when the sighting can be the path's next. */
function misfit(end: Sighting, velocity: Point, next: Sighting): number {
  if (!alike(end, next)) return Infinity;
  const sec = next.timeSec - end.timeSec;
  const expected = flown(end, velocity, sec);
  const [dx, dy] = [next.x - expected.x, next.y - expected.y];
  const speed = Math.hypot(velocity.x, velocity.y) || 1;
  const slack =
    PLACE_SLACK + (GRAVITY_SLACK * GRAVITY * Math.abs(sec) * (Math.abs(sec) + SPEED_BASE_SEC)) / 2;
  const along = (dx * velocity.x + dy * velocity.y) / speed / (slack + TIMING_SLACK_SEC * speed);
  const across = (dx * velocity.y - dy * velocity.x) / speed / slack;
  return Math.hypot(along, across);
}

/** Extends a path through the frames on one side of it. */
function extend(path: Sighting[], frames: Sighting[][], from: number, step: 1 | -1): Sighting[] {
  for (
    let i = from;
    frames[i] && Math.abs(frames[i][0].timeSec - lastOf(path).timeSec) <= MAX_GAP_SEC;
    i += step
  ) {
    const velocity = velocityAtEnd(path);
    let best: Sighting | undefined;
    let bestMisfit = 1;
    for (const next of frames[i]) {
      const nextMisfit = misfit(lastOf(path), velocity, next);
      if (nextMisfit < bestMisfit) [best, bestMisfit] = [next, nextMisfit];
    }
    if (best) path.push(best);
  }
  return path;
}

const isArc = (path: Arc): boolean =>
  path.length >= MIN_ARC.sightings &&
  path.some((sighting) => distance(sighting, firstOf(path)) >= MIN_ARC.travel);

function candidateArcs(frames: Sighting[][]): Arc[] {
  const arcs: Arc[] = [];
  const followers = new Map<Sighting, Sighting>();
  pairs(frames).forEach(([earlier, later], i) => {
    const sec = later[0].timeSec - earlier[0].timeSec;
    for (const a of sec <= MAX_GAP_SEC ? earlier : []) {
      for (const b of later) {
        if (followers.get(a) === b || !alike(a, b) || distance(a, b) > MAX_SPEED * sec) continue;
        const onwards = extend([a, b], frames, i + 2, 1);
        if (onwards.length === 2) continue;
        const path = extend(onwards.reverse(), frames, i - 1, -1).reverse();
        if (!isArc(path)) continue;
        arcs.push(path);
        pairs(path).forEach(([from, to]) => followers.set(from, to));
      }
    }
  });
  return arcs;
}

/** Sightings that follow on closely count for more than ones joined across gaps. */
export const strengthOf = (arc: Arc): number =>
  sum(pairs(arc), ([from, to]) => to.roundness * (1 - (to.timeSec - from.timeSec) / (1.5 * MAX_GAP_SEC)));

/** The strongest arcs that share no sighting. */
function bestArcs(frames: Sighting[][]): Arc[] {
  const chosen: Arc[] = [];
  let candidates = candidateArcs(frames);
  for (let best = greatest(candidates, strengthOf); best; best = greatest(candidates, strengthOf)) {
    const taken = new Set(best);
    chosen.push(best);
    candidates = candidates.map((arc) => arc.filter((sighting) => !taken.has(sighting))).filter(isArc);
  }
  return chosen;
}

/** Links a stream of sightings into arcs, and gives each one out soon after it ends. */
export class ArcLinker {
  private frames: Sighting[][] = [];
  private searchedSec = -Infinity;

  add(timeSec: number, sightings: Sighting[]): Arc[] {
    if (sightings.length > 0) this.frames.push(sightings);
    if (timeSec - this.searchedSec < SEARCH_EVERY_SEC) return [];
    this.searchedSec = timeSec;
    const ended = this.takeArcsBefore(timeSec - MAX_GAP_SEC);
    this.frames = this.frames.filter(([first]) => timeSec - first.timeSec < LONGEST_ARC_SEC);
    return ended;
  }

  finish(): Arc[] {
    return this.takeArcsBefore(Infinity);
  }

  private takeArcsBefore(timeSec: number): Arc[] {
    const ended = bestArcs(this.frames).filter((arc) => lastOf(arc).timeSec < timeSec);
    const taken = new Set(ended.flat());
    this.frames = this.frames
      .map((sightings) => sightings.filter((sighting) => !taken.has(sighting)))
      .filter((sightings) => sightings.length > 0);
    return ended.sort((a, b) => lastOf(a).timeSec - lastOf(b).timeSec);
  }
}
