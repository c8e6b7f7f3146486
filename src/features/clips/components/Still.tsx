import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

/** React Native's own Image is used because it copies no local file to a disk cache. */
export function Still({ uri }: { uri?: string }): ReactElement | null {
  if (!uri) return null;
  return <Image aria-hidden source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />;
}
