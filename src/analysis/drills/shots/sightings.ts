import type { Box } from '../../frames/types';
import { clamp } from '../../maths/geometry';
import type { Foreground } from '../../vision/background';
import { DiscSearch } from '../../vision/discs';
import { type Grid, toCell, toPixel } from '../../vision/view';
import { type Hoop, type Sighting, toRimWidths } from './hoop';

/** A ball half hidden by the net still matches a disc this well. In the air, nothing moves around it. */
const BALL_IN_THE_AIR = { minRoundness: 0.3, surroundCost: 1.5, apart: 1.2, most: 6 };
/** When more of the view than this changes, the phone or the light has moved, or someone is at the lens. */
const MAX_CHANGED_SHARE = 0.4;
/** Movement within this many rim widths crowds a disc: far enough to take in the body under a head. */
const NEARBY = 2;

/** Where a foreground comes from. `inView` is the part of the steadied picture that was filmed. */
interface Source {
  timeSec: number;
  grid: Grid;
  inView: Box;
  hoop: Hoop;
}

/** Past the frame's edge its last pixels repeat, which would draw a ball there out into a streak. */
function clearOutside({ data, width, height }: Foreground, { grid, inView }: Source): void {
  const from = toCell(grid, inView);
  const to = toCell(grid, { x: inView.x + inView.width, y: inView.y + inView.height });
  const [left, right] = [Math.ceil(from.x), Math.floor(to.x)].map((x) => clamp(x, 0, width));
  for (let row = 0, start = 0; row < height; row++, start += width) {
    const isFilmed = row >= from.y && row + 1 <= to.y;
    data.fill(0, start, start + (isFilmed ? left : width)).fill(0, start + right, start + width);
  }
}

/** The round things that moved, roundest first. Colour is not assumed: balls come in many. */
export function sightingsIn(foreground: Foreground, source: Source, widths: readonly number[]): Sighting[] {
  if (foreground.share === 0 || foreground.share > MAX_CHANGED_SHARE) return [];
  const { timeSec, grid, hoop } = source;
  const detail = hoop.width / grid.step;
  clearOutside(foreground, source);
  const search = new DiscSearch(foreground);
  return search.find({ ...BALL_IN_THE_AIR, widths: widths.map((width) => width * detail) }).map((rough) => {
    const { width, level, ...centre } = search.centred(rough, foreground.change);
    const nearby = search.weightAround(Math.floor(rough.x), Math.floor(rough.y), Math.round(NEARBY * detail));
    return {
      ...toRimWidths(hoop, toPixel(grid, centre)),
      timeSec,
      width: width / detail,
      roundness: rough.roundness,
      contrast: level,
      crowding: nearby / (Math.PI * (width / 2) ** 2) - 1,
    };
  });
}
