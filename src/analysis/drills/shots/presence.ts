// Scenery that repeats, such as brick or seating, can steady a knocked phone to the wrong place. The hoop cannot.
import type { Box, Plane } from '../../frames/types';
import { lengthOf, sharedSec, spanOf, stretchesWhere } from '../../maths/series';
import { matchPatch } from '../../vision/match';
import type { Trouble } from '../../vision/watch/troubles';

/** Correlation with how the hoop last looked: above the first it is learned again, and under the second it is gone. */
const LIKENESS = { same: 0.9, gone: 0.5 };
/** A player under the hoop, or a ball that rolls round it, hides it for less time. */
const GONE_SEC = 1.5;

export interface Presence {
  timeSec: number;
  isThere: boolean;
}

/** Is shown each background in turn, and says whether this patch of it still holds what it did. */
export function presenceMeter(patch: Box): (background: Plane) => boolean {
  let known: Plane | undefined;
  return (background) => {
    const { score } = matchPatch((known ??= background), patch, background, { reach: { x: 1, y: 1 } });
    if (score >= LIKENESS.same) known = background;
    return score >= LIKENESS.gone;
  };
}

/** Adds the spells in which the hoop was not in its place, where no other trouble explains them. */
export function withAbsences(troubles: Trouble[], presences: readonly Presence[]): Trouble[] {
  const absences = stretchesWhere(presences, ({ isThere }) => !isThere)
    .map((spell): Trouble => ({
      ...spanOf(spell),
      kind: spell.at(-1) === presences.at(-1) ? 'moved' : 'blocked',
    }))
    .filter((spell) => lengthOf(spell) >= GONE_SEC)
    .filter((spell) => troubles.every((other) => sharedSec(other, spell) < lengthOf(spell) / 2));
  return [...absences, ...troubles];
}
