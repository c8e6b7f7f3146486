import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useElapsed } from '@/lib/react/useElapsed';
import { COLORS } from '@/lib/theme';
import { Button } from '../ui/button';
import { EmptyState } from './EmptyState';

/** Most reads end sooner than this, and a spinner would only flash. */
const SPINNER_DELAY_MS = 300;

export function Waiting(): ReactElement {
  return (
    <View className="grow items-center justify-center p-8">
      {useElapsed(SPINNER_DELAY_MS) && <ActivityIndicator aria-label="Loading" color={COLORS.lime} />}
    </View>
  );
}

interface WhenReadProps<Data> {
  query: UseQueryResult<Data>;
  /** True where no page margins surround it. */
  padded?: boolean;
  children: (data: Data) => ReactNode;
}

/** Shows what a query read, or that it is still reading, or that it failed. */
export function WhenRead<Data>({ query, padded, children }: WhenReadProps<Data>): ReactNode {
  if (query.isPending) return <Waiting />;
  if (query.isSuccess) return children(query.data);
  return (
    <View role="alert" className={padded ? 'w-full max-w-xl grow self-center p-4' : undefined}>
      <EmptyState title="This could not be read" help="Nothing was changed or lost.">
        <Button label="Try again" variant="secondary" onPress={() => query.refetch()} />
      </EmptyState>
    </View>
  );
}
