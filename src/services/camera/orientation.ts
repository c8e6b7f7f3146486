import { lockAsync, OrientationLock } from 'expo-screen-orientation';

/** Either landscape side is allowed, because iOS records the way that the phone is really held. */
export function lockOrientation(orientation: 'landscape' | 'portrait'): Promise<void> {
  return lockAsync(orientation === 'landscape' ? OrientationLock.LANDSCAPE : OrientationLock.PORTRAIT_UP);
}
