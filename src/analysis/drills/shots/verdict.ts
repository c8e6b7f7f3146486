import { bisector, mean, quantile } from 'd3-array';
import { clamp, distance } from '../../maths/geometry';
import type { Span } from '../../maths/series';
import { landingOf } from './approach';
import { type Arc, lastOf, velocityAtEnd } from './arcs';
import type { Attempt } from './attempts';
import { HOOP_REACH, RIM_CENTRE } from './hoop';
import type { Glimpse } from './hoopWatcher';
import { type Passage, passageOf, pathOf } from './passage';

export interface Verdict {
  atSec: number;
  made: boolean;
  /** The evidence pointed both ways, so `made` is a best guess. */
  unclear: boolean;
  /** From the ball's last fall until it has left the hoop. */
  decisive: Span;
}

export type NetSample = Pick<Glimpse, 'timeSec' | 'netStir'>;

/** A cue's vote for a make: nothing at `even`, one more for each `step`, and within `limits`. */
interface Cue {
  even: number;
  step: number;
  limits: [against: number, inFavour: number];
}

const CUES = {
  /** A ball fits through the ring within 0.24 rim widths of its centre; the rest allows for the athlete's taps. */
  offRim: { even: 0.4, step: -0.08, limits: [-8, 0.5] },
  /** Even a swish loses about a fifteenth of a second to the net. */
  delaySec: { even: 0.035, step: 0.025, limits: [-1.5, 2] },
  /** From underneath every fall looks slow, so only a ball that hangs in the net stands out. */
  closeUpDelaySec: { even: 0.22, step: 0.04, limits: [-3, 3] },
  /** A ball that only hits the rim shakes the net less than this. */
  netStir: { even: 0.14, step: 0.06, limits: [-2, 2] },
  clarity: { even: 0.88, step: -0.15, limits: [-0.7, 0.7] },
} satisfies Record<string, Cue>;

/** Fewer votes than this, either way, leave a shot unclear. */
const CLEAR_VOTES = 1.2;
/** The net is watched for this long after the ball has left it, and compared with this long on both sides. */
const NET_WATCH_SEC = 0.35;
const NET_REST_SEC = 2;
/** A ball last seen heading to within this many rim widths of the rim's centre may have gone in unseen. */
const LOST_IN_HOOP = 0.75;
/** So many balls straight through the ring without stirring anything are not all air balls: there is no net. */
const NETLESS_SHOTS = 3;

const vote = (value: number, { even, step, limits }: Cue): number => clamp((value - even) / step, ...limits);

const byTime = bisector((sample: NetSample) => sample.timeSec);

/** From how much more the net moved just after this moment than it does at rest. */
function stirVote(net: readonly NetSample[], timeSec: number): number {
  const between = (fromSec: number, toSec: number): number[] =>
    net.slice(byTime.right(net, fromSec), byTime.right(net, toSec)).map(({ netStir }) => netStir);
  const after = mean(between(timeSec, timeSec + NET_WATCH_SEC));
  const atRest = quantile(between(timeSec - NET_REST_SEC, timeSec + NET_REST_SEC), 0.25);
  if (after === undefined || atRest === undefined) return 0;
  return vote(after - atRest, CUES.netStir);
}

interface Votes {
  /** From where the ball came down. */
  place: number;
  /** From what the net did to the ball, and the ball to the net. */
  net: number;
}

function votesFor(passage: Passage, net: readonly NetSample[], closeUp: boolean): Votes {
  return {
    place: vote(passage.offRim, CUES.offRim),
    net:
      vote(passage.delaySec, closeUp ? CUES.closeUpDelaySec : CUES.delaySec) +
      stirVote(net, passage.clearSec) +
      vote(passage.clarity, CUES.clarity),
  };
}

/** For a ball that was not seen coming down past the net: it bounced away, or was lost in the hoop. */
function votesWithoutPassage(path: Arc, net: readonly NetSample[]): Votes {
  const end = lastOf(path);
  const velocity = velocityAtEnd(path);
  const landing = landingOf(path);
  const isLeaving = velocity.y < 0 || (Math.abs(end.x) > CUES.offRim.even && end.x * velocity.x > 0);
  const isBoundForHoop = end.y <= LOST_IN_HOOP && Math.abs(landing.x) <= LOST_IN_HOOP && !isLeaving;
  if (!isBoundForHoop) return { place: CUES.offRim.limits[0], net: 0 };
  return votesOfNetAlone(net, end.timeSec + landing.inSec + NET_WATCH_SEC / 2);
}

/** The net alone is never enough to be sure. */
function votesOfNetAlone(net: readonly NetSample[], timeSec: number): Votes {
  return { place: 0, net: clamp(stirVote(net, timeSec) - 1, -1, 1) };
}

function votesOn(attempt: Attempt, net: readonly NetSample[], closeUp: boolean): Votes | undefined {
  const { approach, atSec } = attempt;
  if (!approach) {
    // A ball seen only under a still net just happened to be in line with it.
    const votes = votesOfNetAlone(net, atSec + NET_WATCH_SEC / 2);
    return votes.net > 0 ? votes : undefined;
  }
  const path = pathOf(attempt);
  const passage = passageOf(path, approach);
  if (passage) return votesFor(passage, net, closeUp);
  const votes = votesWithoutPassage(path, net);
  const isCutOff = votes.place === 0 && (net.at(-1)?.timeSec ?? 0) - atSec < NET_WATCH_SEC;
  return isCutOff ? undefined : votes;
}

function decisiveSpanOf(attempt: Attempt): Span {
  const atHoop = pathOf(attempt).findLast((place) => distance(place, RIM_CENTRE) <= HOOP_REACH);
  const leftSec = Math.max(attempt.atSec, atHoop?.timeSec ?? -Infinity);
  return { fromSec: attempt.atSec - NET_WATCH_SEC / 2, toSec: leftSec + NET_WATCH_SEC };
}

/**
 * Make or miss, for each attempt that was a shot and ended within the clip. One camera cannot see depth, so
 * the net tells a make from a ball that falls in front of it or behind it.
 */
export function judge(attempts: readonly Attempt[], net: readonly NetSample[], closeUp: boolean): Verdict[] {
  // With no ball ever seen in the air, whatever fell past the net was more likely a hand.
  if (!attempts.some(({ approach }) => approach)) return [];
  const voted = attempts.flatMap((attempt) => {
    const votes = votesOn(attempt, net, closeUp);
    return votes ? [{ ...votes, atSec: attempt.atSec, decisive: decisiveSpanOf(attempt) }] : [];
  });
  const overRing = voted.filter(({ place }) => place > 0);
  const netWorks = closeUp || overRing.some((votes) => votes.net >= CLEAR_VOTES);
  const isNetless = !netWorks && overRing.length >= NETLESS_SHOTS;
  const verdicts = voted.map((votes) => {
    const total = votes.place + votes.net;
    const needsNet = votes.place > 0 && !netWorks;
    return {
      atSec: votes.atSec,
      decisive: votes.decisive,
      made: total > 0 || (needsNet && isNetless),
      unclear: Math.abs(total) < CLEAR_VOTES || needsNet,
    };
  });
  return verdicts.sort((a, b) => a.atSec - b.atSec);
}
