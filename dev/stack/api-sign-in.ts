import { createHash, randomBytes } from 'node:crypto';

import {
  exchangeAuthorizationCode,
  type TokenPair,
  type TokenRequest,
} from '@hushblock/api-client';
import { createClient } from '@hushblock/api-client/client';

import { waitForSignInCode } from './inbox-client';

const REDIRECT_URI = 'hushblock://sign-in';
const VERIFICATION_TOKEN_PATTERN = /name="verification_token"\s+value="([^"]+)"/;

export interface StackAddresses {
  serverUrl: string;
  devToolsUrl: string;
}

export interface NewAccount {
  email: string;
  displayName: string;
  password: string;
}

/** Creates `account` through the hosted page's forms, and returns what the app would exchange. */
export async function requestAuthorizationGrant(
  { serverUrl, devToolsUrl }: StackAddresses,
  account: NewAccount,
): Promise<TokenRequest> {
  const { email, displayName, password } = account;
  const codeVerifier = randomBytes(32).toString('base64url');
  const query = new URLSearchParams({
    redirect_uri: REDIRECT_URI,
    state: randomBytes(8).toString('hex'),
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
  });

  async function submitForm(step: string, fields: Record<string, string>): Promise<Response> {
    const response = await fetch(`${serverUrl}/auth/sign-in/${step}?${query}`, {
      method: 'POST',
      body: new URLSearchParams(fields),
      redirect: 'manual',
    });
    if (response.status >= 400)
      throw new Error(`Sign-in step ${step} returned ${response.status} for ${email}`);
    return response;
  }

  await submitForm('send-code', { email });
  const accountForm = await submitForm('code', {
    email,
    code: await waitForSignInCode(devToolsUrl, email),
  });
  const verificationToken = VERIFICATION_TOKEN_PATTERN.exec(await accountForm.text())?.[1];
  if (!verificationToken) throw new Error(`Sign-in for ${email} did not reach the account form`);
  const redirect = await submitForm('account', {
    verification_token: verificationToken,
    display_name: displayName,
    password,
  });

  const code = new URL(redirect.headers.get('Location') ?? '', serverUrl).searchParams.get('code');
  if (!code) throw new Error(`Sign-in for ${email} did not redirect with an authorization code`);
  return { code, codeVerifier, redirectUri: REDIRECT_URI };
}

export async function signUp(addresses: StackAddresses, account: NewAccount): Promise<TokenPair> {
  const client = createClient({ baseURL: addresses.serverUrl, throwOnError: true });
  const body = await requestAuthorizationGrant(addresses, account);
  const { data } = await exchangeAuthorizationCode({ client, body });
  return data;
}
