import type { ReactElement } from 'react';
import { HealthNotice } from '@/features/health/components/HealthNotice';
import { HealthTable } from '@/features/health/components/HealthTable';
import { Screen } from '@/components/common/Screen';
import { WhenRead } from '@/components/common/WhenRead';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useSleepBetween } from '@/features/logs/hooks/useEntries';
import { healthStore } from '@/services/health/store';
import { daysAfter, today } from '@/lib/calendar';
import { firstShownDay, HEALTH_DAYS_SHOWN, measuresWithData, shownDays } from '@/lib/healthDays';
import { loggedSleepByDay } from '@/features/health/rules/loggedSleep';
import { useHealth } from '@/features/health/hooks/useHealth';

const LINKED = ['read', 'denied', 'emptyOrDenied', 'failed'];

export function HealthScreen(): ReactElement {
  const { view, connecting, connect, disconnect } = useHealth();
  // Tomorrow's entry, made further east, may hold a nap of today's.
  const logged = useSleepBetween(firstShownDay(), daysAfter(today(), 1));
  const remedies = { settings: healthStore.settings, connecting, onConnect: connect };
  const watchDays = view?.status === 'read' ? view.days : undefined;

  const above = (
    <>
      {view && view.status !== 'read' && <HealthNotice status={view.status} {...remedies} />}
      <Text variant="heading">Last {HEALTH_DAYS_SHOWN} days</Text>
      {!view && <Text variant="help">Checking the health store…</Text>}
    </>
  );
  const below = (
    <>
      <Text variant="help">
        Sleep includes naps, and counts on the day you woke. A dash means no data. Log your sleep in the Log
        tab.
      </Text>
      {watchDays && (
        <Text variant="help">
          Watch data is read from this phone’s health store each time. It is never stored or sent.
        </Text>
      )}
      {watchDays && measuresWithData(watchDays).includes(false) && (
        <HealthNotice status="incomplete" {...remedies} />
      )}
      {view && LINKED.includes(view.status) && (
        <>
          <Button label="Disconnect" variant="outline" onPress={disconnect} />
          <Text variant="help">
            The app then stops reading. Its permission can be taken away in the phone’s settings.
          </Text>
        </>
      )}
    </>
  );
  return (
    <Screen frame="tab" title="Health" scroll={false}>
      <WhenRead query={logged} padded>
        {(nights) => (
          <HealthTable
            days={shownDays()}
            totals={{ loggedMin: loggedSleepByDay(nights), ...watchDays }}
            above={above}
            below={below}
          />
        )}
      </WhenRead>
    </Screen>
  );
}
