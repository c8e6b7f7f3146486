import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { HealthNotice } from '@/features/health/components/HealthNotice';
import { HealthTable } from '@/features/health/components/HealthTable';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/ui/text';
import { useUser } from '@/features/account/hooks/AccountContext';
import { useLiveQuery } from '@/db/DatabaseContext';
import { listSleepSince } from '@/features/logs/repositories/sleepLogs';
import { useThemeColors } from '@/lib/react/theme';
import { healthStore } from '@/services/health/store';
import { firstShownDay, HEALTH_DAYS_SHOWN, measuresWithData, shownDays } from '@/lib/healthDays';
import { loggedSleepByDay } from '@/features/health/rules/loggedSleep';
import { useHealth } from '@/features/health/hooks/useHealth';

export function HealthScreen(): ReactElement {
  const { view, connecting, connect } = useHealth();
  const logged = useLiveQuery(listSleepSince, useUser().id, firstShownDay());
  const { foreground } = useThemeColors();
  const remedies = { settings: healthStore.settings, connecting, onConnect: connect };

  return (
    <Screen frame="tab" title="Health">
      {view && logged ? (
        <>
          {view.status !== 'read' && <HealthNotice status={view.status} {...remedies} />}
          <Text variant="heading">Last {HEALTH_DAYS_SHOWN} days</Text>
          <HealthTable
            days={shownDays()}
            totals={{ loggedMin: loggedSleepByDay(logged), ...(view.status === 'read' && view.days) }}
          />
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
        <ActivityIndicator aria-label="Loading" color={foreground} />
      )}
    </Screen>
  );
}
