import { range } from 'd3-array';
import { GRAVITY } from './scale';

/** A foot's height above its floor, in body heights, at a time measured outward from the apex. */
export interface Lift {
  fromApexSec: number;
  lift: number;
}

export interface Contact {
  fromApexSec: number;
  /** How far the lifts stray from the fitted path, in units of their expected error. About 1 is normal. */
  misfit: number;
}

const STEP_SEC = 0.001;
const COARSE_STEP_SEC = 0.008;
/** Beyond this, bending knees take the foot off the path that it left the floor on. */
const NEAR_SEC = 0.12;
/** Knees and ankles make the foot faster or slower than the body, typically by this factor's logarithm. */
const SPEED_SPREAD = 0.3;
/** The foot's speed at the floor, over the speed that gravity gives the body there: from a half to double. */
const SPEED_SHARES = range(-20, 21).map((step) => Math.exp(step / 25));
/** The path is only roughly a parabola, so the error grows with the lift. */
const ERROR_PER_LIFT = 0.1;

/** Grows like a square for small errors and slowly for large ones, so that one bad frame cannot decide. */
const penalty = (errors: number): number => 2 * Math.log(1 + errors ** 2 / 2);

/** The best of some guesses at the contact time, each tried at every speed. */
function bestFit(lifts: Lift[], guessesSec: number[], noise: number): Contact | undefined {
  let best: Contact | undefined;
  for (const fromApexSec of guessesSec) {
    for (const speedShare of SPEED_SHARES) {
      let cost = (Math.log(speedShare) / SPEED_SPREAD) ** 2;
      for (const sample of lifts) {
        const airSec = Math.max(0, fromApexSec - sample.fromApexSec);
        const expected = speedShare * GRAVITY * airSec * (fromApexSec - airSec / 2);
        cost += penalty((sample.lift - expected) / (noise + ERROR_PER_LIFT * sample.lift));
      }
      const misfit = Math.sqrt(cost / lifts.length);
      if (!best || misfit < best.misfit) best = { fromApexSec, misfit };
    }
  }
  return best;
}

/**
 * When the foot met the floor, between frames: the corner of a path that is level while the foot is down
 * and falls under gravity while it is up. `noise` is the error of one lift, in body heights.
 */
export function fitContact(lifts: Lift[], roughSec: number, noise: number): Contact | undefined {
  function search(centreSec: number, reachSec: number, stepSec: number): Contact | undefined {
    const near = lifts.filter(
      ({ fromApexSec }) => Math.abs(fromApexSec - centreSec) <= NEAR_SEC + reachSec / 2,
    );
    if (!near.some(({ lift }) => lift > noise)) return undefined;
    return bestFit(near, range(centreSec - reachSec, centreSec + reachSec, stepSec), noise);
  }
  const coarse = search(roughSec, NEAR_SEC, COARSE_STEP_SEC);
  return coarse && search(coarse.fromApexSec, 2 * COARSE_STEP_SEC, STEP_SEC);
}
