import { create, isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { z } from 'zod';
import { AUTHORIZE_PATH } from '@/lib/signIn';
import {
  profileSchema,
  refusalSchema,
  ServerRefusal,
  sessionReplySchema,
  type SessionRequest,
} from '@/lib/accountSchemas';
import { NoAnswer, ServerFault, type AccountServer } from './types';

const TIMEOUT_MS = 15_000;

/** Shows the sign-in page, and resolves with what it granted, or with null on cancel. */
export type Authorize = (authorizationEndpoint: string) => Promise<SessionRequest | null>;

function bearer(token: string): Pick<AxiosRequestConfig, 'headers'> {
  return { headers: { Authorization: `Bearer ${token}` } };
}

function nameFailure(cause: Error): never {
  const response = isAxiosError(cause) ? cause.response : undefined;
  const { data: refusal } = refusalSchema.safeParse(response?.data);
  if (refusal) throw new ServerRefusal(refusal.code, refusal.message);
  throw new (response && response.status >= 500 ? ServerFault : NoAnswer)(cause.message, { cause });
}

// A Wi-Fi login page answers 200 to anything, which must pass for neither a reply nor a deletion.

function read<Reply>(schema: z.ZodType<Reply>, response: AxiosResponse): Reply {
  const { data, error } = schema.safeParse(response.data);
  if (error) throw new NoAnswer('That was not the server’s reply', { cause: error });
  return data;
}

const isDeletion = (status: number): boolean => status === 204;

export function backendAt(apiUrl: string, authorize: Authorize): AccountServer {
  const http = create({ baseURL: apiUrl, timeout: TIMEOUT_MS });
  http.interceptors.response.use(undefined, nameFailure);
  const remove = async (path: string, token: string, subject: string): Promise<void> => {
    await http.delete(path, { ...bearer(token), params: { subject }, validateStatus: isDeletion });
  };

  return {
    async signIn() {
      // The browser has no timeout, and closing its error page would read as a cancel.
      await http.get('/health');
      const grant = await authorize(http.getUri({ url: AUTHORIZE_PATH }));
      return grant && read(sessionReplySchema, await http.post('/auth/session', grant));
    },
    createUser: async (token, user) => read(profileSchema, await http.post('/users', user, bearer(token))),
    recordConsent: async (token, consent) =>
      read(profileSchema, await http.post('/consents', consent, bearer(token))),
    readProfile: async (token, subject) =>
      read(profileSchema, await http.get('/me', { ...bearer(token), params: { subject } })),
    dropSignUp: (token, subject) => remove('/me/sign-up', token, subject),
    deleteAccount: (token, subject) => remove('/me', token, subject),
  };
}
