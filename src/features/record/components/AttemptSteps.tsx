import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useIsWide } from '@/lib/react/useIsWide';
import { useAnnouncer } from '../hooks/useAnnouncer';
import { useComparison } from '../hooks/useComparison';
import type { Filming } from '../hooks/useFilmingChoices';
import { useFraming } from '../hooks/useFraming';
import { useOrientationLock } from '../hooks/useOrientationLock';
import type { LiveFlow } from '../hooks/useRecordFlow';
import { AnalyzingScreen } from './AnalyzingScreen';
import { CameraGate } from './camera/CameraGate';
import { MoveMarksScreen } from './marks/MoveMarksScreen';
import { FailedScreen } from './review/FailedScreen';
import { ResultScreen } from './review/ResultScreen';
import { StayAwake } from './StayAwake';

interface AttemptStepsProps {
  flow: LiveFlow;
  filming: Filming;
  /** Each of these asks first where something would be lost. */
  onBack: () => void;
  onRetake: () => void;
  onCancelAnalysis: () => void;
}

function Step({ flow, filming, onBack, onRetake, onCancelAnalysis }: AttemptStepsProps): ReactElement | null {
  const { setup, stage, send } = flow;
  const { drill } = setup;
  const framing = useFraming(filming, flow);
  const oriented = useOrientationLock(drill);
  const comparison = useComparison(drill, stage.step === 'result' ? stage.measurement : undefined);
  useAnnouncer(flow, filming.speaks, comparison);

  const { aspect } = framing;
  const review = { drill, aspect, send, onBack };
  switch (stage.step) {
    case 'framing':
    case 'countdown':
    case 'recording':
      return (
        <CameraGate flow={flow} framing={framing} filming={filming} oriented={oriented} onBack={onBack} />
      );
    case 'analysing':
      return <AnalyzingScreen drill={drill} stage={stage} onCancel={onCancelAnalysis} />;
    case 'result':
      return <ResultScreen {...review} stage={stage} comparison={comparison} onRetake={onRetake} />;
    case 'failed':
      return <FailedScreen {...review} stage={stage} />;
    case 'marking': {
      const { uri } = stage.take;
      return uri && aspect ? (
        <MoveMarksScreen drill={drill} uri={uri} aspect={aspect} placed={framing.draft} send={send} />
      ) : null;
    }
    case 'closed':
      return null;
  }
}

/** Every attempt from one set-up. */
export function AttemptSteps(props: AttemptStepsProps): ReactElement {
  return (
    <>
      <StatusBar style="light" hidden={useIsWide()} />
      <StayAwake step={props.flow.stage.step} />
      <Step {...props} />
    </>
  );
}
