import { centreOf } from '../maths/geometry';
import { type Channel, tapsAlong } from './channel';
import type { Box, Picture, Plane, Size, TurnedBox } from './types';

/** An upright YUV frame in one buffer. */
export interface YuvFrame extends Size {
  bytes: Uint8Array;
  y: Channel;
  u: Channel;
  v: Channel;
  fullRange: boolean;
}

const levels = (convert: (stored: number) => number): Uint8ClampedArray =>
  Uint8ClampedArray.from({ length: 256 }, (_, stored) => convert(stored));

const AS_STORED = levels((stored) => stored);
const VIDEO_LUMA = levels((stored) => ((stored - 16) * 255) / 219);
const VIDEO_CHROMA = levels((stored) => 128 + ((stored - 128) * 255) / 224);

export class YuvPicture implements Picture {
  readonly width: number;
  readonly height: number;
  private readonly lumaLevels: Uint8ClampedArray;
  private readonly chromaLevels: Uint8ClampedArray;

  constructor(readonly frame: YuvFrame) {
    this.width = frame.width;
    this.height = frame.height;
    this.lumaLevels = frame.fullRange ? AS_STORED : VIDEO_LUMA;
    this.chromaLevels = frame.fullRange ? AS_STORED : VIDEO_CHROMA;
  }

  luma(box: Box, size: Size, into?: Uint8Array): Plane {
    return this.resample(this.frame.y, this.lumaLevels, box, size, into);
  }

  chroma(box: Box, size: Size): { u: Plane; v: Plane } {
    return {
      u: this.resample(this.frame.u, this.chromaLevels, box, size),
      v: this.resample(this.frame.v, this.chromaLevels, box, size),
    };
  }

  rgb(box: TurnedBox, { width, height }: Size): Float32Array {
    const { bytes, y, u, v } = this.frame;
    const { lumaLevels, chromaLevels } = this;
    const out = new Float32Array(width * height * 3);
    const centre = centreOf(box);
    const cos = Math.cos(box.angle ?? 0);
    const sin = Math.sin(box.angle ?? 0);
    for (let row = 0; row < height; row++) {
      const down = ((row + 0.5) / height - 0.5) * box.height;
      for (let column = 0; column < width; column++) {
        const across = ((column + 0.5) / width - 0.5) * box.width;
        const xShare = (centre.x + across * cos - down * sin) / this.width;
        const yShare = (centre.y + across * sin + down * cos) / this.height;
        if (!(xShare >= 0 && xShare < 1 && yShare >= 0 && yShare < 1)) continue;
        const brightness = lumaLevels[interpolate(bytes, y, xShare, yShare)];
        const blue = chromaLevels[nearest(bytes, u, xShare, yShare)] - 128;
        const red = chromaLevels[nearest(bytes, v, xShare, yShare)] - 128;
        const at = (row * width + column) * 3;
        // BT.709, which phones use for HD video.
        out[at] = toUnit(brightness + 1.5748 * red);
        out[at + 1] = toUnit(brightness - 0.1873 * blue - 0.4681 * red);
        out[at + 2] = toUnit(brightness + 1.8556 * blue);
      }
    }
    return out;
  }

  copy(spare?: Picture): Picture {
    const { length } = this.frame.bytes;
    const fits = spare instanceof YuvPicture && spare.frame.bytes.length === length;
    const bytes = fits ? spare.frame.bytes : new Uint8Array(length);
    bytes.set(this.frame.bytes);
    return new YuvPicture({ ...this.frame, bytes });
  }

  private resample(
    channel: Channel,
    toFullRange: Uint8ClampedArray,
    box: Box,
    { width, height }: Size,
    data: Uint8Array = new Uint8Array(width * height),
  ): Plane {
    const { bytes } = this.frame;
    const xScale = channel.width / this.width;
    const yScale = channel.height / this.height;
    const { first, second, weight } = tapsAlong(
      { from: box.x * xScale, length: box.width * xScale, samples: channel.width, step: channel.xStep },
      width,
    );
    const rows = tapsAlong(
      { from: box.y * yScale, length: box.height * yScale, samples: channel.height, step: channel.yStep },
      height,
    );
    for (let row = 0, at = 0; row < height; row++) {
      const upperRow = channel.offset + rows.first[row];
      const lowerRow = channel.offset + rows.second[row];
      const lowerWeight = rows.weight[row];
      for (let column = 0; column < width; column++, at++) {
        const left = first[column];
        const right = second[column];
        const rightWeight = weight[column];
        const upper = bytes[upperRow + left] * (256 - rightWeight) + bytes[upperRow + right] * rightWeight;
        const lower = bytes[lowerRow + left] * (256 - rightWeight) + bytes[lowerRow + right] * rightWeight;
        data[at] = toFullRange[(upper * (256 - lowerWeight) + lower * lowerWeight + 32768) >> 16];
      }
    }
    return { width, height, data };
  }
}

const toUnit = (level: number): number => (level <= 0 ? 0 : level >= 255 ? 1 : level / 255);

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
