import { greatest, max } from 'd3-array';
import type { Point } from '../../contract';
import type { TurnedBox } from '../../frames/types';
import { centreOf, distance, midpoint, squareAround } from '../../maths/geometry';
import { JOINT } from '../../models/joints';
import type { People, Pose } from '../../models/types';
import type { Release } from './flight';
import { boxInPixels, RIM_WIDTH_M, toPixels, toRimWidths } from './hoop';
import { type Snapshot, snapshotNear } from './recentPictures';

/** Where to look for the shooter, in turn: metres from the ball down to the hips, and the crop's side. */
const GUESSES = [
  { hipsBelowM: 1.2, sideM: 3 },
  { hipsBelowM: 2, sideM: 3.6 },
  { hipsBelowM: 0.9, sideM: 2.1 },
];
/** The feet leave the floor within this long before the ball leaves the hands. */
const STANCE_BEFORE_SEC = [0.25, 0.5];
const MIN_PRESENCE = 0.5;
/** The ball is within this many body heights to the side of whoever shot it. */
const ARMS_REACH = 0.6;

const middleOf = ({ landmarks }: Pose, left: number, right: number): Point =>
  midpoint(landmarks[left], landmarks[right]);

function isShooter(pose: Pose, ball: Point): boolean {
  const shoulders = middleOf(pose, JOINT.leftShoulder, JOINT.rightShoulder);
  const ankles = middleOf(pose, JOINT.leftAnkle, JOINT.rightAnkle);
  const height = 1.25 * (ankles.y - shoulders.y);
  return pose.presence >= MIN_PRESENCE && height > 0 && Math.abs(shoulders.x - ball.x) <= ARMS_REACH * height;
}

async function findShooter(
  people: People,
  release: Release,
  { picture, hoop }: Snapshot,
): Promise<Pose | undefined> {
  const metre = release.scale / RIM_WIDTH_M;
  for (const { hipsBelowM, sideM } of GUESSES) {
    const crop = boxInPixels(
      hoop,
      squareAround({ x: release.x, y: release.y + hipsBelowM * metre }, sideM * metre),
    );
    const pose = await people.pose(picture, crop, 'lite');
    if (isShooter(pose, toPixels(hoop, release))) return pose;
  }
  return undefined;
}

/** The shooter's toes at their last stance before the release, in rim widths. Undefined when they cannot be seen. */
export async function shooterFeet(
  people: People,
  release: Release,
  snapshots: readonly Snapshot[],
): Promise<Point[] | undefined> {
  let snapshot = snapshotNear(snapshots, release.timeSec);
  let pose = await findShooter(people, release, snapshot);
  const stances: Point[][] = [];
  for (const beforeSec of STANCE_BEFORE_SEC) {
    if (!pose) break;
    const earlier = snapshotNear(snapshots, release.timeSec - beforeSec);
    const hips = toPixels(earlier.hoop, toRimWidths(snapshot.hoop, centreOf(pose.nextCrop)));
    const crop: TurnedBox = squareAround(hips, pose.nextCrop.width);
    snapshot = earlier;
    pose = await people.pose(snapshot.picture, crop, 'lite');
    const toes = [pose.landmarks[JOINT.leftToe], pose.landmarks[JOINT.rightToe]];
    const isInFrame = toes.every(
      ({ x, y }) => x >= 0 && x <= earlier.picture.width && y <= earlier.picture.height,
    );
    if (pose.presence < MIN_PRESENCE || distance(centreOf(pose.nextCrop), hips) > crop.width / 3) break;
    if (isInFrame) stances.push(toes.map((toe) => toRimWidths(earlier.hoop, toe)));
  }
  // Feet in the air look further from the camera than they are, so the lowest stance is the true one.
  return greatest(stances, (toes) => max(toes, ({ y }) => y) ?? 0);
}
