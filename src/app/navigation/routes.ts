import type { NavigatorScreenParams } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackScreenProps } from '@react-navigation/native-stack';
import type { InjurySpan } from '@/features/logs/rules/rehab';
import type { DrillCode } from '@/lib/drills';

export type TabRoutes = {
  Home: undefined;
  Record: { drill: DrillCode } | undefined;
  Log: undefined;
  Health: undefined;
  Settings: undefined;
};

/** The screens of a signed-in athlete. All but the tabs cover the tab bar. */
export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  DrillHistory: { drill: DrillCode };
  Attempt: { id: string };
  RecordFlow: { drill: DrillCode };
  ParentInfo: undefined;
  /** A form with no id adds a new entry. */
  GameForm: { id?: number };
  SleepForm: { id?: number };
  BodyForm: { id?: number };
  InjuryForm: { id?: number };
  RehabForm: { id?: number; injuryId: number; span: InjurySpan };
  Injury: { id: number };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export const Stack = createNativeStackNavigator<StackRoutes>();

declare global {
  // React Navigation types `useNavigation` from this interface.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
