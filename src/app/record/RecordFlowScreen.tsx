import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { DoubleTapShield } from '@/components/common/DoubleTapShield';
import { useClosingWarning } from '@/lib/react/useClosingWarning';
import type { ScreenProps } from '../navigation/routes';
import { AnalyzingScreen } from '@/features/record/components/AnalyzingScreen';
import { CameraGate } from '@/features/record/components/CameraGate';
import { FailedScreen } from '@/features/record/components/FailedScreen';
import { ResultScreen } from '@/features/record/components/ResultScreen';
import { useFraming, type Framing } from '@/features/record/hooks/useFraming';
import { useRecordFlow, type LiveFlow } from '@/features/record/hooks/useRecordFlow';

interface StepProps {
  flow: LiveFlow;
  framing: Framing;
  onBack: () => void;
  onRetake: () => void;
}

function Step({ flow, framing, onBack, onRetake }: StepProps): ReactElement | null {
  const { setup, stage, send } = flow;
  switch (stage.step) {
    case 'framing':
    case 'countdown':
    case 'recording':
      return <CameraGate flow={flow} framing={framing} onBack={onBack} />;
    case 'analysing':
      return <AnalyzingScreen drill={setup.drill} stage={stage} onCancel={() => send({ type: 'cancel' })} />;
    case 'result':
      return (
        <ResultScreen drill={setup.drill} stage={stage} send={send} onBack={onBack} onRetake={onRetake} />
      );
    case 'failed':
      return <FailedScreen reason={stage.reason} onRetake={() => send({ type: 'retake' })} onBack={onBack} />;
    case 'closed':
      return null;
  }
}

/** One route for the whole attempt, so that the navigation history can never hold a screen whose clip is gone. */
export function RecordFlowScreen({ navigation, route }: ScreenProps<'RecordFlow'>): ReactElement | null {
  const flow = useRecordFlow(route.params.drill);
  const framing = useFraming();
  const [asking, setAsking] = useState<'leave' | 'retake'>();
  const stage = flow?.stage;
  const unsaved = stage?.step === 'analysing' || stage?.step === 'result';
  const saving = stage?.step === 'result' && stage.save === 'saving';

  usePreventRemove(unsaved, () => saving || setAsking('leave'));
  useClosingWarning(unsaved || stage?.step === 'recording');
  useEffect(() => {
    if (stage?.step === 'closed') navigation.popTo('Tabs', stage.saved ? { screen: 'Home' } : undefined);
  }, [navigation, stage]);

  if (!flow) return null;
  return (
    <>
      <Step flow={flow} framing={framing} onBack={navigation.goBack} onRetake={() => setAsking('retake')} />
      {flow.stage.step !== 'framing' && <DoubleTapShield key={flow.stage.step} />}
      {asking && (
        <ConfirmDialog
          open={stage?.step !== 'closed'}
          title="Discard this attempt?"
          message="It has not been saved. Its clip will be deleted."
          confirmLabel={asking === 'leave' ? 'Discard and leave' : 'Discard and retake'}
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
