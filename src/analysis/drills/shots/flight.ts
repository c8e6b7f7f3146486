import { least, median, range } from 'd3-array';
import { Matrix, solve } from 'ml-matrix';
import type { Point } from '../../contract';
import { clamp, distance, squareAround } from '../../maths/geometry';
import { nearestInTime } from '../../maths/series';
import { backgroundOf, foregroundOf } from '../../vision/background';
import { gridOver, viewOf } from '../../vision/view';
import type { WatchedFrame } from '../../vision/watch';
import { type Arc, firstOf, lastOf } from './arcs';
import type { Court } from './court';
import { BALL_WIDTH, boxInPixels, GRAVITY, type Hoop, type Sighting } from './hoop';
import { sightingsIn } from './sightings';

export type Snapshot = Pick<WatchedFrame, 'timeSec' | 'picture' | 'inView'>;

/** The last few seconds of the clip, so that a shot's release can be looked at without decoding it again. */
export interface History {
  hoop: Hoop;
  recent: readonly Snapshot[];
}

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
/** The moments, before and after a snapshot, that make its background. */
const BACKGROUND_SEC = [-0.6, -0.3, 0.3, 0.6, 0.9];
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
  { hoop, recent }: History,
): Sighting | undefined {
  const area = boxInPixels(hoop, squareAround(expected, 2 * (reach + ballWidth)));
  const grid = gridOver(area, (ballWidth * hoop.width) / DETAIL);
  const snapshotAt = (sec: number): Snapshot => nearestInTime(recent, expected.timeSec + sec) ?? recent[0];
  const background = backgroundOf(BACKGROUND_SEC.map((sec) => viewOf(snapshotAt(sec).picture, grid)));
  const now = snapshotAt(0);
  const widths = [0.75, 1, 1.35].map((share) => share * ballWidth);
  const seen = sightingsIn(
    foregroundOf(viewOf(now.picture, grid), background),
    { ...now, grid, hoop },
    widths,
  );
  const nearest = least(seen, (disc) => distance(disc, expected) / disc.roundness);
  return nearest && distance(nearest, expected) <= reach ? nearest : undefined;
}

/** Follows a shot back from the hoop, as far as it can be seen, and returns the flight that fits. */
function traceFlight(approach: Arc, history: History, inHands: (ball: FlightPoint) => boolean): Flight {
  const { timeSec: arrivedSec } = lastOf(approach);
  const known = approach.filter(
    ({ timeSec }, i) => timeSec >= arrivedSec - SURE_FLIGHT_SEC || i >= approach.length - 3,
  );
  const widthAtHoop = median(known.slice(-4), ({ width }) => width) ?? BALL_WIDTH;
  const earlier = history.recent.filter(
    ({ timeSec }) => timeSec < firstOf(known).timeSec && timeSec > arrivedSec - MAX_FLIGHT_SEC,
  );
  let flight = fitFlight(known);
  for (const { timeSec } of earlier.reverse()) {
    const expected = flight(timeSec);
    if (inHands(expected)) break;
    const reach =
      (SEARCH.reach + SEARCH.growth * (firstOf(known).timeSec - timeSec)) * Math.sqrt(expected.scale);
    const found = ballNear(expected, reach, widthAtHoop * expected.scale, history);
    if (!found) continue;
    known.unshift(found);
    flight = fitFlight(known);
  }
  return flight;
}

/** Where the shot left the hands. Undefined when its flight leads back to nobody's reach. */
export function traceRelease(approach: Arc, history: History, court: Court): FlightPoint | undefined {
  const inHands = (ball: FlightPoint): boolean => court.heightM(ball, ball.scale) <= RELEASE_HEIGHT_M;
  const flight = traceFlight(approach, history, inHands);
  return range(MIN_FLIGHT_SEC, MAX_FLIGHT_SEC, 0.02)
    .map((sec) => flight(lastOf(approach).timeSec - sec))
    .find(inHands);
}
