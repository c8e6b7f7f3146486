import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../ui/card';
import { Text } from '../ui/text';

/** A card of `SettingsRow`s. */
export function SettingsGroup({ name, children }: { name: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-2">
      <Text variant="overline" role="heading" aria-level={2}>
        {name}
      </Text>
      <Card className="overflow-hidden py-0">
        {/* Each row ends in a rule. The last one's falls outside the card. */}
        <View className="-mb-px">{children}</View>
      </Card>
    </View>
  );
}
