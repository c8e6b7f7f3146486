import { useState, type ReactElement } from 'react';
import { useUser } from '@/features/account/hooks/AccountContext';
import { useDatabase } from '@/db/DatabaseContext';
import { showToast } from '@/lib/react/toast';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import type { LogKind, StoredEntry } from './logKind';

interface DeleteEntryDialogProps<Row extends StoredEntry, Entry> {
  kind: LogKind<Row, Entry>;
  id: number;
  onCancel: () => void;
  onDeleted: () => void;
}

export function DeleteEntryDialog<Row extends StoredEntry, Entry>({
  kind,
  id,
  onCancel,
  onDeleted,
}: DeleteEntryDialogProps<Row, Entry>): ReactElement {
  const db = useDatabase();
  const userId = useUser().id;
  const [busy, setBusy] = useState(false);

  const remove = (): void => {
    setBusy(true);
    kind.queries.remove(db, userId, id).then(onDeleted, () => {
      showToast(`The ${kind.noun} could not be deleted. Try again.`, 'error');
      onCancel();
    });
  };

  return (
    <ConfirmDialog
      open
      title={`Delete this ${kind.noun}?`}
      message={[kind.alsoDeleted, 'This cannot be undone.'].filter(Boolean).join(' ')}
      confirmLabel="Delete"
      busy={busy}
      onConfirm={remove}
      onCancel={onCancel}
    />
  );
}
