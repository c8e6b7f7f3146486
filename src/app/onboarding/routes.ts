import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { RefusedAccount } from '@/features/account/flow/types';

export type OnboardingRoutes = {
  Welcome: undefined;
  Birthdate: undefined;
  TooYoung: { account: RefusedAccount };
  Consent: undefined;
  ParentInfo: undefined;
  RemoveData: undefined;
};

export const OnboardingStack = createNativeStackNavigator<OnboardingRoutes>();
