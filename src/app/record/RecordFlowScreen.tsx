import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { DoubleTapShield } from '@/components/common/DoubleTapShield';
import { AttemptSteps } from '@/features/record/components/AttemptSteps';
import type { Stage } from '@/features/record/flow/state';
import { useFilmingChoices } from '@/features/record/hooks/useFilmingChoices';
import { useRecordFlow } from '@/features/record/hooks/useRecordFlow';
import { risksALongClip } from '@/features/record/rules/interruptions';
import { useClosingWarning } from '@/lib/react/useClosingWarning';
import type { ScreenProps } from '../navigation/routes';

const CONFIRM_LABELS = {
  leave: 'Discard and leave',
  retake: 'Discard and retake',
  cancel: 'Discard and retake',
};

/** Back leads from these to the measurement before. */
const isDetour = (stage: Stage): boolean =>
  stage.step === 'marking' || (stage.step === 'failed' && stage.earlier !== undefined);

const holdsWork = (stage: Stage): boolean =>
  stage.step === 'analysing' || stage.step === 'result' || isDetour(stage);

/** One route for every attempt, so that the navigation history can never hold a screen whose clip is gone. */
export function RecordFlowScreen({ navigation, route }: ScreenProps<'RecordFlow'>): ReactElement | null {
  const flow = useRecordFlow(route.params.drill);
  const filming = useFilmingChoices();
  const [asking, setAsking] = useState<keyof typeof CONFIRM_LABELS>();
  const stage = flow?.stage;
  const unsaved = stage !== undefined && (holdsWork(stage) || risksALongClip(stage));

  // The analysis can finish, and the recording can be lost, while the question is up.
  if (asking && (!unsaved || (asking === 'cancel' && stage.step !== 'analysing'))) setAsking(undefined);

  usePreventRemove(unsaved, () => {
    if (stage && isDetour(stage)) flow?.send({ type: 'cancel' });
    else if (stage?.step !== 'result' || stage.save !== 'saving') setAsking('leave');
  });
  useClosingWarning(unsaved || stage?.step === 'recording');
  useEffect(() => {
    if (stage?.step === 'closed') navigation.popTo('Tabs', stage.saved ? { screen: 'Home' } : undefined);
  }, [navigation, stage]);

  if (!flow || !filming || flow.stage.step === 'closed') return null;
  return (
    <>
      <AttemptSteps
        flow={flow}
        filming={filming}
        onBack={navigation.goBack}
        onRetake={() => setAsking('retake')}
        onCancelAnalysis={() =>
          risksALongClip(flow.stage) ? setAsking('cancel') : flow.send({ type: 'cancel' })
        }
      />
      {(flow.stage.step !== 'framing' || flow.stage.goingAgain) && <DoubleTapShield key={flow.stage.step} />}
      {asking && (
        <ConfirmDialog
          open
          title="Discard this attempt?"
          message="It has not been saved. Its clip will be deleted."
          confirmLabel={CONFIRM_LABELS[asking]}
          cancelLabel="Stay"
          onConfirm={() => {
            setAsking(undefined);
            flow.send({ type: asking });
          }}
          onCancel={() => setAsking(undefined)}
        />
      )}
    </>
  );
}
