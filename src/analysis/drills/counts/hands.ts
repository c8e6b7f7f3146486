// A low keep-up and a dribble trace much the same path. Only a dribbled ball meets a hand at the top of each hop.
import { greatest, mean, median, pairs, sum } from 'd3-array';
import { during, evenlyChosen, lengthOf } from '../../maths/series';
import { Refusal } from '../../refusal';
import type { Bounce } from './bounces';
import type { Play } from './followBall';
import { type JudgedContact, longestOf } from './streaks';
import { KICKED } from './surfaces';

/** In ball widths: a hand on the ball lies this near its top or its underside, with the pose's error. */
export const TOUCHING = 0.7;
/** Each costs a run of the pose model. */
const HOPS_LOOKED_AT = 7;
/** Bounces further apart than this are not one hop. */
const MAX_HOP_SEC = 1.5;
/** Low touches pass for bounces, and bounces for touches, but seldom this large a share of them. */
const KEPT_UP_SHARE = 0.75;
/** The share of hops that must meet a hand. A juggler's hang near the ball now and then, but kicks lose no speed as bounces do. */
const BY_HAND = { dead: 0.4, lively: 0.8 };
/** Fewer bounces or touches are how anyone starts, and are no drill. */
export const MIN_DRILL = 3;

/** Of a few hops between these bounces, the share at whose top a hand is on the ball. Undefined if none was seen. */
export async function shareByHand({ trace, reachAt }: Play, bounces: Bounce[]): Promise<number | undefined> {
  const hops = pairs(bounces, (a, b) => ({ fromSec: a.timeSec, toSec: b.timeSec })).filter(
    (hop) => lengthOf(hop) < MAX_HOP_SEC,
  );
  const topsSec = evenlyChosen(hops, HOPS_LOOKED_AT).flatMap(
    (hop) => greatest(during(trace, hop), ({ rise }) => rise)?.timeSec ?? [],
  );
  return mean(await reachAt(topsSec), ({ over }) => Number(over < TOUCHING));
}

/** Throws if the clip shows the other ball drill. */
export async function refuseOtherDrill(
  asked: 'juggles' | 'freestyle_dribble',
  play: Play,
  dribbles: Bounce[],
  contacts: JudgedContact[],
): Promise<void> {
  const touches = sum(contacts, (one) => one.touches);
  const isKeptUp = longestOf(contacts) >= MIN_DRILL && touches >= KEPT_UP_SHARE * dribbles.length;
  const liveliness =
    median(contacts, ({ kind, lift, fall }) => (kind === 'rebound' ? lift / fall : undefined)) ?? 0;
  const isByHand = async (): Promise<boolean> =>
    dribbles.length >= Math.max(MIN_DRILL, KEPT_UP_SHARE * touches) &&
    ((await shareByHand(play, dribbles)) ?? 0) >= (liveliness > KICKED ? BY_HAND.lively : BY_HAND.dead);
  if (asked === 'juggles' && (await isByHand())) {
    throw new Refusal(
      'other_drill',
      'This looks like dribbling: the ball was bounced by hand. Choose Freestyle dribble to count it.',
    );
  }
  if (asked === 'freestyle_dribble' && isKeptUp && !(await isByHand())) {
    throw new Refusal(
      'other_drill',
      'This looks like juggling: the ball was kept off the floor. Choose Juggles to count it.',
    );
  }
}
