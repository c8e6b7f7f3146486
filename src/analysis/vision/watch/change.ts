import type { Plane } from '../../frames/types';

/** Encoding a frame again changes it by fewer grey levels than this. */
const CODEC_NOISE = 6;
/** Most of a picture is scenery, so the change that this share of it stays under is noise. */
const QUIET_SHARE = 0.75;
/** Noise seldom passes this many times that change. */
const NOISE_REACH = 4;

export interface Change {
  /** Grey levels beyond the noise, averaged over the picture. It is 0 when nothing moved. */
  change: number;
  /** In grey levels, after any brightening. */
  noise: number;
}

/** Is shown each thumbnail with its gain, and says how it differs from the one before. */
export function changeMeter(): (thumbnail: Plane, gain: number) => Change {
  const counts = new Int32Array(256);
  const levels = new Uint8ClampedArray(256);
  let before: Uint8Array | undefined;
  return ({ data }, gain) => {
    for (let level = 0; level < 256; level++) levels[level] = level * gain;
    const last = (before ??= data.map((level) => levels[level]));
    counts.fill(0);
    for (let i = 0; i < data.length; i++) {
      const level = levels[data[i]];
      counts[Math.abs(level - last[i])]++;
      last[i] = level;
    }
    let noise = 0;
    for (let quieter = counts[0]; quieter < QUIET_SHARE * data.length;) quieter += counts[++noise];
    const floor = CODEC_NOISE * Math.max(1, gain) + NOISE_REACH * noise;
    let excess = 0;
    for (let step = Math.ceil(floor); step < 256; step++) excess += counts[step] * (step - floor);
    return { change: excess / data.length, noise };
  };
}
