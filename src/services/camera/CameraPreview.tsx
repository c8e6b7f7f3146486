import { CameraView } from 'expo-camera';
import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { VIDEO_BITS_PER_SEC } from '@/lib/recordingAllowance';
import type { CameraPreviewProps } from './camera';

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

export function CameraPreview({ ref, facing, onReady, onError }: CameraPreviewProps): ReactElement | null {
  const view = useRef<CameraView>(null);
  const { width, height } = useWindowDimensions();
  const landscape = width > height;
  const mayStart = useLastCameraGone(landscape);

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

  if (!mayStart) return null;
  return (
    <CameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      mode="video"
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
      onCameraReady={() => onReady(landscape ? 16 / 9 : 9 / 16)}
      onMountError={onError}
    />
  );
}
