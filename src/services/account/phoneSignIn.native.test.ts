// expo-auth-session and expo-secure-store run for real, down to the native modules.
import { createHash } from 'node:crypto';
import ExpoSecureStore from 'expo-secure-store/build/ExpoSecureStore';
import { openAuthSessionAsync } from 'expo-web-browser';
import { authorizeInBrowser } from './authorizeInBrowser';
import { tokenStore } from './tokenStore';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare' },
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomValues: (bytes) => jest.requireActual('node:crypto').randomFillSync(bytes),
  digestStringAsync: async (_algorithm, text) =>
    jest.requireActual('node:crypto').createHash('sha256').update(text).digest('base64'),
}));
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  setValueWithKeyAsync: jest.fn(),
  getValueWithKeyAsync: jest.fn(async () => 'stored'),
  deleteValueWithKeyAsync: jest.fn(),
}));

const ENDPOINT = 'https://backend.example/auth/oauth2/authorize';
const browser = jest.mocked(openAuthSessionAsync);
const stateOf = (url: string) => new URL(url).searchParams.get('state');

it('opens a private session with PKCE, and returns through the app’s scheme', async () => {
  browser.mockImplementation(async (url, returnUrl) => ({
    type: 'success',
    url: `${returnUrl}?code=granted&state=${stateOf(url)}`,
  }));
  const grant = await authorizeInBrowser(ENDPOINT);
  const [url, , options] = browser.mock.lastCall;

  expect(grant).toMatchObject({ code: 'granted', redirectUri: 'athletedrills://signed-in' });
  expect(options).toEqual({ preferEphemeralSession: true });
  expect(Object.fromEntries(new URL(url).searchParams)).toMatchObject({
    response_type: 'code',
    redirect_uri: grant.redirectUri,
    code_challenge_method: 'S256',
    code_challenge: createHash('sha256').update(grant.codeVerifier).digest('base64url'),
  });
});

it.each(['cancel', 'dismiss'])('reads %s as a cancel', async (type) => {
  browser.mockResolvedValue({ type });
  expect(await authorizeInBrowser(ENDPOINT)).toBeNull();
});

it('fails on an error, and on an answer to another request', async () => {
  browser.mockImplementation(async (url, returnUrl) => ({
    type: 'success',
    url: `${returnUrl}?error=server_error&state=${stateOf(url)}`,
  }));
  await expect(authorizeInBrowser(ENDPOINT)).rejects.toThrow('error');
  browser.mockResolvedValue({ type: 'success', url: 'athletedrills://signed-in?code=granted&state=other' });
  await expect(authorizeInBrowser(ENDPOINT)).rejects.toThrow('error');
});

it('keeps the token in the keychain, for this device only', async () => {
  await tokenStore.write('token');
  expect(await tokenStore.read()).toBe('stored');
  await tokenStore.clear();
  const place = ['sessionToken', { keychainAccessible: 6 }];
  expect(ExpoSecureStore.setValueWithKeyAsync).toHaveBeenCalledWith('token', ...place);
  expect(ExpoSecureStore.getValueWithKeyAsync).toHaveBeenCalledWith(...place);
  expect(ExpoSecureStore.deleteValueWithKeyAsync).toHaveBeenCalledWith(...place);
});
