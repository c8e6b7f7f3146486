import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { Freeze } from 'react-freeze';
import type { PausedWhileHiddenProps } from './PausedWhileHidden';

/** A covered screen has no size in a browser. A list would measure each row as 0, and so draw them all. */
export function PausedWhileHidden({ list, children }: PausedWhileHiddenProps): ReactNode {
  const isFocused = useIsFocused();
  useEffect(() => {
    // A scroll that ends just after the screen is covered reports the top, so the list is told its place again.
    if (isFocused) list.current?.getScrollableNode()?.dispatchEvent(new Event('scroll'));
  }, [isFocused, list]);
  return <Freeze freeze={!isFocused}>{children}</Freeze>;
}
