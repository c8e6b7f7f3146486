import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { LIMITED_GROWTH, Text } from '@/components/ui/text';
import { FittedPicture } from '@/features/clips/components/FittedPicture';
import { cn } from '@/lib/cn';
import { DRILLS } from '@/lib/drills';
import { useIsWide } from '@/lib/react/useIsWide';
import { beep } from '@/services/camera/beep';
import { CameraPreview } from '@/services/camera/CameraPreview';
import type { Filming } from '../../hooks/useFilmingChoices';
import type { Framing } from '../../hooks/useFraming';
import { useMarkEditor } from '../../hooks/useMarkEditor';
import type { LiveFlow } from '../../hooks/useRecordFlow';
import { cameraMessages } from '../../rules/cameraMessage';
import { reviewMarks } from '../../rules/markDraft';
import { MarkControls } from '../marks/MarkControls';
import { MarkedPicture } from '../marks/MarkedPicture';
import { BodyGuides } from './BodyGuides';
import { CameraButton } from './CameraButtons';
import { Countdown } from './Countdown';
import { ShutterControls } from './ShutterControls';

export interface CameraScreenProps {
  flow: LiveFlow;
  framing: Framing;
  filming: Filming;
  /** The camera waits until the screen is held the way that the drill is filmed. */
  oriented: boolean;
  onBack: () => void;
}

const TURN = 'Turn the phone sideways for this drill.';

/** The long beep marks both ends of the recording, for an athlete who is far from the phone. */
function useBeepAtBothEnds(rolling: boolean): void {
  useEffect(() => {
    if (!rolling) return;
    void beep('go');
    return () => void beep('go');
  }, [rolling]);
}

export function CameraScreen({ flow, framing, filming, oriented, onBack }: CameraScreenProps): ReactElement {
  const { setup, stage, send, cameraRef } = flow;
  const { facing, countdownSec } = filming;
  const drill = DRILLS[setup.drill];
  const wide = useIsWide();
  const aspect = framing.aspect ?? (wide ? 16 / 9 : 9 / 16);
  const [startedFacing, setStartedFacing] = useState<Filming['facing']>();

  const idle = stage.step === 'framing';
  const rolling = stage.step === 'recording' && !stage.stop;
  const started = startedFacing === facing;
  const mustTurn = started && drill.marks === 'markers' && aspect < 1;
  const editor = useMarkEditor(
    { drill: setup.drill, draft: framing.draft, aspect },
    idle ? framing.setDraft : undefined,
  );
  const { marks, prompt, wrong } = reviewMarks(setup.drill, framing.draft);
  const ready = started && marks && !mustTurn && setup.allowance;
  const record = ready
    ? () => send({ type: 'record', marks, previewAspect: aspect, countdownSec })
    : undefined;
  useBeepAtBothEnds(rolling);

  // If the picture has changed shape, its marks are gone, and the athlete must press Record.
  const goAgain = useEffectEvent(record ?? (() => send({ type: 'retake' })));
  const isDue = idle && stage.goingAgain && started;
  useEffect(() => {
    if (isDue) goAgain();
  }, [isDue]);

  const news = [
    ...cameraMessages(flow, flow.lastEnding),
    ...(idle && filming.problem ? [filming.problem] : []),
  ];
  const showsPrompt = idle && (!marks || news.length === 0);
  const shutter = (
    <ShutterControls state={flow} filming={filming} wide={wide} send={send} onRecord={record} />
  );

  return (
    <SafeAreaView className="flex-1 bg-black">
      <View className={cn('flex-1', wide && 'flex-row')}>
        <View className={cn('items-center justify-between gap-2 p-2', !wide && 'flex-row')}>
          <CameraButton label="Close camera" icon={X} onPress={onBack} />
          {!wide && (
            <Text variant="strong" className="shrink text-white" maxFontSizeMultiplier={LIMITED_GROWTH}>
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
          <FittedPicture aspect={aspect}>
            {(size) => (
              <>
                <MarkedPicture
                  editor={editor}
                  size={size}
                  ready={started && !mustTurn && drill.marks !== 'none'}
                >
                  {oriented && (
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
                </MarkedPicture>
                {started && drill.marks === 'none' && !rolling && <BodyGuides size={size} />}
                {/* It can be seen from the far end of a court. */}
                {rolling && <View className="absolute inset-0 border-8 border-recording" />}
              </>
            )}
          </FittedPicture>
          {stage.step === 'countdown' && <Countdown secondsLeft={stage.secondsLeft} />}
        </View>
        {wide && shutter}
      </View>
      <MarkControls
        editor={editor}
        lines={mustTurn ? [TURN] : showsPrompt ? [prompt] : news}
        wrong={wrong}
        wide={wide}
      />
      {!wide && shutter}
    </SafeAreaView>
  );
}
