import { create, isAxiosError, type AxiosRequestConfig } from 'axios';
import { AUTHORIZE_PATH } from '@/lib/signIn';
import {
  profileSchema,
  refusalSchema,
  ServerRefusal,
  sessionReplySchema,
  type SessionRequest,
} from '@/lib/accountSchemas';
import type { AccountServer } from './types';

const TIMEOUT_MS = 15_000;

/** Shows the sign-in page, and resolves with what it granted, or with null on cancel. */
export type Authorize = (authorizationEndpoint: string) => Promise<SessionRequest | null>;

function bearer(token: string): Pick<AxiosRequestConfig, 'headers'> {
  return { headers: { Authorization: `Bearer ${token}` } };
}

function nameRefusal(error: unknown): never {
  const { data } = refusalSchema.safeParse(isAxiosError(error) && error.response?.data);
  throw data ? new ServerRefusal(data.code, data.message) : error;
}

export function backendAt(apiUrl: string, authorize: Authorize): AccountServer {
  const http = create({ baseURL: apiUrl, timeout: TIMEOUT_MS });
  http.interceptors.response.use(undefined, nameRefusal);

  return {
    async signIn() {
      // The browser has no timeout, and closing its error page would read as a cancel.
      await http.get('/health');
      const grant = await authorize(http.getUri({ url: AUTHORIZE_PATH }));
      return grant && sessionReplySchema.parse((await http.post('/auth/session', grant)).data);
    },
    async createUser(token, user) {
      return profileSchema.parse((await http.post('/users', user, bearer(token))).data);
    },
    async recordConsent(token, consent) {
      return profileSchema.parse((await http.post('/consents', consent, bearer(token))).data);
    },
    async deleteAccount(token, subject) {
      // A Wi-Fi login page answers 200 to anything, which must not pass for a deletion.
      await http.delete('/me', { ...bearer(token), params: { subject }, validateStatus: (s) => s === 204 });
    },
  };
}
