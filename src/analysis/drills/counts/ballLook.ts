// One look for the ball: where the detector is pointed, and which of its boxes can be a ball.
import { sort } from 'd3-array';
import type { Point } from '../../contract';
import type { Box } from '../../frames/types';
import { centreOf, distance, squareAround } from '../../maths/geometry';
import type { Detection } from '../../models/objects';
import type { Body } from '../../vision/athlete/body';
import type { Stance } from '../../vision/athlete/track';
import type { SeenBall } from './ball/lessons';

/** Which crop shows the detector a ball best differs by scene, so looks take these in turn: body heights wide, and up from the floor. */
const BALL_CROPS = [
  { side: 1.3, centre: 0.45 },
  { side: 0.8, centre: 0.3 },
  { side: 1.8, centre: 0.5 },
  { side: 0.9, centre: 0.95 },
];
/** Ball widths in body heights, from a football by a tall adult to a basketball held near the lens by a child. */
const BALL_SIZE = { min: 0.085, max: 0.26 };
/** In body heights. A box on a foot that is any larger is a ball in front of it. */
const MAX_SHOE_SIZE = 0.115;

export function cropForLook(turn: number, { x, floorY, height }: Stance): Box {
  const { side, centre } = BALL_CROPS[turn % BALL_CROPS.length];
  return squareAround({ x, y: floorY - centre * height }, side * height);
}

export function isBallSized(box: Box, { height }: Stance): boolean {
  const size = Math.min(box.width, box.height) / height;
  return size >= BALL_SIZE.min && size <= BALL_SIZE.max;
}

/** Off the floor by half its width. A ball on the floor may be a spare, so it says nothing about who is playing. */
export const isInPlay = (ball: Box, floorY: number): boolean => ball.y + 1.5 * ball.height < floorY;

function isPartOf({ head, legs, height }: Body, ball: Box): boolean {
  const size = Math.min(ball.width, ball.height);
  const covers = (point: Point): boolean => distance(point, centreOf(ball)) < size / 2;
  return (
    covers(head) ||
    (size < MAX_SHOE_SIZE * height && legs.some(({ heel, toe }) => covers(heel) || covers(toe)))
  );
}

/** Those that are not the athlete's head or a shoe, the one in play first. */
export const ballsBeside = (body: Body, boxes: Detection[], floorY: number, timeSec: number): SeenBall[] =>
  sort(
    boxes
      .filter((one) => !isPartOf(body, one))
      .map((one) => ({ ...one, timeSec, isInPlay: isInPlay(one, floorY) })),
    (one) => !one.isInPlay,
  );
