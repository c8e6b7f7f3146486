import { greatest, median } from 'd3-array';
import { type Mover, solidityOf } from './movers';

/** One person's sightings, in order. */
export type Path = Mover[];

/** A runner may be lost for this long, behind someone or against a wall of their own colour. */
const MAX_GAP_SEC = 0.45;
/** Sightings closer than this have no missed look between them. Skipping looks must not hide a jolt for free. */
export const UNBROKEN_SEC = 0.18;
const UNSEEN_COST_PER_SEC = 10;
/** Above any sprinter, with room for a course that was laid out short. */
const MAX_SPEED_MPS = 16;
/** Above a brisk walk. */
export const RUNNING_MPS = 2;
/** Under the slowest walk. */
const STANDING_MPS = 0.35;
/** How far the speed between sightings wavers as limbs swing, and how hard a person can change it. */
const SPEED_WAVER_MPS = 2;
const HARD_ACCELERATION_MPS2 = 8;
/** Mean colours further apart than this many levels are likelier two people than one. */
const SAME_LOOK = 25;
/** A perfect likeness earns 1. The sprint must be kept, and a moment merged with a stranger costs little. */
const CORE_REWARD = 10;
const STRANGER_COST = 0.1;
const WORTH = { standing: 0.4, walking: 0.05 };
/** The fastest few people are enough: the athlete is among them. */
const MAX_PATHS = 5;

interface Step {
  from: Mover;
  to: Mover;
  speedMps: number;
  score: number;
  previous?: Step;
}

const unseenCost = (from: Mover, to: Mover): number =>
  Math.max(0, to.timeSec - from.timeSec - UNBROKEN_SEC) * UNSEEN_COST_PER_SEC;

function extend(step: Step, earlier: Step[]): Step {
  let best = step;
  for (const previous of earlier) {
    const overSec = (step.to.timeSec - previous.from.timeSec) / 2;
    const jolt = (step.speedMps - previous.speedMps) / (SPEED_WAVER_MPS + HARD_ACCELERATION_MPS2 * overSec);
    const score = previous.score + step.score - jolt ** 2;
    if (score > best.score) best = { ...step, score, previous };
  }
  return best;
}

/** The chain of sightings that earns the most, less a charge for every jolt in its speed. */
function bestPath(frames: Mover[][], reward: (mover: Mover, speedMps: number) => number): Path {
  const arriving = new Map<Mover, Step[]>();
  let recent: Mover[] = [];
  for (const movers of frames.filter((some) => some.length > 0)) {
    recent = recent.filter(({ timeSec }) => movers[0].timeSec - timeSec <= MAX_GAP_SEC);
    for (const to of movers) {
      const steps = recent.flatMap((from) => {
        const speedMps = (to.alongM - from.alongM) / (to.timeSec - from.timeSec);
        if (!(Math.abs(speedMps) <= MAX_SPEED_MPS)) return [];
        return extend(
          { from, to, speedMps, score: reward(to, Math.abs(speedMps)) - unseenCost(from, to) },
          arriving.get(from) ?? [],
        );
      });
      arriving.set(to, steps);
    }
    recent.push(...movers);
  }
  const path: Path = [];
  for (let step = greatest([...arriving.values()].flat(), ({ score }) => score); step; step = step.previous) {
    path.unshift(...(step.previous ? [step.to] : [step.from, step.to]));
  }
  return path;
}

/** Running and waiting make up a drill. Walking earns too little to lure a path onto a passer-by. */
function worthOf(speedMps: number): number {
  if (speedMps < STANDING_MPS) return WORTH.standing;
  return Math.max(WORTH.walking, speedMps / RUNNING_MPS - 1);
}

/** Finds the fastest stretch of movement, then follows whoever looks like that before and after it. */
function fastestPerson(frames: Mover[][]): Path {
  const sprint = bestPath(frames, (mover, speedMps) => solidityOf(mover) * (speedMps / RUNNING_MPS) - 1);
  // A chain that is paid for speed runs on into clutter at both ends, so only its middle is trusted.
  const third = Math.floor(sprint.length / 3);
  const core = new Set(sprint.slice(third, sprint.length - third));
  const look = [0, 1, 2].map((channel) => median(core, (mover) => mover.look[channel]) ?? 0);
  const areaM2 = median(core, (mover) => mover.areaM2) ?? 0;
  return bestPath(frames, (mover, speedMps) => {
    if (core.has(mover)) return CORE_REWARD;
    const unlike = Math.hypot(...look.map((level, channel) => level - mover.look[channel])) / SAME_LOOK;
    const likeness = Math.min(1, mover.areaM2 / areaM2) / (1 + unlike ** 2) - STRANGER_COST;
    return likeness * worthOf(speedMps);
  });
}

/** Sorts the movers into people, fastest first. */
export function pathsOf(movers: Mover[][]): Path[] {
  const paths: Path[] = [];
  for (let left = movers; paths.length < MAX_PATHS;) {
    const path = fastestPerson(left);
    if (path.length === 0) break;
    paths.push(path);
    const taken = new Set(path);
    left = left.map((some) => some.filter((mover) => !taken.has(mover)));
  }
  return paths;
}
