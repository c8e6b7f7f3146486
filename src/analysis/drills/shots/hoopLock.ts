import { greatest, least, max } from 'd3-array';
import type { Point } from '../../contract';
import type { Box, Picture, Plane } from '../../frames/types';
import { sizeWithin, wholeFrame } from '../../frames/select';
import { distance } from '../../maths/geometry';
import { cameraShiftFrom } from '../../tracking/cameraShift';
import { type Match, matchPatch } from '../../tracking/match';
import { type Hoop, toPixels } from './hoop';

/** Samples to a rim width: enough to hold the hoop still to a fiftieth of one. */
const DETAIL = 12;
/** The rim and the board above it, without the net, which swings. In rim widths. */
const PATCH: Box = { x: -1.25, y: -1.5, width: 2.5, height: 1.75 };
/** How far to look, in rim widths: from one frame to the next, and once the hoop is lost. */
const REACH = { following: 0.17, jolted: 0.5, searching: 3 };
/** Correlation that still counts as the hoop with a ball in front of it, and as finding it again. */
const MIN_SCORE = { following: 0.6, searching: 0.8 };
/** Smaller shifts than this many rim widths are the match's own noise. */
const STILL_WITHIN = 0.02;
/** A wide search is slow, so it runs only this often. */
const SEARCH_EVERY_SEC = 0.5;
/** Longer than someone takes to walk past the lens. */
const GIVE_UP_SEC = 1;
/** A match that stays under this score for this long means that the light has changed. */
const STALE = { score: 0.85, sec: 3 };
const MOST_LOOKS = 3;
/** The whole picture's longest side, in samples, for asking the scenery where the camera points. */
const SCENERY_SIDE = 256;
/** The scenery is believed when this share of it agrees, and overrules a match this many rim widths from it. */
const SCENERY = { agreement: 0.4, overrules: 0.2 };

/** How the marked place looked once. There are several, since the first frame may show the athlete's back. */
interface Look {
  plane: Plane;
  /** Where it was last held still. */
  hoop: Hoop;
  heldSec: number;
  /** Where the rest of the picture puts the hoop, searching near a guess. Undefined when it cannot say. */
  byScenery: (picture: Picture, guess: Hoop) => Hoop | undefined;
}

function sceneryGuide(reference: Picture, marked: Hoop): Look['byScenery'] {
  const size = sizeWithin(reference, SCENERY_SIDE);
  const scale = reference.width / size.width;
  const shiftOf = cameraShiftFrom(reference.luma(wholeFrame(reference), size));
  const { x, y } = marked.centre;
  return (picture, { centre }) => {
    const around = { x: (centre.x - x) / scale, y: (centre.y - y) / scale };
    const { shift, agreement } = shiftOf(picture.luma(wholeFrame(picture), size), {
      around,
      reach: { x: 2, y: 2 },
    });
    if (agreement < SCENERY.agreement) return undefined;
    return { ...marked, centre: { x: x + shift.x * scale, y: y + shift.y * scale } };
  };
}

const shifted = (hoop: Hoop, shift: Point): Hoop => ({ ...hoop, centre: toPixels(hoop, shift) });

function planeAround(picture: Picture, hoop: Hoop, reach: number): { plane: Plane; margin: number } {
  const margin = Math.round(reach * DETAIL) + 1;
  const size = { width: PATCH.width * DETAIL + 2 * margin, height: PATCH.height * DETAIL + 2 * margin };
  const corner = toPixels(hoop, { x: PATCH.x - margin / DETAIL, y: PATCH.y - margin / DETAIL });
  const scale = hoop.width / DETAIL;
  return {
    plane: picture.luma({ ...corner, width: size.width * scale, height: size.height * scale }, size),
    margin,
  };
}

/** The shift is in rim widths from `hoop`. */
function findLook({ plane: from }: Look, picture: Picture, hoop: Hoop, reach: number): Match {
  const { plane, margin } = planeAround(picture, hoop, reach);
  const patch = { x: 1, y: 1, width: from.width - 2, height: from.height - 2 };
  const around = { x: margin - 1, y: margin - 1 };
  const { shift, score } = matchPatch(from, patch, plane, { reach: around, around });
  return { score, shift: { x: (shift.x - around.x) / DETAIL, y: (shift.y - around.y) / DETAIL } };
}

