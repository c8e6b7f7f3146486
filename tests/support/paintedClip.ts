import type { Point } from '@/analysis/contract';
import { YuvPicture } from '@/analysis/frames/picture';
import type { Box, Clip, Picture, Size } from '@/analysis/frames/types';
import { packedI420, type YuvChannels } from '@/analysis/frames/yuvLayout';
import { clamp } from '@/analysis/maths/geometry';

export type Colour = readonly [red: number, green: number, blue: number];

/** RGBA pixels to paint on. Edges are anti-aliased, so shapes can move by fractions of a pixel. */
export class Canvas {
  readonly pixels: Uint8Array;

  constructor(readonly size: Size) {
    this.pixels = new Uint8Array(size.width * size.height * 4);
  }

  /** Paints each pixel of a box by how much of it is covered, from 0 to 1. */
  cover(box: Box, colour: Colour, coverage: (x: number, y: number) => number): void {
    const { width, height } = this.size;
    const right = Math.min(width, Math.ceil(box.x + box.width) + 1);
    const bottom = Math.min(height, Math.ceil(box.y + box.height) + 1);
    for (let y = Math.max(0, Math.floor(box.y) - 1); y < bottom; y++) {
      for (let x = Math.max(0, Math.floor(box.x) - 1); x < right; x++) {
        const share = clamp(coverage(x + 0.5, y + 0.5), 0, 1);
        for (let channel = 0, at = 4 * (y * width + x); channel < 3 && share > 0; channel++, at++) {
          this.pixels[at] += Math.round(share * (colour[channel] - this.pixels[at]));
        }
      }
    }
  }

  fill(colourAt: (x: number, y: number) => Colour): void {
    const { width, height } = this.size;
    for (let y = 0; y < height; y++) {
      for (let x = 0; x < width; x++) this.pixels.set(colourAt(x, y), 4 * (y * width + x));
    }
  }

  rectangle(box: Box, colour: Colour): void {
    const inside = (at: number, from: number, length: number) =>
      clamp(Math.min(at - from, from + length - at) + 0.5, 0, 1);
    this.cover(box, colour, (x, y) => inside(x, box.x, box.width) * inside(y, box.y, box.height));
  }

  /** A line with round ends: a limb, or a disc when both ends are the same. */
  capsule(from: Point, to: Point, radius: number, colour: Colour): void {
    const [dx, dy] = [to.x - from.x, to.y - from.y];
    const box = {
      x: Math.min(from.x, to.x) - radius,
      y: Math.min(from.y, to.y) - radius,
      width: Math.abs(dx) + 2 * radius,
      height: Math.abs(dy) + 2 * radius,
    };
    this.cover(box, colour, (x, y) => {
      const along = clamp(((x - from.x) * dx + (y - from.y) * dy) / (dx * dx + dy * dy || 1), 0, 1);
      return radius + 0.5 - Math.sqrt((x - from.x - along * dx) ** 2 + (y - from.y - along * dy) ** 2);
    });
  }

  picture(): Picture {
    const bytes = new Uint8Array(packedI420(this.size).byteLength);
    const channels = rgbToI420(this.pixels, this.size, bytes);
    return new YuvPicture({ ...this.size, ...channels, bytes, fullRange: true });
  }
}

export interface Painting extends Size {
  times: number[];
  /** Painted once, under every frame. */
  background?: (canvas: Canvas) => void;
  paint: (canvas: Canvas, timeSec: number) => void;
}

export const steadyTimes = (durationSec: number, fps: number): number[] =>
  Array.from({ length: Math.round(durationSec * fps) }, (_, index) => index / fps);

export function paintedClip({ width, height, times, background, paint }: Painting): Clip {
  const backdrop = new Canvas({ width, height });
  background?.(backdrop);
  return {
    width,
    height,
    times,
    async *frames(indices) {
      const canvas = new Canvas({ width, height });
      for (const index of indices) {
        canvas.pixels.set(backdrop.pixels);
        paint(canvas, times[index]);
        yield { index, timeSec: times[index], picture: canvas.picture() };
      }
    },
  };
}

/** Writes RGBX pixels as full-range BT.709 I420. */
function rgbToI420(pixels: Uint8Array, size: Size, out: Uint8Array): YuvChannels {
  const { channels } = packedI420(size);
  const { u, v } = channels;
  const { width, height } = size;
  for (let i = 0, at = 0; i < width * height; i++, at += 4) {
    out[i] = (54 * pixels[at] + 183 * pixels[at + 1] + 19 * pixels[at + 2] + 128) >> 8;
  }
  for (let row = 0, i = 0; row < u.height; row++) {
    for (let column = 0; column < u.width; column++, i++) {
      const pixel = 2 * (row * width + column);
      out[u.offset + i] = 128 + ((137 * (pixels[4 * pixel + 2] - out[pixel])) >> 8);
      out[v.offset + i] = 128 + ((161 * (pixels[4 * pixel] - out[pixel])) >> 8);
    }
  }
  return channels;
}
