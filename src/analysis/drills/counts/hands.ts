// A low keep-up and a dribble trace much the same path. But a bounce loses speed where a run of kicks loses none,
// and a dribbled ball meets a hand at the top of each hop.
import { greatest, median, pairs, sum } from 'd3-array';
import { doubtAbout, type Evidence } from '../../evidence';
import { clamp } from '../../maths/geometry';
import { during, evenlyChosen, lengthOf } from '../../maths/series';
import { Refusal } from '../../refusal';
import type { Bounce } from './bounces';
import type { Play } from './followBall';
import { type JudgedContact, longestOf } from './streaks';
import { KICKED } from './surfaces';

/** In ball widths: a hand on the ball lies this near its top or its underside, with the pose's error. */
export const TOUCHING = 0.7;
/** Fewer bounces or touches are how anyone starts, and are no drill. */
export const MIN_DRILL = 3;
/** Each costs a run of the pose model. */
const HOPS_LOOKED_AT = 7;
/** Bounces further apart than this are not one hop. */
const MAX_HOP_SEC = 1.5;
/** Low touches pass for bounces, and bounces for touches, but seldom this large a share of them. */
const MISTAKEN_SHARE = 0.75;
/** Log odds of dribbling: for a hand at every top, for speed lost, and the most that speed can say either way. */
const ODDS = { byHand: 6, perLiveliness: 25, lively: -2.5, dead: 1.5 };
/** Log odds of the other drill that each confidence allows, and over which the clip is refused. */
const OTHER_DRILL = { high: -1, medium: -0.3, refused: 1 };

const LOOKS_LIKE = {
  juggles: 'This looks like juggling: the ball was kept off the floor. Choose Juggles to count it.',
  dribbling: 'This looks like dribbling: the ball was bounced by hand. Choose Freestyle dribble to count it.',
};

async function oddsOfDribbling(
  { trace, reachAt }: Play,
  bounces: Bounce[],
  contacts: JudgedContact[],
  isKeptUp: boolean,
): Promise<number> {
  const hops = pairs(bounces, (a, b) => ({ fromSec: a.timeSec, toSec: b.timeSec })).filter(
    (hop) => lengthOf(hop) < MAX_HOP_SEC,
  );
  const reaches = await reachAt(
    evenlyChosen(hops, HOPS_LOOKED_AT).flatMap(
      (hop) => greatest(during(trace, hop), ({ rise }) => rise)?.timeSec ?? [],
    ),
  );
  // A juggler's hands hang near the ball now and then, so a few looks say less than many.
  const byHand = sum(reaches, ({ over }) => (over < TOUCHING ? 0.5 : -0.5)) / (reaches.length + 1);
  const liveliness =
    median(contacts, ({ kind, lift, fall }) => (kind === 'rebound' ? lift / fall : undefined)) ?? 0;
  return (
    ODDS.byHand * byHand +
    clamp(ODDS.perLiveliness * (KICKED - liveliness), isKeptUp ? ODDS.lively : 0, ODDS.dead)
  );
}

/** Throws if the clip shows the other ball drill, and otherwise says how far that is in doubt. */
export async function drillEvidence(
  asked: keyof typeof LOOKS_LIKE,
  play: Play,
  dribbles: Bounce[],
  contacts: JudgedContact[],
): Promise<Evidence[]> {
  const touches = sum(contacts, (one) => one.touches);
  const mayBe = {
    juggles: longestOf(contacts) >= MIN_DRILL && touches >= MISTAKEN_SHARE * dribbles.length,
    dribbling: dribbles.length >= Math.max(MIN_DRILL, MISTAKEN_SHARE * touches),
  };
  if (asked === 'juggles' && !mayBe.dribbling) return [];
  const dribbling =
    mayBe.juggles && !mayBe.dribbling
      ? -Infinity
      : await oddsOfDribbling(play, dribbles, contacts, mayBe.juggles);
  const [other, odds] =
    asked === 'juggles' ? (['dribbling', dribbling] as const) : (['juggles', -dribbling] as const);
  if (mayBe[other] && odds > OTHER_DRILL.refused) throw new Refusal('other_drill', LOOKS_LIKE[other]);
  return doubtAbout(odds, OTHER_DRILL, {
    finding: 'It was hard to tell whether a hand or a foot was playing the ball.',
    advice: 'Face the camera, in good light.',
  });
}
