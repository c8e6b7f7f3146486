import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useElapsed } from '@/lib/react/useElapsed';

/** The longest gap that a phone or a browser counts as a double tap by default. */
const DOUBLE_TAP_MS = 500;

/**
 * Covers its parent for a moment after it mounts. A tap can put a new button under the finger, such as Cancel
 * in the place of Stop, and the second half of a double tap must not press it.
 */
export function DoubleTapShield(): ReactElement | null {
  const up = !useElapsed(DOUBLE_TAP_MS);
  // React Native leaves out a view that draws nothing, unless it is told not to.
  return up ? <View collapsable={false} className="absolute inset-0" /> : null;
}
