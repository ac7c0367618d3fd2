import { once } from 'node:events';
import { createServer } from 'node:http';

import testLogins from '../seed/test-logins.json' with { type: 'json' };
import type { MailInbox } from './mail-inbox';
import type { PreviewData } from './preview-data';
import { listPreviewOrganisations } from './preview-organisations';

export interface DevToolsServerOptions {
  port: number;
  databaseUrl: string;
  mailInbox: MailInbox;
  previewUrl: string;
}

export interface DevToolsServer {
  url: string;
  stopServer(): void;
}

/** Serves what the preview's controls need and the product's API does not expose. */
export async function startDevToolsServer(options: DevToolsServerOptions): Promise<DevToolsServer> {
  const routes: Record<string, () => Promise<unknown>> = {
    '/preview-data': () => buildPreviewData(options),
    '/emails': () => Promise.resolve(options.mailInbox.emails),
  };

  const server = createServer((request, response) => {
    response.setHeader('Access-Control-Allow-Origin', options.previewUrl);
    const handleRoute = routes[request.url ?? ''];
    if (!handleRoute) {
      response.writeHead(404).end();
      return;
    }
    handleRoute().then(
      (body) => response.setHeader('Content-Type', 'application/json').end(JSON.stringify(body)),
      (error: unknown) => response.writeHead(500).end(String(error)),
    );
  });
  // Only clients close idle connections, so none is closed just as a client reuses it.
  server.keepAliveTimeout = 0;
  await once(server.listen(options.port, '127.0.0.1'), 'listening');

  return {
    url: `http://localhost:${options.port}`,
    stopServer() {
      server.close();
      server.closeAllConnections();
    },
  };
}

async function buildPreviewData({
  databaseUrl,
  mailInbox,
}: DevToolsServerOptions): Promise<PreviewData> {
  const email = mailInbox.emails.find(({ signInCode }) => signInCode !== null);
  return {
    testPassword: testLogins.password,
    testLogins: Object.values(testLogins.logins),
    latestSignInCode: email?.signInCode
      ? { recipient: email.recipient, code: email.signInCode }
      : null,
    organisations: await listPreviewOrganisations(databaseUrl),
  };
}
