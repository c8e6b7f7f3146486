import { range } from 'd3-array';
import type { Picture, Plane } from '../../../frames/types';
import { clamp } from '../../../maths/geometry';
import type { Stance } from '../../../vision/athlete/track';
import { type Background, backgroundOf, foregroundOf } from '../../../vision/background';
import { Recent } from '../../../vision/recent';
import { cellAt, type Grid, gridOver, halved, toCell, toPixel, type View } from '../../../vision/view';

/** In cells of a view. A ball is then about 12 wide: the least at which its outline reads as round. */
const BODY_HEIGHT = 88;
/** In body heights: an arm's reach to each side, a header above, and a ball on the floor nearer the lens. */
const REACH = { side: 0.85, above: 1.45, below: 0.3 };
/** In body heights. The frame's edge repeats this far, so that a ball half out of it is still found. */
const BORDER = 0.14;
/** In body heights: the grid stays until the athlete moves or grows this much, so that its background stays too. */
const REGRID_AFTER = 0.15;
/** Uneven against any rhythm of play, and long enough that the ball is in no place for half of them. */
const BACKGROUND = { samples: 7, everySec: 0.37, keptSec: 1.2 };
/** A cell is as likely moving as not when it changes by this many levels, or this many times the view's usual change. */
const EVEN_CHANGE = { levels: 14, usual: 2 };

/** The space around the athlete in one frame, at a scale that makes every athlete and ball about the same size. */
export interface Glimpse {
  timeSec: number;
  /** The athlete's, in upright pixels. */
  bodyHeight: number;
  /** Brightness. */
  view: Grid & Plane;
  /** With cells twice as wide, which is enough for colour and to search in. */
  coarse: View;
  /** For each coarse cell, from 0 to 255: how surely it is not the background. */
  motion: Uint8Array;
}

function gridAround({ x, floorY, height }: Omit<Stance, 'timeSec'>, picture: Picture): Grid {
  const border = BORDER * height;
  const [left, right] = [-1, 1].map((way) =>
    clamp(x + way * REACH.side * height, -border, picture.width + border),
  );
  const [top, bottom] = [-REACH.above, REACH.below].map((reach) =>
    clamp(floorY + reach * height, -border, picture.height + border),
  );
  return gridOver({ x: left, y: top, width: right - left, height: bottom - top }, (2 * height) / BODY_HEIGHT);
}

/** The same picture on another grid. Where it does not reach, its edge repeats. */
function regridded(view: View, grid: Grid): View {
  if (view.box === grid.box) return view;
  const corner = toCell(view, toPixel(grid, { x: 0.5, y: 0.5 }));
  const scale = grid.step / view.step;
  const [y, u, v] = range(3).map(() => new Uint8Array(grid.width * grid.height));
  for (let row = 0, at = 0; row < grid.height; row++) {
    for (let column = 0; column < grid.width; column++, at++) {
      const cell = cellAt(view, corner.x + scale * column, corner.y + scale * row);
      y[at] = view.y[cell];
      u[at] = view.u[cell];
      v[at] = view.v[cell];
    }
  }
  return { ...grid, y, u, v };
}

/** Only brightness is read in full detail, as video itself stores it. The planes share one buffer, which is a spare's if that fits. */
function planesOf(
  picture: Picture,
  grid: Grid,
  spare?: Glimpse,
): Pick<Glimpse, 'view' | 'coarse' | 'motion'> {
  const { box, width, height } = grid;
  const area = width * height;
  const roomy = spare && spare.motion.buffer.byteLength >= 8 * area;
  const memory = new Uint8Array(roomy ? spare.motion.buffer : new ArrayBuffer(8 * area));
  const fine = gridOver(box, grid.step / 2);
  const plane = picture.luma(box, fine, memory.subarray(0, 4 * area));
  const [y, u, v, motion] = range(4, 8).map((plane) => memory.subarray(plane * area, (plane + 1) * area));
  picture.chroma(box, grid, memory.subarray(5 * area, 7 * area));
  halved(plane, y);
  return { view: { ...fine, data: plane.data }, coarse: { ...grid, y, u, v }, motion };
}

const motionByChange = new Uint8Array(256);

function rateMotion(change: Uint8Array, motion: Uint8Array): void {
  const most = 2 * EVEN_CHANGE.levels;
  let total = 0;
  for (let cell = 0; cell < change.length; cell++) total += Math.min(change[cell], most);
  const even = Math.max(EVEN_CHANGE.levels, (EVEN_CHANGE.usual * total) / change.length) ** 2;
  for (let levels = 0; levels < 256; levels++)
    motionByChange[levels] = (255 * levels * levels) / (levels * levels + even);
  for (let cell = 0; cell < change.length; cell++) motion[cell] = motionByChange[change[cell]];
}

/** The last few seconds around the athlete. */
export class Glimpses {
  private readonly recent: Recent<Glimpse>;
  private aim?: { stance: Omit<Stance, 'timeSec'>; grid: Grid };
  private background?: Background & { timeSec: number };

  constructor(keptSec: number) {
    this.recent = new Recent(keptSec);
  }

  get kept(): readonly Glimpse[] {
    return this.recent.kept;
  }

  add(timeSec: number, picture: Picture, stance: Omit<Stance, 'timeSec'>): Glimpse {
    const isOff = (key: 'x' | 'floorY' | 'height'): boolean =>
      Math.abs(stance[key] - (this.aim?.stance[key] ?? 0)) > REGRID_AFTER * stance.height;
    if (!this.aim || isOff('x') || isOff('floorY') || isOff('height')) {
      this.aim = { stance, grid: gridAround(stance, picture) };
    }
    const { grid } = this.aim;
    this.recent.add(timeSec, (spare) => ({
      timeSec,
      bodyHeight: stance.height,
      ...planesOf(picture, grid, spare),
    }));
    return this.kept[this.kept.length - 1];
  }

  /** Fills in a glimpse's `motion`, against the seconds before it or, for the first ones, after. */
  findMotion({ timeSec, coarse, motion }: Glimpse): void {
    const { background: last, recent } = this;
    const isStale = !last || last.box !== coarse.box || Math.abs(timeSec - last.timeSec) > BACKGROUND.keptSec;
    const background = isStale ? this.backgroundAt(timeSec, coarse, recent.kept) : last;
    rateMotion(foregroundOf(coarse, background).change, motion);
  }

  private backgroundAt(timeSec: number, grid: Grid, kept: Glimpse[]): Background {
    const { samples, everySec } = BACKGROUND;
    const spanSec = Math.min((samples - 1) * everySec, kept[kept.length - 1].timeSec - kept[0].timeSec);
    const fromSec = Math.max(kept[0].timeSec, timeSec - spanSec);
    const views = range(samples).flatMap((i) => {
      const sample = this.recent.nearest(fromSec + (i * spanSec) / (samples - 1));
      return sample ? regridded(sample.coarse, grid) : [];
    });
    this.background = { ...backgroundOf(views), box: grid.box, timeSec };
    return this.background;
  }
}
