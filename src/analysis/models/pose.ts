import { range } from 'd3-array';
import type { Point } from '../contract';
import type { Picture, TurnedBox } from '../frames/types';
import { sigmoid } from '../maths/geometry';
import { bodyCrop, fromCrop, modelInput } from './crop';
import type { Landmark, Model, Pose } from './types';

const INPUT_SIDE = 256;
const VALUES_PER_LANDMARK = 5;
const BODY_LANDMARKS = 33;
/** After the body's landmarks come the hips' centre and the point above the head, then four unused ones. */
const ALL_LANDMARKS = 39;
const HEATMAP_SIDE = 64;
/** The window and threshold that BlazePose's own refinement uses. */
const REFINE_REACH = 3;
const MIN_HEAT = 0.5;

/** Moves a landmark to the heatmap's nearby centre of mass, which is several times more exact. */
function refine(rough: Point, landmark: number, heatmap: Float32Array): Point {
  const around = (share: number): number[] => {
    const cell = Math.floor(share * HEATMAP_SIDE);
    return range(Math.max(0, cell - REFINE_REACH), Math.min(HEATMAP_SIDE, cell + REFINE_REACH + 1));
  };
  const mass = { total: 0, peak: 0, x: 0, y: 0 };
  const columns = around(rough.x);
  for (const row of around(rough.y)) {
    for (const column of columns) {
      const heat = sigmoid(heatmap[(row * HEATMAP_SIDE + column) * ALL_LANDMARKS + landmark]);
      mass.total += heat;
      mass.peak = Math.max(mass.peak, heat);
      mass.x += heat * column;
      mass.y += heat * row;
    }
  }
  if (mass.peak < MIN_HEAT) return rough;
  return { x: mass.x / mass.total / HEATMAP_SIDE, y: mass.y / mass.total / HEATMAP_SIDE };
}

/** The pose in a square crop that is centred on the hips and about 1.4 body heights wide. */
export async function estimatePose(model: Model, picture: Picture, crop: TurnedBox): Promise<Pose> {
  const [values, [presence], heatmap] = await model(modelInput(picture, crop, INPUT_SIDE));
  const landmarkAt = (landmark: number): Landmark => {
    const [x, y, , visibility] = values.subarray(landmark * VALUES_PER_LANDMARK);
    const inCrop = refine({ x: x / INPUT_SIDE, y: y / INPUT_SIDE }, landmark, heatmap);
    return { ...fromCrop(crop, inCrop), visibility: sigmoid(visibility) };
  };
  return {
    landmarks: range(BODY_LANDMARKS).map(landmarkAt),
    presence,
    nextCrop: bodyCrop(landmarkAt(BODY_LANDMARKS), landmarkAt(BODY_LANDMARKS + 1)),
  };
}
