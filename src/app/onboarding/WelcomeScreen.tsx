import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Video from 'lucide-react-native/icons/video';
import { useTransition, type ReactElement } from 'react';
import { View } from 'react-native';
import { FadingIn } from '@/components/common/FadingIn';
import { JumpDrawing } from '@/features/account/components/JumpDrawing';
import { PageTitle } from '@/components/common/PageTitle';
import { Screen } from '@/components/common/Screen';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/features/account/hooks/AccountContext';
import { useAthletesOnPhone } from '@/features/account/hooks/useAthletesOnPhone';
import { APP_NAME } from '@/lib/signIn';
import { showToast } from '@/lib/react/toast';
import type { OnboardingRoutes } from './routes';

const PURPOSES = [
  { icon: Video, text: 'Measure jumps, sprints, shots, dribbles and juggles with your camera.' },
  { icon: ShieldCheck, text: 'Video stays on this phone, and is deleted unless you keep it.' },
  { icon: ChartLine, text: 'See your progress, and log games, sleep and injuries.' },
];

export function WelcomeScreen({
  navigation,
}: NativeStackScreenProps<OnboardingRoutes, 'Welcome'>): ReactElement {
  const { flow } = useAccount();
  const holdsData = Boolean(useAthletesOnPhone().data?.length);
  const [signingIn, startSigningIn] = useTransition();

  const signIn = async (): Promise<void> => {
    try {
      if (!(await flow.signIn())) showToast('Sign-in cancelled');
    } catch {
      showToast('Sign-in failed, try again', 'error');
    }
  };

  return (
    <Screen
      frame="bare"
      footer={
        <>
          <Button label="Sign in" busy={signingIn} onPress={() => startSigningIn(signIn)} />
          <View className="flex-row flex-wrap">
            <Button
              label="Parent Info"
              variant="ghost"
              className="grow"
              onPress={() => navigation.navigate('ParentInfo')}
            />
            {holdsData && (
              <Button
                label="Remove data"
                variant="ghost"
                className="grow"
                onPress={() => navigation.navigate('RemoveData')}
              />
            )}
          </View>
        </>
      }
    >
      <FadingIn className="justify-center gap-4">
        <JumpDrawing />
        <PageTitle overline={APP_NAME} title={'Film a drill.\nGet your number.'} />
        {PURPOSES.map(({ icon, text }) => (
          <View key={text} className="flex-row items-center gap-3">
            <Icon as={icon} tone="lime" />
            <Text className="flex-1 text-ink-faint">{text}</Text>
          </View>
        ))}
        <Text variant="help">For athletes aged 13 and up. New here? Sign in to create an account.</Text>
      </FadingIn>
    </Screen>
  );
}
