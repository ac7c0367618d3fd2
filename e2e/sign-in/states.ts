import getPort from 'get-port';

import { startApiServer } from '../../dev/stack/api-server';
import { queryDatabase } from '../../dev/stack/database';
import { createAccount } from '../harness/accounts';
import {
  openNewPasswordStep,
  requestCode,
  type SignInVisit,
  submitCode,
  submitEmail,
  submitForm,
  submitWrongCodes,
} from './steps';

interface SignInState {
  name: string;
  expectedText: string;
  openState(visit: SignInVisit): Promise<unknown>;
}

/** Routes the form to a second server, on whose SMTP port nothing listens. */
async function requestCodeWithoutSmtpServer(visit: SignInVisit) {
  const { databaseUrl } = visit.backend;
  const server = await startApiServer({
    databaseUrl,
    port: await getPort(),
    smtpPort: await getPort(),
  });
  try {
    await visit.page.route('**/send-code', async (route) => {
      const response = await route.fetch({ url: `${server.url}/auth/sign-in/send-code` });
      await route.fulfill({ response });
    });
    await submitEmail(visit, 'Email me a code');
  } finally {
    await server.stopServer();
  }
}

export const SIGN_IN_STATES: SignInState[] = [
  {
    name: 'email',
    expectedText: "We'll email you a code.",
    openState: ({ page }) => page.goto('/auth/sign-in'),
  },
  {
    name: 'invalid-email',
    expectedText: 'Enter an email address like name@example.com.',
    openState: (visit) => submitEmail({ ...visit, email: 'maya@example' }, 'Email me a code'),
  },
  {
    name: 'mail-failure',
    expectedText: "We couldn't send the email.",
    openState: requestCodeWithoutSmtpServer,
  },
  {
    name: 'code',
    expectedText: 'Check your email',
    async openState(visit) {
      await requestCode(visit);
      await visit.page.getByLabel('6-digit code').pressSequentially('4819');
    },
  },
  {
    name: 'wrong-code',
    expectedText: "That code isn't right.",
    openState: (visit) => submitWrongCodes(visit, 1),
  },
  {
    name: 'too-many-wrong-codes',
    expectedText: 'Too many wrong codes.',
    openState: (visit) => submitWrongCodes(visit, 5),
  },
  {
    name: 'expired-code',
    expectedText: 'That code has expired.',
    async openState(visit) {
      const code = await requestCode(visit);
      const statement = 'UPDATE sign_in_code SET expires_at = now() WHERE email = $1';
      await queryDatabase(visit.backend.databaseUrl, statement, [visit.email]);
      await submitCode(visit.page, code);
    },
  },
  {
    name: 'resent-code',
    expectedText: "We've sent a new code.",
    async openState(visit) {
      await requestCode(visit);
      await submitForm(visit.page, 'Send a new code');
    },
  },
  {
    name: 'too-many-attempts',
    expectedText: 'Too many attempts. Try again in',
    async openState(visit) {
      await requestCode(visit);
      for (let attempt = 0; attempt < 5; attempt += 1) {
        await submitForm(visit.page, 'Send a new code');
      }
    },
  },
  {
    name: 'new-account',
    expectedText: 'Create your account',
    openState: async (visit) => submitCode(visit.page, await requestCode(visit)),
  },
  {
    name: 'password',
    expectedText: 'Sign in with a password',
    openState: (visit) => submitEmail(visit, 'Use a password'),
  },
  {
    name: 'wrong-password',
    expectedText: "That email address and password don't match.",
    async openState(visit) {
      await submitEmail(visit, 'Use a password');
      await visit.page.getByLabel('Password', { exact: true }).fill('incorrect');
      await submitForm(visit.page, 'Sign in');
    },
  },
  {
    name: 'new-password',
    expectedText: 'Choose a new password',
    async openState(visit) {
      const { email } = await createAccount(visit.backend, 'Maya Okafor');
      await openNewPasswordStep({ ...visit, email });
    },
  },
  {
    name: 'invalid-link',
    expectedText: "This link doesn't work",
    openState: ({ page }) => page.goto('/auth/sign-in?redirect_uri=unknown'),
  },
];
