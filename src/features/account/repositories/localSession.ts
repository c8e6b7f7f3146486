import AsyncStorage from '@react-native-async-storage/async-storage';
import { userKey } from '@/lib/userKey';

const KEY = 'session';

/** Who is signed in and how far they got. Each step is written before it starts, so a launch can resume it. */
export interface LocalSession {
  authSubject: string;
  step: 'birthdate' | 'consent' | 'ready' | 'deletingAccount' | 'wiping';
}

export async function readSession(): Promise<LocalSession | null> {
  return JSON.parse((await AsyncStorage.getItem(KEY)) ?? 'null');
}

export function writeSession(session: LocalSession): Promise<void> {
  return AsyncStorage.setItem(KEY, JSON.stringify(session));
}

export function clearSession(): Promise<void> {
  return AsyncStorage.removeItem(KEY);
}

export async function clearUserSettings(userId: string): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(userKey(userId, '')));
  await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
}
