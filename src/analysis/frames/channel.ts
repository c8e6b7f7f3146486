import { clamp } from '../maths/geometry';
import type { Size } from './types';

/** Where one channel's samples lie in a buffer. Steps may be negative, so turning it upright copies nothing. */
export interface Channel extends Size {
  offset: number;
  xStep: number;
  yStep: number;
}

export interface Orientation {
  /** Clockwise degrees, applied before the flip. */
  rotation: number;
  flip: boolean;
}

const mirrored = (channel: Channel): Channel => ({
  ...channel,
  offset: channel.offset + (channel.width - 1) * channel.xStep,
  xStep: -channel.xStep,
});

const turnedClockwise = ({ width, height, offset, xStep, yStep }: Channel): Channel =>
  mirrored({ width: height, height: width, offset, xStep: yStep, yStep: xStep });

export function upright(stored: Channel, { rotation, flip }: Orientation): Channel {
  let channel = stored;
  for (let turned = 0; turned < rotation; turned += 90) channel = turnedClockwise(channel);
  return flip ? mirrored(channel) : channel;
}

/** For each output position along one axis: two buffer offsets, and the second's weight out of 256. */
export interface Taps {
  first: Int32Array;
  second: Int32Array;
  weight: Int32Array;
}

interface Axis {
  from: number;
  length: number;
  samples: number;
  step: number;
}

/** Interpolates when enlarging. When shrinking, spreads the two taps across the cell, which averages noise. */
export function tapsAlong({ from, length, samples, step }: Axis, count: number): Taps {
  const taps = { first: new Int32Array(count), second: new Int32Array(count), weight: new Int32Array(count) };
  const cell = length / count;
  const shrinking = cell > 2;
  for (let i = 0; i < count; i++) {
    const centre = from + (i + 0.5) * cell - 0.5;
    const low = shrinking ? Math.round(centre - cell / 4) : Math.floor(centre);
    const high = shrinking ? Math.round(centre + cell / 4) : low + 1;
    taps.first[i] = clamp(low, 0, samples - 1) * step;
    taps.second[i] = clamp(high, 0, samples - 1) * step;
    taps.weight[i] = Math.round((256 * (centre - low)) / (high - low));
  }
  return taps;
}
