import type { Box, Picture, Size } from '../../frames/types';

/** Part of a frame, with an even width and height. Its colour is half the size, as in the video. */
export interface View extends Size {
  y: Uint8Array;
  u: Uint8Array;
  v: Uint8Array;
}

export function viewOf(picture: Picture, box: Box, size: Size): View {
  const { u, v } = picture.chroma(box, { width: size.width / 2, height: size.height / 2 });
  return { ...size, y: picture.luma(box, size).data, u: u.data, v: v.data };
}

/** A box in the pixels of a view that shows `area`. */
export function boxInView({ x, y, width, height }: Box, area: Box, view: Size): Box {
  const detail = view.width / area.width;
  return {
    x: (x - area.x) * detail,
    y: (y - area.y) * detail,
    width: width * detail,
    height: height * detail,
  };
}

/** What a view shows when nothing is passing through it. */
export interface Backdrop extends View {
  /** For each pixel, the change that noise, swaying leaves or a trembling edge can explain. */
  tolerance: Uint8Array;
}

export const BACKDROP_SAMPLES = 5;
/** Colour differences are smaller than brightness ones, and shadows do not cause them. */
const COLOUR_WEIGHT = 2;
/** What a codec adds to a still picture, as a share of the view's brightest level, and at the least. */
const NOISE = { share: 0.045, levels: 5 };
/** A pixel must change by this many times its usual change. */
const RESTLESS_MARGIN = 2.5;
/** The share of a pixel by which an edge may slip in a steadied view. */
const EDGE_SLIP = 0.2;

/** Without branches, which noise would make unpredictable. */
const lesser = (a: number, b: number): number => b + ((a - b) & ((a - b) >> 31));
const greater = (a: number, b: number): number => a - ((a - b) & ((a - b) >> 31));
const gap = (a: number, b: number): number => ((a - b) ^ ((a - b) >> 31)) - ((a - b) >> 31);

function medianOfFive([a, b, c, d, e]: Uint8Array[]): Uint8Array {
  const middle = new Uint8Array(a.length);
  for (let i = 0; i < middle.length; i++) {
    const low = greater(lesser(a[i], b[i]), lesser(c[i], d[i]));
    const high = lesser(greater(a[i], b[i]), greater(c[i], d[i]));
    middle[i] = greater(lesser(low, high), lesser(greater(low, high), e[i]));
  }
  return middle;
}

/** Each pixel's difference in brightness and colour, capped at 255. */
export function changeFrom(
  still: View,
  { width, height, y, u, v }: View,
  change: Uint8Array = new Uint8Array(y.length),
): Uint8Array {
  const { y: stillY, u: stillU, v: stillV } = still;
  for (let row = 0, cell = 0; row < height; row += 2) {
    for (let i = row * width, end = i + width; i < end; i += 2, cell++) {
      const colour = COLOUR_WEIGHT * (gap(u[cell], stillU[cell]) + gap(v[cell], stillV[cell]));
      const below = i + width;
      change[i] = lesser(255, colour + gap(y[i], stillY[i]));
      change[i + 1] = lesser(255, colour + gap(y[i + 1], stillY[i + 1]));
      change[below] = lesser(255, colour + gap(y[below], stillY[below]));
      change[below + 1] = lesser(255, colour + gap(y[below + 1], stillY[below + 1]));
    }
  }
  return change;
}

/** From five views spread over a second or two: a ball is in too few of them to leave a trace. */
export function backdropOf(samples: readonly View[]): Backdrop {
  const { width, height } = samples[0];
  const [y, u, v] = (['y', 'u', 'v'] as const).map((key) => medianOfFive(samples.map((view) => view[key])));
  const still = { width, height, y, u, v };
  const usual = medianOfFive(samples.map((view) => changeFrom(still, view)));
  let brightest = 0;
  for (let i = 0; i < y.length; i++) brightest = Math.max(brightest, y[i]);
  const noise = Math.max(NOISE.levels, NOISE.share * brightest);
  const tolerance = new Uint8Array(y.length).fill(255);
  for (let i = width; i < y.length - width; i++) {
    const edge = Math.abs(y[i + 1] - y[i - 1]) + Math.abs(y[i + width] - y[i - width]);
    tolerance[i] = Math.min(255, noise + RESTLESS_MARGIN * usual[i] + (EDGE_SLIP * edge) / 2);
  }
  return { ...still, tolerance };
}
