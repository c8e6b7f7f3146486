import type { VideoSample } from 'mediabunny';
import { upright } from './channel';
import { YuvPicture } from './picture';
import { RgbConverter } from './rgbConverter';
import type { Size } from './types';
import { packedI420, yuvChannels, type YuvChannels } from './yuvLayout';

/** Gives the memory for the next frame, and holds the decoder back until there is some. */
export type FrameMemory = (byteLength: number) => Promise<Uint8Array>;

interface StoredFrame {
  bytes: Uint8Array;
  channels: YuvChannels;
  fullRange: boolean;
}

/** Reads decoded samples as pictures of the clip's upright size. */
export function pictureReader(
  { width, height }: Size,
  memory: FrameMemory,
): (sample: VideoSample) => Promise<YuvPicture> {
  let converter: RgbConverter | undefined;

  async function readYuv(sample: VideoSample): Promise<StoredFrame> {
    const bytes = await memory(sample.allocationSize());
    const channels = yuvChannels(sample.visibleRect, await sample.copyTo(bytes));
    return { bytes, channels, fullRange: sample.colorSpace.fullRange === true };
  }

  // Android's WebView before 127 hands over RGB, and the browser converts the rarer formats (10-bit, 4:4:4) to it.
  async function readRgb(sample: VideoSample): Promise<StoredFrame> {
    const order = sample.format?.startsWith('BGR') ? 'bgr' : 'rgb';
    const options: VideoFrameCopyToOptions = /^(RGB|BGR)/.test(sample.format ?? '') ? {} : { format: 'RGBX' };
    if (!converter?.fits(sample.visibleRect)) converter = new RgbConverter(sample.visibleRect);
    await sample.copyTo(converter.pixels, options);
    const { channels, byteLength } = packedI420(sample.visibleRect);
    const bytes = await memory(byteLength);
    bytes.set(converter.toI420(order));
    return { bytes, channels, fullRange: false };
  }

  return async (sample) => {
    const isYuv = sample.format === 'I420' || sample.format === 'NV12';
    const { bytes, channels, fullRange } = await (isYuv ? readYuv(sample) : readRgb(sample));
    const [y, u, v] = [channels.y, channels.u, channels.v].map((channel) => upright(channel, sample));
    return new YuvPicture({ width, height, bytes, y, u, v, fullRange });
  };
}
