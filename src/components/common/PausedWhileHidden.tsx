import type { ReactNode } from 'react';

/** A phone keeps a covered screen's layout, so there is nothing to pause. */
export function PausedWhileHidden({ children }: { children: ReactNode }): ReactNode {
  return children;
}
