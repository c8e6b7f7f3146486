import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import GO from '@/assets/beep-go.wav';
import REFUSAL from '@/assets/beep-refusal.wav';
import RESULT from '@/assets/beep-result.wav';
import TICK from '@/assets/beep-tick.wav';
import type { Sound } from './camera';

// Made with: ffmpeg -f lavfi -i "aevalsrc=0.9*sin(2*PI*HZ*t):d=SECONDS:s=11025", from the notes in beep.web.ts.
const SOUNDS = { tick: TICK, go: GO, result: RESULT, refusal: REFUSAL };
const players: Partial<Record<Sound, AudioPlayer>> = {};

/** Sounds even with the ringer off, over the athlete's music: they are too far away to read the screen. */
export async function beep(sound: Sound): Promise<void> {
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  // Ending the audio session after each beep could interrupt the camera on iOS.
  const player = (players[sound] ??= createAudioPlayer(SOUNDS[sound], { keepAudioSessionActive: true }));
  await player.seekTo(0);
  player.play();
}
