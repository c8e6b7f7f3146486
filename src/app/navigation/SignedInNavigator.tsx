import type { ReactElement } from 'react';
import { useUser } from '@/features/account/hooks/AccountContext';
import { UnitsProvider } from '@/features/settings/hooks/UnitsContext';
import { AttemptScreen } from '../home/AttemptScreen';
import { DrillHistoryScreen } from '../home/DrillHistoryScreen';
import { logScreens } from '../log/logScreens';
import { ParentInfoScreen } from '../onboarding/ParentInfoScreen';
import { RecordFlowScreen } from '../record/RecordFlowScreen';
import { Stack } from './routes';
import { stackOptions, TITLE_IN_PAGE } from './stackOptions';
import { TabNavigator } from './TabNavigator';

export function SignedInNavigator(): ReactElement {
  return (
    <UnitsProvider user={useUser()}>
      <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false }} />
        <Stack.Screen name="DrillHistory" component={DrillHistoryScreen} options={TITLE_IN_PAGE} />
        <Stack.Screen
          name="RecordFlow"
          component={RecordFlowScreen}
          // From iOS 26 a drag to the right goes back from anywhere, so moving a mark would close the camera.
          options={{ headerShown: false, gestureEnabled: false }}
        />
        <Stack.Screen
          name="Attempt"
          component={AttemptScreen}
          // Only a drag from the edge goes back, so that one along a clip's timeline does not.
          options={{ ...TITLE_IN_PAGE, fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="ParentInfo" component={ParentInfoScreen} options={{ title: 'Parent Info' }} />
        {logScreens}
      </Stack.Navigator>
    </UnitsProvider>
  );
}
