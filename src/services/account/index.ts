import Constants from 'expo-constants';
import { authorizeInBrowser } from './authorizeInBrowser';
import { backendAt } from './backend';
import type { AccountServer } from './types';

export const accountServer: AccountServer = backendAt(
  Constants.expoConfig?.extra?.apiUrl,
  authorizeInBrowser,
);
