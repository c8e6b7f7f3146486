// Lets this file import other TypeScript files.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { withOrientation } from './config/orientation';
import { withPrivacy } from './config/privacy';
import { readSettings, withFreshBundle } from './config/settings';
import { APP_NAME, APP_SCHEME } from './src/lib/signIn';
import { COLORS } from './src/lib/theme';
import {
  HEALTH_ANDROID_PERMISSIONS,
  HEALTH_MIN_ANDROID_SDK,
  HEALTH_PLUGINS,
} from './src/services/health/appConfig';

const { appId, apiUrl, operatorContact } = readSettings(process.env);

const config: ExpoConfig = {
  name: APP_NAME,
  slug: 'athlete-drill-tracking',
  version: '0.2.0',
  scheme: APP_SCHEME,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'dark',
  backgroundColor: COLORS.page,
  primaryColor: COLORS.lime,
  icon: './src/assets/icon.png',
  ios: { bundleIdentifier: appId, config: { usesNonExemptEncryption: false } },
  android: {
    package: appId,
    adaptiveIcon: {
      foregroundImage: './src/assets/mark.png',
      monochromeImage: './src/assets/mark.png',
      backgroundColor: COLORS.page,
    },
    permissions: HEALTH_ANDROID_PERMISSIONS,
  },
  web: { output: 'single', favicon: './src/assets/icon.png' },
  plugins: [
    [
      'expo-build-properties',
      // Built with Xcode 27, an app without scenes ends at launch.
      { android: { minSdkVersion: HEALTH_MIN_ANDROID_SDK }, ios: { enableSceneSupport: true } },
    ],
    [
      'expo-splash-screen',
      {
        image: './src/assets/mark.png',
        imageWidth: 200,
        backgroundColor: COLORS.page,
      },
    ],
    ...HEALTH_PLUGINS,
    'expo-web-browser',
    '@react-native-community/datetimepicker',
  ],
  extra: { apiUrl, operatorContact },
};

export default withFreshBundle(withOrientation(withPrivacy(config)));
