import type { ExpoConfig } from 'expo/config';

/** Libraries ask for these in their own manifests. The app uses none of them. */
const BLOCKED_PERMISSIONS = [
  'RECORD_AUDIO',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'SYSTEM_ALERT_WINDOW',
].map((name) => `android.permission.${name}`);

const NO_MICROPHONE = { microphonePermission: false, recordAudioAndroid: false };

const PLUGINS: NonNullable<ExpoConfig['plugins']> = [
  [
    'expo-camera',
    {
      ...NO_MICROPHONE,
      cameraPermission: 'The camera films your drills so that they can be measured on this phone.',
      barcodeScannerEnabled: false,
    },
  ],
  ['expo-audio', { ...NO_MICROPHONE, enableBackgroundPlayback: false }],
  ['expo-video', { supportsBackgroundPlayback: false, supportsPictureInPicture: false }],
  // Device transfer ignores `allowBackup`. This plugin's rules limit it to shared preferences.
  ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: true }],
];

/** The native settings that keep clips and the database on the phone. */
export function withPrivacy(config: ExpoConfig): ExpoConfig {
  return {
    ...config,
    android: { ...config.android, allowBackup: false, blockedPermissions: BLOCKED_PERMISSIONS },
    plugins: [...(config.plugins ?? []), ...PLUGINS],
  };
}
