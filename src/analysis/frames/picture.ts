import { centreOf, plus } from '../maths/geometry';
import type { Channel } from './channel';
import { bytesFrom } from './memory';
import { resample } from './resample';
import { wholeFrame } from './select';
import type { Box, Correction, Picture, Plane, Size, TurnedBox } from './types';
import { packedI420 } from './yuvLayout';

/** An upright YUV frame in one buffer. */
export interface YuvFrame extends Size {
  bytes: Uint8Array;
  y: Channel;
  u: Channel;
  v: Channel;
  fullRange: boolean;
  /** For a frame whose memory is lent: what the lender gets back after the frame's turn. */
  loan?: { owed: Uint8Array };
}

/** What the app records. A few seconds of such frames fit in memory. */
export const MAX_COPIED_PIXELS = 1280 * 720;

const UNCORRECTED: Correction = { gain: 1, colourGain: 1, shift: { x: 0, y: 0 } };

/** Stretches stored levels by a gain, so that `from` becomes `to`. */
function levelTable(from: number, to: number, gain: number): Uint8ClampedArray {
  const levels = new Uint8ClampedArray(256);
  for (let stored = 0; stored < 256; stored++) levels[stored] = to + (stored - from) * gain;
  return levels;
}

export class YuvPicture implements Picture {
  readonly width: number;
  readonly height: number;
  private lumaTable?: Uint8ClampedArray;
  private chromaTable?: Uint8ClampedArray;

  constructor(
    readonly frame: YuvFrame,
    private readonly correction = UNCORRECTED,
  ) {
    this.width = frame.width;
    this.height = frame.height;
  }

  private get lumaLevels(): Uint8ClampedArray {
    const { gain } = this.correction;
    return (this.lumaTable ??= this.frame.fullRange
      ? levelTable(0, 0, gain)
      : levelTable(16, 0, (gain * 255) / 219));
  }

  private get chromaLevels(): Uint8ClampedArray {
    const { colourGain } = this.correction;
    return (this.chromaTable ??= levelTable(128, 128, colourGain * (this.frame.fullRange ? 1 : 255 / 224)));
  }

  corrected(correction: Correction): Picture {
    return new YuvPicture(this.frame, correction);
  }

  luma(box: Box, size: Size, into?: Uint8Array): Plane {
    return this.resample(this.frame.y, this.lumaLevels, box, size, into);
  }

  chroma(
    box: Box,
    size: Size,
    into: Uint8Array = new Uint8Array(2 * size.width * size.height),
  ): { u: Plane; v: Plane } {
    const area = size.width * size.height;
    return {
      u: this.resample(this.frame.u, this.chromaLevels, box, size, into.subarray(0, area)),
      v: this.resample(this.frame.v, this.chromaLevels, box, size, into.subarray(area, 2 * area)),
    };
  }

  rgb(
    box: TurnedBox,
    { width, height }: Size,
    out: Float32Array = new Float32Array(width * height * 3),
  ): Float32Array {
    const { bytes, y, u, v } = this.frame;
    const { lumaLevels, chromaLevels } = this;
    const centre = plus(centreOf(box), this.correction.shift);
    const cos = Math.cos(box.angle ?? 0);
    const sin = Math.sin(box.angle ?? 0);
    const left = (0.5 / width - 0.5) * box.width;
    const xStep = (cos * box.width) / width / this.width;
    const yStep = (sin * box.width) / width / this.height;
    out.fill(0);
    for (let row = 0, at = 0; row < height; row++) {
      const down = ((row + 0.5) / height - 0.5) * box.height;
      let xShare = (centre.x + left * cos - down * sin) / this.width;
      let yShare = (centre.y + left * sin + down * cos) / this.height;
      for (let column = 0; column < width; column++, at += 3, xShare += xStep, yShare += yStep) {
        if (!(xShare >= 0 && xShare < 1 && yShare >= 0 && yShare < 1)) continue;
        const brightness = lumaLevels[interpolate(bytes, y, xShare, yShare)];
        const blue = chromaLevels[nearest(bytes, u, xShare, yShare)] - 128;
        const red = chromaLevels[nearest(bytes, v, xShare, yShare)] - 128;
        // BT.709, which phones use for HD video.
        out[at] = toUnit(brightness + 1.5748 * red);
        out[at + 1] = toUnit(brightness - 0.1873 * blue - 0.4681 * red);
        out[at + 2] = toUnit(brightness + 1.8556 * blue);
      }
    }
    return out;
  }

