import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { MailDev } from 'maildev';

const SIGN_IN_CODE_PATTERN = /\b\d{6}\b/;

interface ParsedEmail {
  to: { address: string }[];
  subject: string;
  text?: string;
  html?: string;
}

export interface ReceivedEmail {
  recipient: string;
  subject: string;
  text: string;
  html: string;
  signInCode: string | null;
}

export interface MailInbox {
  /** Newest first. */
  emails: ReceivedEmail[];
  stopInbox(): Promise<void>;
}

/** Starts a loopback SMTP server. With `webPort`, it also serves a page that shows the mail. */
export async function startMailInbox(smtpPort: number, webPort?: number): Promise<MailInbox> {
  const mailDirectory = await mkdtemp(path.join(tmpdir(), 'hushblock-mail-'));
  const mailDev = new MailDev({
    smtp: smtpPort,
    ip: '127.0.0.1',
    webIp: '127.0.0.1',
    ...(webPort === undefined ? { disableWeb: true } : { web: webPort }),
    mailDirectory,
    silent: true,
  });
  const { smtp } = await mailDev.start();

  const emails: ReceivedEmail[] = [];
  smtp.on('new', ({ to, subject, text = '', html = '' }: ParsedEmail) => {
    const signInCode = SIGN_IN_CODE_PATTERN.exec(text)?.[0] ?? null;
    emails.unshift({ recipient: to[0]?.address ?? '', subject, text, html, signInCode });
  });

  return {
    emails,
    async stopInbox() {
      await mailDev.stop();
      await rm(mailDirectory, { recursive: true });
    },
  };
}
