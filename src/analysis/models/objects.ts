import type { Box, Picture } from '../frames/types';
import { overlapOf, sigmoid } from '../maths/geometry';
import { modelInput } from './crop';
import type { Model } from './types';

/** The detector's input, in pixels a side. */
export const DETECTOR_SIDE = 256;

const STRIDES = [8, 16, 32];
/** Each edge of a box is a distribution over this many whole strides from the cell's centre. */
const EDGE_BINS = 11;
const CLASSES = ['people', 'balls'] as const;
const ROW_LENGTH = CLASSES.length + 4 * EDGE_BINS;
/** Below this the detector's boxes are mostly noise. */
const MIN_SCORE = 0.15;
/** Boxes that share more of their area than this are one object. */
const SAME_OBJECT_OVERLAP = 0.45;
/** From 0 to 1: a little under an ordinary photograph's mean. More gain than this only adds noise. */
const MIN_BRIGHTNESS = 0.35;
const MAX_GAIN = 3;

export interface Detection extends Box {
  /** From 0 to 1. Above about 0.4 it is rarely wrong. */
  score: number;
}

export type Objects = Record<(typeof CLASSES)[number], Detection[]>;

function edgeDistance(output: Float32Array, start: number): number {
  let [total, weighted] = [0, 0];
  for (let bin = 0; bin < EDGE_BINS; bin++) {
    const weight = Math.exp(output[start + bin]);
    total += weight;
    weighted += weight * bin;
  }
  return weighted / total;
}

function detectionsOf(output: Float32Array, classIndex: number, crop: Box): Detection[] {
  const found: Detection[] = [];
  let row = 0;
  for (const stride of STRIDES) {
    const cells = DETECTOR_SIDE / stride;
    const [cellWidth, cellHeight] = [crop.width / cells, crop.height / cells];
    for (let cell = 0; cell < cells * cells; cell++, row += ROW_LENGTH) {
      const score = sigmoid(output[row + classIndex]);
      if (score < MIN_SCORE) continue;
      const boxStart = row + CLASSES.length;
      const [left, top, right, bottom] = [0, 1, 2, 3].map((edge) =>
        edgeDistance(output, boxStart + edge * EDGE_BINS),
      );
      found.push({
        x: crop.x + ((cell % cells) + 0.5 - left) * cellWidth,
        y: crop.y + (Math.floor(cell / cells) + 0.5 - top) * cellHeight,
        width: (left + right) * cellWidth,
        height: (top + bottom) * cellHeight,
        score,
      });
    }
  }
  return found;
}

/** The detector finds far fewer balls in a dim picture. Black is left out, being the crop's part outside the frame. */
function brightened(rgb: Float32Array): Float32Array {
  let [total, lit] = [0, 0];
  for (let at = 0; at < rgb.length; at++) {
    total += rgb[at];
    if (rgb[at] > 0) lit++;
  }
  const gain = Math.min(MAX_GAIN, (MIN_BRIGHTNESS * lit) / total);
  for (let at = 0; gain > 1 && at < rgb.length; at++) rgb[at] = Math.min(1, gain * rgb[at]);
  return rgb;
}

function distinct(detections: Detection[]): Detection[] {
  const kept: Detection[] = [];
  for (const detection of detections.sort((a, b) => b.score - a.score)) {
    if (kept.every((other) => overlapOf(detection, other) < SAME_OBJECT_OVERLAP)) kept.push(detection);
  }
  return kept;
}

/**
 * The people and balls in a square crop, surest first, in upright pixels. `model` is the `objectDetector`.
 * A ball needs to be about a twentieth of the crop wide, and a person an eighth of it tall.
 */
export async function findObjects(model: Model, picture: Picture, crop: Box): Promise<Objects> {
  const [output] = await model(brightened(modelInput(picture, crop, DETECTOR_SIDE)));
  const [people, balls] = CLASSES.map((_, classIndex) => distinct(detectionsOf(output, classIndex, crop)));
  return { people, balls };
}
