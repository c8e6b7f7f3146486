import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';

/** Everything that could take a frame outside this view is off: AirPlay, Live Text, pop-out and full screen. */
export function ClipPlayer({ uri }: { uri: string }): ReactElement {
  const player = useVideoPlayer({ uri, useCaching: false }, (created) => {
    created.allowsExternalPlayback = false;
    created.muted = true;
  });
  const view = useRef<VideoView>(null);
  useEffect(() => {
    // A browser's own controls would offer Download and Cast.
    if (Platform.OS === 'web')
      view.current?.nativeRef.current.setAttribute(
        'controlslist',
        'nodownload nofullscreen noremoteplayback',
      );
    player.play();
  }, [player]);
  return (
    <VideoView
      ref={view}
      player={player}
      style={{ width: '100%', height: '100%' }}
      playsInline
      allowsVideoFrameAnalysis={false}
      allowsPictureInPicture={false}
      fullscreenOptions={{ enable: false }}
    />
  );
}
