import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DrillDetails } from '@/analysis/contract';
import type { DrillCode } from '@/lib/drills';
import { useUnits } from '@/features/settings/hooks/UnitsContext';
import { formatDrillValue } from '@/lib/formatDrillValue';
import { pluralise } from '@/lib/pluralise';
import { Text } from '@/components/ui/text';

interface DrillValueProps {
  drill: DrillCode;
  value: number;
  details: DrillDetails;
}

/** The measured number, as large as the page allows. */
export function DrillValue({ drill, value, details }: DrillValueProps): ReactElement {
  const [number, unit] = formatDrillValue(drill, value, useUnits().units).split(' ');
  return (
    <View>
      <Text variant="value" className="text-[64px] leading-[72px]" maxFontSizeMultiplier={1.2}>
        {number}
        {unit && (
          <Text variant="value" className="leading-[72px] text-muted-foreground" maxFontSizeMultiplier={1.2}>
            {` ${unit}`}
          </Text>
        )}
      </Text>
      {'makes' in details && (
        <Text className="text-lg text-muted-foreground">
          {details.makes} of{' '}
          {pluralise('attempts' in details ? details.attempts : details.makes + details.misses, 'shot')} made
        </Text>
      )}
    </View>
  );
}
