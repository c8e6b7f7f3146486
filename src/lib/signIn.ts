/** What the app and the backend must agree on to complete a sign-in. */
export const APP_NAME = 'Athlete Drills';
export const APP_SCHEME = 'athletedrills';
export const OAUTH_CLIENT_ID = 'athlete-drills-app';
export const OAUTH_SCOPE = 'account';
export const AUTHORIZE_PATH = '/auth/oauth2/authorize';
export const RETURN_PATH = 'signed-in';
export const PHONE_RETURN_URL = `${APP_SCHEME}://${RETURN_PATH}`;

/** Who resets a password. A development build or a server may have been given no address. */
export function whomToContact(operatorContact: string | undefined): string {
  return operatorContact ?? 'whoever gave you this app';
}
