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

const NO_MICROPHONE = {
  microphonePermission: 'This app never uses the microphone. Drills are filmed without sound.',
  recordAudioAndroid: false,
};

/** App Store Connect wants a purpose string for each API that a library links, whether or not it is called. */
const UNUSED_APIS = {
  NSPhotoLibraryUsageDescription: 'This app never opens your photo library. Clips stay inside the app.',
  NSMotionUsageDescription: 'The camera senses which way up the phone is. Your activity is not tracked.',
};

const PLUGINS: NonNullable<ExpoConfig['plugins']> = [
  [
    'expo-camera',
    {
      ...NO_MICROPHONE,
      cameraPermission: 'The camera films your drills so that they can be measured on this phone.',
      // On Android this leaves ML Kit out only because package.json has expo-camera built from source.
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
    ios: { ...config.ios, infoPlist: { ...config.ios?.infoPlist, ...UNUSED_APIS } },
    android: { ...config.android, allowBackup: false, blockedPermissions: BLOCKED_PERMISSIONS },
    plugins: [...(config.plugins ?? []), ...PLUGINS],
  };
}
