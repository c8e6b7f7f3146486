import type { ReactElement } from 'react';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { useRemoveEntry } from '../hooks/useEntries';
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
  const removal = useRemoveEntry(kind);
  return (
    <ConfirmDialog
      open
      title={`Delete this ${kind.noun}?`}
      message={[kind.alsoDeleted, 'This cannot be undone.'].filter(Boolean).join(' ')}
      confirmLabel="Delete"
      busy={!removal.isIdle}
      onConfirm={() => removal.mutateAsync(id).then(onDeleted, onCancel)}
      onCancel={onCancel}
    />
  );
}
