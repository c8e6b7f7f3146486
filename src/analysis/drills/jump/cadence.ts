// Video that was converted to another frame rate shows each frame up to half a frame early or late, which is
// worth over an inch. The body's flight is a clock that shows this.
import { cross, least, mean, range } from 'd3-array';
import { lerp } from '../../maths/geometry';
import { GRAVITY } from './gravity';
import type { TrunkLevel } from './trunk';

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

/** How far each level is from where a falling body would be between its neighbours, on average. */
function roughnessOf(path: TrunkLevel[], date: Dating): number {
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
export function datingOf(paths: TrunkLevel[][]): Dating {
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
