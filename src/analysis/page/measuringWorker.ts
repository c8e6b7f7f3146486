// The drills run here, off the page's thread.
import { measureClip } from '../measureClip';
import { probeClip } from '../probeClip';
import { Refusal } from '../refusal';
import { remoteClip } from './remoteClip';
import { remoteModels } from './remoteModels';
import { onPageMessage, tellPage } from './workerScope';

const PROGRESS_EVERY_MS = 100;

function progressReporter(): (fraction: number) => void {
  let furthest = 0;
  let sentMs = -Infinity;
  return (fraction) => {
    if (fraction > furthest) furthest = Math.min(1, fraction);
    if (performance.now() - sentMs < PROGRESS_EVERY_MS) return;
    sentMs = performance.now();
    tellPage({ type: 'progress', fraction: furthest });
  };
}

onPageMessage('start', async ({ task }, [decoder, models]) => {
  if (typeof WebAssembly === 'undefined') {
    throw new Refusal(
      'lockdown_mode',
      'Lockdown Mode blocks measuring. Exclude this app in Settings > Privacy & Security > Lockdown Mode.',
    );
  }
  const workbench = {
    clip: await remoteClip(decoder),
    loadModel: remoteModels(models),
    onProgress: progressReporter(),
  };
  const result = await ('probe' in task ? probeClip(task, workbench) : measureClip(task, workbench));
  tellPage({ type: 'result', result });
});
