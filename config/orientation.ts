import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

/**
 * The app starts upright, and the camera screen turns it. iOS turns only to what Info.plist lists, so that
 * lists landscape too. Android's manifest gives just the orientation to start in.
 */
export function withOrientation(config: ExpoConfig): ExpoConfig {
  const plugins: ExpoConfig['plugins'] = [
    ...(config.plugins ?? []),
    ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
  ];
  return withAndroidManifest({ ...config, plugins }, (mod) => {
    AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults).$['android:screenOrientation'] = 'portrait';
    return mod;
  });
}
