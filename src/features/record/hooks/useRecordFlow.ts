import { randomUUID } from 'expo-crypto';
import { createRef, useEffect, useState, type RefObject } from 'react';
import { AppState } from 'react-native';
import type { DrillCode } from '@/lib/drills';
import { useUser } from '@/features/account/hooks/AccountContext';
import { useClips } from '@/features/clips/hooks/ClipsContext';
import { hideToast, showToast } from '@/lib/react/toast';
import { openAnalyser } from '@/services/analyser/analyse';
import type { Camera } from '@/services/camera/camera';
import { RecordFlow, type Ending } from '../flow/recordFlow';
import type { RecordAction, RecordState, Stage } from '../flow/state';
import { systemClock } from '../flow/systemClock';
import { endingMessage } from '../rules/endingMessage';

export interface LiveFlow extends RecordState {
  send: (action: RecordAction) => void;
  /** For the preview, which is mounted only while the camera is on screen. */
  cameraRef: RefObject<Camera | null>;
}

/** Over a later attempt, "Clip deleted" would read as news of the wrong clip. */
function announce(ending: Ending, { step }: Stage): void {
  const message = endingMessage(ending);
  const betweenAttempts = step === 'framing' || step === 'failed' || step === 'closed';
  if (message && betweenAttempts) showToast(message, ending.saved === 'clipNotKept' ? 'error' : 'info');
}

function mountedCamera(ref: RefObject<Camera | null>): Camera {
  return {
    record: (limit) => ref.current?.record(limit) ?? Promise.reject(new Error('The camera is not open')),
    stop: () => ref.current?.stop(),
  };
}

/** Runs a flow for as long as the component is mounted. However it unmounts, the clip is let go. */
export function useRecordFlow(drill: DrillCode): LiveFlow | undefined {
  const clips = useClips();
  const userId = useUser().id;
  const [live, setLive] = useState<LiveFlow>();

  useEffect(() => {
    const cameraRef = createRef<Camera>();
    const camera = mountedCamera(cameraRef);
    const flow: RecordFlow = new RecordFlow(drill, {
      userId,
      clips,
      camera,
      openAnalyser,
      clock: systemClock,
      newId: randomUUID,
      onEnding: (ending) => announce(ending, flow.state.getState().stage),
    });
    const publish = (): void => setLive({ ...flow.state.getState(), send: flow.send, cameraRef });
    const unsubscribe = flow.state.subscribe(publish);
    const appState = AppState.addEventListener('change', (status) => {
      if (status === 'background') flow.send({ type: 'interrupted', by: 'backgrounded' });
    });
    publish();
    return () => {
      appState.remove();
      unsubscribe();
      flow.send({ type: 'leave' });
    };
  }, [clips, drill, userId]);

  const starting = live?.stage.step === 'countdown';
  useEffect(() => {
    if (starting) hideToast();
  }, [starting]);

  return live;
}
