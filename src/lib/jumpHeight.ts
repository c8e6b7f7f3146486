export const GRAVITY_IN_PER_SEC2 = 386.1;

/** Height in inches, to 0.1, from the time in the air: h = g·t²/8. */
export function jumpHeightIn(flightSec: number): number {
  return Math.round(((GRAVITY_IN_PER_SEC2 * flightSec ** 2) / 8) * 10) / 10;
}
