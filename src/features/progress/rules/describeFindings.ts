import { maxIndex, mean, pairs, sum } from 'd3-array';
import type { Dash, DrillFindings, Shuttle } from '@/analysis/contract';
import { DRILLS, type DrillCode } from '@/lib/drills';
import { formatDrillValue, formatShare } from '@/lib/formatDrillValue';
import { formatClipTime } from '@/lib/formatMoment';
import { jumpHeightIn } from '@/lib/jumpHeight';
import { pluralise } from '@/lib/pluralise';
import type { Units } from '@/lib/units';

export interface Figure {
  label: string;
  value: string;
}

export interface FindingRow extends Figure {
  note?: string;
  /** Marks the jump, run or streak that gave the result, when there were several. */
  best?: boolean;
}

export interface FindingsSummary {
  tiles: Figure[];
  heading: string;
  rows: FindingRow[];
}

/** A jump, run or streak. The best takes the result's own value, which its rounded times could miss by a digit. */
interface Try {
  value: number;
  note: string;
  best: boolean;
}

type Running = DrillFindings['dash_10m' | 'shuttle_5105'];
type Shooting = DrillFindings['free_throws' | 'shootaround'];

const SHUTTLE_LEGS = ['First 5 yd', 'Across 10 yd', 'Last 5 yd'];

const seconds = (value: number): string => `${value.toFixed(2)} s`;
const tally = (label: string, count: number): Figure => ({ label, value: String(count) });
const capitalised = (word: string): string => word[0].toUpperCase() + word.slice(1);
const sinceStart = ({ startSec }: Dash, atSec: number): number => Math.round((atSec - startSec) * 100) / 100;

/** Each leg's time. They come from rounded moments, so that they add up to the run's time. */
function splitsOf(run: Dash | Shuttle, timeSec: number): number[] {
  if (!('turnsSec' in run)) return [];
  const moments = [0, ...run.turnsSec.map((atSec) => sinceStart(run, atSec)), timeSec];
  return pairs(moments, (from, to) => to - from);
}

/** The tries within one clip, in order, and their mean. */
function describeTries(drill: DrillCode, units: Units, noun: string, tries: Try[]): FindingsSummary {
  const heading = `${pluralise(tries.length, noun)} found`;
  if (tries.length < 2) {
    // Its value is the result, which is on screen already.
    const rows = tries.flatMap(({ note }) => (note ? [{ label: capitalised(noun), value: note }] : []));
    return { tiles: [], heading, rows };
  }
  const average = mean(tries, ({ value }) => value) ?? 0;
  const shown = DRILLS[drill].unit === 'count' ? average.toFixed(1) : formatDrillValue(drill, average, units);
  return {
    tiles: [{ label: `Mean ${noun}`, value: shown }],
    heading,
    rows: tries.map(({ value, note, best }, index) => ({
      label: `${capitalised(noun)} ${index + 1}`,
      value: formatDrillValue(drill, value, units),
      note,
      best,
    })),
  };
}

function describeRuns(drill: DrillCode, units: Units, result: number, found: Running): FindingsSummary {
  const runs: (Dash | Shuttle)[] = found.runs ?? [found];
  const tries = runs.map((run) => {
    const best = run.finishSec === found.finishSec;
    const value = best ? result : sinceStart(run, run.finishSec);
    const splits = runs.length > 1 ? splitsOf(run, value) : [];
    return { value, best, note: splits.map((split) => split.toFixed(2)).join(' + ') };
  });
  const summary = describeTries(drill, units, DRILLS[drill].repeat[0], tries);
  const legs = splitsOf(found, result).map((split, leg) => ({
    label: SHUTTLE_LEGS[leg],
    value: seconds(split),
  }));
  return { ...summary, tiles: [...legs, ...summary.tiles] };
}

function describeThrees(found: Shooting): Figure[] {
  // The first release did not record whether there was a line, but only a line gives threes.
  if (!('threeAttempts' in found) || !(found.lineMarked ?? found.threeAttempts > 0)) return [];
  const { threeMakes, threeAttempts } = found;
  return [
    { label: '3-pointers', value: threeAttempts > 0 ? formatShare(threeMakes, threeAttempts) : 'None' },
  ];
}

function describeShots(found: Shooting): FindingsSummary {
  const misses = 'misses' in found ? found.misses : found.attempts - found.makes;
  return {
    tiles: [tally('Makes', found.makes), tally('Misses', misses), ...describeThrees(found)],
    heading: `${pluralise(found.makes + misses, 'shot')} found`,
    rows: found.unclear > 0 ? [tally('Unclear shots', found.unclear)] : [],
  };
}

function describePace(drill: DrillCode, eventsSec: number[]): FindingsSummary {
  const { repeat } = DRILLS[drill];
  const spanSec = eventsSec[eventsSec.length - 1] - eventsSec[0];
  const perMinute = Math.round(((eventsSec.length - 1) / spanSec) * 60);
  const tiles = [
    tally(`${capitalised(repeat[1])} a minute`, perMinute),
    { label: 'Time', value: formatClipTime(spanSec) },
  ];
  return {
    tiles: spanSec > 0 ? tiles : [],
    heading: `${pluralise(eventsSec.length, ...repeat)} found`,
    rows: [],
  };
}

/** An attempt's training numbers. It goes by what was found, so a new drill of a known kind needs nothing here. */
export function describeFindings(
  drill: DrillCode,
  result: number,
  found: DrillFindings[DrillCode],
  units: Units,
): FindingsSummary {
  if ('jumps' in found) {
    const flights = found.jumps.map(({ takeoffSec, landingSec }) => landingSec - takeoffSec);
    const best = maxIndex(flights);
    const tries = flights.map((sec, index) => ({
      value: index === best ? result : Math.min(result, jumpHeightIn(sec)),
      note: `${seconds(sec)} in the air`,
      best: index === best,
    }));
    return describeTries(drill, units, DRILLS[drill].repeat[0], tries);
  }
  if ('finishSec' in found) return describeRuns(drill, units, result, found);
  if ('shots' in found) return describeShots(found);
  if (!('streaks' in found)) return describePace(drill, found.eventsSec);
  const longest = maxIndex(found.streaks, ({ touches }) => touches);
  const tries = found.streaks.map(({ touches, startSec, endSec }, index) => ({
    best: index === longest,
    value: touches,
    note: `lasted ${Math.max(1, Math.round(endSec - startSec))} s`,
  }));
  const summary = describeTries(drill, units, 'streak', tries);
  const total = tally(
    `All ${DRILLS[drill].repeat[1]}`,
    sum(tries, ({ value }) => value),
  );
  return { ...summary, tiles: tries.length > 1 ? [total, ...summary.tiles] : [] };
}
