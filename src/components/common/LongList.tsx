import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';
import { PausedWhileHidden } from './PausedWhileHidden';
import { WhenRead } from './WhenRead';

interface LongListProps<Row> {
  list: { query: UseQueryResult<Row[]>; readMore: () => void };
  header?: ReactElement;
  empty: ReactElement;
  /** A row's component is reused for other rows, so any state in it must follow the row's id. */
  renderRow: (row: Row, above?: Row) => ReactElement;
}

const COLUMN = 'w-full max-w-xl self-center px-4';

/** A page of rows that reads and draws only those near the screen. */
export function LongList<Row extends { id: string | number }>({
  list,
  header,
  empty,
  renderRow,
}: LongListProps<Row>): ReactElement {
  const drawn = useRef<FlashListRef<Row>>(null);
  return (
    <PausedWhileHidden list={drawn}>
      <WhenRead query={list.query} padded>
        {(rows) => (
          <FlashList
            ref={drawn}
            data={rows}
            keyExtractor={({ id }) => String(id)}
            renderItem={({ item, index }) => (
              <View className={`${COLUMN} pb-2`}>{renderRow(item, rows[index - 1])}</View>
            )}
            onEndReached={list.readMore}
            onEndReachedThreshold={1}
            // Otherwise a new first row would arrive out of sight, above the top.
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ paddingTop: 16, paddingBottom: 8 }}
            ListHeaderComponent={header && <View className={`${COLUMN} pb-3`}>{header}</View>}
            ListEmptyComponent={<View className={COLUMN}>{empty}</View>}
          />
        )}
      </WhenRead>
    </PausedWhileHidden>
  );
}
