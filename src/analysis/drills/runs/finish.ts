import { mean, median, min, sort } from 'd3-array';
import type { Point } from '../../contract';
import type { TurnedBox } from '../../frames/types';
import { fitPolynomial } from '../../maths/fit';
import { squareAround } from '../../maths/geometry';
import { type Body, bodyIn, cropAround } from '../../vision/athlete/body';
import type { Course } from './course';
import { type Leg, moversOn } from './legs';
import type { RunScene } from './scene';

/** Three steps' worth of looks: enough to even out the arms, and to carry the chest behind someone at the line. */
const FITTED_LOOKS = 8;
/** One step's worth, so that a foot touches down. They come before the line, and before anyone who stands at it. */
const POSED_LOOKS = 3;
const POSED_BEFORE_SEC = 0.05;
/** The scatter of a far runner's chest. */
const CHEST_NOISE_M = 0.03;
/** A chest further than this from the outline that was followed, in body heights, belongs to someone else. */
const SAME_PERSON = 0.18;
/** A runner who is not seen may speed up or slow down by this much more than was fitted. */
const UNSEEN_MPS2 = 4;

/** The runner on the way to the line. */
export interface Finish {
  /** Those that the pose model saw. */
  bodies: Body[];
  chestUpM: number;
  /** When the chest lined up with a place, one deviation of that, and its speed. */
  passing(alongM: number): { atSec: number; doubtSec: number; speedMps: number };
}

/** A crouched outline is low, but its limbs still need the room of a standing one. */
export const cropOver = (course: Course, alongM: number, topM: number, standingM: number): TurnedBox =>
  cropAround(
    squareAround(course.pixelOf({ alongM, upM: topM / 2 }), topM * course.pixelsPerM),
    standingM * course.pixelsPerM,
  );

/**
 * The outline's chest is followed through the line, and a few poses show the feet and the athlete's size.
 * Undefined when the runner was seen too little to fit.
 */
export async function watchFinish(
  scene: RunScene,
  leg: Leg,
  roughSec: number,
  standingM: number,
): Promise<Finish | undefined> {
  const [{ clip, loadModel }, { course }] = [scene.context, scene.lines];
  const alongOf = (pixel: Point): number => course.placeOf(pixel).alongM;
  const movers = moversOn(leg);
  const near = sort(movers, ({ timeSec }) => Math.abs(timeSec - roughSec)).slice(0, FITTED_LOOKS);
  const usualM2 = median(movers, ({ chestM2 }) => chestM2) ?? 0;
  // A chest that is partly hidden, or merged with another, is off centre by as much as its size is off.
  const samples = near.map(({ timeSec, chest, chestM2 }) => ({
    x: timeSec,
    y: alongOf(chest),
    weight: Math.min(chestM2 / usualM2, usualM2 / chestM2) ** 4 || Number.EPSILON,
  }));
  const track = fitPolynomial(samples, 2);
  if (!track) return undefined;

  const posed = movers.filter(({ timeSec }) => timeSec < roughSec - POSED_BEFORE_SEC).slice(-POSED_LOOKS);
  const bodies: Body[] = [];
  for await (const { timeSec, picture } of scene.watch.revisit(
    posed.map((one) => clip.times.indexOf(one.timeSec)),
  )) {
    const crop = cropOver(course, track.at(timeSec), standingM, standingM);
    const body = await bodyIn(loadModel, picture, crop, 'poseFull');
    if (body && Math.abs(alongOf(body.chest) - track.at(timeSec)) < SAME_PERSON * standingM)
      bodies.push(body);
  }
  return {
    bodies,
    chestUpM: mean(near, ({ chest }) => course.placeOf(chest).upM) ?? 0,
    passing(alongM) {
      const closerTo = (timeSec: number): number =>
        timeSec + (alongM - track.at(timeSec)) / track.slopeAt(timeSec);
      const atSec = closerTo(closerTo(roughSec));
      const speedMps = Math.abs(track.slopeAt(atSec));
      const unseenSec = min(near, ({ timeSec }) => Math.abs(timeSec - atSec)) ?? 0;
      const doubtM = Math.hypot(CHEST_NOISE_M, track.rms, (UNSEEN_MPS2 * unseenSec ** 2) / 2);
      return { atSec, speedMps, doubtSec: doubtM / speedMps };
    },
  };
}
