import { least } from 'd3-array';
import type { DrillCode } from '@/lib/drills';
import type { Confidence, DrillFindings, Marks, Measurement, WeakestEvidence } from './contract';

export interface Evidence extends WeakestEvidence {
  confidence: Confidence;
}

const STRENGTH: Record<Confidence, number> = { low: 0, medium: 1, high: 2 };

/** The most of a fault that each level allows. */
export interface Allowance {
  high: number;
  medium: number;
}

export const gradeOf = (amount: number, { high, medium }: Allowance): Confidence =>
  amount <= high ? 'high' : amount <= medium ? 'medium' : 'low';

/** A fault as evidence, or none if high confidence allows that much of it. */
export function doubtAbout(
  amount: number,
  allowance: Allowance,
  words: Required<WeakestEvidence>,
): Evidence[] {
  const confidence = gradeOf(amount, allowance);
  return confidence === 'high' ? [] : [{ confidence, ...words }];
}

/** The weakest piece of evidence sets the confidence; among equals, the first listed gives the reason. */
export function measured<Code extends DrillCode>(
  value: number,
  findings: DrillFindings[Code] & { highlightSec: number; foundMarks?: Marks },
  evidence: [Evidence, ...Evidence[]],
): Measurement<Code> {
  const { confidence, ...weakest } = least(evidence, (piece) => STRENGTH[piece.confidence]) ?? evidence[0];
  return { status: 'ready', value, confidence, details: { ...findings, weakest } };
}
