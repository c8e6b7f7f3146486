import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;
let holders = 0;

/** Keeps the screen out of the app switcher's snapshot until the returned function is called. */
export function hideFromAppSwitcher(): () => void {
  const ios = Platform.OS === 'ios';
  if (holders++ === 0) void (ios ? enableAppSwitcherProtectionAsync(FULL_BLUR) : preventScreenCaptureAsync());
  return () => {
    if (--holders === 0) void (ios ? disableAppSwitcherProtectionAsync() : allowScreenCaptureAsync());
  };
}
