// expo-video, for `jest.mock`. Like a phone's, the player is ready before anything listens to it.
import { useState } from 'react';

export const VideoView = 'VideoView';

export function useVideoPlayer(source, setUp) {
  return useState(() => {
    const player = {
      source,
      status: 'readyToPlay',
      duration: 10,
      currentTime: 0,
      allowsExternalPlayback: true,
      play: jest.fn(),
      pause: jest.fn(),
      addListener: () => ({ remove() {} }),
    };
    setUp(player);
    return player;
  })[0];
}
