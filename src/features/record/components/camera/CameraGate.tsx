import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/common/EmptyState';
import { CameraDenied } from './CameraAccessNotice';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import { Screen } from '@/components/common/Screen';
import { Button } from '@/components/ui/button';
import { askForCameraAccess, readCameraAccess } from '@/services/camera/access';
import { formatBytes } from '@/lib/formatBytes';
import { MIN_FREE_BYTES } from '@/lib/recordingAllowance';
import { CameraScreen, type CameraScreenProps } from './CameraScreen';

function Obstacle({ children, onBack }: { children: ReactNode; onBack: () => void }): ReactElement {
  return (
    <Screen frame="bare" footer={<Button label="Back to setup" variant="outline" onPress={onBack} />}>
      <View className="grow justify-center">{children}</View>
    </Screen>
  );
}

/** Shows the camera, or what stands in its way. */
export function CameraGate(props: CameraScreenProps): ReactElement {
  const { setup, stage, send } = props.flow;
  const [access, setAccess] = useCameraAccess();

  useEffect(() => {
    // Android can ask again after a refusal. Where a system will not, this answers at once.
    void readCameraAccess()
      .then((known) => (known === 'granted' ? known : askForCameraAccess()))
      .then(setAccess);
  }, [setAccess]);

  if (access === 'denied') {
    return (
      <Obstacle onBack={props.onBack}>
        <CameraDenied />
      </Obstacle>
    );
  }
  if (setup.allowance === null) {
    return (
      <Obstacle onBack={props.onBack}>
        <EmptyState
          title="Not enough free space"
          help={`Recording needs ${formatBytes(MIN_FREE_BYTES)} free. Delete kept clips in Settings, or free some space on this phone.`}
        />
      </Obstacle>
    );
  }
  if (stage.step === 'framing' && stage.interruption === 'cameraError') {
    return (
      <Obstacle onBack={props.onBack}>
        <EmptyState
          title="The camera stopped"
          help="Nothing was measured. A call, or another app that uses the camera, can cause this."
        >
          <Button label="Try again" onPress={() => send({ type: 'retake' })} />
        </EmptyState>
      </Obstacle>
    );
  }
  return access === 'granted' ? <CameraScreen {...props} /> : <View className="flex-1 bg-black" />;
}
