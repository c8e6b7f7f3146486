import { greatest, least } from 'd3-array';
import type { Box, Picture, Size } from '../../frames/types';
import { centreOf, distance } from '../../maths/geometry';
import { squareAroundFrame } from '../../models/crop';
import { type Detection, findObjects } from '../../models/objects';
import type { ModelLoader } from '../../models/types';

/** Below this, the detector also boxes posts, bags and shadows. */
const MIN_PERSON_SCORE = 0.35;
/** Someone at the picture's edge counts for a quarter of their size: they may only be near the lens. */
const EDGE_DISCOUNT = 1.5;

export const isPerson = ({ score }: Detection): boolean => score >= MIN_PERSON_SCORE;

/** Everyone in a square area (by default, around the frame) who is at least an eighth of it tall, surest first. */
export async function peopleIn(
  loadModel: ModelLoader,
  picture: Picture,
  area: Box = squareAroundFrame(picture),
): Promise<Detection[]> {
  const { people } = await findObjects(await loadModel('objectDetector'), picture, area);
  return people.filter(isPerson);
}

/** The athlete set the phone up for themselves, so they are big in the picture and near its middle. */
export const prominenceOf = (outline: Box, frame: Size): number =>
  outline.height * (1 - EDGE_DISCOUNT * Math.abs(centreOf(outline).x / frame.width - 0.5));

/** How far a person is from the one expected, in body heights. Someone in line, but nearer or further, is the wrong size. */
export const unlikenessOf = (person: Box, expected: Box): number =>
  distance(centreOf(person), centreOf(expected)) / expected.height +
  Math.abs(Math.log(person.height / expected.height));

/** The person most like the one expected, or with no expectation the most prominent. */
export function likeliestAthlete<Outline extends Box>(
  people: readonly Outline[],
  frame: Size,
  expected?: Box,
): Outline | undefined {
  return expected
    ? least(people, (person) => unlikenessOf(person, expected))
    : greatest(people, (person) => prominenceOf(person, frame));
}
