// A clip that one thread decodes and another reads. Each pass over it has a channel of its own.
import type { Failure } from '../contract';
import { bytesFrom } from '../frames/memory';
import type { DecodedClip } from '../frames/openClip';
import { YuvPicture, type YuvFrame } from '../frames/picture';
import type { Clip, Frame, Size } from '../frames/types';
import { clamp } from '../maths/geometry';
import { Refusal } from '../refusal';

/** Twelve 720p frames take about as long to decode as a model takes to run, and hold 17 MB. */
const PIXELS_AHEAD = 12 * 1280 * 720;
const FRAMES_AHEAD = { min: 2, max: 12 };
/** Frames that a drill keeps come out of those ahead, until this share of them is left. */
const LEAST_AHEAD_SHARE = 1 / 2;

const framesAhead = ({ width, height }: Size): number =>
  clamp(Math.floor(PIXELS_AHEAD / (width * height)), FRAMES_AHEAD.min, FRAMES_AHEAD.max);

/** The reader hands back each frame's bytes or others in their place, which lets one more be decoded, or says that it has finished. */
type Receipt = Uint8Array | 'finished';
type Delivery = { frame: YuvFrame } | { failure: Failure } | { crash: string };

function inboxOf<Message>(port: MessagePort): () => Promise<Message> {
  const reader = new ReadableStream<Message>({
    start(queue) {
      port.onmessage = ({ data }) => queue.enqueue(data);
    },
  }).getReader();
  return async () => (await reader.read()).value as Message;
}

async function deliver(clip: DecodedClip, indices: number[], port: MessagePort): Promise<void> {
  const nextReceipt = inboxOf<Receipt>(port);
  let sent = 0;
  let finished = false;
  async function memory(byteLength: number): Promise<Uint8Array> {
    const spare = sent++ < framesAhead(clip) ? undefined : await nextReceipt();
    finished = spare === 'finished';
    return bytesFrom(spare === 'finished' ? undefined : spare, byteLength);
  }
  try {
    for await (const { picture } of clip.frames(indices, memory)) {
      if (finished) return;
      port.postMessage({ frame: picture.frame } satisfies Delivery, [picture.frame.bytes.buffer]);
    }
  } catch (error) {
    // Sent in its turn, so that a reader who stops before the damage never hears of it.
    const delivery = error instanceof Refusal ? { failure: error.toFailure() } : { crash: String(error) };
    port.postMessage(delivery satisfies Delivery);
  }
}

export function serveClip(clip: DecodedClip, port: MessagePort): void {
  const { width, height, times } = clip;
  port.onmessage = ({ data, ports }: MessageEvent<number[]>) => void deliver(clip, data, ports[0]);
  port.postMessage({ width, height, times } satisfies Omit<Clip, 'frames'>);
}

export async function remoteClip(decoder: MessagePort): Promise<Clip> {
  const outline = await inboxOf<Omit<Clip, 'frames'>>(decoder)();

  async function* frames(indices: readonly number[]): AsyncGenerator<Frame> {
    const { port1: port, port2 } = new MessageChannel();
    const nextDelivery = inboxOf<Delivery>(port);
    decoder.postMessage(indices, [port2]);
    let allowed = framesAhead(outline);
    const leastAhead = Math.max(FRAMES_AHEAD.min, LEAST_AHEAD_SHARE * allowed);
    try {
      for (const [position, index] of indices.entries()) {
        const delivery = await nextDelivery();
        if ('crash' in delivery) throw new Error(delivery.crash);
        if ('failure' in delivery) throw new Refusal(delivery.failure.code, delivery.failure.reason);
        const loan = { owed: delivery.frame.bytes };
        yield { index, timeSec: outline.times[index], picture: new YuvPicture({ ...delivery.frame, loan }) };
        const isWrittenOff = loan.owed.length === 0 && allowed - position > leastAhead;
        if (isWrittenOff || allowed >= indices.length) continue;
        allowed++;
        port.postMessage(loan.owed satisfies Receipt, [loan.owed.buffer]);
      }
    } finally {
      port.postMessage('finished' satisfies Receipt);
      port.close();
    }
  }
  return { ...outline, frames };
}
