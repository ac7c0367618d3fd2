export interface AuthorizationGrant {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

export interface SignInBrowser {
  /** Runs the PKCE flow on the hosted page at `signInUrl`. Resolves to null if it is dismissed. */
  requestAuthorization(signInUrl: string): Promise<AuthorizationGrant | null>;
}
