import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { reviewMarks } from '../rules/markDraft';
import { MarkPlacement } from './marks/MarkPlacement';
import { CameraButton } from './CameraButtons';
import { Countdown } from './Countdown';
import { ShutterControls } from './ShutterControls';
import { Viewfinder } from './Viewfinder';
import { Text } from '@/components/ui/text';
import { DRILLS } from '@/lib/drills';
import { cn } from '@/lib/cn';
import { beep } from '@/services/camera/beep';
import { CameraPreview } from '@/services/camera/CameraPreview';
import { lockOrientation } from '@/services/camera/orientation';
import { cameraMessage } from '../rules/cameraMessage';
import type { Framing } from '../hooks/useFraming';
import type { LiveFlow } from '../hooks/useRecordFlow';

export interface CameraScreenProps {
  flow: LiveFlow;
  framing: Framing;
  onBack: () => void;
}

/** Locks the screen while mounted. False until the lock has been applied, since the camera must start after it. */
function useOrientationLock(orientation: 'landscape' | 'portrait'): boolean {
  const [applied, setApplied] = useState(false);
  useEffect(() => {
    void lockOrientation(orientation).finally(() => setApplied(true));
    return () => void lockOrientation('portrait');
  }, [orientation]);
  return applied;
}

export function CameraScreen({ flow, framing, onBack }: CameraScreenProps): ReactElement {
  const { setup, stage, send, cameraRef } = flow;
  const { facing, aspect, draft } = framing;
  const drill = DRILLS[setup.drill];
  const { width, height } = useWindowDimensions();
  const wide = width > height;
  const locked = useOrientationLock(drill.marks === 'none' ? 'portrait' : 'landscape');
  const [startedFacing, setStartedFacing] = useState<Framing['facing']>();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  // The long beep marks both ends of the recording, for an athlete who is far from the phone.
  const rolling = stage.step === 'recording' && !stage.stop;
  useEffect(() => {
    if (!rolling) return;
    void beep('go');
    return () => void beep('go');
  }, [rolling]);

  const idle = stage.step === 'framing';
  const started = startedFacing === facing && aspect !== undefined;
  const mustTurn = started && drill.marks === 'markers' && aspect < 1;
  const { marks } = reviewMarks(setup.drill, draft);
  const ready = started && marks && !mustTurn && setup.allowance;
  const message = cameraMessage(flow, mustTurn);

  return (
    <SafeAreaView className={cn('flex-1 bg-black', wide && 'flex-row')}>
      <StatusBar style="light" hidden={wide} />
      <View className={cn('items-center justify-between gap-2 p-2', !wide && 'flex-row')}>
        <CameraButton label="Close camera" icon={X} onPress={onBack} />
        {!wide && (
          <Text variant="strong" className="shrink text-white">
            {drill.name}
          </Text>
        )}
        <CameraButton
          label="Switch camera"
          icon={SwitchCamera}
          disabled={!idle}
          onPress={framing.switchCamera}
        />
      </View>
      <View className="flex-1">
        {message && (
          <Text variant="label" role="alert" className="px-5 py-2 text-center text-white">
            {message}
          </Text>
        )}
        <Viewfinder
          aspect={aspect ?? (wide ? 16 / 9 : 9 / 16)}
          recording={rolling}
          overlay={(size) =>
            started &&
            !mustTurn && (
              <MarkPlacement
                size={size}
                drill={setup.drill}
                draft={draft}
                onChange={idle ? framing.setDraft : undefined}
              />
            )
          }
        >
          {locked && (
            <CameraPreview
              key={facing}
              ref={cameraRef}
              facing={facing}
              onReady={(shape) => {
                framing.setAspect(shape);
                setStartedFacing(facing);
              }}
              onError={() => send({ type: 'interrupted', by: 'cameraError' })}
            />
          )}
        </Viewfinder>
        {stage.step === 'countdown' && <Countdown secondsLeft={stage.secondsLeft} />}
      </View>
      <ShutterControls
        state={flow}
        wide={wide}
        send={send}
        onRecord={ready ? () => send({ type: 'record', marks, previewAspect: aspect }) : undefined}
      />
    </SafeAreaView>
  );
}
