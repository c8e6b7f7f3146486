import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useUser } from '@/features/account/hooks/AccountContext';
import { useDatabase } from '@/db/DatabaseContext';
import { healthStore } from '@/services/health/store';
import { removeHealthLink } from '../repositories/healthLinks';
import { connectHealth, viewHealth, type HealthView } from '../repositories/viewHealth';

/** `linkUnread` is a fault of the app's own database. */
type ShownHealth = HealthView | { status: 'linkUnread' };

interface Health {
  /** Undefined while loading. */
  view?: ShownHealth;
  connecting: boolean;
  connect: () => void;
  disconnect: () => void;
}

/** Reads each time the tab or the app comes to the front, since access can change in Settings at any time. */
export function useHealth(): Health {
  const db = useDatabase();
  const userId = useUser().id;
  const [view, setView] = useState<ShownHealth>();
  const latestRead = useRef(0);

  const refresh = useCallback(async (): Promise<void> => {
    const thisRead = ++latestRead.current;
    const next = await viewHealth(healthStore, db, userId).catch((): ShownHealth => ({
      status: 'linkUnread',
    }));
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

  const connection = useMutation({
    mutationFn: () => connectHealth(healthStore, db, userId),
    onSuccess: (wasAsked) => (wasAsked ? refresh() : setView({ status: 'failed' })),
    meta: {
      failure: 'The connection could not be saved. Check that the phone has free space, and try again.',
    },
  });
  const removal = useMutation({
    mutationFn: () => removeHealthLink(db, userId),
    onSuccess: refresh,
    meta: { failure: 'The health store could not be disconnected. Try again.' },
  });
  return {
    view,
    connecting: connection.isPending,
    connect: () => connection.mutate(),
    disconnect: () => removal.mutate(),
  };
}
