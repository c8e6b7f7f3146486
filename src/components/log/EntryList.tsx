import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useUser } from '@/context/AccountContext';
import { useLiveList } from '@/context/DatabaseContext';
import { cn } from '@/lib/cn';
import { EmptyState } from '../EmptyState';
import { FOOTER_CLASSES, PAGE_CLASSES } from '../Screen';
import { Button } from '../ui/button';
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
      <FlatList
        {...entries}
        contentContainerClassName={cn(PAGE_CLASSES, 'gap-3')}
        ListHeaderComponent={header}
        ListEmptyComponent={entries.data && <EmptyState {...kind.empty}>{addButton}</EmptyState>}
        initialNumToRender={6}
        windowSize={7}
        renderItem={({ item }) => (
          <SwipeRow
            onPress={() => onOpen(item.id)}
            onEdit={() => onEdit(item.id)}
            onDelete={() => setDoomedId(item.id)}
          >
            <kind.Summary entry={item} />
          </SwipeRow>
        )}
      />
      {Boolean(entries.data?.length) && <View className={FOOTER_CLASSES}>{addButton}</View>}
      {doomedId !== undefined && (
        <DeleteEntryDialog kind={kind} id={doomedId} onCancel={closeDialog} onDeleted={closeDialog} />
      )}
    </>
  );
}
