// The drills and the models run here, off the page's thread.
import { measureClip } from '../measureClip';
import { modelLoader } from '../models/runtime';
import { probeClip } from '../probeClip';
import { Refusal } from '../refusal';
import { remoteClip } from './remoteClip';
import { onStart, tellPage } from './workerScope';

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

onStart(async ({ task, open, port }) => {
  if (typeof WebAssembly === 'undefined') {
    throw new Refusal(
      'lockdown_mode',
      'Lockdown Mode blocks measuring. Exclude this app in Settings > Privacy & Security > Lockdown Mode.',
    );
  }
  const workbench = {
    clip: await remoteClip(port),
    loadModel: modelLoader((key) => {
      const file = open(key);
      return file.read(0, file.size);
    }),
    onProgress: progressReporter(),
  };
  const result = await ('probe' in task ? probeClip(task, workbench) : measureClip(task, workbench));
  tellPage({ type: 'result', result });
});
