import { cross, least, max } from 'd3-array';
import type { Point } from '../../contract';
import type { Box, Picture } from '../../frames/types';
import { centreOf, distance, squareAround } from '../../maths/geometry';
import { nearestInTime } from '../../maths/series';
import type { ModelLoader } from '../../models/types';
import { bodyIn, cropAround, HUMAN_HEIGHT_M } from '../../vision/athlete/body';
import { peopleIn } from '../../vision/athlete/find';
import type { Arc } from './arcs';
import type { Court } from './court';
import { type FlightPoint, type History, traceRelease } from './flight';
import { boxInPixels, type Hoop, RIM_WIDTH_M, toPixels, toRimWidths } from './hoop';

export interface Placing {
  three: boolean;
  /** The feet were too near the line to be sure. */
  onLine: boolean;
}

export interface Shooter extends Placing {
  /** In upright pixels. */
  outline: Box;
  /** When the feet were planted, latest first. */
  plantedSec: number[];
}

/** What it takes to place a shooter. */
export interface Floor {
  loadModel: ModelLoader;
  court: Court;
  hoop: Hoop;
}

/** A jump shot's feet are still planted this long before the release. The second is for a high, slow jump. */
const PLANTED_BEFORE_SEC = [0.28, 0.48];
/** A release this long before the first picture was not filmed. */
const MAX_UNFILMED_SEC = 0.2;
/** The shooter is looked for in a square of this side, centred this far under the ball. */
const SEARCH_M = { side: 6, below: 1.1 };
/** How far a shooter's head is under where the ball will leave, as they gather, and the most that it may be off. */
const HEAD_M = { belowBall: 0.5, maxOffset: 1.8 };
/** How far the feet may be from the bottom of a person's box, and from the pose model's toes. */
const SLACK_M = { box: { x: 0.45, y: 0.15 }, toes: { x: 0.06, y: 0.025 } };
/** Past half court. Feet that seem further are in the air, or above a horizon that the marks put too low. */
const MAX_BEHIND_LINE_M = 9;

const isOnCourt = ({ court, hoop }: Floor, foot: Point): boolean =>
  court.behindLineM(toRimWidths(hoop, foot)) <= MAX_BEHIND_LINE_M;

const pixelsPerM = ({ height }: Box): number => height / HUMAN_HEIGHT_M.typical;

async function personUnder(
  { loadModel, hoop }: Floor,
  ball: FlightPoint,
  picture: Picture,
): Promise<Box | undefined> {
  const metre = ball.scale / RIM_WIDTH_M;
  const area = squareAround({ x: ball.x, y: ball.y + SEARCH_M.below * metre }, SEARCH_M.side * metre);
  const head = toPixels(hoop, { x: ball.x, y: ball.y + HEAD_M.belowBall * metre });
  // Someone in line with the shooter, but nearer or further, is the wrong size.
  const offsetM = (person: Box): number =>
    distance({ x: centreOf(person).x, y: person.y }, head) / (metre * hoop.width) +
    Math.abs(Math.log(pixelsPerM(person) / (metre * hoop.width)));
  const shooter = least(await peopleIn(loadModel, picture, boxInPixels(hoop, area)), offsetM);
  return shooter && offsetM(shooter) <= HEAD_M.maxOffset ? shooter : undefined;
}

/** Both feet must be behind the line. It is in doubt when moving them by `slackM` would change the call. */
function placingOf({ court, hoop }: Floor, outline: Box, inPixels: Point[], slackM: Point): Placing {
  const feet = inPixels.map((foot) => toRimWidths(hoop, foot));
  const metre = pixelsPerM(outline) / hoop.width;
  const isThree = (xM: number, yM: number): boolean =>
    feet.every(({ x, y }) => court.behindLineM({ x: x + xM * metre, y: y + yM * metre }) > 0);
  const three = isThree(0, 0);
  const isPastMarks = feet.some((foot) => Math.abs(court.behindLineM(foot)) < court.unmarkedM(foot));
  const wavers = cross([-slackM.x, slackM.x], [-slackM.y, slackM.y], isThree).includes(!three);
  return { three, onLine: isPastMarks || wavers };
}

/** Whoever is under a shot's release, placed by their outline. Undefined when their feet cannot be seen. */
export async function findShooter(
  floor: Floor,
  approach: Arc,
  recent: History['recent'],
): Promise<Shooter | undefined> {
  const release = traceRelease(approach, { hoop: floor.hoop, recent }, floor.court);
  if (!release || release.timeSec < recent[0].timeSec - MAX_UNFILMED_SEC) return undefined;
  const planted = PLANTED_BEFORE_SEC.flatMap((sec) => nearestInTime(recent, release.timeSec - sec) ?? []);
  const [{ picture, inView }] = planted;
  const outline = await personUnder(floor, release, picture);
  if (!outline) return undefined;
  const soles = { x: centreOf(outline).x, y: outline.y + outline.height };
  if (soles.y > inView.y + inView.height - SLACK_M.toes.y * pixelsPerM(outline)) return undefined;
  if (!isOnCourt(floor, soles)) return undefined;
  const plantedSec = [...new Set(planted.map(({ timeSec }) => timeSec))];
  return { ...placingOf(floor, outline, [soles], SLACK_M.box), outline, plantedSec };
}

/** The call for a shooter near the line, from their toes in the pictures of `plantedSec`. */
export async function placeToes(
  floor: Floor,
  shooter: Shooter,
  pictures: readonly Picture[],
): Promise<Placing> {
  const { outline } = shooter;
  let [placing, lowestY]: [Placing, number] = [shooter, -Infinity];
  for (const picture of pictures) {
    const body = await bodyIn(floor.loadModel, picture, cropAround(outline), 'poseLite');
    const toes = body?.legs.map(({ toe }) => toe) ?? [];
    if (!toes.every((toe) => isOnCourt(floor, toe))) continue;
    const toesY = max(toes, ({ y }) => y);
    // Feet in the air look further from the camera than they are, so only a lower stance replaces a later one.
    if (toesY === undefined || toesY < lowestY + SLACK_M.toes.y * pixelsPerM(outline)) continue;
    lowestY = toesY;
    placing = placingOf(floor, outline, toes, SLACK_M.toes);
    if (!placingOf(floor, outline, toes, { x: SLACK_M.toes.x, y: SLACK_M.box.y }).onLine) break;
  }
  return placing;
}
