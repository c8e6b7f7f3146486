import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

export function EstimateNotice(): ReactElement {
  return (
    <View className="flex-row gap-2">
      <View className="pt-0.5">
        <Icon as={Info} size={16} tone="ink-faint" />
      </View>
      <Text variant="help" className="flex-1">
        A video measurement is an estimate, not medical advice. Use it for training only.
      </Text>
    </View>
  );
}
