import pWaitFor from 'p-wait-for';

import type { ReceivedEmail } from './mail-inbox';

const MAIL_TIMEOUT_MS = 20_000;

/** Newest first. */
export async function listEmails(devToolsUrl: string, recipient: string): Promise<ReceivedEmail[]> {
  const response = await fetch(`${devToolsUrl}/emails`);
  const emails = (await response.json()) as ReceivedEmail[];
  return emails.filter((email) => email.recipient === recipient);
}

export async function waitForSignInCode(devToolsUrl: string, recipient: string): Promise<string> {
  return pWaitFor(
    async () => {
      const [latestEmail] = await listEmails(devToolsUrl, recipient);
      return latestEmail?.signInCode ? pWaitFor.resolveWith(latestEmail.signInCode) : false;
    },
    { timeout: { milliseconds: MAIL_TIMEOUT_MS, message: `No sign-in code reached ${recipient}` } },
  );
}
