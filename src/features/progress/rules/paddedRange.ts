/** An axis for these values that keeps them off its ends, and has a length even when they are all equal. */
export function paddedRange(values: number[]): [number, number] {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const padding = (high - low || Math.abs(high) || 1) / 10;
  return [low - padding, high + padding];
}
