import { mean, quantile } from 'd3-array';
import { wholeFrame } from '../../frames/select';
import type { Box, Picture, Plane, Size } from '../../frames/types';
import { clamp } from '../../maths/geometry';
import { middleOf } from '../../maths/series';

/** The picture is compared in this many tiles along its longer side, each of this many samples to a side. */
const TILES = 32;
const TILE_SIDE = 6;
const TILE_AREA = TILE_SIDE ** 2;
/** A dim picture is brightened until its highlights reach this level, which any well-lit one's do. */
const HIGHLIGHTS = { share: 0.98, level: 170 };
/** Brightening by more than this shows only noise. */
const MAX_GAIN = 4;
/** In grey levels: a tile that varies by more has a pattern to know it by. */
const PATTERNED = 5;
/** Correlation above which a tile surely shows the same thing, and under which it surely does not. */
const LIKENESS = { same: 0.8, other: 0.3 };
/** In grey levels: more than a shadow's edge or a passing cloud changes a tile. */
const OTHER_BRIGHTNESS = 25;
/** Outside these levels, a tile is clipped and does not follow the exposure. */
const FOLLOWS_EXPOSURE = { from: 8, to: 235 };
const MIN_TILES = 8;
/** With no more of the tiles patterned than an athlete fills, the scenery itself is blank. */
const ATHLETE_SHARE = 0.2;
/** No camera changes its exposure by more than this factor in one frame, but a cover over a blank scene can seem to. */
const FASTEST_CHANGE = 1.3;
/** A smaller change of gain is under a grey level. */
const SAME_GAIN = 0.004;
/** In squared levels: where the scenery has less colour than this, its colour is taken to follow its brightness. */
const FAINT_COLOUR = 4;
/** Whatever stays in a tile this long, such as the floor where the athlete first stood, is the scenery. */
const BECOMES_SCENERY_SEC = 2;

/** One tile, at the exposure that it was filmed with. */
interface Tile {
  level: number;
  /** Standard deviation. */
  spread: number;
  likeness: number;
  u: number;
  v: number;
}

/** How a tile should look, at the corrected exposure. */
interface KnownTile extends Omit<Tile, 'likeness'> {
  hidden: boolean;
  hiddenSec: number;
}

/** The gain that makes a picture a well-lit one. */
export function brighteningOf(picture: Picture): number {
  const { data } = picture.luma(wholeFrame(picture), { width: TILES, height: TILES });
  return clamp(HIGHLIGHTS.level / (quantile(data, HIGHLIGHTS.share) ?? 0), 1, MAX_GAIN);
}

/** Compares pictures with how the scenery should look, to find their exposure and what hides it. */
export class LightMeter {
  /** The latest picture, small and at its own exposure. */
  readonly thumbnail: Plane;
  private readonly size: Size;
  private readonly frame: Box;
  private readonly tiles: Tile[];
  private readonly known: KnownTile[] = [];
  /** Each known tile's samples, less their mean and scaled to a length of one. */
  private readonly patterns: Float32Array;
  private readonly colours: Uint8Array;
  /** A blank scene has no tile to recognise, so all of them tell its exposure. */
  private readonly patterned: boolean;
  private readonly firstGains: { gain: number; colourGain: number };

  constructor(
    first: Picture,
    public gain: number,
    public colourGain: number,
  ) {
    const step = Math.max(first.width, first.height) / TILES;
    const [width, height] = [first.width, first.height].map((side) => Math.max(1, Math.round(side / step)));
    this.size = { width, height };
    this.firstGains = { gain, colourGain };
    this.frame = wholeFrame(first);
    const data = new Uint8Array(width * height * TILE_AREA);
    this.thumbnail = { width: width * TILE_SIDE, height: height * TILE_SIDE, data };
    this.patterns = new Float32Array(data.length);
    this.colours = new Uint8Array(2 * width * height);
    this.tiles = Array.from({ length: width * height }, () => ({
      level: 0,
      spread: 0,
      likeness: 0,
      u: 0,
      v: 0,
    }));
    this.readTiles(first, this.frame);
    this.tiles.forEach((_, index) => this.learn(index));
    this.patterned =
      this.known.filter(({ spread }) => spread > PATTERNED).length > ATHLETE_SHARE * this.known.length;
  }

  /** Reads the box of a picture where the first one's frame now lies. */
  read(picture: Picture, box: Box): void {
    this.readTiles(picture, box);
    const { tiles, known } = this;
    const gain = this.measureGain();
    const hasChanged = Math.abs(gain / this.gain - 1) > SAME_GAIN;
    if (hasChanged) this.gain = gain;
    tiles.forEach(({ level, likeness }, i) => {
      const clipped = level >= FOLLOWS_EXPOSURE.to && known[i].level >= level * this.gain;
      const otherLevel = Math.abs(level * this.gain - known[i].level) > OTHER_BRIGHTNESS;
      const otherPattern = known[i].spread > 2 * PATTERNED && likeness < LIKENESS.other;
      known[i].hidden = !clipped && likeness < LIKENESS.same && (otherLevel || otherPattern);
    });
    if (hasChanged) this.colourGain = this.measureColourGain();
  }

