import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Freeze } from 'react-freeze';

/** A covered screen has no size in a browser. A list would measure each row as 0, and so draw them all. */
export function PausedWhileHidden({ children }: { children: ReactNode }): ReactNode {
  return <Freeze freeze={!useIsFocused()}>{children}</Freeze>;
}
