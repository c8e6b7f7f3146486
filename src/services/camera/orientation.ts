import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Platform } from 'react-native';

/**
 * iOS records the way that the phone is really held, so either side will do. Android keeps the side that
 * the camera started on and reports no half turn, after which it would record upside down.
 */
const SIDEWAYS = Platform.OS === 'ios' ? OrientationLock.LANDSCAPE : OrientationLock.LANDSCAPE_RIGHT;

export function lockOrientation(orientation: 'landscape' | 'portrait'): Promise<void> {
  return lockAsync(orientation === 'landscape' ? SIDEWAYS : OrientationLock.PORTRAIT_UP);
}
