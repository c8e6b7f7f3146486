// The drills and the models run here, off the page's thread.
import { range } from 'd3-array';
import type { ByteSource } from '../frames/openClip';
import { measureClip } from '../measureClip';
import { modelLoader } from '../models/runtime';
import { probeClip } from '../probeClip';
import { RANGE_BYTES } from '../protocol';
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

/** Asks for every range at once, so that the page reads them while this thread is busy. */
async function readWhole({ size, read }: ByteSource): Promise<Uint8Array> {
  const bytes = new Uint8Array(size);
  const readFrom = async (start: number): Promise<void> =>
    bytes.set(await read(start, Math.min(size, start + RANGE_BYTES)), start);
  await Promise.all(range(0, size, RANGE_BYTES).map(readFrom));
  return bytes;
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
    loadModel: modelLoader((key) => readWhole(open(key))),
    onProgress: progressReporter(),
  };
  const result = await ('probe' in task ? probeClip(task, workbench) : measureClip(task, workbench));
  tellPage({ type: 'result', result });
});
