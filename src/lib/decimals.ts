/** Rounds a half up, as it is written. `toFixed` alone reads 150.35 as the binary fraction just under it. */
export function withDecimals(value: number, decimals: number): string {
  const steps = Number((value * 10 ** decimals).toFixed(6));
  return (Math.round(steps) / 10 ** decimals).toFixed(decimals);
}
