import { useState } from 'react';
import type { Measurement } from '@/analysis/contract';
import { useBest } from '@/features/progress/hooks/useProgress';
import { compareWithBest, type Comparison } from '@/features/progress/rules/bests';
import { scoreOf } from '@/features/progress/rules/score';
import { useUnits } from '@/features/settings/hooks/UnitsContext';
import type { DrillCode } from '@/lib/drills';

/**
 * How a new result stands against the best before it: undefined until that is known, and null if the best
 * cannot be read. The first answer is kept, since after Save the best may be this very result.
 */
export function useComparison(drill: DrillCode, measurement?: Measurement): Comparison | null | undefined {
  const best = useBest(drill);
  const { units } = useUnits();
  const [known, setKnown] = useState<{ measurement: Measurement; comparison: Comparison | null }>();
  if (!measurement) return undefined;
  if (known?.measurement === measurement) return known.comparison;
  if (!best.isFetching) {
    const comparison = best.isSuccess ? compareWithBest(drill, scoreOf(measurement), best.data, units) : null;
    setKnown({ measurement, comparison });
  }
  return undefined;
}
