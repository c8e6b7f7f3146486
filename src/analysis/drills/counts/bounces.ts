import { clamp } from '../../maths/geometry';
import { splitWhere } from '../../maths/series';
import { GRAVITY, type Moment } from './trace';

export interface Bounce {
  timeSec: number;
  /** Of the floor, as in `Moment`. */
  rise: number;
  /** In ball widths a second: down before it, and up after it. Zero where unseen. */
  fall: number;
  lift: number;
  /** False when the ball was seen only going down to it, or only coming up. */
  seen: boolean;
}

/** In ball widths. The lowest finger dribble rises about twice this; tracking jitter is a third of it. */
const MIN_SWING = 0.3;
/** In ball widths. A bounce behind the feet looks this far off the floor to a raised camera. */
const FLOOR_BAND = 1;
/** Only the floor turns a ball this sharply (ball widths a second), so such a turn may look up to twice as high. */
const SHARP_TURN_SPEED = 20;
/** In ball widths a second, down plus up. Hands that lower a ball and lift it turn it more gently. */
const MIN_TURN_SPEED = 7;
/** Of the turn of a ball that falls freely through the same height, allowing for frames that miss the floor. */
const MIN_TURN_SHARE = 0.4;
/** A dribble has reached the hand by then. */
const SWING_SEC = 0.5;
/** Speeds are read over this long: half of the quickest bounce. */
const SPEED_SEC = 0.1;
/** Two frames, with some to spare. */
const MOMENT_SEC = 0.06;
/** A longer gap could hide a whole bounce. */
const MAX_GAP_SEC = 0.15;
/** A falling ball is followed behind the legs for no longer than this. */
const MAX_UNSEEN_FALL_SEC = 0.15;
/** No one dribbles 7 times a second. */
const MIN_SPACING_SEC = 0.14;
/** A hand turns the ball back with up to three times gravity, so a faster ball takes longer to return. */
const HOP_SEC_PER_SPEED = 2 / (3 * GRAVITY);

const speedBetween = (from: Moment, to: Moment): number =>
  (to.rise - from.rise) / (to.timeSec - from.timeSec);

/** The steepest speed between a moment and its neighbours on one side, upwards going away from it. */
function speedAway(run: Moment[], index: number, way: 1 | -1): number {
  const [next, beyond] = [run[index + way], run[index + 2 * way]];
  // When frames are missing, the bounce may lie between this one and the next, and hide the speed.
  const straddles = beyond && Math.abs(next.timeSec - run[index].timeSec) > MOMENT_SEC;
  let speed = straddles ? Math.max(0, way * speedBetween(next, beyond)) : 0;
  for (let at = index + way; run[at]; at += way) {
    speed = Math.max(speed, way * speedBetween(run[index], run[at]));
    if (Math.abs(run[at].timeSec - run[index].timeSec) >= SPEED_SEC) break;
  }
  return speed;
}

/** How much higher the ball gets on one side of a moment. */
function swingAway(run: Moment[], index: number, way: 1 | -1): number {
  let swing = 0;
  for (let at = index; run[at] && Math.abs(run[at].timeSec - run[index].timeSec) <= SWING_SEC; at += way) {
    swing = Math.max(swing, run[at].rise - run[index].rise);
  }
  return swing;
}

/** The lowest moment of each dip, the run's ends included, and whether the ball is seen to fall into it and rise out. */
function dipsIn(run: Moment[]): { index: number; fell: boolean; rose: boolean }[] {
  const dips = [];
  let [low, peak, fell, rising] = [0, run[0].rise, false, false];
  for (const [index, { rise }] of run.entries()) {
    if (rising) {
      peak = Math.max(peak, rise);
      if (peak - rise >= MIN_SWING) [low, fell, rising] = [index, true, false];
    } else if (rise <= run[low].rise) {
      low = index;
      fell ||= peak - rise >= MIN_SWING;
    } else if (rise - run[low].rise >= MIN_SWING) {
      dips.push({ index: low, fell, rose: true });
      [peak, rising] = [rise, true];
    } else peak = Math.max(peak, rise);
  }
  return rising || !fell ? dips : [...dips, { index: low, fell, rose: false }];
}

