import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { VIDEO_BITS_PER_SEC } from '@/utils/recordingAllowance';
import type { CameraPreviewProps } from './camera';

export function CameraPreview({ ref, facing, onReady, onError }: CameraPreviewProps): ReactElement {
  const view = useRef<CameraView>(null);
  const { width, height } = useWindowDimensions();
  const landscape = width > height;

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
      // The camera binds to the screen's orientation when it starts.
      key={String(landscape)}
      ref={view}
      style={StyleSheet.absoluteFill}
      mode="video"
      mute
      facing={facing}
      // The front preview is a mirror image, so the recording must be one too.
      mirror={facing === 'front'}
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
