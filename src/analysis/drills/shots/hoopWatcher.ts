import { range } from 'd3-array';
import type { Box, Picture } from '../../frames/types';
import { distance } from '../../maths/geometry';
import { type Backdrop, BACKDROP_SAMPLES, backdropOf, boxInView, type View, viewOf } from './backdrop';
import { findDiscs } from './discs';
import { boxInPixels, frameAround, type Hoop, type Sighting } from './hoop';

/** The part of the picture that is watched, in rim widths: wide enough for an air ball. */
const WATCHED: Box = { x: -4.5, y: -4.5, width: 9, height: 7.75 };
/** Samples to a rim width, which makes the ball 8 across. */
const DETAIL = 16;
const SIZE = { width: WATCHED.width * DETAIL, height: WATCHED.height * DETAIL };
/** In rim widths: from a toy ball, or one beyond the hoop, to one halfway to the camera. */
const BALL_WIDTHS = [0.35, 0.5, 0.65, 0.95];
const MOST_SIGHTINGS = 6;
/** The hanging part of the net, clear of the rim. */
const NET: Box = { x: -0.5, y: 0.25, width: 1, height: 0.75 };
/** A ball rolling round the rim stays in one place for less than two of these. */
const SAMPLE_EVERY_SEC = 0.3;
/** Something that has moved less than this many rim widths since the last frame is a doubled frame, or no ball. */
const UNMOVED = 0.02;

/** What one frame showed around the hoop. */
export interface Glimpse {
  timeSec: number;
  sightings: Sighting[];
  /** How far the net is from its resting picture, as a share of its own contrast. */
  netStir: number;
}

interface Waiting {
  timeSec: number;
  view: View;
  /** The whole frame, in rim widths. */
  bounds: Box;
}

function netStirIn({ y, width }: View, { y: still }: Backdrop): number {
  const net = boxInView(NET, WATCHED, SIZE);
  let change = 0;
  // A grey level a pixel keeps a bare wall, where there is no net, from dividing noise by nothing.
  let texture = net.width * net.height;
  for (let row = net.y; row < net.y + net.height; row++) {
    for (let i = row * width + net.x, end = i + net.width; i < end; i++) {
      change += Math.abs(y[i] - still[i]);
      texture += Math.abs(still[i + 1] - still[i]);
    }
  }
  return change / texture;
}

/** Turns frames into glimpses. They come out under a second late, because a backdrop needs later frames too. */
export class HoopWatcher {
  private readonly sampleEverySec: number;
  private samples: Waiting[] = [];
  private waiting: Waiting[] = [];
  private backdrop?: Backdrop;
  private previous: Sighting[] = [];

  constructor(durationSec: number) {
    this.sampleEverySec = Math.min(SAMPLE_EVERY_SEC, durationSec / BACKDROP_SAMPLES);
  }

  add(picture: Picture, hoop: Hoop, timeSec: number): Glimpse[] {
    const frame = {
      timeSec,
      view: viewOf(picture, boxInPixels(hoop, WATCHED), SIZE),
      bounds: frameAround(hoop, picture),
    };
    this.waiting.push(frame);
    if (timeSec - (this.samples.at(-1)?.timeSec ?? -Infinity) < this.sampleEverySec) return [];
    this.samples = [...this.samples, frame].slice(-BACKDROP_SAMPLES);
    if (this.samples.length < BACKDROP_SAMPLES) return [];
    this.backdrop = backdropOf(this.samples.map(({ view }) => view));
    return this.release(this.backdrop, this.samples[2].timeSec + this.sampleEverySec / 2);
  }

  finish(): Glimpse[] {
    const { waiting } = this;
    if (waiting.length === 0) return [];
    const spread = (): View[] =>
      range(BACKDROP_SAMPLES).map((i) => waiting[Math.floor((i * waiting.length) / BACKDROP_SAMPLES)].view);
    return this.release(this.backdrop ?? backdropOf(spread()), Infinity);
  }

  private release(backdrop: Backdrop, untilSec: number): Glimpse[] {
    const due = this.waiting.filter(({ timeSec }) => timeSec <= untilSec);
    this.waiting = this.waiting.slice(due.length);
    return due.map((frame) => this.glimpse(frame, backdrop));
  }

  private glimpse({ timeSec, view, bounds }: Waiting, backdrop: Backdrop): Glimpse {
    const search = { widths: BALL_WIDTHS, area: WATCHED, frame: bounds, most: MOST_SIGHTINGS };
    const found = findDiscs(view, backdrop, search).map((disc) => ({ ...disc, timeSec }));
    const sightings = found.filter((now) => this.previous.every((before) => distance(now, before) > UNMOVED));
    this.previous = found;
    return { timeSec, sightings, netStir: netStirIn(view, backdrop) };
  }
}
