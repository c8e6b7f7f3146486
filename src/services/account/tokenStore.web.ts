import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TokenStore } from './types';

const KEY = 'sessionToken';

/** A browser has no keychain. */
export const tokenStore: TokenStore = {
  read: () => AsyncStorage.getItem(KEY),
  write: (token) => AsyncStorage.setItem(KEY, token),
  clear: () => AsyncStorage.removeItem(KEY),
};
