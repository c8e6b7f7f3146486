import type { Confidence, DrillDetails, Measurement } from '@/analysis/contract';

/** As much of a result as bests, charts and lists need. */
export interface Score {
  value: number;
  confidence: Confidence;
  /** Null for shots, counts, and results saved before margins were measured. */
  margin: number | null;
  /** Null unless the drill is shooting. */
  makes: number | null;
  attempts: number | null;
}

export interface DatedScore extends Score {
  recordedAt: Date;
}

export function shotsOf(details: DrillDetails): Pick<Score, 'makes' | 'attempts'> {
  if (!('makes' in details)) return { makes: null, attempts: null };
  const { makes } = details;
  return { makes, attempts: 'attempts' in details ? details.attempts : makes + details.misses };
}

export function scoreOf({ value, confidence, details }: Omit<Measurement, 'status'>): Score {
  const margin = 'margin' in details ? details.margin : undefined;
  return { value, confidence, margin: margin ?? null, ...shotsOf(details) };
}
