import { CameraView } from 'expo-camera';
import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { VIDEO_BITS_PER_SEC } from '@/lib/recordingAllowance';
import type { CameraPreviewProps } from './camera';
import { useStartDeadline } from './useStartDeadline';

/**
 * False for one frame after mounting, and after each turn of the screen. The camera binds to the screen's
 * orientation when it starts, so a turn needs a new one. Android may start that before it removes the old
 * one, whose clean-up closes every camera.
 */
function useLastCameraGone(landscape: boolean): boolean {
  const [clearFor, setClearFor] = useState<boolean>();
  useEffect(() => {
    const frame = requestAnimationFrame(() => setClearFor(landscape));
    return () => cancelAnimationFrame(frame);
  }, [landscape]);
  return clearFor === landscape;
}

export function CameraPreview(props: CameraPreviewProps): ReactElement | null {
  const { width, height } = useWindowDimensions();
  const landscape = width > height;
  return useLastCameraGone(landscape) ? <LiveCamera {...props} aspect={landscape ? 16 / 9 : 9 / 16} /> : null;
}

function LiveCamera({
  ref,
  facing,
  aspect,
  onReady,
  onError,
}: CameraPreviewProps & { aspect: number }): ReactElement {
  const view = useRef<CameraView>(null);
  const [started, setStarted] = useState(false);
  useStartDeadline(!started, onError);

  useImperativeHandle(
    ref,
    () => ({
      async record({ maxSec, maxBytes }) {
        // iOS ignores the bit rate unless a codec is named.
        const video = await view.current?.recordAsync({
          maxDuration: maxSec,
          maxFileSize: maxBytes,
          codec: 'avc1',
        });
        if (!video) throw new Error('The camera returned no recording');
        return video;
      },
      stop: () => view.current?.stopRecording(),
    }),
    [],
  );

  return (
    <CameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      // iOS applies one render's props in any order, and opens the microphone if video comes before `mute`.
      // Android needs no wait, and a change of mode would restart its camera.
      mode={started || Platform.OS === 'android' ? 'video' : 'picture'}
      mute
      facing={facing}
      // The front preview is a mirror image, so the recording must be one too.
      mirror={facing === 'front'}
      // Otherwise iOS asks the system which way is up, and Portrait Orientation Lock always says upright.
      responsiveOrientationWhenOrientationLocked
      ratio="16:9"
      videoQuality="720p"
      videoBitrate={VIDEO_BITS_PER_SEC}
      // Stabilisation crops the recording but not the preview, which would shift the marks.
      videoStabilizationMode="off"
      onCameraReady={() => {
        setStarted(true);
        onReady(aspect);
      }}
      onMountError={onError}
    />
  );
}
