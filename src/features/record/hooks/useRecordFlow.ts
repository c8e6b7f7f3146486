import { randomUUID } from 'expo-crypto';
import { createRef, useEffect, useState, type RefObject } from 'react';
import { AppState } from 'react-native';
import type { DrillCode } from '@/lib/drills';
import { useUser } from '@/features/account/hooks/AccountContext';
import { useClips } from '@/features/clips/hooks/ClipsContext';
import { hideToast, showToast } from '@/lib/react/toast';
import { openAnalyser } from '@/services/analyser/analyse';
import type { Camera } from '@/services/camera/camera';
import { holdsClip } from '../flow/machine';
import { RecordFlow, type Ending } from '../flow/recordFlow';
import type { RecordAction, RecordState } from '../flow/state';
import { systemClock } from '../flow/systemClock';
import { endingMessage } from '../rules/endingMessage';

export interface LiveFlow extends RecordState {
  send: (action: RecordAction) => void;
  /** For the preview, which is mounted only while the camera is on screen. */
  cameraRef: RefObject<Camera | null>;
  /** How the attempt before this one ended. The camera shows it beside the picture, which a toast would cover. */
  lastEnding?: Ending;
}

function toastEnding(ending: Ending): void {
  const message = endingMessage(ending);
  if (message) showToast(message, ending.saved === 'clipNotKept' ? 'error' : 'info');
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
    let lastEnding: Ending | undefined;
    const flow: RecordFlow = new RecordFlow(drill, {
      userId,
      clips,
      camera,
      openAnalyser,
      clock: systemClock,
      newId: randomUUID,
      onEnding: (ending) => {
        const { stage } = flow.state.getState();
        if (stage.step === 'closed') return toastEnding(ending);
        if (holdsClip(stage)) {
          // Over a later attempt, "Clip deleted" would read as news of the wrong clip. A loss is still told.
          if (ending.saved === 'clipNotKept') toastEnding(ending);
          return;
        }
        lastEnding = ending;
        publish();
      },
    });
    const publish = (): void => {
      const state = flow.state.getState();
      if (holdsClip(state.stage)) lastEnding = undefined;
      setLive({ ...state, send: flow.send, cameraRef, lastEnding });
    };
    const unsubscribe = flow.state.subscribe(publish);
    const appState = AppState.addEventListener('change', (status) => {
      if (status === 'background') flow.send({ type: 'interrupted', by: 'backgrounded' });
    });
    // One left by the screen before would lie over the picture.
    hideToast();
    publish();
    return () => {
      appState.remove();
      unsubscribe();
      flow.send({ type: 'leave' });
    };
  }, [clips, drill, userId]);

  return live;
}
