import { mean, range, sum } from 'd3-array';
import { Matrix, solve } from 'ml-matrix';

export interface Sample {
  x: number;
  y: number;
  weight?: number;
}

export interface Polynomial {
  /** Of powers of `x - origin`, lowest first. Centring keeps late timestamps well conditioned. */
  coefficients: number[];
  origin: number;
  at(x: number): number;
  slopeAt(x: number): number;
  /** Weighted root mean square of the residuals. */
  rms: number;
}

/** Weighted least squares. Undefined when the samples cannot fix the curve. */
export function fitPolynomial(samples: readonly Sample[], degree: number): Polynomial | undefined {
  const weightOf = (sample: Sample): number => sample.weight ?? 1;
  const used = samples.filter((sample) => weightOf(sample) > 0);
  if (new Set(used.map(({ x }) => x)).size <= degree) return undefined;

  const origin = mean(used, ({ x }) => x) ?? 0;
  const powers = range(degree + 1);
  const design = used.map((s) => powers.map((power) => Math.sqrt(weightOf(s)) * (s.x - origin) ** power));
  const targets = Matrix.columnVector(used.map((s) => Math.sqrt(weightOf(s)) * s.y));
  const coefficients = solve(new Matrix(design), targets, true).to1DArray();

  const at = (x: number): number => coefficients.reduceRight((total, c) => total * (x - origin) + c, 0);
  const slopeAt = (x: number): number =>
    sum(coefficients.slice(1), (c, power) => c * (power + 1) * (x - origin) ** power);
  const rms = Math.sqrt(sum(used, (s) => weightOf(s) * (s.y - at(s.x)) ** 2) / sum(used, weightOf));
  return { coefficients, origin, at, slopeAt, rms };
}
