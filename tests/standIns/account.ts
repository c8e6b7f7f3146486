import { authorizeInBrowser } from '@/services/account/authorizeInBrowser';
import { backendAt } from '@/services/account/backend';
import type { AccountServer } from '@/services/account/types';
import { fixedSubjectServer } from './fixedSubject';

// A test that names a backend gets the real sign-in. The others get a fixed subject.
const backendUrl = localStorage.getItem('standIn.backendUrl');

export const accountServer: AccountServer = backendUrl
  ? backendAt(backendUrl, authorizeInBrowser)
  : fixedSubjectServer(() => localStorage.getItem('standIn.subject') ?? 'athlete', localStorage);
