import type { ReactElement } from 'react';
import type { DrillCode } from '@/lib/drills';
import { useUnits } from '@/features/settings/hooks/UnitsContext';
import { formatDrillValue, formatShare } from '@/lib/formatDrillValue';
import { Text } from '@/components/ui/text';

interface AttemptValueProps {
  drill: DrillCode;
  attempt: { value: number; makes: number | null; attempts: number | null };
  className?: string;
}

/** A saved value in a list, with the attempts beside a percentage. */
export function AttemptValue({
  drill,
  attempt: { value, makes, attempts },
  className,
}: AttemptValueProps): ReactElement {
  return (
    <Text variant="value" className={className}>
      {formatDrillValue(drill, value, useUnits().units)}
      {makes !== null && attempts !== null && (
        <Text variant="help" className="tracking-normal">{` (${formatShare(makes, attempts)})`}</Text>
      )}
    </Text>
  );
}
