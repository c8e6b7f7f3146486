import { least, max, median } from 'd3-array';
import type { Point } from '../../contract';
import { type CameraShift, cameraShiftFrom } from '../../tracking/cameraShift';
import type { Thumbnail } from './survey';

/** Shares of the picture's width that are searched. A larger shift is seen as a view that no longer matches. */
const STEP_REACH = 0.016;
const OPENING_REACH = 0.06;
/** With fewer of the scenery's patches agreeing than this, it is not the same view. */
const MIN_AGREEMENT = 0.25;
/** Someone crossing close to the lens hides the scenery for less time than this. */
const MAX_HIDDEN_SEC = 0.6;
/** An athlete who walks away from the phone has cleared the lens by then. */
const OPENING_SEC = 2.5;
/** A few thumbnails outvote the shake from the tap on Record. */
const OPENING_VOTES = 3;

type Matcher = (thumbnail: Thumbnail, reachShare: number, around?: Point) => Point | undefined;

/** Undefined for a view with no corners in it, which cannot show that the phone moved. */
function matcherFor({ plane: reference }: Thumbnail): Matcher | undefined {
  const shiftIn = cameraShiftFrom(reference);
  const search = (plane: typeof reference, reach: number, around?: Point): CameraShift =>
    shiftIn(plane, { reach: { x: reach, y: reach }, around });
  if (search(reference, 0).agreement === 0) return undefined;
  return ({ plane }, reachShare, around) => {
    const { shift, agreement } = search(plane, Math.ceil(reachShare * plane.width), around);
    return agreement >= MIN_AGREEMENT ? shift : undefined;
  };
}

/** How far the view strayed over a span, as a share of the frame's width. Infinite when it was lost. */
export function driftDuring(thumbnails: Thumbnail[], fromSec: number, toSec: number): number {
  const [first, ...rest] = thumbnails.filter(({ timeSec }) => timeSec >= fromSec && timeSec <= toSec);
  const match = first && matcherFor(first);
  if (!match) return 0;
  const track = [{ thumbnail: first, x: 0, y: 0 }];
  for (const thumbnail of rest) {
    const last = track[track.length - 1];
    const direct = match(thumbnail, STEP_REACH, last);
    // Changing light can spoil the match with the first view, but not with the latest.
    const step = direct ? undefined : matcherFor(last.thumbnail)?.(thumbnail, STEP_REACH);
    const shift = direct ?? (step && { x: last.x + step.x, y: last.y + step.y });
    if (shift) track.push({ thumbnail, ...shift });
    else if (thumbnail.timeSec - last.thumbnail.timeSec > MAX_HIDDEN_SEC) return Infinity;
  }
  return (max(track, ({ x, y }) => Math.hypot(x, y)) ?? 0) / first.plane.width;
}

/** How far the view at a moment lies from the one that the markers were placed on, in the same terms. */
export function driftSinceMarking(thumbnails: Thumbnail[], atSec: number): number {
  const reference = least(thumbnails, ({ timeSec }) => Math.abs(timeSec - atSec));
  const match = reference && matcherFor(reference);
  if (!match) return 0;
  const shifts: number[] = [];
  for (const thumbnail of thumbnails) {
    if (shifts.length === OPENING_VOTES || thumbnail.timeSec > thumbnails[0].timeSec + OPENING_SEC) break;
    const shift = match(thumbnail, STEP_REACH) ?? match(thumbnail, OPENING_REACH);
    if (shift) shifts.push(Math.hypot(shift.x, shift.y) / thumbnail.plane.width);
  }
  return median(shifts) ?? Infinity;
}
