import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactElement } from 'react';

/** Everything that could take a frame outside this view is off: AirPlay, Live Text, pop-out and full screen. */
export function ClipPlayer({ uri }: { uri: string }): ReactElement {
  const player = useVideoPlayer({ uri, useCaching: false }, (created) => {
    created.allowsExternalPlayback = false;
    created.muted = true;
  });
  // On web, a player can start only once its view has mounted.
  useEffect(() => player.play(), [player]);
  return (
    <VideoView
      player={player}
      style={{ width: '100%', height: '100%' }}
      playsInline
      allowsVideoFrameAnalysis={false}
      allowsPictureInPicture={false}
      fullscreenOptions={{ enable: false }}
    />
  );
}
