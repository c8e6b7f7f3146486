import { least, max, median } from 'd3-array';
import { cameraShiftFrom } from '../../tracking/cameraShift';
import type { Thumbnail } from './survey';

/** Shifts are looked for over this share of the picture; a larger one is seen as a picture that no longer matches. */
const REACH_SHARE = 0.025;
/** With fewer of the scenery's patches agreeing than this, it is not the same view. */
const MIN_AGREEMENT = 0.25;
/** The markers were placed just before the clip. Its first moments may still shake from the tap on Record. */
const OPENING_SEC = 1;

/** How far the view was from where it was at the start of a run, as shares of the frame's width. */
export interface Steadiness {
  duringRun: number;
  sinceMarking: number;
}

export function steadinessOf(thumbnails: Thumbnail[], fromSec: number, toSec: number): Steadiness {
  const reference = least(thumbnails, ({ timeSec }) => Math.abs(timeSec - fromSec)) ?? thumbnails[0];
  const shiftIn = cameraShiftFrom(reference.plane);
  const reach = Math.ceil(REACH_SHARE * reference.plane.width);
  const search = { reach: { x: reach, y: reach } };
  // A view with no corners in it cannot show that the phone moved.
  if (shiftIn(reference.plane, search).agreement === 0) return { duringRun: 0, sinceMarking: 0 };

  const shiftsBetween = (firstSec: number, lastSec: number): number[] =>
    thumbnails
      .filter(({ timeSec }) => timeSec >= firstSec && timeSec <= lastSec)
      .map(({ plane }) => {
        const { shift, agreement } = shiftIn(plane, search);
        return agreement < MIN_AGREEMENT ? 1 : Math.hypot(shift.x, shift.y) / plane.width;
      });
  const during = shiftsBetween(fromSec, toSec);
  const opening = shiftsBetween(-Infinity, thumbnails[0].timeSec + OPENING_SEC);
  return {
    // One odd thumbnail is someone crossing close to the lens; a phone that moved stays moved.
    duringRun: max(during.slice(1), (shift, i) => Math.min(shift, during[i])) ?? 0,
    sinceMarking: median(opening) ?? 0,
  };
}
