import type { ReactElement, ReactNode } from 'react';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { useHistoryChoice, useHistoryRestore } from '../hooks/useHistoryFile';
import { describeMerge } from '../rules/describeMerge';
import { totalOf } from '../rules/history';
import { UnusableFile } from '../rules/historyFile';

// iOS also fails to read a file that is not text.
const UNREAD =
  'This file could not be read. Check that it is a backup from this app, and is saved on this phone.';

interface RestoringProps {
  /** Draws the control that opens the picker. */
  children: (control: { onPress: () => void; busy: boolean }) => ReactNode;
}

/** Picks a backup, says what it will add or why it cannot, and restores it. */
export function Restoring({ children }: RestoringProps): ReactElement {
  const choice = useHistoryChoice();
  const restore = useHistoryRestore();
  const { data: chosen, error } = choice;
  const choose = (): void => choice.mutate();
  const adds = Boolean(chosen && totalOf(chosen.summary.added) > 0);
  const problem = error instanceof UnusableFile ? error.message : UNREAD;

  return (
    <>
      {children({ onPress: choose, busy: choice.isPending })}
      {chosen && adds ? (
        <ConfirmDialog
          open
          title="Restore this backup?"
          message={describeMerge(chosen.summary)}
          confirmLabel="Restore"
          destructive={false}
          busy={restore.isPending}
          onConfirm={() => restore.mutate(chosen.history, { onSettled: choice.reset })}
          onCancel={choice.reset}
        />
      ) : (
        <ConfirmDialog
          open={Boolean(chosen ?? error)}
          title={chosen ? 'Nothing to add' : 'Nothing was restored'}
          message={chosen ? describeMerge(chosen.summary) : problem}
          confirmLabel="Choose another file"
          cancelLabel="Close"
          destructive={false}
          onConfirm={choose}
          onCancel={choice.reset}
        />
      )}
    </>
  );
}
