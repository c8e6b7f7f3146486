import { useWindowDimensions } from 'react-native';

/** True on a phone that is on its side. */
export function useIsWide(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height;
}