  copy(spare?: Picture, maxPixels = MAX_COPIED_PIXELS): Picture {
    const { frame } = this;
    const spareBytes = spare instanceof YuvPicture ? spare.frame.bytes : undefined;
    const shrink = Math.sqrt(maxPixels / (frame.y.width * frame.y.height));
    if (shrink < 1) {
      const size = { width: Math.floor(shrink * frame.y.width), height: Math.floor(shrink * frame.y.height) };
      const shrunk = cutOut(new YuvPicture(frame), wholeFrame(this), size, spareBytes).frame;
      return new YuvPicture({ ...shrunk, width: this.width, height: this.height }, this.correction);
    }
    if (frame.loan?.owed === frame.bytes) {
      // Paying with the spare keeps the frame without moving a pixel.
      frame.loan.owed = spareBytes ?? new Uint8Array(0);
      return new YuvPicture(frame, this.correction);
    }
    const bytes = bytesFrom(spareBytes, frame.bytes.length);
    bytes.set(frame.bytes);
    return new YuvPicture({ ...frame, bytes }, this.correction);
  }

  private resample(
    channel: Channel,
    levels: Uint8ClampedArray,
    box: Box,
    { width, height }: Size,
    data: Uint8Array = new Uint8Array(width * height),
  ): Plane {
    const { shift } = this.correction;
    const xScale = channel.width / this.width;
    const yScale = channel.height / this.height;
    const inChannel = {
      x: (box.x + shift.x) * xScale,
      y: (box.y + shift.y) * yScale,
      width: box.width * xScale,
      height: box.height * yScale,
    };
    return resample({ bytes: this.frame.bytes, channel, levels }, inChannel, { width, height, data });
  }
}

/** A box of a picture, resampled into a picture of its own. */
export function cutOut(picture: Picture, box: Box, size: Size, spare?: Uint8Array): YuvPicture {
  const { channels, byteLength } = packedI420(size);
  const bytes = bytesFrom(spare, byteLength);
  picture.luma(box, size, bytes);
  picture.chroma(box, channels.u, bytes.subarray(channels.u.offset));
  return new YuvPicture({ ...size, ...channels, bytes, fullRange: true });
}

const toUnit = (level: number): number => (level <= 0 ? 0 : level >= 255 ? 1 : level * (1 / 255));

function nearest(bytes: Uint8Array, channel: Channel, xShare: number, yShare: number): number {
  const column = (xShare * channel.width) | 0;
  const row = (yShare * channel.height) | 0;
  return bytes[channel.offset + column * channel.xStep + row * channel.yStep];
}

function interpolate(bytes: Uint8Array, channel: Channel, xShare: number, yShare: number): number {
  const { width, height, xStep, yStep } = channel;
  const x = Math.max(0, xShare * width - 0.5);
  const y = Math.max(0, yShare * height - 0.5);
  const column = x | 0;
  const row = y | 0;
  const at = channel.offset + column * xStep + row * yStep;
  const right = column + 1 < width ? xStep : 0;
  const below = at + (row + 1 < height ? yStep : 0);
  const upper = bytes[at] + (bytes[at + right] - bytes[at]) * (x - column);
  const lower = bytes[below] + (bytes[below + right] - bytes[below]) * (x - column);
  return (upper + (lower - upper) * (y - row) + 0.5) | 0;
}
