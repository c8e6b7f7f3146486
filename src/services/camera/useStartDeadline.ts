import { useEffect, useEffectEvent } from 'react';
import { useAppState } from '@/lib/react/useAppState';

/** A camera starts in a second or two. One that another app holds reports nothing at all. */
export const START_DEADLINE_MS = 10_000;

/** Calls `onLate` if the wait outlasts the deadline. No camera starts off screen, so that time is not counted. */
export function useStartDeadline(waiting: boolean, onLate: () => void): void {
  const onScreen = useAppState() !== 'background';
  const giveUp = useEffectEvent(onLate);
  useEffect(() => {
    if (!waiting || !onScreen) return;
    const timer = setTimeout(() => giveUp(), START_DEADLINE_MS);
    return () => clearTimeout(timer);
  }, [waiting, onScreen]);
}
