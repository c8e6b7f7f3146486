// The analysis runs here, off the page's thread. It sees files only as ranges that the page hands over.
import { type ByteSource, openClip } from '../frames/openClip';
import { measureClip } from '../measureClip';
import { modelLoader } from '../models/runtime';
import { probeClip } from '../probeClip';
import type { FileKey, PageMessage, PageResult, StartMessage, WorkerMessage } from '../protocol';
import { Refusal } from '../refusal';
import { inBlocks } from './blockCache';
import { Replies } from './replies';

const PROGRESS_EVERY_MS = 100;

const send = (message: PageMessage): void => postMessage(message);
const replies = new Replies<Uint8Array>();

function progressReporter(): (fraction: number) => void {
  let furthest = 0;
  let sentMs = -Infinity;
  return (fraction) => {
    if (fraction > furthest) furthest = Math.min(1, fraction);
    if (performance.now() - sentMs < PROGRESS_EVERY_MS) return;
    sentMs = performance.now();
    send({ type: 'progress', fraction: furthest });
  };
}

function checkDevice(): void {
  if (typeof WebAssembly === 'undefined') {
    throw new Refusal(
      'lockdown_mode',
      'Lockdown Mode blocks measuring. Exclude this app in Settings > Privacy & Security > Lockdown Mode.',
    );
  }
  if (typeof VideoDecoder === 'undefined') {
    throw new Refusal('unsupported_device', 'Measuring needs a newer browser or Android System WebView.');
  }
}

async function run({ task, files }: StartMessage): Promise<PageResult> {
  checkDevice();
  const open = (key: FileKey): ByteSource =>
    inBlocks({
      size: files[key].size,
      read: (start, end) => replies.ask((id) => send({ type: 'read', id, key, start, end })),
    });
  const workbench = {
    clip: await openClip(open('clip')),
    loadModel: modelLoader((key) => open(key).read(0, files[key].size)),
    onProgress: progressReporter(),
  };
  return 'probe' in task ? probeClip(task, workbench) : measureClip(task, workbench);
}

function reportFailure(error: unknown): void {
  if (error instanceof Refusal) send({ type: 'result', result: error.toFailure() });
  else send({ type: 'crashed', detail: (error instanceof Error && error.stack) || String(error) });
}

addEventListener('message', ({ data }: MessageEvent<WorkerMessage>) => {
  if (data.type === 'bytes') replies.answer(data.id, data.bytes);
  else run(data).then((result) => send({ type: 'result', result }), reportFailure);
});
