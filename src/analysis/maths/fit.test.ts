import fc from 'fast-check';
import { expect, it } from 'vitest';
import { fitPolynomial } from './fit';

const coefficient = fc.integer({ min: -2000, max: 2000 });

it('recovers a parabola, late in a long clip too', () => {
  fc.assert(
    fc.property(coefficient, coefficient, coefficient, fc.constantFrom(0, 590), (a, b, c, start) => {
      const samples = Array.from({ length: 12 }, (_, i) => ({
        x: start + i / 30,
        y: a * (i / 30) ** 2 + b * (i / 30) + c,
      }));
      const fit = fitPolynomial(samples, 2);
      expect(fit.at(start + 1)).toBeCloseTo(a + b + c, 3);
      expect(fit.slopeAt(start + 1)).toBeCloseTo(2 * a + b, 3);
    }),
    { seed: 1 },
  );
});

it('gives no curve from too few distinct samples', () => {
  expect(
    fitPolynomial(
      [
        { x: 1, y: 1 },
        { x: 1, y: 2 },
        { x: 2, y: 3, weight: 0 },
      ],
      1,
    ),
  ).toBeUndefined();
});
