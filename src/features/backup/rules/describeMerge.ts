import { pluralise } from '@/lib/pluralise';
import { ENTRY_NOUNS, totalOf, type EntryCounts } from './history';
import type { MergeSummary } from './merge';

export const countedEntries = (count: number): string => pluralise(count, 'entry', 'entries');

/** "2 drill results, 1 game and 3 injuries". */
function listCounts(counts: EntryCounts): string {
  const parts = (Object.keys(ENTRY_NOUNS) as (keyof EntryCounts)[])
    .filter((kind) => counts[kind] > 0)
    .map((kind) => pluralise(counts[kind], ENTRY_NOUNS[kind][0], ENTRY_NOUNS[kind][1]));
  return parts.length > 1 ? `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}` : parts[0];
}

/** What a restore will do, for the athlete to read first. */
export function describeMerge({ added, present, differing }: MergeSummary): string {
  const adds = totalOf(added) > 0;
  if (!adds && present === 0) return 'This backup holds no results or logs.';
  return [
    adds && `This adds ${listCounts(added)} to your history.`,
    present > 0 && `You already have ${adds ? 'the other' : 'its'} ${countedEntries(present)}.`,
    differing > 0 && `This phone has another version of ${countedEntries(differing)}, and keeps its own.`,
    adds && 'Kept clips are not in a backup, so results come without their video.',
  ]
    .filter(Boolean)
    .join(' ');
}
