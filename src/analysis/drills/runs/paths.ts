import { median } from 'd3-array';
import { bestPath } from '../../vision/bestPath';
import { type Mover, solidityOf } from './movers';

/** One person's sightings, in order. */
export type Path = Mover[];

/** A runner may be lost for this long: behind someone, against a wall of their own colour, or in a stall. */
const MAX_GAP_SEC = 0.7;
/** Skipping looks must not hide a jolt for free. It is charged by the square of how many. */
const MISSED_LOOK_COST = 0.25;
/** Above any sprinter, with room for a course that was laid out short. */
const MAX_SPEED_MPS = 16;
/** Above a brisk walk. */
const RUNNING_MPS = 2;
/** Under the slowest walk. */
const STANDING_MPS = 0.35;
/** How far the speed between sightings wavers as limbs swing, and how hard a person can change it. */
const SPEED_WAVER_MPS = 2;
const HARD_ACCELERATION_MPS2 = 8;
/** Mean colours further apart than this many levels are likelier two people than one. */
const SAME_COLOUR = 25;
/** A perfect likeness earns 1. The sprint must be kept, and a moment merged with a stranger costs little. */
const CORE_REWARD = 10;
const STRANGER_COST = 0.1;
const WORTH = { standing: 0.4, walking: 0.05 };
/** The fastest few people are enough: the athlete is among them. Someone who leaves and comes back counts twice. */
const MAX_PATHS = 8;

const velocityOf = (from: Mover, to: Mover): number =>
  (to.alongM - from.alongM) / (to.timeSec - from.timeSec);

/** The chain of sightings that earns the most, less a charge for every jolt in its speed. */
const richestPath = (looks: Mover[][], reward: (mover: Mover, speedMps: number) => number): Path =>
  bestPath(looks, {
    maxGapSec: MAX_GAP_SEC,
    ways: 5,
    rewardOf: () => 0,
    stepCost(from, to, before) {
      const velocity = velocityOf(from, to);
      if (Math.abs(velocity) > MAX_SPEED_MPS) return Infinity;
      const jolt = before
        ? (velocity - velocityOf(before, from)) /
          (SPEED_WAVER_MPS + (HARD_ACCELERATION_MPS2 * (to.timeSec - before.timeSec)) / 2)
        : 0;
      return jolt ** 2 + MISSED_LOOK_COST * (to.look - from.look - 1) ** 2 - reward(to, Math.abs(velocity));
    },
  });

/** Running and waiting make up a drill. Walking earns too little to lure a path onto a passer-by. */
function worthOf(speedMps: number): number {
  if (speedMps < STANDING_MPS) return WORTH.standing;
  return Math.max(WORTH.walking, speedMps / RUNNING_MPS - 1);
}

/** Finds the fastest stretch of movement, then follows whoever looks like that before and after it. */
function fastestPerson(looks: Mover[][]): Path {
  const fasterThan = (paceMps: number): Path =>
    richestPath(looks, (mover, speedMps) => solidityOf(mover) * (speedMps / paceMps) - 1);
  const run = fasterThan(RUNNING_MPS);
  // A walk is followed too, so that it is refused as too slow and not as nobody.
  const sprint = run.length > 0 ? run : fasterThan(RUNNING_MPS / 2);
  if (sprint.length === 0) return [];
  // A chain that is paid for speed runs on into clutter at both ends, so only its middle is trusted.
  const third = Math.floor(sprint.length / 3);
  const core = new Set(sprint.slice(third, sprint.length - third));
  const colour = [0, 1, 2].map((channel) => median(core, (mover) => mover.colour[channel]) ?? 0);
  const areaM2 = median(core, (mover) => mover.areaM2) ?? 0;
  const likeness = new Map(
    looks.flat().map((mover) => {
      const unlike = Math.hypot(...colour.map((level, i) => level - mover.colour[i])) / SAME_COLOUR;
      return [mover, Math.min(1, mover.areaM2 / areaM2) / (1 + unlike ** 2) - STRANGER_COST];
    }),
  );
  return richestPath(looks, (mover, speedMps) =>
    core.has(mover) ? CORE_REWARD : (likeness.get(mover) ?? 0) * worthOf(speedMps),
  );
}

/** Sorts the movers into people, fastest first. */
export function pathsOf(looks: Mover[][]): Path[] {
  const paths: Path[] = [];
  for (let left = looks; paths.length < MAX_PATHS;) {
    const path = fastestPerson(left);
    if (path.length === 0) break;
    paths.push(path);
    const taken = new Set(path);
    left = left.map((some) => some.filter((mover) => !taken.has(mover)));
  }
  return paths;
}
