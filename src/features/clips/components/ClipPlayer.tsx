import { VideoView } from 'expo-video';
import { useEffect, useRef, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Text } from '@/components/ui/text';
import type { Replay } from '../hooks/useReplay';
import { Still } from './Still';

interface ClipPlayerProps {
  replay: Replay;
  /** Stands in until the player has a picture, and if it never gets one. */
  stillUri?: string;
}

/**
 * Fills a `PrivatePicture`. Everything that could take a frame outside this view is off: AirPlay, Live Text,
 * pop-out and full screen.
 */
export function ClipPlayer({ replay: { player, status }, stillUri }: ClipPlayerProps): ReactElement {
  const view = useRef<VideoView>(null);
  useEffect(() => {
    // A browser would offer Download and Cast.
    if (Platform.OS === 'web')
      view.current?.nativeRef.current.setAttribute(
        'controlslist',
        'nodownload nofullscreen noremoteplayback',
      );
  }, [player]);
  return (
    // With no pointer events, a browser's menu cannot offer to save the video or a frame.
    <View
      accessible
      role="img"
      aria-label="The clip"
      aria-busy={status === 'opening'}
      pointerEvents="none"
      className="absolute inset-0"
    >
      <VideoView
        ref={view}
        player={player}
        style={{ width: '100%', height: '100%' }}
        contentFit="contain"
        nativeControls={false}
        // Android's other surface is not clipped, scaled or covered like an ordinary view.
        surfaceType="textureView"
        playsInline
        allowsVideoFrameAnalysis={false}
        allowsPictureInPicture={false}
        fullscreenOptions={{ enable: false }}
      />
      {status !== 'open' && <Still uri={stillUri} />}
      {status === 'failed' && (
        <Text variant="label" className="absolute inset-x-0 bottom-0 bg-black/80 p-2 text-center">
          The clip cannot be played.
        </Text>
      )}
    </View>
  );
}
