import type { Sound } from './camera';

/** Each sound's notes, in order. */
const NOTES: Record<Sound, [hertz: number, seconds: number][]> = {
  tick: [[880, 0.12]],
  go: [[1320, 0.5]],
  result: [
    [880, 0.15],
    [1100, 0.15],
    [1320, 0.3],
  ],
  refusal: [
    [660, 0.3],
    [440, 0.5],
  ],
};

let audio: AudioContext | undefined;

/** Synthesised, so that it needs no download. */
export async function beep(sound: Sound): Promise<void> {
  audio ??= new AudioContext();
  let atSec = audio.currentTime;
  for (const [frequency, seconds] of NOTES[sound]) {
    const tone = new OscillatorNode(audio, { frequency });
    tone.connect(audio.destination);
    tone.start(atSec);
    atSec += seconds;
    tone.stop(atSec);
  }
}
