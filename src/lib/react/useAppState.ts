import { useSyncExternalStore } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { today } from '../calendar';

function subscribe(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function useAppState(): AppStateStatus {
  return useSyncExternalStore(subscribe, () => AppState.currentState);
}

/** Today's date, which is read again when the app comes back to the front. */
export function useCurrentDay(): string {
  return useSyncExternalStore(subscribe, today);
}
