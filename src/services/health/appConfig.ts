import type { ExpoConfig } from 'expo/config';

/** Health Connect's client library starts at Android 8. */
export const HEALTH_MIN_ANDROID_SDK = 26;

export const HEALTH_ANDROID_PERMISSIONS = [
  'android.permission.health.READ_SLEEP',
  'android.permission.health.READ_STEPS',
  'android.permission.health.READ_ACTIVE_CALORIES_BURNED',
];

export const HEALTH_PLUGINS: NonNullable<ExpoConfig['plugins']> = [
  // Adds the permissions-rationale intent filter and activity alias, without which no request is shown.
  'react-native-health-connect',
  [
    '@kingstinct/react-native-healthkit',
    {
      NSHealthShareUsageDescription:
        'Shows your sleep, steps and active energy beside your own log. They are read on this phone, and never stored or sent.',
      // App Store Connect refuses a build that links HealthKit without this.
      NSHealthUpdateUsageDescription: 'This app only reads health data. It never adds to it or changes it.',
      background: false,
    },
  ],
];
