import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Confidence, DrillDetails } from '@/analysis/contract';
import type { DrillCode } from '@/lib/drills';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Separator } from '@/components/ui/separator';
import { Text } from '@/components/ui/text';
import { ConfidenceCard } from './ConfidenceCard';
import { describeFindings } from '../rules/describeFindings';
import { ShotRun } from './ShotRun';

interface FindingsProps {
  drill: DrillCode;
  confidence: Confidence;
  details: DrillDetails;
}

/** How far a result can be trusted, and what was found in its clip. */
export function Findings({ drill, confidence, details }: FindingsProps): ReactElement {
  const { heading, rows } = describeFindings(drill, details);
  return (
    <View className="gap-4">
      <ConfidenceCard confidence={confidence} weakest={details.weakest} />
      <Card>
        <Text variant="strong">{heading}</Text>
        {rows.map(({ label, value, best }, index) => (
          <View key={index} accessible className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="help" className="grow">
              {label}
            </Text>
            {best && <Badge label="Best" />}
            <Text variant="label">{value}</Text>
          </View>
        ))}
        {'shots' in details && details.shots.length > 0 && (
          <>
            <Separator />
            <ShotRun shots={details.shots} />
          </>
        )}
      </Card>
    </View>
  );
}
