import { AuthRequest } from 'expo-auth-session';

import type { SignInBrowser } from '../sign-in-browser';

/** The server accepts only the URIs in its APP_REDIRECT_URIS setting, and this is the default. */
const REDIRECT_URI = 'hushblock://sign-in';

export const signInBrowser: SignInBrowser = {
  async requestAuthorization(signInUrl) {
    const request = new AuthRequest({ clientId: 'hushblock', redirectUri: REDIRECT_URI });
    const result = await request.promptAsync({ authorizationEndpoint: signInUrl });
    if (result.type === 'error') throw new Error(`Authorization failed: ${result.error?.code}`);
    if (result.type !== 'success') return null;

    const { code } = result.params;
    const { codeVerifier } = request;
    if (!code || !codeVerifier) throw new Error('Authorization gave no code or no codeVerifier');
    return { code, codeVerifier, redirectUri: REDIRECT_URI };
  },
};
