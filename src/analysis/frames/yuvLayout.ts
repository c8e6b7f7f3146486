import type { Channel } from './channel';
import type { Size } from './types';

export interface PlanePlace {
  offset: number;
  stride: number;
}

export type YuvChannels = Record<'y' | 'u' | 'v', Channel>;

const halved = ({ width, height }: Size): Size => ({
  width: Math.ceil(width / 2),
  height: Math.ceil(height / 2),
});

/** The channels of a 4:2:0 frame: three planes (I420), or two with the chroma interleaved (NV12). */
export function yuvChannels({ width, height }: Size, [luma, blue, red]: PlanePlace[]): YuvChannels {
  const chroma = { ...halved({ width, height }), xStep: red ? 1 : 2, yStep: blue.stride };
  return {
    y: { width, height, offset: luma.offset, xStep: 1, yStep: luma.stride },
    u: { ...chroma, offset: blue.offset },
    v: { ...chroma, offset: red ? red.offset : blue.offset + 1 },
  };
}

/** Three planes with no padding, and the bytes that they take. */
export function packedI420(size: Size): { channels: YuvChannels; byteLength: number } {
  const lumaBytes = size.width * size.height;
  const chroma = halved(size);
  const chromaBytes = chroma.width * chroma.height;
  const channels = yuvChannels(size, [
    { offset: 0, stride: size.width },
    { offset: lumaBytes, stride: chroma.width },
    { offset: lumaBytes + chromaBytes, stride: chroma.width },
  ]);
  return { channels, byteLength: lumaBytes + 2 * chromaBytes };
}

/** Writes packed four-byte pixels as full-range BT.709 I420. */
export function rgbToI420(
  pixels: Uint8Array,
  order: 'rgb' | 'bgr',
  size: Size,
  out: Uint8Array,
): YuvChannels {
  const { channels } = packedI420(size);
  const { u, v } = channels;
  const { width, height } = size;
  const redAt = order === 'rgb' ? 0 : 2;
  const blueAt = 2 - redAt;
  for (let i = 0, at = 0; i < width * height; i++, at += 4) {
    out[i] = (54 * pixels[at + redAt] + 183 * pixels[at + 1] + 19 * pixels[at + blueAt] + 128) >> 8;
  }
  for (let row = 0, i = 0; row < u.height; row++) {
    for (let column = 0; column < u.width; column++, i++) {
      const pixel = 2 * (row * width + column);
      out[u.offset + i] = 128 + ((137 * (pixels[4 * pixel + blueAt] - out[pixel])) >> 8);
      out[v.offset + i] = 128 + ((161 * (pixels[4 * pixel + redAt] - out[pixel])) >> 8);
    }
  }
  return channels;
}
