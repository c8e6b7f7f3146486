import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { EmptyState } from '@/components/common/EmptyState';
import { LongList } from '@/components/common/LongList';
import { FootBar } from '@/components/common/FootBar';
import { Button } from '@/components/ui/button';
import { useEntries } from '../hooks/useEntries';
import { DeleteEntryDialog } from './DeleteEntryDialog';
import type { LogKind, StoredEntry } from './logKind';
import { SwipeRow } from './SwipeRow';

interface EntryListProps<Row extends StoredEntry, Entry> {
  kind: LogKind<Row, Entry>;
  header?: ReactElement;
  /** Opens the form, for a new entry when there is no id. */
  onEdit: (id?: number) => void;
  /** What a tap opens, if not the form. */
  onOpen?: (id: number) => void;
}

export function EntryList<Row extends StoredEntry, Entry>({
  kind,
  header,
  onEdit,
  onOpen = onEdit,
}: EntryListProps<Row, Entry>): ReactElement {
  const [doomedId, setDoomedId] = useState<number>();
  const entries = useEntries(kind);
  const addButton = <Button label={`Add ${kind.noun}`} icon={Plus} onPress={() => onEdit()} />;
  const closeDialog = (): void => setDoomedId(undefined);

  return (
    <>
      <LongList
        list={entries}
        header={header}
        empty={<EmptyState {...kind.empty}>{addButton}</EmptyState>}
        renderRow={(entry) => (
          <SwipeRow
            id={entry.id}
            onPress={() => onOpen(entry.id)}
            onEdit={() => onEdit(entry.id)}
            onDelete={() => setDoomedId(entry.id)}
          >
            <kind.Summary entry={entry} />
          </SwipeRow>
        )}
      />
      {Boolean(entries.query.data?.length) && <FootBar>{addButton}</FootBar>}
      {doomedId !== undefined && (
        <DeleteEntryDialog kind={kind} id={doomedId} onCancel={closeDialog} onDeleted={closeDialog} />
      )}
    </>
  );
}
