import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { SettingsGroup } from '@/components/common/SettingsGroup';
import { SettingsRow } from '@/components/common/SettingsRow';
import { WhenRead } from '@/components/common/WhenRead';
import { Text } from '@/components/ui/text';
import { useAthleteRemoval, useAthletesOnPhone } from '@/features/account/hooks/useAthletesOnPhone';
import type { AthleteOnPhone } from '@/features/account/repositories/athletesOnPhone';
import { describeByDate, maskEmail } from '@/features/account/rules/wording';

const nameOf = ({ email, createdAt }: AthleteOnPhone): string =>
  email ? maskEmail(email) : describeByDate(createdAt);

/** Two masked addresses can be alike. */
const noteOf = ({ email, createdAt }: AthleteOnPhone): string | undefined =>
  email && describeByDate(createdAt);

export function RemoveDataScreen(): ReactElement {
  const removal = useAthleteRemoval();
  const [chosen, setChosen] = useState<AthleteOnPhone>();
  const close = (): void => setChosen(undefined);

  return (
    <Screen>
      <WhenRead query={useAthletesOnPhone()}>
        {(athletes) =>
          athletes.length === 0 ? (
            <EmptyState title="No data on this phone" help="No athlete’s records or clips are stored here." />
          ) : (
            <>
              <Text className="text-ink-soft">
                These athletes have signed out, and their records and clips are still on this phone. Removing
                them needs no password, and shows nothing.
              </Text>
              <SettingsGroup name="Signed out">
                {athletes.map((athlete) => (
                  <SettingsRow
                    key={athlete.authSubject}
                    label={nameOf(athlete)}
                    help={noteOf(athlete)}
                    onPress={() => setChosen(athlete)}
                  />
                ))}
              </SettingsGroup>
            </>
          )
        }
      </WhenRead>
      {chosen && (
        <ConfirmDialog
          open
          title="Remove this athlete’s data?"
          subject={[nameOf(chosen), noteOf(chosen)].join('\n').trim()}
          message="Their results, logs, kept clips and details are deleted from this phone. This cannot be undone. Their account stays, if they still have one."
          confirmLabel="Remove"
          busy={removal.isPending}
          onConfirm={() => removal.mutate(chosen.authSubject, { onSettled: close })}
          onCancel={close}
        />
      )}
    </Screen>
  );
}
