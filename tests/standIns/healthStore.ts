import { healthStore as browserStore } from '@/services/health/store';
import type { HealthReading, HealthStore } from '@/services/health/types';
import { standInSetting } from './settings';

/** Unset, there is no health store, as in any browser. */
const reply = () => standInSetting<HealthReading | 'error' | 'silent'>('health');

/** Calls are noted in `healthCalls`, for tests to read. */
const calls: string[] = [];
Object.assign(globalThis, { healthCalls: calls });

export const healthStore: HealthStore = {
  isAvailable: async () => reply() !== undefined,
  requestAccess: async () => void calls.push('requestAccess'),
  async read(firstDay) {
    calls.push('read');
    const reading = reply();
    if (reading === 'error') throw new Error('The health store did not answer');
    if (reading === 'silent') return new Promise(() => undefined);
    return reading ?? browserStore.read(firstDay);
  },
  get settings() {
    const open = async () => void calls.push('openSettings');
    return reply() ? { open, directions: 'Choose this app in the phone’s settings.' } : browserStore.settings;
  },
};
