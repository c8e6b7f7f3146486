import { formatClipTime } from '@/lib/formatMoment';
import type { Interruption, Stage, Take } from '../flow/state';

export const BECAUSE: Record<Interruption, string> = {
  backgrounded: 'because the app left the screen',
  cameraError: 'because the camera was interrupted',
  diskFull: 'because the phone ran out of space',
};

export function stoppedEarlyMessage({ stoppedBy, filmedSec }: Take): string | undefined {
  return stoppedBy && `The recording stopped early, at ${formatClipTime(filmedSec)}, ${BECAUSE[stoppedBy]}.`;
}

/** A shorter clip is quicker to film again than a question is to answer. */
const WORTH_ASKING_SEC = 30;

/** Whether closing the camera, or cancelling the analysis, would delete a long clip. */
export function risksALongClip(stage: Stage): boolean {
  if (stage.step === 'recording') return stage.elapsedSec > WORTH_ASKING_SEC;
  return stage.step === 'analysing' && !stage.earlier && stage.take.filmedSec > WORTH_ASKING_SEC;
}
