import { runInThisContext } from 'node:vm';

// Jest gives each test a copy of `process`, and only the real one's TZ moves the clock.
const { env } = runInThisContext('process');
const MACHINE_ZONE = env.TZ;

/** Puts the device in a time zone, or with none back in the machine's. */
export function travelTo(zone: string | undefined = MACHINE_ZONE): void {
  if (zone === undefined) delete env.TZ;
  else env.TZ = zone;
}

export function inZone<Result>(zone: string, work: () => Result): Result {
  travelTo(zone);
  try {
    return work();
  } finally {
    travelTo();
  }
}
