import { useEffect, useState } from 'react';
import { DRILLS, type DrillCode } from '@/lib/drills';
import { lockOrientation } from '@/services/camera/orientation';

/**
 * Holds the screen the way that a drill is filmed, from its first attempt to its last, so that the phone can
 * stay propped. False until the lock has been applied, since the camera must start after it.
 */
export function useOrientationLock(drill: DrillCode): boolean {
  const orientation = DRILLS[drill].marks === 'none' ? 'portrait' : 'landscape';
  const [applied, setApplied] = useState(false);
  useEffect(() => {
    void lockOrientation(orientation).finally(() => setApplied(true));
    return () => void lockOrientation('portrait');
  }, [orientation]);
  return applied;
}
