// The real server for the Kotlin core's RealServerTest, on a temporary database.
// It runs one command per line of standard input, answers each with one line of JSON, and cleans
// up when standard input closes.
import { createInterface } from 'node:readline';

import { releaseLockSession } from '@hushblock/api-client';
import getPort from 'get-port';

import { type ApiServer, migrateDatabase, startApiServer } from '../stack/api-server';
import { createTemporaryDatabase } from '../stack/database';
import { startDevToolsServer } from '../stack/dev-tools-server';
import { startMailInbox } from '../stack/mail-inbox';
import { createAdministrator, registerPhone } from './accounts';

const { url: databaseUrl, dropDatabase } = await createTemporaryDatabase('native');
const serverOptions = { databaseUrl, port: await getPort(), smtpPort: await getPort() };
const mailInbox = await startMailInbox(serverOptions.smtpPort);
const devTools = await startDevToolsServer({
  port: await getPort(),
  databaseUrl,
  mailInbox,
  previewUrl: '',
});
let server: ApiServer | undefined;

try {
  await migrateDatabase(databaseUrl);
  server = await startApiServer(serverOptions);
  const client = await createAdministrator({ serverUrl: server.url, devToolsUrl: devTools.url });

  for await (const line of createInterface({ input: process.stdin })) {
    const [command, argument = ''] = line.split(' ');
    let result = {};
    switch (command) {
      case 'register-phone':
        result = { serverUrl: server.url, ...(await registerPhone(client)) };
        break;
      case 'release-lock':
        await releaseLockSession({ client, path: { lock_session_id: argument } });
        break;
      case 'restart-server':
        await server.stopServer();
        server = await startApiServer(serverOptions);
        break;
      default:
        throw new Error(`Unknown command ${command}`);
    }
    console.log(JSON.stringify(result));
  }
} finally {
  await server?.stopServer();
  devTools.stopServer();
  await mailInbox.stopInbox();
  await dropDatabase();
}
