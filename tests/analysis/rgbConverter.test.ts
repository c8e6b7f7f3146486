import fc from 'fast-check';
import { expect, it } from 'vitest';
import { packedI420 } from '@/analysis/frames/yuvLayout';
import { bundle } from '../../scripts/analysis/buildPage';

function toYuv([red, green, blue]: number[]) {
  const luma = 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  const chroma = (level, span) => 128 + ((224 / 255) * (level - luma)) / span;
  return { y: 16 + (219 / 255) * luma, u: chroma(blue, 1.8556), v: chroma(red, 1.5748) };
}

it('gives BT.709’s levels for RGB or BGR pixels, at any size', async () => {
  const script = await bundle('frames/rgbConverter.ts', { globalName: 'built' });
  const { RgbConverter } = new Function(`${script}; return built`)();
  const side = fc.integer({ min: 1, max: 21 });
  const bytes = fc.uint8Array({ minLength: 97, maxLength: 97 });
  fc.assert(
    fc.property(side, side, fc.constantFrom('rgb', 'bgr'), bytes, (width, height, order, levels) => {
      const converter = new RgbConverter({ width, height });
      const { pixels } = converter;
      pixels.forEach((_, at) => (pixels[at] = levels[at % levels.length]));
      const yuvAt = (x, y) => {
        const pixel = [0, 1, 2].map((byte) => pixels[4 * (Math.min(y, height - 1) * width + x) + byte]);
        return toYuv(order === 'rgb' ? pixel : pixel.reverse());
      };
      const found = converter.toI420(order);
      const { channels } = packedI420({ width, height });
      const errors = { y: [0], u: [0], v: [0] };
      for (let y = 0; y < height; y++) {
        for (let x = 0; x < width; x++) {
          errors.y.push(Math.abs(found[y * width + x] - yuvAt(x, y).y));
          if (x % 2 || y % 2 || x + 1 === width) continue;
          const square = [yuvAt(x, y), yuvAt(x + 1, y), yuvAt(x, y + 1), yuvAt(x + 1, y + 1)];
          for (const name of ['u', 'v'] as const) {
            const { offset, yStep } = channels[name];
            const mean = square.reduce((sum, colour) => sum + colour[name], 0) / 4;
            errors[name].push(Math.abs(found[offset + (y / 2) * yStep + x / 2] - mean));
          }
        }
      }
      expect(Math.max(...errors.y)).toBeLessThan(0.52);
      expect(Math.max(...errors.u, ...errors.v)).toBeLessThan(1);
    }),
    { seed: 1, numRuns: 50 },
  );
});
