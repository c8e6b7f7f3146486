import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Confidence, DrillDetails } from '@/analysis/contract';
import { StatTile, StatTiles } from '@/components/common/StatTile';
import { Card } from '@/components/ui/card';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { useUnits } from '@/features/settings/hooks/UnitsContext';
import type { DrillCode } from '@/lib/drills';
import { describeFindings, type FindingRow } from '../rules/describeFindings';
import { ConfidenceCard } from './ConfidenceCard';
import { ShotRun } from './ShotRun';

interface FindingsProps {
  drill: DrillCode;
  value: number;
  confidence: Confidence;
  details: DrillDetails;
}

function Row({ label, note, value, best }: FindingRow): ReactElement {
  return (
    <View accessible className="flex-row flex-wrap items-center gap-x-2 border-t border-line pt-3">
      <View className="grow">
        <Text variant="label">{label}</Text>
        {note ? <Text variant="help">{note}</Text> : null}
      </View>
      {best && <Pill label="Best" />}
      <Text variant="figure">{value}</Text>
    </View>
  );
}

/** How far a result can be trusted, and its training numbers. */
export function Findings({ drill, value, confidence, details }: FindingsProps): ReactElement {
  const { tiles, heading, rows } = describeFindings(drill, value, details, useUnits().units);
  const shots = 'shots' in details ? details.shots : [];
  return (
    <View className="gap-2">
      <ConfidenceCard confidence={confidence} weakest={details.weakest} />
      {tiles.length > 0 && (
        <StatTiles>
          {tiles.map((tile) => (
            <StatTile key={tile.label} half={tiles.length % 2 === 0} {...tile} />
          ))}
        </StatTiles>
      )}
      {rows.length + shots.length > 0 && (
        <Card>
          <Text variant="overline">{heading}</Text>
          {shots.length > 0 && <ShotRun shots={shots} />}
          {rows.map((row) => (
            <Row key={row.label} {...row} />
          ))}
        </Card>
      )}
    </View>
  );
}
