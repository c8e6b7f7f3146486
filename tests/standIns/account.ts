import { authorizeInBrowser } from '@/services/account/authorizeInBrowser';
import { backendAt } from '@/services/account/backend';
import type { AccountServer } from '@/services/account/types';
import { fixedSubjectServer } from './fixedSubject';
import { standInSetting } from './settings';

// A test that names a backend before the app loads gets the real sign-in. The others get a fixed subject.
const backendUrl = standInSetting<string>('backendUrl');

export const accountServer: AccountServer = backendUrl
  ? backendAt(backendUrl, authorizeInBrowser)
  : fixedSubjectServer(() => standInSetting('subject') ?? 'athlete', localStorage);
