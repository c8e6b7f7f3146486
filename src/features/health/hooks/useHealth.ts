import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useUser } from '@/features/account/hooks/AccountContext';
import { useDatabase } from '@/db/DatabaseContext';
import { healthStore } from '@/services/health/store';
import { connectHealth, viewHealth, type HealthView } from '../repositories/viewHealth';

interface Health {
  /** Undefined while loading. */
  view?: HealthView;
  connecting: boolean;
  connect: () => void;
}

/** Reads each time the tab or the app comes to the front, since access can change in Settings at any time. */
export function useHealth(): Health {
  const db = useDatabase();
  const userId = useUser().id;
  const [view, setView] = useState<HealthView>();
  const [connecting, setConnecting] = useState(false);
  const latestRead = useRef(0);

  const refresh = useCallback(async (): Promise<void> => {
    const thisRead = ++latestRead.current;
    // The error is dropped, not logged: it may quote a sample.
    const next = await viewHealth(healthStore, db, userId).catch((): HealthView => ({ status: 'failed' }));
    if (thisRead === latestRead.current) setView(next);
  }, [db, userId]);

  useFocusEffect(
    useCallback(() => {
      void refresh();
      const subscription = AppState.addEventListener(
        'change',
        (state) => state === 'active' && void refresh(),
      );
      return () => {
        subscription.remove();
        // Samples are held only while they are on screen.
        latestRead.current++;
        setView(undefined);
      };
    }, [refresh]),
  );

  const connect = (): void => {
    setConnecting(true);
    void connectHealth(healthStore, db, userId)
      .then(refresh, () => setView({ status: 'failed' }))
      .finally(() => setConnecting(false));
  };
  return { view, connecting, connect };
}
