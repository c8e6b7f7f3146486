import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/common/Screen';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import type { RefusedAccount } from '@/features/account/flow/types';
import { useAccount } from '@/features/account/hooks/AccountContext';
import type { OnboardingRoutes } from './routes';

const FATES: Record<RefusedAccount, string> = {
  deleted: 'The account that you just made has been deleted.',
  unreached: 'The account could not be deleted just now. An unfinished sign-up is deleted after a day.',
  finished:
    'This account’s sign-up had already been finished, so it was not deleted. Parent Info says how to delete it.',
};

export function TooYoungScreen({
  route,
}: NativeStackScreenProps<OnboardingRoutes, 'TooYoung'>): ReactElement {
  const { flow } = useAccount();
  return (
    <Screen frame="bare" footer={<Button label="Close" variant="outline" onPress={() => flow.resume()} />}>
      <View className="grow justify-center gap-3">
        <Text variant="title">Not available under 13</Text>
        <Text className="text-ink-faint">
          This app is for athletes aged 13 and up. Your date of birth was not stored.{' '}
          {FATES[route.params.account]}
        </Text>
      </View>
    </Screen>
  );
}
