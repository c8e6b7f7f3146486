import { maybeCompleteAuthSession } from 'expo-web-browser';

/** Web only. In the sign-in popup, hands the result to the app's window and returns true. */
export function finishSignInPopup(): boolean {
  return maybeCompleteAuthSession().type === 'success';
}
