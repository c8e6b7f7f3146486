import { least, median, range } from 'd3-array';
import { Matrix, solve } from 'ml-matrix';
import type { Point } from '../../contract';
import { clamp, distance, squareAround } from '../../maths/geometry';
import { type Arc, firstOf, lastOf } from './arcs';
import { backdropOf, type View, viewOf } from './backdrop';
import type { Court } from './court';
import { findDiscs } from './discs';
import { BALL_WIDTH, boxInPixels, frameAround, GRAVITY, type Sighting } from './hoop';
import { type Snapshot, snapshotNear } from './recentPictures';

/** The ball at one moment, in rim widths. */
export interface FlightPoint extends Point {
  timeSec: number;
  /** How much larger things look there than at the hoop. */
  scale: number;
}

type Flight = (timeSec: number) => FlightPoint;

/** The end of an approach is surely free flight; its start may still be in the hands. */
const SURE_FLIGHT_SEC = 0.4;
/** From a lay-up to longer than a high three-pointer stays in the air. */
const MIN_FLIGHT_SEC = 0.2;
const MAX_FLIGHT_SEC = 2;
/** Lower than this, the ball is in the hands, and following it further picks up heads and elbows. */
const RELEASE_HEIGHT_M = 2.2;
/** How far from its predicted place to look, in rim widths, and how that grows each second unseen. */
const SEARCH = { reach: 0.6, growth: 3 };
/** Samples to a ball's width. */
const DETAIL = 7;
/** The moments, before and after a snapshot, that make its backdrop. */
const BACKDROP_SEC = [-0.6, -0.3, 0.3, 0.6, 0.9];
/** The usual errors: of a sighting in rim widths, of gravity as the taps scale it, and of the rate of nearing. */
const SPREAD = { place: 0.06, gravity: 0.15 * GRAVITY, nearing: 0.4 };
/** A shooter is no nearer than a quarter of the hoop's distance, and hardly beyond it. */
const SCALES = [0.6, 4] as const;

/** Fits a thrown ball seen in perspective: a parabola, divided by a distance that changes steadily. */
function fitFlight(sightings: Arc): Flight {
  const { timeSec: endSec } = lastOf(sightings);
  const [nearingWeight, gravityWeight] = [SPREAD.place / SPREAD.nearing, SPREAD.place / SPREAD.gravity];
  const rows = sightings.flatMap(({ x, y, timeSec }) => {
    const t = timeSec - endSec;
    return [
      [1, t, 0, 0, 0, -t * x, x],
      [0, 0, 1, t, (t * t) / 2, -t * y, y],
    ];
  });
  rows.push([0, 0, 0, 0, gravityWeight, 0, gravityWeight * GRAVITY], [0, 0, 0, 0, 0, nearingWeight, 0]);
  const design = new Matrix(rows.map((row) => row.slice(0, -1)));
  const [x, vx, y, vy, gravity, nearing] = solve(
    design,
    new Matrix(rows.map((row) => row.slice(-1))),
  ).to1DArray();
  return (timeSec) => {
    const t = timeSec - endSec;
    const scale = 1 / clamp(1 + nearing * t, 1 / SCALES[1], 1 / SCALES[0]);
    return { timeSec, scale, x: (x + vx * t) * scale, y: (y + vy * t + (gravity * t * t) / 2) * scale };
  };
}

function ballNear(
  expected: FlightPoint,
  reach: number,
  ballWidth: number,
  snapshots: readonly Snapshot[],
): Sighting | undefined {
  const area = squareAround(expected, 2 * (reach + ballWidth));
  const side = 2 * Math.round(((area.width / ballWidth) * DETAIL) / 2);
  const viewAt = (sec: number): View => {
    const { picture, hoop } = snapshotNear(snapshots, expected.timeSec + sec);
    return viewOf(picture, boxInPixels(hoop, area), { width: side, height: side });
  };
  const { picture, hoop } = snapshotNear(snapshots, expected.timeSec);
  const discs = findDiscs(viewAt(0), backdropOf(BACKDROP_SEC.map(viewAt)), {
    widths: [0.75, 1, 1.35].map((share) => share * ballWidth),
    area,
    frame: frameAround(hoop, picture),
    most: 4,
  });
  const nearest = least(discs, (disc) => distance(disc, expected) / disc.roundness);
  return nearest && distance(nearest, expected) <= reach
    ? { ...nearest, timeSec: expected.timeSec }
    : undefined;
}

/** Follows a shot back from the hoop, as far as it can be seen, and returns the flight that fits. */
function traceFlight(
  approach: Arc,
  snapshots: readonly Snapshot[],
  inHands: (ball: FlightPoint) => boolean,
): Flight {
  const { timeSec: arrivedSec } = lastOf(approach);
  const known = approach.filter(
    ({ timeSec }, i) => timeSec >= arrivedSec - SURE_FLIGHT_SEC || i >= approach.length - 3,
  );
  const widthAtHoop = median(known.slice(-4), ({ width }) => width) ?? BALL_WIDTH;
  const earlier = snapshots.filter(
    ({ timeSec }) => timeSec < firstOf(known).timeSec && timeSec > arrivedSec - MAX_FLIGHT_SEC,
  );
  let flight = fitFlight(known);
  for (const { timeSec } of earlier.reverse()) {
    const expected = flight(timeSec);
    if (inHands(expected)) break;
    const reach =
      (SEARCH.reach + SEARCH.growth * (firstOf(known).timeSec - timeSec)) * Math.sqrt(expected.scale);
    const found = ballNear(expected, reach, widthAtHoop * expected.scale, snapshots);
    if (!found) continue;
    known.unshift(found);
    flight = fitFlight(known);
  }
  return flight;
}

/** Where the shot left the hands. Undefined when its flight leads back to nobody's reach. */
export function traceRelease(
  approach: Arc,
  snapshots: readonly Snapshot[],
  court: Court,
): FlightPoint | undefined {
  const inHands = (ball: FlightPoint): boolean => court.heightM(ball, ball.scale) <= RELEASE_HEIGHT_M;
  const flight = traceFlight(approach, snapshots, inHands);
  return range(MIN_FLIGHT_SEC, MAX_FLIGHT_SEC, 0.02)
    .map((sec) => flight(lastOf(approach).timeSec - sec))
    .find(inHands);
}
