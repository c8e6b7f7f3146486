import { DRILLS } from '@/lib/drills';
import type { RecordState } from '../flow/state';
import { formatClipTime } from '@/lib/formatMoment';

/** What the athlete should know before pressing Record, if anything. */
export function cameraMessage({ setup, stage }: RecordState, mustTurn: boolean): string | undefined {
  if (stage.step === 'recording') return undefined;
  const interruption = stage.step === 'framing' && stage.interruption;
  const maxSec = setup.allowance?.maxSec ?? Infinity;
  const lines = [
    interruption === 'backgrounded' && 'That attempt ended because the app left the screen.',
    interruption === 'diskFull' && 'That attempt ended because the phone ran out of space.',
    mustTurn && 'Turn the phone sideways for this drill.',
    maxSec < DRILLS[setup.drill].maxClipSec &&
      `Space is low, so recording will stop at ${formatClipTime(maxSec)}.`,
  ];
  return lines.filter(Boolean).join(' ') || undefined;
}
