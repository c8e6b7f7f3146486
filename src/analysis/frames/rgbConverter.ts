import kernelBytes from './rgbKernels.wat';
import type { Size } from './types';
import { packedI420 } from './yuvLayout';

interface Kernels {
  memory: WebAssembly.Memory;
  weigh(from: number, end: number, to: number, ...weightsAndBias: number[]): void;
  halve(from: number, end: number, below: number, to: number): void;
}

const WASM_PAGE_BYTES = 1 << 16;
const OVERRUN_BYTES = 64;
const ONE = 1 << 15;

/** BT.709 in video range, which gives back the levels that a phone stored: red, green, blue, and black's level. */
const WEIGHTS = {
  y: [0.182586, 0.614231, 0.062007, 16],
  u: [-0.100644, -0.338572, 0.439216, 128],
  v: [0.439216, -0.398942, -0.040274, 128],
};

/** Turns frames of one size from four-byte pixels into I420. JavaScript takes ten times as long. */
export class RgbConverter {
  /** To be filled before each `toI420`. */
  readonly pixels: Uint8Array;
  private readonly kernels: Kernels;
  private readonly layout: ReturnType<typeof packedI420>;
  private readonly halvedAt: number;
  private readonly outAt: number;

  constructor(size: Size) {
    const { exports } = new WebAssembly.Instance(new WebAssembly.Module(kernelBytes));
    this.kernels = exports as unknown as Kernels;
    this.layout = packedI420(size);
    const { u } = this.layout.channels;
    const pixelBytes = 4 * size.width * size.height;
    this.halvedAt = pixelBytes + OVERRUN_BYTES;
    this.outAt = this.halvedAt + 4 * u.width * u.height + OVERRUN_BYTES;
    const { memory } = this.kernels;
    memory.grow(Math.ceil((this.outAt + this.layout.byteLength + OVERRUN_BYTES) / WASM_PAGE_BYTES));
    this.pixels = new Uint8Array(memory.buffer, 0, pixelBytes);
  }

  fits({ width, height }: Size): boolean {
    const { y } = this.layout.channels;
    return width === y.width && height === y.height;
  }

  /** Packed video-range planes, which the next call overwrites. */
  toI420(order: 'rgb' | 'bgr'): Uint8Array {
    const { y, u } = this.layout.channels;
    const rowBytes = 4 * y.width;
    for (let row = 0; row < u.height; row++) {
      const from = 2 * row * rowBytes;
      const below = 2 * row + 1 < y.height ? from + rowBytes : from;
      this.kernels.halve(from, from + rowBytes, below, this.halvedAt + 4 * row * u.width);
    }
    // In this order, each plane's overrun is written over by the next.
    for (const name of ['y', 'u', 'v'] as const) {
      const { width, height, offset } = this.layout.channels[name];
      const [red, green, blue, black] = WEIGHTS[name].map((weight) => Math.round(weight * ONE));
      const weights = order === 'rgb' ? [red, green, blue] : [blue, green, red];
      const from = name === 'y' ? 0 : this.halvedAt;
      this.kernels.weigh(from, from + 4 * width * height, this.outAt + offset, ...weights, black + ONE / 2);
    }
    return new Uint8Array(this.kernels.memory.buffer, this.outAt, this.layout.byteLength);
  }
}

let latest: RgbConverter | undefined;

/** For callers that fill and convert in one go, and so can share one converter's memory. */
export const sharedConverter = (size: Size): RgbConverter =>
  latest?.fits(size) ? latest : (latest = new RgbConverter(size));
