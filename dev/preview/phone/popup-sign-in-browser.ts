import { AuthRequest } from 'expo-auth-session';

import type { SignInBrowser } from '../../../mobile/src/adapters/sign-in-browser';

const CLOSE_POLL_INTERVAL_MS = 250;

/** Opens at the window's left edge, over the phone, so that the guide's code stays visible. */
function openPopup(url: string): Window | null {
  const position = `left=${window.screenX + 30},top=${window.screenY + 120}`;
  return window.open(url, '_blank', `popup,width=412,height=720,${position}`);
}

/** Resolves to the URL that sign-in-callback.html posts, or to null if `popup` is closed first. */
function waitForCallbackUrl(popup: Window): Promise<string | null> {
  return new Promise((resolve) => {
    const timer = setInterval(() => {
      if (popup.closed) finishWaiting(null);
    }, CLOSE_POLL_INTERVAL_MS);

    function handleMessage(event: MessageEvent<string>): void {
      if (event.source === popup && event.origin === location.origin) finishWaiting(event.data);
    }

    function finishWaiting(callbackUrl: string | null): void {
      clearInterval(timer);
      window.removeEventListener('message', handleMessage);
      popup.close();
      resolve(callbackUrl);
    }

    window.addEventListener('message', handleMessage);
  });
}

export const popupSignInBrowser: SignInBrowser = {
  async requestAuthorization(signInUrl) {
    const redirectUri = `${location.origin}/sign-in-callback.html`;
    const request = new AuthRequest({ clientId: 'hushblock-preview', redirectUri });
    const url = await request.makeAuthUrlAsync({ authorizationEndpoint: signInUrl });

    const popup = openPopup(url);
    if (!popup) {
      alert('The sign-in page opens in a pop-up. Allow pop-ups for this page, then sign in again.');
      return null;
    }
    const callbackUrl = await waitForCallbackUrl(popup);
    if (!callbackUrl) return null;

    const result = request.parseReturnUrl(callbackUrl);
    if (result.type !== 'success' || !result.params.code || !request.codeVerifier) {
      throw new Error(`The sign-in callback has no valid code (result type: ${result.type})`);
    }
    return { code: result.params.code, codeVerifier: request.codeVerifier, redirectUri };
  },
};
