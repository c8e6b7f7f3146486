import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useUser } from '@/features/account/hooks/AccountContext';
import { useClips } from '../hooks/ClipsContext';
import { useLiveQuery } from '@/db/DatabaseContext';
import { formatBytes } from '@/lib/formatBytes';
import { pluralise } from '@/lib/pluralise';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { SettingsRow } from '@/components/common/SettingsRow';
import { Text } from '@/components/ui/text';
import { announceDeletion } from '../hooks/announceDeletion';

export function KeptClipsRow(): ReactElement {
  const clips = useClips();
  const [asking, setAsking] = useState(false);
  const userId = useUser().id;
  // Files can change without a write to the database, so coming back to the screen reads them again.
  const total = useLiveQuery(
    (_db, id, _focused) => clips.keptTotal(id).catch(() => null),
    userId,
    useIsFocused(),
  );

  const deleteClips = (): void => {
    setAsking(false);
    void announceDeletion(clips.deleteKeptClips(userId), 'Kept clips deleted');
  };

  return (
    <>
      <SettingsRow
        label="Kept clips"
        help={
          total ? `${total.clips === 0 ? 'None' : pluralise(total.clips, 'clip')} on this phone` : undefined
        }
      >
        {total !== undefined && (
          <Text variant="strong">{total ? formatBytes(total.bytes) : 'Size unknown'}</Text>
        )}
      </SettingsRow>
      {total !== undefined && total?.clips !== 0 && (
        <SettingsRow
          label="Delete all kept clips"
          help="Your results stay"
          destructive
          onPress={() => setAsking(true)}
        />
      )}
      <ConfirmDialog
        open={asking}
        title="Delete all kept clips?"
        message="The videos are removed from this phone. Your results stay."
        confirmLabel="Delete"
        onConfirm={deleteClips}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
