import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useDatabase } from '@/db/DatabaseContext';
import { useUser } from '@/features/account/hooks/AccountContext';
import { showToast } from '@/lib/react/toast';
import { textFiles } from '@/services/backup/textFiles';
import { backupKeys } from '../queryKeys';
import { addHistory } from '../repositories/addHistory';
import { hasHistory, snapshotHistory } from '../repositories/readHistory';
import { countedEntries } from '../rules/describeMerge';
import { countEntries, totalOf, type History } from '../rules/history';
import { historyFileName, historyFromFile, historyToText, UnusableFile } from '../rules/historyFile';
import { mergeHistories, type MergeSummary } from '../rules/merge';

export function useHasHistory(): UseQueryResult<boolean> {
  const [db, userId] = [useDatabase(), useUser().id];
  return useQuery({ queryKey: backupKeys.hasHistory(userId), queryFn: () => hasHistory(db, userId) });
}

/** The share sheet does not say whether the file was saved, so nothing here claims that it was. */
export function useHistoryExport(): UseMutationResult<void, Error, void> {
  const [db, userId] = [useDatabase(), useUser().id];
  return useMutation({
    async mutationFn() {
      const history = await snapshotHistory(db, userId);
      if (totalOf(countEntries(history)) === 0)
        return showToast('There are no results or logs to back up yet');
      const now = new Date();
      await textFiles.share(historyFileName(now), historyToText(history, now));
    },
    meta: { failure: null },
    onError(error) {
      const other = 'The backup could not be made. Check that the phone has free space, and try again.';
      showToast(error instanceof UnusableFile ? error.message : other, 'error');
    },
  });
}

export interface ChosenHistory {
  history: History;
  summary: MergeSummary;
}

/** Opens the picker, and works out what the file would add. It gives null when no file was chosen. */
export function useHistoryChoice(): UseMutationResult<ChosenHistory | null, Error, void> {
  const [db, userId] = [useDatabase(), useUser().id];
  return useMutation({
    async mutationFn() {
      const history = await textFiles.pick(historyFromFile);
      return history && { history, summary: mergeHistories(history, await snapshotHistory(db, userId)) };
    },
    meta: { failure: null },
  });
}

export function useHistoryRestore(): UseMutationResult<MergeSummary, Error, History> {
  const [db, userId] = [useDatabase(), useUser().id];
  return useMutation({
    mutationFn: (history) => addHistory(db, userId, history),
    meta: { failure: 'Nothing was restored. Check that the phone has free space, and try again.' },
    onSuccess: ({ added }) => showToast(`Restored ${countedEntries(totalOf(added))}`),
  });
}
