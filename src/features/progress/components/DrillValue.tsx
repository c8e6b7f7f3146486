import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DrillDetails } from '@/analysis/contract';
import { Text } from '@/components/ui/text';
import { useUnits } from '@/features/settings/hooks/UnitsContext';
import type { DrillCode } from '@/lib/drills';
import { formatDrillValue, formatMargin } from '@/lib/formatDrillValue';
import { pluralise } from '@/lib/pluralise';
import { shotsOf } from '../rules/score';

interface DrillValueProps {
  drill: DrillCode;
  value: number;
  details: DrillDetails;
}

/** The measured number, as large as the page allows, with its margin or its shots. */
export function DrillValue({ drill, value, details }: DrillValueProps): ReactElement {
  const { units } = useUnits();
  const [number, unit] = formatDrillValue(drill, value, units).split(' ');
  const { makes, attempts } = shotsOf(details);
  return (
    <View className="flex-row flex-wrap items-baseline gap-x-3">
      <Text
        variant="value"
        className="text-[64px] leading-[72px] tracking-[-2px]"
        maxFontSizeMultiplier={1.2}
      >
        {number}
        {unit && (
          <Text
            variant="value"
            className="font-semibold text-2xl leading-[72px] tracking-normal text-ink-faint"
            maxFontSizeMultiplier={1.2}
          >
            {` ${unit}`}
          </Text>
        )}
      </Text>
      {'margin' in details && details.margin !== undefined && (
        <Text variant="figure" className="text-xl text-ink-soft">
          {formatMargin(drill, details.margin, units)}
        </Text>
      )}
      {attempts !== null && (
        <Text className="w-full text-lg text-ink-soft">{`${makes} of ${pluralise(attempts, 'shot')} made`}</Text>
      )}
    </View>
  );
}
