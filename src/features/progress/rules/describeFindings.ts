import type { DrillFindings } from '@/analysis/contract';
import type { DrillCode } from '@/lib/drills';
import { formatShare } from '@/lib/formatDrillValue';
import { formatClipTime } from '@/lib/formatMoment';
import { pluralise } from '@/lib/pluralise';

export interface FindingRow {
  label: string;
  value: string;
  /** Marks the jump or streak that gave the result, when there were several. */
  best?: boolean;
}

export interface FindingsSummary {
  heading: string;
  rows: FindingRow[];
}

const seconds = (value: number): string => `${value.toFixed(2)} s`;
const moment = (label: string, atSec: number): FindingRow => ({ label, value: `at ${seconds(atSec)}` });
const tally = (label: string, count: number): FindingRow => ({ label, value: String(count) });
const unclearRows = (unclear: number): FindingRow[] => (unclear > 0 ? [tally('Unclear shots', unclear)] : []);
const isBest = (scores: number[], index: number): boolean =>
  scores.length > 1 && scores.indexOf(Math.max(...scores)) === index;

const DESCRIBERS: { [Code in DrillCode]: (found: DrillFindings[Code]) => FindingsSummary } = {
  vertical_jump: ({ jumps }) => {
    const flights = jumps.map((jump) => jump.landingSec - jump.takeoffSec);
    return {
      heading: `${pluralise(jumps.length, 'jump')} found`,
      rows: jumps.map((jump, index) => ({
        label: `Take-off at ${seconds(jump.takeoffSec)}`,
        value: `${seconds(flights[index])} in the air`,
        best: isBest(flights, index),
      })),
    };
  },
  dash_10m: ({ startSec, finishSec }) => ({
    heading: 'Found in the clip',
    rows: [moment('Start', startSec), moment('Finish', finishSec)],
  }),
  shuttle_5105: ({ startSec, turnsSec, finishSec }) => ({
    heading: 'Found in the clip',
    rows: [
      moment('Start', startSec),
      ...turnsSec.map((turnSec, index) => moment(`Turn ${index + 1}`, turnSec)),
      moment('Finish', finishSec),
    ],
  }),
  free_throws: ({ makes, attempts, unclear }) => ({
    heading: `${pluralise(attempts, 'shot')} found`,
    rows: [tally('Makes', makes), tally('Misses', attempts - makes), ...unclearRows(unclear)],
  }),
  shootaround: ({ makes, misses, threeMakes, threeAttempts, unclear }) => ({
    heading: `${pluralise(makes + misses, 'shot')} found`,
    rows: [
      tally('Makes', makes),
      tally('Misses', misses),
      { label: '3-pointers', value: formatShare(threeMakes, threeAttempts) },
      ...unclearRows(unclear),
    ],
  }),
  freestyle_dribble: ({ eventsSec }) => ({
    heading: `${pluralise(eventsSec.length, 'bounce')} found`,
    rows: [
      ...eventsSec.slice(0, 1).map((atSec) => ({ label: 'First', value: `at ${formatClipTime(atSec)}` })),
      ...eventsSec.slice(-1).map((atSec) => ({ label: 'Last', value: `at ${formatClipTime(atSec)}` })),
    ],
  }),
  juggles: ({ streaks }) => {
    const lengths = streaks.map((streak) => streak.touches);
    return {
      heading: `${pluralise(streaks.length, 'streak')} found`,
      rows: streaks.map((streak, index) => ({
        label: `${formatClipTime(streak.startSec)} to ${formatClipTime(streak.endSec)}`,
        value: pluralise(streak.touches, 'touch', 'touches'),
        best: isBest(lengths, index),
      })),
    };
  },
};

/** What the analysis found and when, in words. */
export function describeFindings<Code extends DrillCode>(
  drill: Code,
  found: DrillFindings[Code],
): FindingsSummary {
  return DESCRIBERS[drill](found);
}
