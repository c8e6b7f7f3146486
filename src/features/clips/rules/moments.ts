import { greatest } from 'd3-array';
import type { Dash, DrillDetails, DrillFindings, RangedShot, Shot, Shuttle } from '@/analysis/contract';
import { DRILLS, type DrillCode } from '@/lib/drills';

/** Something that the analysis found at one instant, which the athlete can check against the clip. */
export interface Moment {
  atSec: number;
  label: string;
  /** Which jump, run, shot or streak it belongs to, when there are several. */
  within?: string;
  /** For a shot. */
  made?: boolean;
  /** Why it may be wrong. */
  doubt?: string;
}

export interface Stretch {
  fromSec: number;
  toSec: number;
}

/** Enough to see the dip before a jump, the stillness before a run, or a shot's flight. */
const LEAD_SEC = 1.5;

function numbered(noun: string, tries: Moment[][]): Moment[] {
  return tries.flatMap((moments, index) =>
    moments.map((moment) => (tries.length > 1 ? { ...moment, within: `${noun} ${index + 1}` } : moment)),
  );
}

function momentsOfRun(run: Dash | Shuttle): Moment[] {
  const turnsSec = 'turnsSec' in run ? run.turnsSec : [];
  return [
    { atSec: run.startSec, label: 'Start' },
    ...turnsSec.map((atSec, index) => ({ atSec, label: `Turn ${index + 1}` })),
    { atSec: run.finishSec, label: 'Finish' },
  ];
}

function momentOfShot({ atSec, made, three, unclear, rangeUnknown }: Shot & Partial<RangedShot>): Moment {
  const doubt = unclear ? 'unclear' : rangeUnknown ? 'feet not seen' : undefined;
  return { atSec, made, doubt, label: `${made ? 'Make' : 'Miss'}${three ? ', three' : ''}` };
}

/** In the clip's order. It goes by what was found, so a new drill of a known kind needs nothing here. */
export function momentsOf(drill: DrillCode, found: DrillFindings[DrillCode]): Moment[] {
  if ('jumps' in found) {
    const flights = found.jumps.map(({ takeoffSec, landingSec }) => [
      { atSec: takeoffSec, label: 'Take-off' },
      { atSec: landingSec, label: 'Landing' },
    ]);
    return numbered('Jump', flights);
  }
  if ('finishSec' in found) return numbered('Run', (found.runs ?? [found]).map(momentsOfRun));
  if ('shots' in found)
    return numbered(
      'Shot',
      found.shots.map((shot) => [momentOfShot(shot)]),
    );
  if ('streaks' in found) {
    const streaks = found.streaks.map(({ touches, startSec, endSec }) => [
      { atSec: startSec, label: 'First touch' },
      { atSec: endSec, label: `Ends at ${touches}` },
    ]);
    return numbered('Streak', streaks);
  }
  const [noun] = DRILLS[drill].repeat;
  const { eventsSec } = found;
  const ends = [
    { atSec: eventsSec[0], label: `First ${noun}` },
    { atSec: eventsSec[eventsSec.length - 1], label: `Last ${noun}` },
  ];
  return ends.slice(0, eventsSec.length);
}

function decisiveTimes(details: DrillDetails): number[] {
  if ('jumps' in details) {
    const best = greatest(details.jumps, ({ takeoffSec, landingSec }) => landingSec - takeoffSec);
    return best ? [best.takeoffSec, best.landingSec] : [];
  }
  if ('finishSec' in details) return [details.startSec, details.finishSec];
  if ('shots' in details) return details.shots.map(({ atSec }) => atSec);
  if (!('streaks' in details)) return details.eventsSec;
  const longest = greatest(details.streaks, ({ touches }) => touches);
  return longest ? [longest.startSec, longest.endSec] : [];
}

/** The part of the clip that gave the result, without the walk to and from the phone. */
export function actionOf(details: DrillDetails): Stretch {
  const times = decisiveTimes(details);
  const [first, last] = [times[0], times[times.length - 1]].map((sec) => sec ?? details.highlightSec);
  return { fromSec: Math.max(0, first - LEAD_SEC), toSec: last + LEAD_SEC };
}
