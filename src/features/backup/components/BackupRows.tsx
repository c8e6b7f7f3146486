import type { ReactElement } from 'react';
import { SettingsRow } from '@/components/common/SettingsRow';
import { useHistoryExport } from '../hooks/useHistoryFile';
import { Restoring } from './Restoring';

export function BackupRows(): ReactElement {
  const exporting = useHistoryExport();
  return (
    <>
      <SettingsRow
        label="Export a backup"
        help="Results and logs in one file, without clips. Anyone who has it can read it."
        busy={exporting.isPending}
        onPress={() => exporting.mutate()}
      />
      <Restoring>
        {(control) => <SettingsRow label="Restore from a backup" help="Adds to your history" {...control} />}
      </Restoring>
    </>
  );
}
