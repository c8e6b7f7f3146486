import type { HealthDays } from '@/lib/healthDays';

export type HealthReading =
  /** A measure that the athlete did not allow is absent from `days`. */
  | { status: 'read'; days: HealthDays }
  | { status: 'denied' }
  /** iOS answers a denied read with no samples, so the two cannot be told apart. */
  | { status: 'emptyOrDenied' };

/** The phone's health store. It can only be read, and what it returns is for display alone. */
export interface HealthStore {
  isAvailable: () => Promise<boolean>;
  /** Shows the system's permission sheet. What was granted shows in the next `read`. */
  requestAccess: () => Promise<void>;
  /** From the start of `firstDay` (YYYY-MM-DD) to the end of today. */
  read: (firstDay: string) => Promise<HealthReading>;
  /** Absent where there are no settings to open. */
  settings?: { open: () => Promise<void>; directions: string };
}
