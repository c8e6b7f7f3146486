const TONES = { tick: { hertz: 880, seconds: 0.12 }, go: { hertz: 1320, seconds: 0.5 } };

let audio: AudioContext | undefined;

/** Synthesised, so that it needs no download. */
export async function beep(sound: 'tick' | 'go'): Promise<void> {
  audio ??= new AudioContext();
  const { hertz, seconds } = TONES[sound];
  const tone = new OscillatorNode(audio, { frequency: hertz });
  tone.connect(audio.destination);
  tone.start();
  tone.stop(audio.currentTime + seconds);
}
