import {
  CustomSource,
  EncodedPacketSink,
  Input,
  type InputVideoTrack,
  MATROSKA,
  MP4,
  QTFF,
  registerDecoder,
  UnsupportedInputFormatError,
  VideoSampleSink,
  WEBM,
} from 'mediabunny';
import { Refusal } from '../refusal';
import { AndroidDecoder, mayReadBack, retireReadBack, wantFrames } from './androidDecoder';
import { CANNOT_DECODE, codecName, OTHER_CONTAINER } from './codecName';
import { type PacedPass, pacer } from './pacing';
import type { YuvPicture } from './picture';
import { type FrameMemory, pictureReader } from './pictureReader';
import type { Clip, Frame, Size } from './types';

registerDecoder(AndroidDecoder);

export interface ByteSource {
  size: number;
  read(start: number, end: number): Promise<Uint8Array>;
}

/** A clip that decodes into its caller's memory, so that a frame goes to another thread without a copy. */
export interface DecodedClip extends Omit<Clip, 'frames'> {
  frames(indices: readonly number[], memory: FrameMemory): AsyncIterable<Frame & { picture: YuvPicture }>;
}

/** The source keeps its own blocks, and packets that are held here too pile up between collections. */
const PACKET_CACHE_BYTES = 1 << 20;
const MAX_DURATION_SEC = 20 * 60;
const MAX_PIXELS = 4096 * 2304;
/** A container's stated length also covers the last frame's duration and the encoder's delay. */
const STATED_LENGTH_SLACK_SEC = 1;
/** Far below the spacing of frames at 240 fps, and above any container's rounding. */
const SAME_TIME_SEC = 0.0005;

const unreadable = (reason: string): Refusal => new Refusal('unreadable', reason);
const cutShort = (): Refusal => unreadable('The video file is cut short or damaged.');
const damagedFrames = (): Refusal => unreadable('Some of the video’s frames could not be decoded.');

function checkDuration(durationSec: number): void {
  if (durationSec > MAX_DURATION_SEC) throw new Refusal('too_long', 'The video is longer than 20 minutes.');
}

async function findTrack(source: ByteSource): Promise<InputVideoTrack> {
  if (source.size === 0) throw unreadable('The video file is empty.');
  const input = new Input({
    formats: [MP4, QTFF, WEBM, MATROSKA],
    source: new CustomSource({
      getSize: () => source.size,
      read: source.read,
      maxCacheSize: PACKET_CACHE_BYTES,
    }),
  });
  const track = await input.getPrimaryVideoTrack();
  if (track) return track;
  throw (await input.getPrimaryAudioTrack()) ? unreadable('The file has sound but no video.') : cutShort();
}

async function frameTimes(track: InputVideoTrack): Promise<number[]> {
  const statedSec = (await track.getDurationFromMetadata()) ?? 0;
  checkDuration(statedSec - (await track.getFirstTimestamp()));

  const packets = new EncodedPacketSink(track);
  const first = await packets.getFirstKeyPacket({ metadataOnly: true });
  if (!first) throw cutShort();
  const shown = new Set<number>();
  for await (const { timestamp, duration } of packets.packets(first, undefined, { metadataOnly: true })) {
    checkDuration(timestamp - first.timestamp);
    // A trimmed clip keeps frames before zero, only for the decoder.
    const trimmedAway = timestamp < 0 && timestamp + duration < SAME_TIME_SEC;
    if (!trimmedAway && timestamp >= first.timestamp) shown.add(timestamp);
  }
  const times = [...shown].sort((a, b) => a - b);

  const last = await packets.getPacket(Infinity);
  if (!last || times.length === 0) throw cutShort();
  if (last.timestamp + last.duration < statedSec - STATED_LENGTH_SLACK_SEC) throw cutShort();
  return times;
}

async function* decode(
  track: InputVideoTrack,
  clip: Size & Pick<Clip, 'times'> & { pace: (times: number[]) => PacedPass },
  indices: readonly number[],
  memory: FrameMemory,
): AsyncGenerator<Frame & { picture: YuvPicture }> {
  const readPicture = pictureReader(clip, memory);
  const times = indices.map((index) => clip.times[index]);
  const pass = clip.pace(times);
  const stopWanting = wantFrames(times);
  const samples = new VideoSampleSink(track).samplesAtTimestamps(pass.times);
  try {
    for (const index of indices) {
      const timeSec = clip.times[index];
      const { value: sample } = await pass.take(samples.next()).catch(() => Promise.reject(damagedFrames()));
      // Chromium stamps frames by their order, so one that it drops shows as a late mismatch.
      if (!sample || Math.abs(sample.timestamp - timeSec) > SAME_TIME_SEC) throw damagedFrames();
      const picture = await readPicture(sample).finally(() => sample.close());
      yield { index, timeSec, picture };
    }
  } finally {
    stopWanting();
    await samples.return();
  }
}

/** mediabunny's own decoder mends faults that ours does not, such as frames that are reordered without notice. */
async function* decodeEitherWay(
  ...[track, clip, indices, memory]: Parameters<typeof decode>
): ReturnType<typeof decode> {
  const hasOtherWay = mayReadBack();
  let given = 0;
  try {
    for await (const frame of decode(track, clip, indices, memory)) {
      given++;
      yield frame;
    }
  } catch (error) {
    if (!hasOtherWay) throw error;
    retireReadBack();
    yield* decode(track, clip, indices.slice(given), memory);
  }
}

async function inspect(source: ByteSource): Promise<DecodedClip> {
  const track = await findTrack(source);
  const size = { width: await track.getDisplayWidth(), height: await track.getDisplayHeight() };
  if (size.width * size.height > MAX_PIXELS) throw new Refusal('too_large', 'The video is larger than 4K.');
  const times = await frameTimes(track);
  if (!(await track.canDecode())) {
    throw unreadable(`${CANNOT_DECODE} (${await codecName(track)}).`);
  }
  const clip = { ...size, times, pace: pacer() };
  return { ...size, times, frames: (...pass) => decodeEitherWay(track, clip, ...pass) };
}

/** Opens an MP4, MOV or WebM file, or refuses it with the cause before decoding anything. */
export async function openClip(source: ByteSource): Promise<DecodedClip> {
  try {
    return await inspect(source);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    const isOtherFormat = error instanceof UnsupportedInputFormatError;
    throw isOtherFormat ? unreadable(OTHER_CONTAINER) : cutShort();
  }
}
