import type { FlashListRef } from '@shopify/flash-list';
import type { ReactNode, RefObject } from 'react';

export interface PausedWhileHiddenProps {
  list: RefObject<Pick<FlashListRef<unknown>, 'getScrollableNode'> | null>;
  children: ReactNode;
}

/** A phone keeps a covered screen's layout, so there is nothing to pause. */
export function PausedWhileHidden({ children }: PausedWhileHiddenProps): ReactNode {
  return children;
}
