import { range, sum } from 'd3-array';
import type { Point } from '../contract';
import type { Box, Picture, TurnedBox } from '../frames/types';
import { overlapOf, sigmoid, squareAround } from '../maths/geometry';
import { bodyCrop, fromCrop, modelInput } from './crop';
import type { Model, Person } from './types';

const INPUT_SIDE = 224;
const VALUES_PER_ANCHOR = 12;
/** The thresholds that BlazePose's own pipeline uses. */
const MIN_SCORE = 0.5;
const SAME_FACE_OVERLAP = 0.3;

const ANCHORS: Point[] = [
  { side: 28, perCell: 2 },
  { side: 14, perCell: 2 },
  { side: 7, perCell: 6 },
].flatMap(({ side, perCell }) =>
  range(side * side * perCell).map((i) => {
    const cell = Math.floor(i / perCell);
    return { x: ((cell % side) + 0.5) / side, y: (Math.floor(cell / side) + 0.5) / side };
  }),
);

interface Candidate {
  score: number;
  face: Box;
  hips: Point;
  above: Point;
}

function candidateAt(anchor: Point, score: number, values: Float32Array): Candidate {
  const pointAt = (at: number): Point => ({
    x: anchor.x + values[at] / INPUT_SIDE,
    y: anchor.y + values[at + 1] / INPUT_SIDE,
  });
  return {
    score,
    face: squareAround(pointAt(0), values[2] / INPUT_SIDE),
    hips: pointAt(4),
    above: pointAt(6),
  };
}

function blend(group: Candidate[], key: 'hips' | 'above'): Point {
  const along = (axis: keyof Point): number =>
    sum(group, (candidate) => candidate.score * candidate[key][axis]) / sum(group, ({ score }) => score);
  return { x: along('x'), y: along('y') };
}

export async function findPeople(model: Model, picture: Picture, within: TurnedBox): Promise<Person[]> {
  const input = modelInput(picture, within, INPUT_SIDE);
  for (let i = 0; i < input.length; i++) input[i] = 2 * input[i] - 1;
  const [values, logits] = await model(input);

  const candidates = ANCHORS.flatMap((anchor, i) => {
    const score = sigmoid(logits[i]);
    return score < MIN_SCORE ? [] : [candidateAt(anchor, score, values.subarray(i * VALUES_PER_ANCHOR))];
  }).sort((a, b) => b.score - a.score);

  const groups: Candidate[][] = [];
  for (const candidate of candidates) {
    const group = groups.find(([best]) => overlapOf(best.face, candidate.face) > SAME_FACE_OVERLAP);
    if (group) group.push(candidate);
    else groups.push([candidate]);
  }
  return groups.map((group) => ({
    score: group[0].score,
    crop: bodyCrop(fromCrop(within, blend(group, 'hips')), fromCrop(within, blend(group, 'above'))),
  }));
}
