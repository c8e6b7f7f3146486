// Video that was converted to another frame rate shows each frame up to half a frame early or late, which is
// worth over an inch. The body's flight is a clock that shows this.
import { cross, least, mean, range, sort } from 'd3-array';
import type { Point } from '../../contract';
import type { Box } from '../../frames/types';
import { lerp } from '../../maths/geometry';
import { matchPatch } from '../../tracking/match';
import type { Sighting } from './body';
import { dropIn, GRAVITY } from './scale';
import { fallSecTo, type Flight, fromApex, LANDING, TAKEOFF } from './stance';

/** The level of a part of the body in one still, in body heights downward. */
export interface Level {
  timeSec: number;
  drop: number;
}

type Dating = (stampedSec: number) => number;

const AS_STAMPED: Dating = (stampedSec) => stampedSec;
/** What cameras film at. From faster video, no frame is misdated by enough to matter. */
const CAMERA_RATES = [24, 25, 30, 50, 60];
const PHASES = range(0.04, 1, 1 / 12);
/** With fewer levels than this, some dating fits by chance. */
const MIN_LEVELS = 8;
/** The right dating of a converted video leaves less of its roughness than this. Of any other, nearly all. */
const MAX_ROUGHNESS_LEFT = 0.75;
/** In body heights: no patch is followed more exactly, so a smoother path says nothing. */
const MIN_ROUGHNESS = 0.0007;
/** In body heights: the patch that is followed, and how far it may be from where gravity puts it. */
const PATCH = { width: 0.25, height: 0.2 };
const REACH = { x: 0.02, y: 0.06 };
const SAMPLES_PER_BODY = 80;
const MIN_SCORE = 0.5;
/** From the hips, in body heights: head to knees. Arms drag some patches along, and plain cloth holds none. */
const PARTS = [-0.36, -0.14, 0, 0.12, 0.24];

/** How far each level is from where a falling body would be between its neighbours, on average. */
function roughnessOf(path: Level[], date: Dating): number {
  const stray = mean(path.slice(2), (after, i) => {
    const [before, now] = [path[i], path[i + 1]];
    const sinceSec = date(now.timeSec) - date(before.timeSec);
    const untilSec = date(after.timeSec) - date(now.timeSec);
    const chord = lerp(before.drop, after.drop, sinceSec / (sinceSec + untilSec) || 0);
    return Math.abs(now.drop - chord + (GRAVITY * sinceSec * untilSec) / 2);
  });
  return Math.max(MIN_ROUGHNESS, stray ?? 0);
}

/** When each frame was really taken, if a camera's rate explains these paths far better than the stamps do. */
export function datingOf(paths: Level[][]): Dating {
  const telling = paths.filter(({ length }) => length >= MIN_LEVELS);
  const shareLeftBy = (date: Dating): number =>
    Math.exp(mean(telling, (path) => Math.log(roughnessOf(path, date) / roughnessOf(path, AS_STAMPED))) ?? 0);
  const grids = cross(
    CAMERA_RATES,
    PHASES,
    (rate, phase) => (sec: number) => Math.floor(sec * rate + phase) / rate,
  );
  const onGrid = least(grids, shareLeftBy);
  if (!onGrid || shareLeftBy(onGrid) > MAX_ROUGHNESS_LEFT) return AS_STAMPED;
  const lagSec = mean(telling[0], ({ timeSec }) => timeSec - onGrid(timeSec)) ?? 0;
  return (sec) => onGrid(sec) + lagSec;
}

/** Follows a part of the body from the apex, both ways, for as long as it is in the air and keeps its shape. */
function pathOf(flight: Flight, part: Point, airborneSec: number): Level[] {
  const { apex, stills } = flight;
  const inSamples = (bodyHeights: number): number => Math.round(bodyHeights * SAMPLES_PER_BODY);
  const reach = { x: inSamples(REACH.x), y: inSamples(REACH.y) };
  const patch = {
    x: reach.x + 1,
    y: reach.y + 1,
    width: inSamples(PATCH.width),
    height: inSamples(PATCH.height),
  };
  const size = { width: patch.width + 2 * patch.x, height: patch.height + 2 * patch.y };
  const step = apex.height / SAMPLES_PER_BODY;
  const areaAt = (x: number, y: number): Box => ({
    x: part.x + (x - size.width / 2) * step,
    y: part.y + (y - size.height / 2) * step,
    width: size.width * step,
    height: size.height * step,
  });

  const path = [{ timeSec: apex.timeSec, drop: 0 }];
  const top = stills.findIndex(({ timeSec }) => timeSec === apex.timeSec);
  for (const side of [TAKEOFF, LANDING]) {
    let [x, y] = [0, 0];
    for (let at = top + side; stills[at] && fromApex(flight, stills[at]) <= airborneSec; at += side) {
      const [from, to] = [stills[at - side], stills[at]];
      const before = from.picture.luma(areaAt(x, y), size);
      y += SAMPLES_PER_BODY * (dropIn(fromApex(flight, to)) - dropIn(fromApex(flight, from)));
      const { shift, score } = matchPatch(before, patch, to.picture.luma(areaAt(x, y), size), { reach });
      if (score < MIN_SCORE) break;
      [x, y] = [x + shift.x, y + shift.y];
      path.push({ timeSec: to.timeSec, drop: y / SAMPLES_PER_BODY });
    }
  }
  return sort(path, ({ timeSec }) => timeSec);
}

/** A flight and the stances on each side of it, dated by when their frames were really taken. */
export function withTrueTimes(
  stamped: Flight,
  before: Sighting,
  after: Sighting,
): { flight: Flight; before: Sighting; after: Sighting } {
  const { apex } = stamped;
  const airborneSec = (fallSecTo(stamped, before) + fallSecTo(stamped, after)) / 2;
  const parts = PARTS.map((below) => ({ x: apex.hips.x, y: apex.hips.y + below * apex.height }));
  const date = datingOf(parts.map((part) => pathOf(stamped, part, airborneSec)));
  const dated = <Seen extends { timeSec: number }>(seen: Seen): Seen => ({
    ...seen,
    timeSec: date(seen.timeSec),
  });
  const stills = stamped.stills.map(dated).filter(({ timeSec }, i, all) => timeSec !== all[i - 1]?.timeSec);
  return { flight: { ...stamped, stills, apex: dated(apex) }, before: dated(before), after: dated(after) };
}
