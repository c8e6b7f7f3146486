import { sort } from 'd3-array';

/** Instants in milliseconds. One whose ends are missing (NaN), equal or out of order covers no time. */
export interface Period {
  start: number;
  end: number;
}

const coversTime = ({ start, end }: Period): boolean => start < end;

export function periodBetween(start: Date | string, end: Date | string): Period {
  return { start: new Date(start).getTime(), end: new Date(end).getTime() };
}

/** Periods that only touch do not overlap. */
export function overlap(a: Period, b: Period): boolean {
  return coversTime({ start: Math.max(a.start, b.start), end: Math.min(a.end, b.end) });
}

/** The same time, in order, in as few periods as can be. */
export function merged(periods: Period[]): Period[] {
  const joined: Period[] = [];
  for (const { start, end } of sort(periods.filter(coversTime), (period) => period.start)) {
    const last = joined.at(-1);
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else joined.push({ start, end });
  }
  return joined;
}

/** What is left of a period once the holes are taken out. */
export function without(whole: Period, holes: Period[]): Period[] {
  const cuts = merged(holes.filter((hole) => overlap(whole, hole)));
  return [whole.start, ...cuts.map(({ end }) => end)]
    .map((start, index) => ({ start, end: cuts[index]?.start ?? whole.end }))
    .filter(coversTime);
}
