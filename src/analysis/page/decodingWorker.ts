// A decoder stalls whenever its thread is busy, so it has a thread of its own and works ahead of the drill.
import { openClip } from '../frames/openClip';
import { Refusal } from '../refusal';
import { inBlocks } from './blockCache';
import { serveClip } from './remoteClip';
import { onPageMessage, openFile } from './workerScope';

onPageMessage('start', async ({ clip }, [reader]) => {
  // mediabunny waits for the decoder's `dequeue` event, the newest feature that the page needs.
  if (typeof VideoDecoder === 'undefined' || !('ondequeue' in VideoDecoder.prototype)) {
    throw new Refusal('unsupported_device', 'Measuring needs a newer browser or Android System WebView.');
  }
  serveClip(await openClip(inBlocks(openFile('clip', clip))), reader);
});
