import { least, median } from 'd3-array';
import { Matrix, solve } from 'ml-matrix';
import type { Point } from '../../contract';
import { clamp, distance, squareAround } from '../../maths/geometry';
import { type Arc, firstOf, lastOf } from './arcs';
import { backdropOf, type View, viewOf } from './backdrop';
import { findDiscs } from './discs';
import { BALL_WIDTH, boxInPixels, frameAround, GRAVITY, type Sighting } from './hoop';
import { type Snapshot, snapshotNear } from './recentPictures';

/** Where a shot left the hands, in rim widths. */
export interface Release extends Point {
  timeSec: number;
  /** How much larger things look there than at the hoop. */
  scale: number;
}

/** The end of an approach is surely free flight; its start may still be in the hands. */
const SURE_FLIGHT_SEC = 0.4;
/** Longer than a high three-pointer stays in the air. */
const MAX_FLIGHT_SEC = 2;
/** Unseen in the frame for this long, the ball is in the hands. */
const LOST_SEC = 0.35;
/** How far from its predicted place to look, in rim widths, and how that grows each second unseen. */
const SEARCH = { reach: 0.35, growth: 3.5 };
/** Samples to a ball's width. */
const DETAIL = 7;
/** The moments, before and after a snapshot, that make its backdrop. */
const BACKDROP_SEC = [-0.6, -0.3, 0.3, 0.6, 0.9];
/** The usual errors: of a sighting in rim widths, of gravity as the taps scale it, and of the rate of nearing. */
const SPREAD = { place: 0.06, gravity: 0.15 * GRAVITY, nearing: 0.4 };
/** A shooter is no nearer than a quarter of the hoop's distance, and hardly beyond it. */
const SCALES = [0.6, 4] as const;

/** Fits a thrown ball seen in perspective: a parabola, divided by a distance that changes steadily. */
function fitFlight(sightings: Arc): (timeSec: number) => Release {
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
  expected: Release,
  reach: number,
  ballWidth: number,
  snapshots: readonly Snapshot[],
): Sighting | undefined {
  const area = squareAround(expected, 2 * (reach + ballWidth));
  const side = Math.round((area.width / ballWidth) * DETAIL);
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

/** Follows a shot back from the hoop. Undefined when it came from outside the frame, or from before the clip. */
export function traceRelease(approach: Arc, snapshots: readonly Snapshot[]): Release | undefined {
  const { timeSec: arrivedSec } = lastOf(approach);
  const known = approach.filter(
    ({ timeSec }, i) => timeSec >= arrivedSec - SURE_FLIGHT_SEC || i >= approach.length - 3,
  );
  const widthAtHoop = median(known.slice(-4), ({ width }) => width) ?? BALL_WIDTH;
  const earlier = snapshots.filter(
    ({ timeSec }) => timeSec < firstOf(known).timeSec && timeSec > arrivedSec - MAX_FLIGHT_SEC,
  );
  let flight = fitFlight(known);
  let inFrameSec = firstOf(known).timeSec;
  for (const { timeSec, hoop, picture } of earlier.reverse()) {
    const expected = flight(timeSec);
    if (expected.y < frameAround(hoop, picture).y) inFrameSec = timeSec;
    if (inFrameSec - timeSec > LOST_SEC) break;
    const reach =
      (SEARCH.reach + SEARCH.growth * (firstOf(known).timeSec - timeSec)) * Math.sqrt(expected.scale);
    const found = ballNear(expected, reach, widthAtHoop * expected.scale, snapshots);
    if (!found) continue;
    known.unshift(found);
    flight = fitFlight(known);
    inFrameSec = timeSec;
  }
  const [first, second] = known;
  const wasRising = second.y < first.y;
  return wasRising ? { ...flight(first.timeSec), x: first.x, y: first.y } : undefined;
}
