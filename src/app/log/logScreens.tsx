import { Stack } from '../navigation/routes';
import { BodyFormScreen } from './BodyFormScreen';
import { GameFormScreen } from './GameFormScreen';
import { InjuryFormScreen } from './InjuryFormScreen';
import { InjuryScreen } from './InjuryScreen';
import { RehabFormScreen } from './RehabFormScreen';
import { SleepFormScreen } from './SleepFormScreen';

function titled(noun: string): (screen: { route: { params: { id?: number } } }) => { title: string } {
  return ({ route }) => ({ title: `${route.params.id === undefined ? 'New' : 'Edit'} ${noun}` });
}

// iOS's back-button menu can jump past a form without asking about unsaved changes.
export const logScreens = (
  <Stack.Group screenOptions={{ headerBackButtonMenuEnabled: false }}>
    <Stack.Screen name="GameForm" component={GameFormScreen} options={titled('game')} />
    <Stack.Screen name="SleepForm" component={SleepFormScreen} options={{ title: 'Sleep' }} />
    <Stack.Screen name="BodyForm" component={BodyFormScreen} options={titled('measurement')} />
    <Stack.Screen name="InjuryForm" component={InjuryFormScreen} options={titled('injury')} />
    <Stack.Screen name="RehabForm" component={RehabFormScreen} options={titled('rehab session')} />
    <Stack.Screen name="Injury" component={InjuryScreen} />
  </Stack.Group>
);
