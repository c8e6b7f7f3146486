// The shots that may be wrong or missing, weighed against those that are sure.
import { greatest, rollups, sum } from 'd3-array';
import { pluralise } from '@/lib/pluralise';
import type { WeakestEvidence } from '../../contract';
import { type Evidence, gradeOf } from '../../evidence';
import { lengthOf, sharedSec, type Span, spanOf } from '../../maths/series';
import { OPENING_SEC } from '../../vision/watch/pictureLog';
import { evidenceOfTrouble, type Trouble, type TroubleKind } from '../../vision/watch/troubles';
import { MAX_GAP_SEC } from './arcs';
import type { Session, WatchedShot } from './watchShots';

/** What each confidence promises: the share of shots that may be wrong. */
const WRONG_SHARE = { high: 0, medium: 0.1 };
/** A shot is in sight for longer than this, so some of its flight shows just before or after a shorter spell. */
const SHOT_SEC = 0.8;
/** These hide a ball altogether. */
const BLINDING: TroubleKind[] = ['moved', 'blocked', 'stalled', 'unfocused'];

/** So many shots, and why they are in doubt. */
interface Doubt extends WeakestEvidence {
  shots: number;
}

const doubtOfTrouble = (kind: TroubleKind, shots: number, effect: string): Doubt => {
  const { finding, advice } = evidenceOfTrouble(kind, 'low');
  return { shots, finding: `${finding} ${effect}`, advice };
};

function mayHideShots(spell: Trouble, strays: readonly Span[], clip: Span): boolean {
  // Nobody shoots while they leave the phone, or while they pick it up to stop the recording.
  const isAtThePhone = spell.kind === 'moved' || spell.fromSec <= clip.fromSec + SHOT_SEC / 2;
  if (!BLINDING.includes(spell.kind) || (isAtThePhone && lengthOf(spell) <= OPENING_SEC)) return false;
  const cutsAFlight = strays.some((flight) => sharedSec(flight, spell) > -SHOT_SEC / 2);
  return lengthOf(spell) > (cutsAFlight ? MAX_GAP_SEC : SHOT_SEC);
}

/** Each spell without a view may hide one shot, or as many as the athlete's pace fits into it. */
function unseenShots({ shots, strays, troubles, log }: Session): Doubt[] {
  const clip = spanOf(log.frames);
  const spells = troubles.filter((spell) => mayHideShots(spell, strays, clip));
  const pace = shots.length / Math.max(1, lengthOf(clip) - sum(spells, lengthOf));
  const hiddenBy = (spell: Trouble): number =>
    Math.ceil(pace * lengthOf(spell)) -
    shots.filter(({ decisive }) => sharedSec(decisive, spell) >= 0).length;
  return rollups(
    spells,
    (some) => sum(some, (spell) => Math.max(0, hiddenBy(spell))),
    ({ kind }) => kind,
  ).map(([kind, count]) => doubtOfTrouble(kind, count, 'Some shots may be missing.'));
}

/** Each shot counts once, for the first of its doubts. */
function doubtfulShots(shots: readonly WatchedShot[]): Doubt[] {
  const unclearAmong = (count: number): string =>
    `${count} of ${pluralise(shots.length, 'shot')} could have been a make or a miss.`;
  const unclear = rollups(
    shots.filter((shot) => shot.unclear),
    ({ length }) => length,
    ({ trouble }) => trouble,
  );
  const clear = shots.filter((shot) => !shot.unclear);
  const unplaced = clear.filter(({ rangeUnknown }) => rangeUnknown).length;
  const onLine = clear.filter(({ placing }) => placing?.onLine).length;
  return [
    ...unclear.map(([kind, count]) =>
      kind
        ? doubtOfTrouble(kind, count, unclearAmong(count))
        : {
            shots: count,
            finding: unclearAmong(count),
            advice: 'Use a hoop with a net, and film it from the side in good light.',
          },
    ),
    {
      shots: unplaced,
      finding: `Your feet could not be seen for ${pluralise(unplaced, 'shot')}, counted as ${unplaced === 1 ? 'a two' : 'twos'}.`,
      advice: 'Keep your whole body in the picture wherever you shoot from.',
    },
    {
      // Such a call is still right more often than not.
      shots: onLine / 2,
      finding: `Your feet were very close to the three-point line for ${pluralise(onLine, 'shot')}.`,
      advice: 'Mark the line all the way to where you shoot, and stand a small step behind it.',
    },
  ];
}

/** All doubts add up, and the largest gives the reason. */
export function evidenceOfShots(session: Session): Evidence {
  const { shots } = session;
  const unseen = unseenShots(session);
  const doubts = [...unseen, ...doubtfulShots(shots)].filter((doubt) => doubt.shots > 0);
  const largest = greatest(doubts, (doubt) => doubt.shots);
  if (!largest) return { confidence: 'high', finding: 'Every shot was a clear make or a clear miss.' };
  const share = sum(doubts, (doubt) => doubt.shots) / (shots.length + sum(unseen, (doubt) => doubt.shots));
  return { confidence: gradeOf(share, WRONG_SHARE), finding: largest.finding, advice: largest.advice };
}