  /** The share of a box of the first picture that shows something else now. Plain tiles count less: a cover of their own shade would not show. */
  hiddenShareOf(box: Box): number {
    const [across, down] = [this.frame.width / this.size.width, this.frame.height / this.size.height];
    const { width, height } = this.size;
    const [left, right] = [
      Math.max(0, Math.floor(box.x / across)),
      Math.min(width, (box.x + box.width) / across),
    ];
    const [top, bottom] = [
      Math.max(0, Math.floor(box.y / down)),
      Math.min(height, (box.y + box.height) / down),
    ];
    let all = 0;
    let hidden = 0;
    for (let row = top; row < bottom; row++) {
      for (let column = left; column < right; column++) {
        const tile = this.known[row * width + column];
        all += tile.hidden || tile.spread > PATTERNED ? 1 : 1 / 2;
        if (tile.hidden) hidden++;
      }
    }
    return all > 0 ? hidden / all : 1;
  }

  /** The share of the scenery's patterns that the latest picture does not have in their places. */
  get strangeShare(): number {
    const patterns = this.patterned ? this.tiles.filter((_, i) => this.known[i].spread > PATTERNED) : [];
    return mean(patterns, ({ likeness }) => Number(likeness < LIKENESS.other)) ?? 0;
  }

  /** Lets time pass with a clear view, in which lasting changes become the scenery. */
  settle(elapsedSec: number): void {
    this.known.forEach((tile, index) => {
      tile.hiddenSec = tile.hidden ? tile.hiddenSec + elapsedSec : 0;
      if (tile.hiddenSec > BECOMES_SCENERY_SEC) this.learn(index);
    });
  }

  private measureGain(): number {
    const gains: number[] = [];
    this.tiles.forEach(({ level, likeness }, i) => {
      const gain = this.known[i].level / level;
      const brighter = Math.max(level, this.known[i].level / this.gain);
      if (level <= FOLLOWS_EXPOSURE.from || brighter >= FOLLOWS_EXPOSURE.to) return;
      const isPlausible = gain < this.gain * FASTEST_CHANGE && gain > this.gain / FASTEST_CHANGE;
      if (likeness > LIKENESS.same || (!this.patterned && isPlausible)) gains.push(gain);
    });
    return gains.length >= MIN_TILES ? middleOf(gains) : this.gain;
  }

  /** Colour either follows a change of exposure or stays as it was, and noise must not take it past either. */
  private measureColourGain(): number {
    const following = this.firstGains.colourGain * (this.gain / this.firstGains.gain);
    let [wanted, seen] = [FAINT_COLOUR * following, FAINT_COLOUR];
    this.known.forEach(({ u, v, hidden }, i) => {
      if (hidden) return;
      wanted += (u * u + v * v) / this.known.length;
      seen += (u * this.tiles[i].u + v * this.tiles[i].v) / this.known.length;
    });
    const staying = this.firstGains.colourGain;
    return clamp(wanted / seen, Math.min(staying, following), Math.max(staying, following));
  }

  private cornerOf(index: number): number {
    const { width } = this.size;
    return TILE_SIDE * (Math.floor(index / width) * this.thumbnail.width + (index % width));
  }

  private learn(index: number): void {
    const { level, spread, u, v } = this.tiles[index];
    const { gain, colourGain, thumbnail } = this;
    this.known[index] = {
      level: level * gain,
      spread: spread * gain,
      u: u * colourGain,
      v: v * colourGain,
      hidden: false,
      hiddenSec: 0,
    };
    for (let row = 0; row < TILE_SIDE; row++) {
      for (let at = this.cornerOf(index) + row * thumbnail.width, end = at + TILE_SIDE; at < end; at++) {
        this.patterns[at] = (thumbnail.data[at] - level) / (TILE_SIDE * spread || 1);
      }
    }
  }

  private readTiles(picture: Picture, box: Box): void {
    const { tiles, patterns, thumbnail } = this;
    const { data, width } = picture.luma(box, thumbnail, thumbnail.data);
    const { u, v } = picture.chroma(box, this.size, this.colours);
    for (let index = 0; index < tiles.length; index++) {
      let total = 0;
      let squares = 0;
      let product = 0;
      for (let row = 0, start = this.cornerOf(index); row < TILE_SIDE; row++, start += width) {
        for (let at = start; at < start + TILE_SIDE; at++) {
          const level = data[at];
          total += level;
          squares += level * level;
          product += level * patterns[at];
        }
      }
      const tile = tiles[index];
      tile.level = total / TILE_AREA;
      tile.spread = Math.sqrt(Math.max(0, squares / TILE_AREA - tile.level * tile.level));
      tile.likeness = tile.spread > 0 ? product / (TILE_SIDE * tile.spread) : 0;
      tile.u = u.data[index] - 128;
      tile.v = v.data[index] - 128;
    }
  }
}
