// A Delete all that got no clear answer may have reached the server. It is noted here, apart from the session,
// so that it is still settled after a sign-out.
import AsyncStorage from '@react-native-async-storage/async-storage';

const PREFIX = 'unansweredDeletion.';

export interface UnansweredDeletion {
  authSubject: string;
  sentAtMs: number;
}

export function noteUnansweredDeletion(authSubject: string): Promise<void> {
  return AsyncStorage.setItem(PREFIX + authSubject, String(Date.now()));
}

export function forgetUnansweredDeletion(authSubject: string): Promise<void> {
  return AsyncStorage.removeItem(PREFIX + authSubject);
}

export async function listUnansweredDeletions(): Promise<UnansweredDeletion[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  return Promise.all(
    keys.map(async (key) => ({
      authSubject: key.slice(PREFIX.length),
      sentAtMs: Number(await AsyncStorage.getItem(key)),
    })),
  );
}
