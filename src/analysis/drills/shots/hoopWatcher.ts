import type { Box } from '../../frames/types';
import { distance } from '../../maths/geometry';
import { type Backed, BackgroundStream, foregroundOf } from '../../vision/background';
import { type Grid, gridOver, viewOf } from '../../vision/view';
import type { WatchedFrame } from '../../vision/watch';
import { boxInPixels, type Sighting } from './hoop';
import { type Presence, presenceMeter } from './presence';
import type { Rim } from './rim';
import { sightingsIn } from './sightings';

/** The part of the picture that is watched, in rim widths: wide enough for an air ball. */
const WATCHED: Box = { x: -4.5, y: -4.5, width: 9, height: 7.75 };
/** Samples to a rim width, which makes the ball 8 across. */
const DETAIL = 16;
/** In rim widths: from a toy ball, or one beyond the hoop, to one halfway to the camera. */
const BALL_WIDTHS = [0.35, 0.5, 0.65, 0.95];

const inCells = ({ x, y, width, height }: Box): Box => ({
  x: (x - WATCHED.x) * DETAIL,
  y: (y - WATCHED.y) * DETAIL,
  width: width * DETAIL,
  height: height * DETAIL,
});

/** The hanging part of the net, clear of the rim; and the rim with the foot of the board and the top of the net. */
const NET = inCells({ x: -0.5, y: 0.25, width: 1, height: 0.75 });
const HOOP = inCells({ x: -1, y: -0.75, width: 2, height: 1.25 });
/** A ball rolling round the rim stays in one place for less than two of these five samples. */
const SAMPLING = { everySec: 0.3, before: 2, after: 2 };
/** Something that has moved less than this many rim widths since the last frame is a doubled frame, or no ball. */
const UNMOVED = 0.02;

/** What one frame showed around the hoop. */
export interface Glimpse extends Presence {
  sightings: Sighting[];
  /** How far the net is from its resting picture, as a share of its own contrast. */
  netStir: number;
}

function netStirIn({ view: { y, width }, background: { y: still } }: Backed): number {
  const { x: left, y: top, width: columns, height: rows } = NET;
  let change = 0;
  // A grey level a cell keeps a bare wall, where there is no net, from dividing noise by nothing.
  let texture = columns * rows;
  for (let row = top; row < top + rows; row++) {
    for (let i = row * width + left, end = i + columns; i < end; i++) {
      change += Math.abs(y[i] - still[i]);
      texture += Math.abs(still[i + 1] - still[i]);
    }
  }
  return change / texture;
}

/** Turns frames into glimpses. They come out under a second late, because a background needs later frames too. */
export class HoopWatcher {
  private readonly stream = new BackgroundStream(SAMPLING);
  private readonly grid: Grid;
  /** What was filmed of each frame that is still in the stream. */
  private readonly filmed: Box[] = [];
  private readonly holdsHoop = presenceMeter(HOOP);
  private previous: Sighting[] = [];

  constructor(private readonly hoop: Rim) {
    this.grid = gridOver(boxInPixels(hoop, WATCHED), hoop.width / DETAIL);
  }

  add({ picture, timeSec, inView }: WatchedFrame): Glimpse[] {
    this.filmed.push(inView);
    return this.glimpsesOf(this.stream.add(timeSec, (spare) => viewOf(picture, this.grid, spare)));
  }

  finish(): Glimpse[] {
    return this.glimpsesOf(this.stream.finish());
  }

  private glimpsesOf(due: Backed[]): Glimpse[] {
    if (due.length === 0) return [];
    const { grid, hoop } = this;
    const [{ timeSec: fromSec, background }] = due;
    const isThere =
      fromSec < (hoop.uncoveredSec ?? fromSec) || this.holdsHoop({ ...background, data: background.y });
    return this.filmed.splice(0, due.length).map((inView, i) => {
      const { timeSec, view } = due[i];
      const found = sightingsIn(foregroundOf(view, background), { timeSec, grid, inView, hoop }, BALL_WIDTHS);
      const sightings = found.filter((now) => this.previous.every((last) => distance(now, last) > UNMOVED));
      this.previous = found;
      return { timeSec, isThere, sightings, netStir: netStirIn(due[i]) };
    });
  }
}
