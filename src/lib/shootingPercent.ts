/** Makes as a percentage of attempts, to one decimal. */
export function shootingPercent(makes: number, attempts: number): number {
  if (
    !Number.isInteger(makes) ||
    !Number.isInteger(attempts) ||
    attempts < 1 ||
    makes < 0 ||
    makes > attempts
  ) {
    throw new RangeError(`${makes} makes of ${attempts} attempts has no percentage`);
  }
  // Scaling before dividing keeps exact halves, such as 23 of 80, from rounding down.
  return Math.round((1000 * makes) / attempts) / 10;
}
