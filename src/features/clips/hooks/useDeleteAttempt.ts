import { useClips } from './ClipsContext';
import type { DrillResult } from '@/db/schema/drillResults';
import { announceDeletion } from './announceDeletion';

/** Deletes a result together with its clip, and resolves with whether the result is gone. */
export function useDeleteAttempt(): (result: DrillResult) => Promise<boolean> {
  const clips = useClips();
  return (result) =>
    announceDeletion(
      clips.deleteResult(result),
      result.clipName ? 'Attempt and clip deleted' : 'Attempt deleted',
    );
}
