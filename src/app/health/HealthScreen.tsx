import type { ReactElement } from 'react';
import { HealthNotice } from '@/features/health/components/HealthNotice';
import { HealthTable } from '@/features/health/components/HealthTable';
import { Screen } from '@/components/common/Screen';
import { Waiting, WhenRead } from '@/components/common/WhenRead';
import { Text } from '@/components/ui/text';
import { useSleepSince } from '@/features/logs/hooks/useEntries';
import { healthStore } from '@/services/health/store';
import { firstShownDay, HEALTH_DAYS_SHOWN, measuresWithData, shownDays } from '@/lib/healthDays';
import { loggedSleepByDay } from '@/features/health/rules/loggedSleep';
import { useHealth } from '@/features/health/hooks/useHealth';

export function HealthScreen(): ReactElement {
  const { view, connecting, connect } = useHealth();
  const logged = useSleepSince(firstShownDay());
  const remedies = { settings: healthStore.settings, connecting, onConnect: connect };

  return (
    <Screen frame="tab" title="Health">
      {view ? (
        <>
          {view.status !== 'read' && <HealthNotice status={view.status} {...remedies} />}
          <Text variant="heading">Last {HEALTH_DAYS_SHOWN} days</Text>
          <WhenRead query={logged}>
            {(nights) => (
              <HealthTable
                days={shownDays()}
                totals={{ loggedMin: loggedSleepByDay(nights), ...(view.status === 'read' && view.days) }}
              />
            )}
          </WhenRead>
          <Text variant="help">
            Sleep includes naps, and counts on the day you woke. A dash means no data. Log your sleep in the
            Log tab.
          </Text>
          {view.status === 'read' && (
            <Text variant="help">
              Watch data is read from this phone’s health store each time. It is never stored or sent.
            </Text>
          )}
          {view.status === 'read' && measuresWithData(view.days).includes(false) && (
            <HealthNotice status="incomplete" {...remedies} />
          )}
        </>
      ) : (
        <Waiting />
      )}
    </Screen>
  );
}
