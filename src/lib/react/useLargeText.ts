import { useWindowDimensions } from 'react-native';

/** True where the phone's text size is so large that what stood side by side no longer fits. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale > 1.2;
}
