import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import type { CameraPreviewProps } from './camera';
import { streamCamera } from './streamCamera.web';
import { useStartDeadline } from './useStartDeadline';

// A browser must not crop or rescale to meet these: it gives the camera's nearest own format.
const FORMAT = { width: 1280, height: 720, frameRate: 30, resizeMode: { exact: 'none' } };

/** expo-camera cannot record in a browser, so this drives the camera directly. */
export function CameraPreview({ ref, facing, onReady, onError }: CameraPreviewProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const [stream, setStream] = useState(() => new MediaStream());
  const [showing, setShowing] = useState<MediaProvider | null>();
  const fail = useEffectEvent(onError);
  // Until a stream opens, the browser may be asking for permission.
  useStartDeadline(stream.active && showing !== stream, onError);

  useImperativeHandle(ref, () => streamCamera(stream), [stream]);

  useEffect(() => {
    let mounted = true;
    const facingMode = facing === 'front' ? 'user' : 'environment';
    const opening = navigator.mediaDevices.getUserMedia({ audio: false, video: { ...FORMAT, facingMode } });
    opening.then(
      (opened) => {
        if (!mounted || !video.current) return;
        video.current.srcObject = opened;
        opened.getVideoTracks()[0].onended = () => fail();
        setStream(opened);
      },
      () => mounted && fail(),
    );
    return () => {
      mounted = false;
      opening.then(
        (opened) => opened.getTracks().forEach((track) => track.stop()),
        () => undefined,
      );
    };
  }, [facing]);

  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      disablePictureInPicture
      disableRemotePlayback
      onResize={({ currentTarget: { videoWidth, videoHeight, srcObject } }) => {
        if (videoHeight === 0) return;
        setShowing(srcObject);
        onReady(videoWidth / videoHeight);
      }}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}
