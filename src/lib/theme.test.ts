import { sum } from 'd3-array';
import { expect, test } from 'vitest';
import { COLORS } from './theme';

/** WCAG 2's relative luminance. */
function luminance(hex: string) {
  return sum([0.2126, 0.7152, 0.0722], (weight, channel) => {
    const level = parseInt(hex.slice(1 + 2 * channel, 3 + 2 * channel), 16) / 255;
    return weight * (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4);
  });
}

function contrast(...names: string[]) {
  const levels = names.map((name) => luminance(COLORS[name]) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

test.each([
  ...['ink', 'ink-soft', 'ink-faint', 'lime', 'danger'].flatMap((text) =>
    ['page', 'panel', 'control', 'lime-wash'].map((ground) => [text, ground, 4.5] as const),
  ),
  ['on-lime', 'lime', 4.5],
  ['on-danger', 'danger', 4.5],
  ['ink', 'recording', 4.5],
  ['edge', 'page', 3],
  ['edge', 'panel', 3],
] as const)('%s on %s has a contrast of at least %d', (text, ground, least) => {
  expect(contrast(text, ground)).toBeGreaterThanOrEqual(least);
});
