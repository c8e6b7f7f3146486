import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/ui/text';
import { COLORS } from '@/lib/theme';

export function DeletingScreen(): ReactElement {
  return (
    <Screen frame="bare">
      <View className="grow items-center justify-center gap-4">
        <ActivityIndicator aria-hidden size="large" color={COLORS.ink} />
        <Text variant="heading">Deleting your data…</Text>
      </View>
    </Screen>
  );
}
