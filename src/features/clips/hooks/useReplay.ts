import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { frameNear, seekTimeFor, USUAL_FRAME_SEC } from '../rules/frameSteps';
import type { Stretch } from '../rules/moments';

export interface ReplayPlan {
  uri: string;
  frameSec?: number;
  /** Where it opens, paused. */
  openAtSec: number;
  /** Instead of that, plays this over and over until the athlete takes the controls. */
  repeat?: Stretch;
}

export interface Replay {
  player: VideoPlayer;
  status: 'opening' | 'open' | 'failed';
  playing: boolean;
  atSec: number;
  frameSec: number;
  /** Infinity until it is known. A browser's WebM recording does not state it. */
  durationSec: number;
  /** Pauses on the frame nearest to a time, or on the one that is `steps` on from it. */
  show(atSec: number, steps?: number): void;
  playOrPause(): void;
}

const TICK_SEC = 0.1;
/** A seek can land this far before its target, and must not be repeated for that. */
const SEEK_SLACK_SEC = 0.5;

function configure(player: VideoPlayer, repeats: boolean): void {
  // A repeat has no end, so it would keep the screen on for ever.
  player.keepScreenOnWhilePlaying = !repeats;
  player.allowsExternalPlayback = false;
  player.muted = true;
  player.audioMixingMode = 'mixWithOthers';
}

/** expo-video is driven by assignment. Its seeks are exact unless a tolerance is set. */
function drive(player: VideoPlayer, changes: Partial<Pick<VideoPlayer, 'currentTime' | 'loop'>>): void {
  Object.assign(player, changes);
}

/** Plays one clip, frame by frame if need be. For another clip, mount another component. */
export function useReplay({ uri, frameSec = USUAL_FRAME_SEC, openAtSec, repeat }: ReplayPlan): Replay {
  const player = useVideoPlayer({ uri, useCaching: false }, (made) => configure(made, repeat !== undefined));
  const [status, setStatus] = useState<Replay['status']>('opening');
  const [playing, setPlaying] = useState(false);
  const [repeating, setRepeating] = useState<Stretch>();
  const [atSec, setAtSec] = useState(openAtSec);
  const [durationSec, setDurationSec] = useState(Infinity);

  const seek = useCallback(
    (toSec: number, steps?: number): void => {
      const frameAtSec = frameNear(toSec, { frameSec, durationSec: player.duration || Infinity }, steps);
      drive(player, { currentTime: seekTimeFor(frameAtSec, frameSec) });
      setAtSec(frameAtSec);
    },
    [player, frameSec],
  );
  const play = (): void => {
    player.play();
    setPlaying(true);
  };
  const show = useCallback(
    (toSec: number, steps?: number): void => {
      player.pause();
      drive(player, { loop: false });
      setPlaying(false);
      setRepeating(undefined);
      seek(toSec, steps);
    },
    [player, seek],
  );

  const hear = (playerStatus: VideoPlayer['status']): void => {
    if (playerStatus === 'error') setStatus('failed');
    if (playerStatus !== 'readyToPlay') return;
    setDurationSec(player.duration || Infinity);
    if (status !== 'opening') return;
    setStatus('open');
    if (!repeat) return seek(openAtSec);
    const fromSec = repeat.fromSec < player.duration ? repeat.fromSec : 0;
    setRepeating({ ...repeat, fromSec });
    drive(player, { loop: true });
    play();
    seek(fromSec);
  };
  useEventListener(player, 'statusChange', (change) => hear(change.status));
  // A phone's player starts loading as it is made, and can be ready before anything listens.
  const catchUp = useEffectEvent(() => hear(player.status));
  useEffect(() => {
    const frame = requestAnimationFrame(() => catchUp());
    return () => cancelAnimationFrame(frame);
  }, []);

  useEventListener(player, 'playingChange', ({ isPlaying }) => {
    // Android also reports a pause while it seeks.
    if (isPlaying || player.status !== 'loading') setPlaying(isPlaying);
  });

  const follow = useEffectEvent(() => {
    const nowSec = player.currentTime;
    const strayed = repeating && (nowSec > repeating.toSec || nowSec < repeating.fromSec - SEEK_SLACK_SEC);
    if (strayed) seek(repeating.fromSec);
    else setAtSec(nowSec);
  });
  useEffect(() => {
    if (!playing) return;
    // The library's own time updates never stop on web, and hold on to the player after its screen has gone.
    const timer = setInterval(() => follow(), TICK_SEC * 1000);
    return () => clearInterval(timer);
  }, [playing]);

  const playOrPause = (): void => {
    if (playing) return show(player.currentTime - frameSec / 2);
    if (atSec > durationSec - 2 * TICK_SEC) seek(0);
    play();
  };

  return { player, status, playing, atSec, frameSec, durationSec, show, playOrPause };
}
