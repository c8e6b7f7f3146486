import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { cn } from '@/lib/cn';
import { PAGE_CLASSES } from './Screen';

interface PagedListProps<Row> {
  list: { rows: Row[] | undefined; readMore: () => void };
  header?: ReactElement;
  empty: ReactElement;
  renderRow: (row: Row) => ReactElement;
}

/** A list counts a separator in its row's height, but not a flex gap, which would make it jump as it scrolls. */
const RowGap = (): ReactElement => <View className="h-3" />;

/** A page of rows that reads and draws only those near the screen. */
export function PagedList<Row>({ list, header, empty, renderRow }: PagedListProps<Row>): ReactElement | null {
  if (!list.rows) return null;
  return (
    <FlatList
      // On web, a list that was mounted empty stops at its first few rows until the page is idle.
      key={list.rows.length === 0 ? 'empty' : 'filled'}
      data={list.rows}
      renderItem={({ item }) => renderRow(item)}
      onEndReached={list.readMore}
      onEndReachedThreshold={1}
      initialNumToRender={6}
      windowSize={7}
      contentContainerClassName={cn(PAGE_CLASSES, 'gap-0')}
      ItemSeparatorComponent={RowGap}
      ListHeaderComponent={header && <View className="pb-3">{header}</View>}
      ListEmptyComponent={empty}
    />
  );
}
