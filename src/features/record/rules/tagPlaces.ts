import type { Point } from '@/analysis/contract';
import { clamp } from '@/analysis/maths/geometry';
import { DRILLS, type DrillCode } from '@/lib/drills';
import { PAIR, type PreviewSize } from './markDraft';

export const TAG = { width: 52, height: 22 };
/** A stalk's length: the usual one, then those tried when another tag is in the way. */
const LIFTS = [42, 19, 65, 88];

const overlap = (a: Point, b: Point): boolean =>
  Math.abs(a.x - b.x) < TAG.width && Math.abs(a.y - b.y) < TAG.height;

/** The centre of each mark's name tag, on the screen. */
export function tagPlaces(drill: DrillCode, spots: Point[], size: PreviewSize): Point[] {
  const hasRim = DRILLS[drill].marks !== 'markers' && spots.length >= PAIR;
  const places: Point[] = [];
  for (const [index, at] of spots.entries()) {
    // A rim's ends are close together, so their tags lean apart.
    const lean = hasRim && index < PAIR ? Math.sign(at.x - spots[1 - index].x) : 0;
    const x = clamp(at.x + lean * (TAG.width / 2 + 1), TAG.width / 2, size.width - TAG.width / 2);
    // Near the top, the tag hangs below its mark.
    const way = at.y > LIFTS[0] + TAG.height ? -1 : 1;
    const choices = LIFTS.map((lift) => ({ x, y: at.y + way * lift }));
    const isFree = (place: Point): boolean =>
      place.y > TAG.height / 2 && !places.some((taken) => overlap(place, taken));
    places.push(choices.find(isFree) ?? choices[0]);
  }
  return places;
}
