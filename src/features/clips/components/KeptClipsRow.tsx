import { useState, type ReactElement } from 'react';
import { useUser } from '@/features/account/hooks/AccountContext';
import { useClips } from '../hooks/ClipsContext';
import { useKeptTotal } from '../hooks/useKeptTotal';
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
  const reading = useKeptTotal();
  const total = reading.isError ? null : reading.data;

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
