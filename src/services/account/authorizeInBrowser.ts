import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { OAUTH_CLIENT_ID, OAUTH_SCOPE, PHONE_RETURN_URL, RETURN_PATH } from '@/lib/signIn';
import type { SessionRequest } from '@/lib/accountSchemas';
import { SignInFailed } from './types';

export async function authorizeInBrowser(authorizationEndpoint: string): Promise<SessionRequest | null> {
  const redirectUri = makeRedirectUri({ native: PHONE_RETURN_URL, path: RETURN_PATH });
  const request = new AuthRequest({ clientId: OAUTH_CLIENT_ID, scopes: [OAUTH_SCOPE], redirectUri });
  // The page sets no cookies, so a private session loses nothing and spares iOS's permission prompt.
  const result = await request.promptAsync({ authorizationEndpoint }, { preferEphemeralSession: true });

  if (result.type === 'cancel' || result.type === 'dismiss') return null;
  if (result.type !== 'success' || !request.codeVerifier)
    throw new SignInFailed(`Sign-in ended as ${result.type}`);
  return { code: result.params.code, codeVerifier: request.codeVerifier, redirectUri };
}
