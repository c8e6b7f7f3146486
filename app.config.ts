// Lets this file import other TypeScript files.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { withPrivacy } from './config/privacy';
import { APP_NAME, APP_SCHEME } from './src/lib/signIn';
import {
  HEALTH_ANDROID_PERMISSIONS,
  HEALTH_MIN_ANDROID_SDK,
  HEALTH_PLUGINS,
} from './src/services/health/appConfig';

const APP_ID = process.env.APP_ID ?? 'com.example.athletedrills';
const INK = '#09090b';

const config: ExpoConfig = {
  name: APP_NAME,
  slug: 'athlete-drill-tracking',
  version: '0.1.0',
  scheme: APP_SCHEME,
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './src/assets/icon.png',
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './src/assets/mark-light.png',
      monochromeImage: './src/assets/mark-light.png',
      backgroundColor: INK,
    },
    permissions: HEALTH_ANDROID_PERMISSIONS,
  },
  web: { output: 'single', favicon: './src/assets/icon.png' },
  plugins: [
    ['expo-build-properties', { android: { minSdkVersion: HEALTH_MIN_ANDROID_SDK } }],
    [
      'expo-splash-screen',
      {
        image: './src/assets/mark-dark.png',
        imageWidth: 200,
        backgroundColor: '#ffffff',
        dark: { image: './src/assets/mark-light.png', backgroundColor: INK },
      },
    ],
    ...HEALTH_PLUGINS,
    'expo-web-browser',
    '@react-native-community/datetimepicker',
  ],
  extra: {
    apiUrl: process.env.API_URL ?? 'http://localhost:8787',
    operatorContact: process.env.OPERATOR_CONTACT,
  },
};

export default withPrivacy(config);
