import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { DeleteAllRow } from '@/features/account/components/DeleteAllRow';
import { SignOutRow } from '@/features/account/components/SignOutRow';
import { useAccountName } from '@/features/account/hooks/AccountContext';
import { BackupRows } from '@/features/backup/components/BackupRows';
import { useHasHistory, useHistoryExport } from '@/features/backup/hooks/useHistoryFile';
import { KeptClipsRow } from '@/features/clips/components/KeptClipsRow';
import { FilmingRows } from '@/features/record/components/FilmingRows';
import { EstimateNotice } from '@/components/common/EstimateNotice';
import { Screen } from '@/components/common/Screen';
import { SettingsGroup } from '@/components/common/SettingsGroup';
import { SettingsRow } from '@/components/common/SettingsRow';
import { Segments } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import { useUnits } from '@/features/settings/hooks/UnitsContext';

const UNIT_OPTIONS = [
  { value: 'imperial', label: 'Imperial' },
  { value: 'metric', label: 'Metric' },
] as const;

// Required behind __DEV__, so that Metro leaves it and its clip out of a release.
const phoneCheck: typeof import('@/features/settings/components/PhoneCheckRow') | undefined = __DEV__
  ? require('@/features/settings/components/PhoneCheckRow') // eslint-disable-line @typescript-eslint/no-require-imports
  : undefined;

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { units, setUnits } = useUnits();
  const hasHistory = useHasHistory().data !== false;
  const exporting = useHistoryExport();
  return (
    <Screen frame="tab" title="Settings">
      <SettingsGroup name="Training">
        <SettingsRow label="Units">
          <Segments label="Units" options={UNIT_OPTIONS} value={units} onChange={setUnits} />
        </SettingsRow>
        <FilmingRows />
        {phoneCheck && <phoneCheck.PhoneCheckRow />}
      </SettingsGroup>
      <SettingsGroup name="On this phone">
        <KeptClipsRow />
        <BackupRows />
      </SettingsGroup>
      <Text variant="help">
        Your history lives on this phone only, and is erased with the app. A backup is the only other copy.
      </Text>
      <SettingsGroup name="Account">
        <SettingsRow label="Signed in" help={useAccountName()} />
        <SettingsRow
          label="Parent Info"
          help="What is recorded, and how to delete it"
          onPress={() => navigation.navigate('ParentInfo')}
        />
        <SignOutRow backUp={hasHistory ? exporting.mutateAsync : undefined} />
        <DeleteAllRow />
      </SettingsGroup>
      <EstimateNotice />
    </Screen>
  );
}
