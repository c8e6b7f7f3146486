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
