import type { Point } from '../contract';

/** A rectangle in upright pixels. It may be fractional, and may reach outside the frame. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** A box turned clockwise about its centre, in radians. */
export interface TurnedBox extends Box {
  angle?: number;
}

export interface Size {
  width: number;
  height: number;
}

/** One channel, row by row, from 0 to 255. */
export interface Plane extends Size {
  data: Uint8Array;
}

/** What undoes a change of exposure and a move of the camera. */
export interface Correction {
  /** Multiplies brightness. */
  gain: number;
  /** Multiplies the colour differences. */
  colourGain: number;
  /** How far the scenery has moved, in upright pixels. A box is read this much further on. */
  shift: Point;
}

/**
 * One frame's pixels, upright whatever the file's rotation. Each method resamples a box to the size asked
 * for, so its cost follows that size and not the clip's resolution. Pass `into` to reuse a buffer.
 */
export interface Picture extends Size {
  /** Brightness. The frame's edge repeats outside it. */
  luma(box: Box, size: Size, into?: Uint8Array): Plane;
  /** Blue and red difference, one after the other; 128 is grey. */
  chroma(box: Box, size: Size, into?: Uint8Array): { u: Plane; v: Plane };
  /** Interleaved red, green and blue from 0 to 1, black outside the frame: what models take. */
  rgb(box: TurnedBox, size: Size, into?: Float32Array): Float32Array;
  /**
   * A picture of the same size, with at most 720p's detail or `maxPixels`, that outlives its turn of the loop.
   * Keep few, and pass an earlier copy that is no longer needed as `spare` to take over its memory.
   */
  copy(spare?: Picture, maxPixels?: number): Picture;
  /** The same pixels read through a correction, in place of any earlier one. It copies nothing. */
  corrected(correction: Correction): Picture;
}

export interface Frame {
  /** Position in `Clip.times`. */
  index: number;
  timeSec: number;
  /** Valid until the next frame is asked for. */
  picture: Picture;
}

export interface Clip extends Size {
  /** Every frame's true timestamp in seconds, ascending. */
  times: readonly number[];
  /** Decodes the frames at these ascending indices, skipping stretches between key frames that hold none. */
  frames(indices: readonly number[]): AsyncIterable<Frame>;
}
