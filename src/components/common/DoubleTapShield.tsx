import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

/** The longest gap that a phone or a browser counts as a double tap by default. */
const DOUBLE_TAP_MS = 500;

/**
 * Covers its parent for a moment after it mounts. A tap can put a new button under the finger, such as Cancel
 * in the place of Stop, and the second half of a double tap must not press it.
 */
export function DoubleTapShield(): ReactElement | null {
  const [up, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  // React Native leaves out a view that draws nothing, unless it is told not to.
  return up ? <View collapsable={false} className="absolute inset-0" /> : null;
}
