import type { ReactElement } from 'react';
import { StatTile, StatTiles } from '@/components/common/StatTile';
import { WhenRead } from '@/components/common/WhenRead';
import { Text } from '@/components/ui/text';
import { dayAt, formatDayBriefly, formatDaysAgo } from '@/lib/calendar';
import type { DrillCode } from '@/lib/drills';
import { useCurrentDay } from '@/lib/react/useAppState';
import { useBest } from '../hooks/useProgress';
import type { AttemptSummary } from '../repositories/drillProgress';
import { whatSetsABest } from '../rules/bests';
import { AttemptValue, DoubtPill } from './AttemptValue';

interface StandingProps {
  drill: DrillCode;
  latest: AttemptSummary;
  onOpen: (id: string) => void;
}

/** The best and the latest result, each of which opens its attempt. */
export function Standing({ drill, latest, onOpen }: StandingProps): ReactElement {
  const today = useCurrentDay();
  const valueOf = (attempt: AttemptSummary): ReactElement => (
    <AttemptValue drill={drill} score={attempt} className="text-xl" />
  );
  return (
    <StatTiles>
      <WhenRead query={useBest(drill)}>
        {(best) =>
          best ? (
            <StatTile half accent label="Personal best" value={valueOf(best)} onPress={() => onOpen(best.id)}>
              <Text variant="help">{formatDayBriefly(dayAt(best.recordedAt))}</Text>
            </StatTile>
          ) : (
            <StatTile half label="Personal best" value="None yet">
              <Text variant="help">{whatSetsABest(drill)}</Text>
            </StatTile>
          )
        }
      </WhenRead>
      <StatTile half label="Latest" value={valueOf(latest)} onPress={() => onOpen(latest.id)}>
        <Text variant="help">{formatDaysAgo(dayAt(latest.recordedAt), today)}</Text>
        <DoubtPill score={latest} />
      </StatTile>
    </StatTiles>
  );
}
