import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { showToast } from '@/lib/react/toast';
import { useProvided } from '@/lib/react/useProvided';
import { loadUnits, saveUnits } from '../repositories/unitsSetting';
import type { Units } from '@/lib/units';

interface UnitsSetting {
  units: Units;
  setUnits: (units: Units) => void;
}

const UnitsContext = createContext<UnitsSetting | null>(null);

interface UnitsProviderProps {
  /** The account's own units apply until the user picks others on this phone. */
  user: { id: string; units: Units };
  children: ReactNode;
}

export function UnitsProvider({ user, children }: UnitsProviderProps): ReactElement | null {
  const [units, setLoadedUnits] = useState<Units>();

  useEffect(() => {
    loadUnits(user.id).then(
      (stored) => setLoadedUnits(stored ?? user.units),
      () => setLoadedUnits(user.units),
    );
  }, [user.id, user.units]);

  const setUnits = (chosen: Units): void => {
    saveUnits(user.id, chosen).then(
      () => setLoadedUnits(chosen),
      () => showToast('The units could not be saved. Try again.', 'error'),
    );
  };

  return units ? <UnitsContext value={{ units, setUnits }}>{children}</UnitsContext> : null;
}

export function useUnits(): UnitsSetting {
  return useProvided(UnitsContext, 'UnitsProvider');
}
