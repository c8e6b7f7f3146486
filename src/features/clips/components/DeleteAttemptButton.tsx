import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Button } from '@/components/ui/button';
import type { DrillResult } from '@/db/schema/drillResults';
import { useDeleteAttempt } from '../hooks/useDeleteAttempt';

interface DeleteAttemptButtonProps {
  result: DrillResult;
  onDeleted: () => void;
}

export function DeleteAttemptButton({ result, onDeleted }: DeleteAttemptButtonProps): ReactElement {
  const deleteAttempt = useDeleteAttempt();
  const [deletion, setDeletion] = useState<'idle' | 'asking' | 'running'>('idle');

  const confirmDeletion = async (): Promise<void> => {
    setDeletion('running');
    if (await deleteAttempt(result)) onDeleted();
    else setDeletion('idle');
  };

  return (
    <>
      <Button
        label="Delete attempt"
        variant="destructiveOutline"
        icon={Trash}
        onPress={() => setDeletion('asking')}
      />
      <ConfirmDialog
        open={deletion !== 'idle'}
        busy={deletion === 'running'}
        title="Delete this attempt?"
        message={`The result${result.clipName ? ' and its clip' : ''} will be removed from this phone. This cannot be undone.`}
        confirmLabel="Delete"
        onConfirm={confirmDeletion}
        onCancel={() => setDeletion('idle')}
      />
    </>
  );
}
