import AsyncStorage from '@react-native-async-storage/async-storage';
import { userKey } from '@/lib/userKey';

/** What this phone knows of an account beside its user record. The first release noted neither. */
export interface AccountNotes {
  email?: string;
  /** The account was finished before this phone first saw it. */
  signedUpElsewhere?: boolean;
}

const keyOf = (userId: string): string => userKey(userId, 'account');

export async function readNotes(userId: string): Promise<AccountNotes> {
  return JSON.parse((await AsyncStorage.getItem(keyOf(userId))) ?? '{}');
}

export async function addNotes(userId: string, notes: AccountNotes): Promise<void> {
  await AsyncStorage.setItem(keyOf(userId), JSON.stringify({ ...(await readNotes(userId)), ...notes }));
}
