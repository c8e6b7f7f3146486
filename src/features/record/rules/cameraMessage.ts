import { DRILLS } from '@/lib/drills';
import { formatClipTime } from '@/lib/formatMoment';
import type { Ending } from '../flow/recordFlow';
import type { RecordState } from '../flow/state';
import { endingMessage } from './endingMessage';
import { BECAUSE } from './interruptions';

/** What the athlete should know before the recording starts, if anything. `ending` is the last attempt's. */
export function cameraMessages({ setup, stage }: RecordState, ending?: Ending): string[] {
  if (stage.step === 'recording') return [];
  const interruption = stage.step === 'framing' && stage.interruption;
  const maxSec = setup.allowance?.maxSec ?? Infinity;
  // Alone over a countdown, "Clip deleted" would read as news of the wrong clip.
  const isNews = ending && (stage.step === 'framing' || ending.saved !== 'no');
  const lines = [
    interruption && `That attempt ended ${BECAUSE[interruption]}.`,
    maxSec < DRILLS[setup.drill].maxClipSec &&
      `Space is low, so recording will stop at ${formatClipTime(maxSec)}.`,
    isNews && endingMessage(ending),
  ];
  return lines.flatMap((line) => line || []);
}
