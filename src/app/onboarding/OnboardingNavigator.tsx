import type { ReactElement } from 'react';
import { useAccount } from '@/features/account/hooks/AccountContext';
import { stackOptions } from '../navigation/stackOptions';
import { BirthdateScreen } from './BirthdateScreen';
import { ConsentScreen } from './ConsentScreen';
import { ParentInfoScreen } from './ParentInfoScreen';
import { RemoveDataScreen } from './RemoveDataScreen';
import { OnboardingStack as Stack } from './routes';
import { TooYoungScreen } from './TooYoungScreen';
import { WelcomeScreen } from './WelcomeScreen';

/** Holds only the current step's screen, so no gesture or back button can skip one. */
export function OnboardingNavigator(): ReactElement {
  const { state } = useAccount();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {state.step === 'welcome' && <Stack.Screen name="Welcome" component={WelcomeScreen} />}
      {state.step === 'birthdate' && <Stack.Screen name="Birthdate" component={BirthdateScreen} />}
      {state.step === 'consent' && <Stack.Screen name="Consent" component={ConsentScreen} />}
      {state.step === 'tooYoung' && (
        <Stack.Screen
          name="TooYoung"
          component={TooYoungScreen}
          initialParams={{ account: state.account }}
          options={{ title: 'Not available' }}
        />
      )}
      <Stack.Screen
        name="ParentInfo"
        navigationKey={state.step}
        component={ParentInfoScreen}
        options={(screen) => ({ ...stackOptions(screen), headerShown: true, title: 'Parent Info' })}
      />
      {state.step === 'welcome' && (
        <Stack.Screen
          name="RemoveData"
          component={RemoveDataScreen}
          options={(screen) => ({ ...stackOptions(screen), headerShown: true, title: 'Remove data' })}
        />
      )}
    </Stack.Navigator>
  );
}
