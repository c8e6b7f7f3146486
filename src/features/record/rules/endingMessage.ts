import type { Ending } from '../flow/recordFlow';

const SAVED: Record<Ending['saved'], string | undefined> = {
  no: undefined,
  withoutClip: 'Result saved',
  withClip: 'Result saved. Clip kept',
  clipNotKept: 'Result saved, but the clip could not be kept',
};

/** "Clip deleted" is said only when the disk has been checked. */
export function endingMessage({ saved, cleanup }: Ending): string | undefined {
  if (cleanup !== 'deleted' || saved === 'withClip' || saved === 'clipNotKept') return SAVED[saved];
  return saved === 'no' ? 'Clip deleted' : `${SAVED[saved]}. Clip deleted`;
}
