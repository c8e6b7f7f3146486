import { least, range, sum } from 'd3-array';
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
  /** The foot's speed at the floor, over the speed that gravity gives the body there. */
  speedShare: number;
}

const STEP_SEC = 0.001;
/** Beyond this, bending knees take the foot off the path that it left the floor on. */
const NEAR_SEC = 0.12;
/** Knees and ankles make the foot faster or slower than the body, typically by this factor's logarithm. */
const SPEED_SPREAD = 0.3;
const SPEED_SHARES = range(-20, 21).map((step) => Math.exp(step / 25));
/** The path is only roughly a parabola, so the error grows with the lift. */
const ERROR_PER_LIFT = 0.1;

/** Grows like a square for small errors and slowly for large ones, so that one bad frame cannot decide. */
const penalty = (errors: number): number => 2 * Math.log(1 + errors ** 2 / 2);

/**
 * When the foot met the floor, between frames: the corner of a path that is level while the foot is down
 * and falls under gravity while it is up. `noise` is the error of one lift, in body heights.
 */
export function fitContact(lifts: Lift[], roughSec: number, noise: number): Contact | undefined {
  const fitAround = (centreSec: number, reachSec: number, stepSec: number): Contact | undefined => {
    const near = lifts.filter(
      ({ fromApexSec }) => Math.abs(fromApexSec - centreSec) <= NEAR_SEC + reachSec / 2,
    );
    const costOf = (fromApexSec: number, speedShare: number): number =>
      sum(near, (sample) => {
        const airSec = Math.max(0, fromApexSec - sample.fromApexSec);
        const expected = speedShare * GRAVITY * airSec * (fromApexSec - airSec / 2);
        return penalty((sample.lift - expected) / (noise + ERROR_PER_LIFT * Math.max(0, sample.lift)));
      });
    const fits = range(centreSec - reachSec, centreSec + reachSec, stepSec).flatMap((fromApexSec) =>
      SPEED_SHARES.map((speedShare) => {
        const cost = costOf(fromApexSec, speedShare) + (Math.log(speedShare) / SPEED_SPREAD) ** 2;
        return { fromApexSec, speedShare, misfit: Math.sqrt(cost / near.length) };
      }),
    );
    return near.length > 0 ? least(fits, ({ misfit }) => misfit) : undefined;
  };
  const coarse = fitAround(roughSec, NEAR_SEC, 8 * STEP_SEC);
  return coarse && fitAround(coarse.fromApexSec, 16 * STEP_SEC, STEP_SEC);
}
