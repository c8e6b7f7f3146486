import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { useUnits } from '@/features/settings/hooks/UnitsContext';
import { cn } from '@/lib/cn';
import type { DrillCode } from '@/lib/drills';
import { formatDrillValue, formatMargin, formatShare } from '@/lib/formatDrillValue';
import { isTrusted } from '../rules/bests';
import { CONFIDENCE_LABELS } from '../rules/confidenceLabels';
import type { Score } from '../rules/score';

interface AttemptValueProps {
  drill: DrillCode;
  score: Score;
  variant?: 'figure' | 'value';
  className?: string;
}

/** A saved value, with its margin or the shots behind a percentage. `DoubtPill` goes beside it. */
export function AttemptValue({
  drill,
  score,
  variant = 'figure',
  className,
}: AttemptValueProps): ReactElement {
  const { units } = useUnits();
  const { value, margin, makes, attempts } = score;
  const shots = makes !== null && attempts !== null && `(${formatShare(makes, attempts)})`;
  const beside = margin === null ? shots : formatMargin(drill, margin, units);
  return (
    <Text variant={variant} className={cn(className, !isTrusted(score) && 'text-ink-faint')}>
      {formatDrillValue(drill, value, units)}
      {beside && (
        // It has no line height of its own, which would clip the larger text around it.
        <Text variant="figure" className="text-[13px] tracking-normal text-ink-faint">
          {` ${beside.replace(' ', '\u00a0')}`}
        </Text>
      )}
    </Text>
  );
}

/** Marks a low-confidence value. */
export function DoubtPill({ score }: { score: Score }): ReactElement | null {
  return isTrusted(score) ? null : (
    <Pill variant="doubt" icon={TriangleAlert} label={CONFIDENCE_LABELS.low} />
  );
}
