import { createNativeStackNavigator } from '@react-navigation/native-stack';

export type OnboardingRoutes = {
  Welcome: undefined;
  Birthdate: undefined;
  TooYoung: { accountDeleted: boolean };
  Consent: undefined;
  ParentInfo: undefined;
};

export const OnboardingStack = createNativeStackNavigator<OnboardingRoutes>();
