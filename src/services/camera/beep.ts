import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import GO from '@/assets/beep-go.wav';
import TICK from '@/assets/beep-tick.wav';

// Made with: ffmpeg -f lavfi -i "aevalsrc=0.9*sin(2*PI*HZ*t):d=SECONDS:s=11025" (880 for 0.12, 1320 for 0.5).
const SOUNDS = { tick: TICK, go: GO };
const players: { [Sound in keyof typeof SOUNDS]?: AudioPlayer } = {};

/** Sounds even with the ringer off, over the athlete's music: they are too far away to read the screen. */
export async function beep(sound: 'tick' | 'go'): Promise<void> {
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  // Ending the audio session after each beep could interrupt the camera on iOS.
  const player = (players[sound] ??= createAudioPlayer(SOUNDS[sound], { keepAudioSessionActive: true }));
  await player.seekTo(0);
  player.play();
}
