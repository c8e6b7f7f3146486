import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EstimateNotice } from '@/components/common/EstimateNotice';
import { Bullets } from '@/features/account/components/Bullets';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/ui/text';
import { parentInfo } from '@/features/account/rules/parentInfo';

export function ParentInfoScreen(): ReactElement {
  return (
    <Screen>
      {parentInfo(Constants.expoConfig?.extra?.operatorContact).map(({ heading, points }) => (
        <View key={heading} className="gap-2 pb-2">
          <Text variant="heading">{heading}</Text>
          <Bullets points={points} />
        </View>
      ))}
      <EstimateNotice />
    </Screen>
  );
}
