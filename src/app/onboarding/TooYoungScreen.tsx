import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/common/Screen';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/features/account/hooks/AccountContext';
import type { OnboardingRoutes } from './routes';

export function TooYoungScreen({
  route,
}: NativeStackScreenProps<OnboardingRoutes, 'TooYoung'>): ReactElement {
  const { flow } = useAccount();
  return (
    <Screen frame="bare" footer={<Button label="Close" variant="outline" onPress={() => flow.resume()} />}>
      <View className="grow justify-center gap-3">
        <Text variant="title">Not available under 13</Text>
        <Text className="text-ink-faint">
          This app is for athletes aged 13 and up. Your date of birth was not stored, and{' '}
          {route.params.accountDeleted
            ? 'the account that you just made has been deleted.'
            : 'the account that you just made will be deleted in a day.'}
        </Text>
      </View>
    </Screen>
  );
}
