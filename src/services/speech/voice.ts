import { getAvailableVoicesAsync, speak, stop, type SpeechOptions, type Voice } from 'expo-speech';
import { Platform } from 'react-native';
import { beep } from '../camera/beep';

export type OfflineVoice = Pick<SpeechOptions, 'voice' | 'language'>;

export interface Announcement {
  words: string;
  /** Played when there is no voice to say the words. */
  sound: 'result' | 'refusal';
}

/** The app's words are English. */
const LANGUAGE = 'en-US';

/**
 * A network voice would send the result to its maker. A browser says which voices are its own. expo-speech
 * drops Android's flag for it, so there only a voice that Google's engine names as local is trusted.
 */
function isOffline(voice: Voice): boolean {
  return 'localService' in voice ? voice.localService === true : voice.identifier.endsWith('-local');
}

/** Never settles in a browser that has no voices, so ask early and do not wait for it. */
export async function findOfflineVoice(): Promise<OfflineVoice | undefined> {
  // Every iOS voice runs on the phone, and the list holds joke voices too, so the system picks.
  if (Platform.OS === 'ios') return { language: LANGUAGE };
  const voices = await getAvailableVoicesAsync().catch(() => []);
  const usable = voices.filter((voice) => isOffline(voice) && /^en\b/.test(voice.language));
  const chosen = usable.find(({ language }) => language === LANGUAGE) ?? usable[0];
  return chosen && { voice: chosen.identifier };
}

/** Returns a function that cuts it short. */
export function announceAloud({ words, sound }: Announcement, voice?: OfflineVoice): () => void {
  let hushed = false;
  // A browser reports speech that was stopped as an error.
  const playSound = (): void => void (hushed || beep(sound));
  if (voice) speak(words, { ...voice, onError: playSound });
  else playSound();
  return () => {
    hushed = true;
    if (voice) void stop();
  };
}