/** The floor is met between two frames, on the side where the ball seems slower. */
function seenBounce(run: Moment[], index: number): Bounce | undefined {
  const { timeSec, height, rise } = run[index];
  const [fall, lift] = [speedAway(run, index, -1), speedAway(run, index, 1)];
  const frameSec = (run[index + 1].timeSec - run[index - 1].timeSec) / 2;
  const offSec = (frameSec * (fall - lift)) / (fall + lift) / 2;
  const lower = Math.abs(offSec) * Math.max(fall, lift);
  const band = FLOOR_BAND * clamp((2 * (fall + lift)) / SHARP_TURN_SPEED, 1, 2);
  const swing = Math.min(swingAway(run, index, -1), swingAway(run, index, 1));
  const minTurnSpeed = Math.max(MIN_TURN_SPEED, MIN_TURN_SHARE * 2 * Math.sqrt(2 * GRAVITY * swing));
  if (fall + lift < minTurnSpeed || height - lower > band) return undefined;
  return { timeSec: timeSec + offSec, rise: rise - lower, fall, lift, seen: true };
}

/** The ball goes out of sight on its way down (`way` is 1), or comes into sight on its way up, for `hiddenSec`. */
function hiddenBounce(run: Moment[], index: number, way: 1 | -1, hiddenSec: number): Bounce | undefined {
  const { timeSec, height, rise } = run[index];
  const speed = speedAway(run, index, way === 1 ? -1 : 1);
  const edge = run[way === 1 ? run.length - 1 : 0];
  const isAtEdge = Math.abs(edge.timeSec - timeSec) <= MOMENT_SEC;
  const reachesFloor = (height - FLOOR_BAND / 2) / speed <= Math.min(hiddenSec, MAX_UNSEEN_FALL_SEC);
  if (!isAtEdge || speed < MIN_TURN_SPEED || hiddenSec === 0 || !reachesFloor) return undefined;
  const offSec = clamp(height / speed, 0, hiddenSec);
  const [fall, lift] = way === 1 ? [speed, 0] : [0, speed];
  return { timeSec: timeSec + way * offSec, rise: rise - speed * offSec, fall, lift, seen: false };
}

/** Seen going down before a gap and coming up after it, too soon for a hop at that speed between. */
function areHalvesOfOne(down: Bounce, up: Bounce): boolean {
  const quickestHopSec = clamp(
    Math.min(down.fall, up.lift) * HOP_SEC_PER_SPEED,
    MIN_SPACING_SEC,
    2 * MIN_SPACING_SEC,
  );
  return down.lift === 0 && up.fall === 0 && up.timeSec - down.timeSec < quickestHopSec;
}

/** Every time that the ball meets the floor. */
export function floorBounces(trace: Moment[]): Bounce[] {
  const runs = splitWhere(trace, (a, b) => b.timeSec - a.timeSec > MAX_GAP_SEC);
  const hiddenSec = (before?: Moment[], after?: Moment[]): number =>
    before && after ? after[0].timeSec - before[before.length - 1].timeSec : 0;
  const found = runs.flatMap((run, at) =>
    dipsIn(run).flatMap(({ index, fell, rose }) => {
      if (fell && rose) return seenBounce(run, index) ?? [];
      if (fell) return hiddenBounce(run, index, 1, hiddenSec(run, runs[at + 1])) ?? [];
      return hiddenBounce(run, index, -1, hiddenSec(runs[at - 1], run)) ?? [];
    }),
  );
  const bounces: Bounce[] = [];
  for (const bounce of found) {
    const last = bounces.at(-1);
    if (last && areHalvesOfOne(last, bounce)) {
      Object.assign(last, { timeSec: (last.timeSec + bounce.timeSec) / 2, lift: bounce.lift, seen: true });
    } else if (!last || bounce.timeSec - last.timeSec >= MIN_SPACING_SEC) bounces.push(bounce);
  }
  return bounces;
}
