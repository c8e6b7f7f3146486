import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useUser } from '@/features/account/hooks/AccountContext';
import { useLiveList } from '@/db/DatabaseContext';
import { EmptyState } from '@/components/common/EmptyState';
import { PagedList } from '@/components/common/PagedList';
import { FOOTER_CLASSES } from '@/components/common/Screen';
import { Button } from '@/components/ui/button';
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
  const entries = useLiveList(kind.queries.list, useUser().id);
  const addButton = <Button label={`Add ${kind.noun}`} icon={Plus} onPress={() => onEdit()} />;
  const closeDialog = (): void => setDoomedId(undefined);

  return (
    <>
      <PagedList
        list={entries}
        header={header}
        empty={<EmptyState {...kind.empty}>{addButton}</EmptyState>}
        renderRow={(entry) => (
          <SwipeRow
            onPress={() => onOpen(entry.id)}
            onEdit={() => onEdit(entry.id)}
            onDelete={() => setDoomedId(entry.id)}
          >
            <kind.Summary entry={entry} />
          </SwipeRow>
        )}
      />
      {Boolean(entries.rows?.length) && <View className={FOOTER_CLASSES}>{addButton}</View>}
      {doomedId !== undefined && (
        <DeleteEntryDialog kind={kind} id={doomedId} onCancel={closeDialog} onDeleted={closeDialog} />
      )}
    </>
  );
}
