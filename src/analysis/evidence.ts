import { least } from 'd3-array';
import type { DrillCode } from '@/lib/drills';
import type { Confidence, DrillFindings, Measurement, WeakestEvidence } from './contract';

export interface Evidence extends WeakestEvidence {
  confidence: Confidence;
}

const STRENGTH: Record<Confidence, number> = { low: 0, medium: 1, high: 2 };

/** The weakest piece of evidence sets the confidence; among equals, the first listed gives the reason. */
export function measured<Code extends DrillCode>(
  value: number,
  findings: DrillFindings[Code] & { highlightSec: number },
  evidence: [Evidence, ...Evidence[]],
): Measurement<Code> {
  const { confidence, ...weakest } = least(evidence, (piece) => STRENGTH[piece.confidence]) ?? evidence[0];
  return { status: 'ready', value, confidence, details: { ...findings, weakest } };
}
