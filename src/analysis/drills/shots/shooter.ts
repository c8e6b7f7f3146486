import { cross, least, max } from 'd3-array';
import type { Point } from '../../contract';
import type { Box, TurnedBox } from '../../frames/types';
import { centreOf, distance, squareAround } from '../../maths/geometry';
import { JOINT } from '../../models/joints';
import { findObjects } from '../../models/objects';
import type { DrillContext } from '../types';
import type { Arc } from './arcs';
import type { Court } from './court';
import { type FlightPoint, traceRelease } from './flight';
import { boxInPixels, frameAround, RIM_WIDTH_M, toRimWidths } from './hoop';
import { type Snapshot, snapshotNear } from './recentPictures';

export interface Placing {
  three: boolean;
  /** The feet were too near the line to be sure. */
  onLine: boolean;
}

type Models = Pick<DrillContext, 'people' | 'loadModel'>;

/** A jump shot's feet are still planted this long before the release. The second is for a high, slow jump. */
const STANCE_BEFORE_SEC = [0.28, 0.48];
/** A release this long before the first picture was not filmed. */
const MAX_UNFILMED_SEC = 0.2;
/** The shooter is looked for in a square of this side, centred this far under the ball. */
const SEARCH_M = { side: 6, below: 1.1 };
/** A shooter gathering for the jump: their height, and how far their head is from where the ball will leave. */
const SHOOTER_M = { height: 1.7, headBelowBall: 0.5, maxHeadOffset: 1.8 };
const MIN_PERSON_SCORE = 0.35;
const MIN_PRESENCE = 0.5;
/** How far the feet may be from the bottom of a person's box, and from the pose model's toes. */
const SLACK_M = { box: { x: 0.45, y: 0.15 }, toes: { x: 0.06, y: 0.025 } };

/** The person under the release, in rim widths. */
async function findShooter(
  { loadModel }: Models,
  release: FlightPoint,
  { picture, hoop }: Snapshot,
): Promise<Box | undefined> {
  const metre = release.scale / RIM_WIDTH_M;
  const area = squareAround({ x: release.x, y: release.y + SEARCH_M.below * metre }, SEARCH_M.side * metre);
  const { people } = await findObjects(await loadModel('objectDetector'), picture, boxInPixels(hoop, area));
  const bodies = people
    .filter(({ score }) => score >= MIN_PERSON_SCORE)
    .map((box) => ({
      ...toRimWidths(hoop, box),
      width: box.width / hoop.width,
      height: box.height / hoop.width,
    }));
  const head = { x: release.x, y: release.y + SHOOTER_M.headBelowBall * metre };
  // Someone in line with the shooter, but nearer or further, is the wrong size.
  const offsetM = (body: Box): number =>
    distance({ x: centreOf(body).x, y: body.y }, head) / metre +
    Math.abs(Math.log(body.height / metre / SHOOTER_M.height));
  const shooter = least(bodies, offsetM);
  return shooter && offsetM(shooter) <= SHOOTER_M.maxHeadOffset ? shooter : undefined;
}

async function toesOf(
  { people }: Models,
  body: Box,
  { picture, hoop }: Snapshot,
): Promise<Point[] | undefined> {
  const crop: TurnedBox = boxInPixels(hoop, squareAround(centreOf(body), 1.5 * body.height));
  const { presence, landmarks } = await people.pose(picture, crop, 'lite');
  if (presence < MIN_PRESENCE) return undefined;
  return [JOINT.leftToe, JOINT.rightToe].map((joint) => toRimWidths(hoop, landmarks[joint]));
}

/** Both feet must be behind the line. It is in doubt when moving them by `slack` would change the call. */
function placingOf(court: Court, feet: Point[], slack: Point): Placing {
  const isThree = (dx: number, dy: number): boolean =>
    feet.every(({ x, y }) => court.behindLineM({ x: x + dx, y: y + dy }) > 0);
  const three = isThree(0, 0);
  const isPastMarks = feet.some((foot) => Math.abs(court.behindLineM(foot)) < court.unmarkedM(foot));
  const wavers = cross([-slack.x, slack.x], [-slack.y, slack.y], isThree).includes(!three);
  return { three, onLine: isPastMarks || wavers };
}

/** Two or three, from the shooter's feet before the release. Undefined when they cannot be seen. */
export async function placeShooter(
  models: Models,
  court: Court,
  approach: Arc,
  snapshots: readonly Snapshot[],
): Promise<Placing | undefined> {
  const release = traceRelease(approach, snapshots, court);
  if (!release || release.timeSec < snapshots[0].timeSec - MAX_UNFILMED_SEC) return undefined;
  const stances = new Set(STANCE_BEFORE_SEC.map((sec) => snapshotNear(snapshots, release.timeSec - sec)));
  const [first] = stances;
  const body = await findShooter(models, release, first);
  if (!body) return undefined;

  const metre = body.height / SHOOTER_M.height;
  const inMetres = ({ x, y }: Point): Point => ({ x: x * metre, y: y * metre });
  const frame = frameAround(first.hoop, first.picture);
  const soles = { x: centreOf(body).x, y: body.y + body.height };
  if (soles.y > frame.y + frame.height - SLACK_M.toes.y * metre) return undefined;

  let placing = placingOf(court, [soles], inMetres(SLACK_M.box));
  if (!placing.onLine) return placing;
  let lowestY = -Infinity;
  for (const stance of stances) {
    const toes = await toesOf(models, body, stance);
    const toesY = max(toes ?? [], ({ y }) => y) ?? -Infinity;
    // Feet in the air look further from the camera than they are, so only a lower stance replaces a later one.
    if (!toes || toesY < lowestY + SLACK_M.toes.y * metre) continue;
    lowestY = toesY;
    placing = placingOf(court, toes, inMetres(SLACK_M.toes));
    if (!placingOf(court, toes, inMetres({ x: SLACK_M.toes.x, y: SLACK_M.box.y })).onLine) break;
  }
  return placing;
}
