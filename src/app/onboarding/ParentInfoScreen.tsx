import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { EstimateNotice } from '@/components/common/EstimateNotice';
import { Bullets } from '@/features/account/components/Bullets';
import { Screen } from '@/components/common/Screen';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { parentInfo } from '@/features/account/rules/parentInfo';

export function ParentInfoScreen(): ReactElement {
  return (
    <Screen>
      {parentInfo(Constants.expoConfig?.extra?.operatorContact).map(({ heading, points }) => (
        <Card key={heading}>
          <Text variant="heading">{heading}</Text>
          <Bullets points={points} />
        </Card>
      ))}
      <EstimateNotice />
    </Screen>
  );
}
