import { least, median, range, sum } from 'd3-array';
import { dropIn, fallSec, GRAVITY } from './gravity';

/** A sole's height above some level, in body heights, at a time measured outward from the apex. */
export interface Lift {
  fromApexSec: number;
  lift: number;
}

export interface FloorContact {
  fromApexSec: number;
  /** One standard deviation of that time, as far as the lifts show. */
  errorSec: number;
  /** How much sooner that is than gravity would bring the foot down. It may have merged with its shadow in the air. */
  earlySec: number;
  /** The lift of the planted sole. */
  floor: number;
  /** How far the lifts stray from the fitted path, in units of their expected error. A clear foot gives under 0.5. */
  misfit: number;
}

type Corner = Omit<FloorContact, 'earlySec'>;

/** In body heights: the error of a sharp sole's edge. */
const LIFT_NOISE = 0.003;
/** A foot this far above the floor is surely in the air. */
const CLEAR_LIFT = 3 * LIFT_NOISE;
/** The fit's own error holds for stills that are no further apart than this. */
const USUAL_STEP_SEC = 1 / 30;
/** The foot is nearer the lens than the body that gives the scale, and so looks about this much faster. */
const NEAR_FOOT_SCALE = 1.1;
/** The path is only roughly a parabola, so the error grows with the lift. */
const ERROR_PER_LIFT = 0.08;
/** Beyond this, bending knees take the foot off the path that it left the floor on. */
const NEAR_SEC = 0.12;
/** Knees and ankles make the foot faster or slower than the body, typically by this factor's logarithm. */
const SPEED_SPREAD = 0.25;
/** The foot's speed at the floor, over the speed that gravity gives the body there: from a half to double. */
const LOG_SPEED_SHARES = range(-0.7, 0.71, 0.07);

/** A few lifts can fit more closely than this by chance. */
const MIN_MISFIT = 0.45;

/**
 * Twice the negative log-likelihood of a contact at this time, at the speed that suits it best. Each lift adds
 * about its squared error while that is small, and little more when large, so that one bad frame cannot decide.
 */
function costOf(lifts: Lift[], contactSec: number, floor: number): number {
  let best = Infinity;
  for (const logShare of LOG_SPEED_SHARES) {
    const gravity = Math.exp(logShare) * GRAVITY;
    let odds = 1;
    for (const { fromApexSec, lift } of lifts) {
      const airSec = Math.max(0, contactSec - fromApexSec);
      const expected = gravity * airSec * (contactSec - airSec / 2);
      const errors = (lift - floor - expected) / (LIFT_NOISE + ERROR_PER_LIFT * Math.abs(lift - floor));
      odds *= 1 + (errors * errors) / 2;
    }
    best = Math.min(best, (logShare / SPEED_SPREAD) ** 2 + 2 * Math.log(odds));
  }
  return best;
}

function search(lifts: Lift[], centreSec: number, reachSec: number): Corner | undefined {
  const planted = lifts.filter(({ fromApexSec }) => fromApexSec > centreSec);
  const floor = median(planted, ({ lift }) => lift);
  const near = lifts.filter(
    ({ fromApexSec }) => Math.abs(fromApexSec - centreSec) <= NEAR_SEC + reachSec / 2,
  );
  if (floor === undefined || !near.some(({ lift }) => lift - floor > CLEAR_LIFT)) return undefined;
  const guesses = range(-reachSec, reachSec, reachSec / 16).map((offsetSec) => ({
    sec: centreSec + offsetSec,
    cost: costOf(near, centreSec + offsetSec, floor),
  }));
  const best = least(guesses, ({ cost }) => cost) ?? guesses[0];
  const misfit = Math.sqrt(best.cost / near.length);
  const weightOf = ({ cost }: { cost: number }): number =>
    Math.exp((best.cost - cost) / 2 / Math.max(MIN_MISFIT, misfit) ** 2);
  const meanOf = (value: (sec: number) => number): number =>
    sum(guesses, (guess) => weightOf(guess) * value(guess.sec)) / sum(guesses, weightOf);
  const fromApexSec = meanOf((sec) => sec);
  return { fromApexSec, errorSec: Math.sqrt(meanOf((sec) => (sec - fromApexSec) ** 2)), floor, misfit };
}

/** What the fit cannot know about the foot's last stretch, from the nearest still that shows it in the air. */
function withLastStretch(contact: Corner, lifts: Lift[]): FloorContact {
  const { fromApexSec, errorSec, floor } = contact;
  const last = lifts.findLast((each) => each.fromApexSec < fromApexSec && each.lift - floor > CLEAR_LIFT);
  if (!last) return { ...contact, earlySec: 0 };
  // Across a dropped frame, the foot's speed is a guess.
  const guessedSec = SPEED_SPREAD * Math.max(0, fromApexSec - last.fromApexSec - USUAL_STEP_SEC);
  const fallenSec = fallSec(dropIn(last.fromApexSec) + (last.lift - floor) / NEAR_FOOT_SCALE);
  const earlySec = Math.max(0, fallenSec - fromApexSec);
  return { ...contact, errorSec: Math.hypot(errorSec, guessedSec), earlySec };
}

/**
 * When the foot met the floor, between frames: the corner of a path that is level while the foot is down
 * and falls under gravity while it is up. The lifts run outward from the apex.
 */
export function fitContact(lifts: Lift[], roughSec: number): FloorContact | undefined {
  const coarse = search(lifts, roughSec, NEAR_SEC);
  const fine = coarse && search(lifts, coarse.fromApexSec, NEAR_SEC / 4);
  return fine && withLastStretch(fine, lifts);
}
