import { bisectLeft, min, sort } from 'd3-array';
import { distance } from '../../maths/geometry';
import { nearestInTime, valueAt } from '../../maths/series';
import { JOINT } from '../../models/joints';
import { type Body, bodyNear, cropAround } from '../../vision/athlete/body';
import { outlineOf, type Stance } from '../../vision/athlete/track';
import type { Watch } from '../../vision/watch';
import type { DrillContext } from '../types';
import { leashed } from './scout';
import type { BallFix } from './trace';

/** Where the athlete is against the ball at one moment, in ball widths. */
export interface Reach {
  timeSec: number;
  /** From the nearest hand to the ball's top, and to its underside. */
  over: number;
  under: number;
  /** Of the ball's centre. */
  aboveHips: number;
}

/** Goes back to the frames nearest these moments. One in which the athlete is not found is left out. */
export type ReachFinder = (timesSec: number[]) => Promise<Reach[]>;

function reachOf({ landmarks, hips }: Body, { timeSec, x, y, width }: BallFix): Reach {
  const hands = [JOINT.leftWrist, JOINT.rightWrist, JOINT.leftIndex, JOINT.rightIndex].map(
    (joint) => landmarks[joint],
  );
  const [over, under] = [-1, 1].map(
    (way) => (min(hands, (hand) => distance(hand, { x, y: y + (way * width) / 2 })) ?? 0) / width,
  );
  return { timeSec, over, under, aboveHips: (hips.y - y) / width };
}

export function reachFinder(
  { clip, loadModel }: DrillContext,
  watch: Watch,
  stances: readonly Stance[],
  fixes: readonly BallFix[],
): ReachFinder {
  return async (timesSec) => {
    const balls = sort(
      new Set(timesSec.flatMap((timeSec) => nearestInTime(fixes, timeSec) ?? [])),
      (one) => one.timeSec,
    );
    const reaches: Reach[] = [];
    for await (const { timeSec, picture } of watch.revisit(
      balls.map((one) => bisectLeft(clip.times, one.timeSec)),
    )) {
      const ball = nearestInTime(balls, timeSec) as BallFix;
      const [x, floorY, height] = (['x', 'floorY', 'height'] as const).map((key) =>
        valueAt(stances, timeSec, (one) => one[key]),
      );
      const crop = cropAround(outlineOf(leashed({ x, floorY, height }, ball)));
      const body = await bodyNear(loadModel, picture, crop, 'poseLite');
      if (body) reaches.push(reachOf(body, ball));
    }
    return reaches;
  };
}
