import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { KeptClipCard } from '@/features/clips/components/KeptClipCard';
import { useDeleteAttempt } from '@/features/clips/hooks/useDeleteAttempt';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { EstimateNotice } from '@/components/common/EstimateNotice';
import { DrillValue } from '@/features/progress/components/DrillValue';
import { Findings } from '@/features/progress/components/Findings';
import { Screen } from '@/components/common/Screen';
import { SourceBadge } from '@/components/common/SourceBadge';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { DRILLS } from '@/lib/drills';
import { useUser } from '@/features/account/hooks/AccountContext';
import { useLiveQuery } from '@/db/DatabaseContext';
import { findResult } from '@/features/progress/repositories/drillProgress';
import { formatMoment } from '@/lib/formatMoment';
import type { ScreenProps } from '../navigation/routes';

export function AttemptScreen({ navigation, route }: ScreenProps<'Attempt'>): ReactElement | null {
  const result = useLiveQuery(findResult, useUser().id, route.params.id);
  const deleteAttempt = useDeleteAttempt();
  const [deletion, setDeletion] = useState<'idle' | 'asking' | 'running'>('idle');
  if (!result) return null;

  const confirmDeletion = async (): Promise<void> => {
    setDeletion('running');
    if (await deleteAttempt(result)) navigation.goBack();
    else setDeletion('idle');
  };

  const { drillCode: drill, value, confidence, details } = result;
  return (
    <Screen>
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="heading">{DRILLS[drill].name}</Text>
          <SourceBadge source={result.source} />
        </View>
        <Text variant="help">{formatMoment(result.recordedAt)}</Text>
        <DrillValue drill={drill} value={value} details={details} />
      </View>
      <KeptClipCard result={result} />
      <Findings drill={drill} confidence={confidence} details={details} />
      <EstimateNotice />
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
    </Screen>
  );
}
