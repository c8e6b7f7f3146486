import type { HealthStore } from './types';

/** A browser has no health store. Metro takes store.ios.ts or store.android.ts on a phone. */
export const healthStore: HealthStore = {
  isAvailable: async () => false,
  requestAccess: async () => undefined,
  read: async () => ({ status: 'denied' }),
};
