import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EstimateNotice } from '@/components/EstimateNotice';
import { Bullets } from '@/components/onboarding/Bullets';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/ui/text';
import { parentInfo } from '@/constants/parentInfo';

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