/** Follows the marked hoop while the phone drifts or shakes. */
export class HoopLock {
  private looks: Look[] = [];
  private look?: Look;
  private lastSec = 0;
  private seenSec = 0;
  private freshSec = 0;
  private searchedSec = -Infinity;

  constructor(private hoop: Hoop) {}

  /** How long the hoop was in sight: the time for which the longest-lived look held. */
  get heldSec(): number {
    return max(this.looks, (look) => look.heldSec) ?? 0;
  }

  /** Where the hoop is in this frame, or was last seen. */
  follow(picture: Picture, timeSec: number): Hoop {
    const elapsedSec = timeSec - this.lastSec;
    this.lastSec = timeSec;
    if (!this.look) return this.startAfresh(picture, timeSec);
    const isBest = this.look.heldSec === this.heldSec;
    const held = this.step(this.look, picture, timeSec);
    if (held) this.look.heldSec += elapsedSec;
    if ((!held || !isBest) && timeSec - this.searchedSec >= SEARCH_EVERY_SEC)
      this.search(picture, timeSec, held);
    return timeSec - this.seenSec > GIVE_UP_SEC ? this.startAfresh(picture, timeSec) : this.hoop;
  }

  private step(look: Look, picture: Picture, timeSec: number): boolean {
    let match = findLook(look, picture, this.hoop, REACH.following);
    if (match.score < STALE.score) match = findLook(look, picture, this.hoop, REACH.jolted);
    const isFresh = match.score >= STALE.score;
    if (isFresh && Math.hypot(match.shift.x, match.shift.y) <= STILL_WITHIN) {
      if (look.heldSec > GIVE_UP_SEC) look.hoop = this.hoop;
    } else {
      const hoop = this.checked(look, picture, match);
      if (!hoop) return false;
      if (distance(hoop.centre, this.hoop.centre) > STILL_WITHIN * hoop.width) this.hoop = hoop;
    }
    this.seenSec = timeSec;
    if (!isFresh && timeSec - this.freshSec < STALE.sec) return true;
    if (!isFresh) look.plane = planeAround(picture, this.hoop, 0).plane;
    this.freshSec = timeSec;
    return true;
  }

  /** Someone passing in front of the hoop can drag its match along, but not the whole picture. */
  private checked(look: Look, picture: Picture, { score, shift }: Match): Hoop | undefined {
    const matched = score >= MIN_SCORE.following ? shifted(this.hoop, shift) : undefined;
    const guided = look.byScenery(picture, this.hoop);
    if (!matched || !guided) return matched ?? guided;
    const agrees = distance(matched.centre, guided.centre) <= SCENERY.overrules * guided.width;
    return agrees && score >= STALE.score ? matched : guided;
  }

  private search(picture: Picture, timeSec: number, held: boolean): void {
    this.searchedSec = timeSec;
    const best = greatest(this.looks, (look) => look.heldSec);
    if (!best || (held && best === this.look)) return;
    const { score, shift } = findLook(best, picture, best.hoop, REACH.searching);
    if (score < MIN_SCORE.searching) return;
    this.look = best;
    this.seenSec = this.freshSec = timeSec;
    this.hoop = shifted(best.hoop, shift);
  }

  private startAfresh(picture: Picture, timeSec: number): Hoop {
    this.hoop = greatest(this.looks, (look) => look.heldSec)?.hoop ?? this.hoop;
    const weakest = this.looks.length === MOST_LOOKS ? least(this.looks, (look) => look.heldSec) : undefined;
    const { hoop } = this;
    this.look = {
      plane: planeAround(picture, hoop, 0).plane,
      hoop,
      heldSec: 0,
      byScenery: sceneryGuide(picture, hoop),
    };
    this.looks = [...this.looks.filter((look) => look !== weakest), this.look];
    this.seenSec = this.freshSec = timeSec;
    return this.hoop;
  }
}
