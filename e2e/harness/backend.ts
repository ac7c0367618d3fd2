import getPort from 'get-port';

import { migrateDatabase, startApiServer } from '../../dev/stack/api-server';
import { createTemporaryDatabase } from '../../dev/stack/database';
import { startDevToolsServer } from '../../dev/stack/dev-tools-server';
import { startMailInbox } from '../../dev/stack/mail-inbox';
import { PANEL_BUILD_DIRECTORY } from './run-directory';

export interface Backend {
  serverUrl: string;
  devToolsUrl: string;
  databaseUrl: string;
  previewUrl: string;
}

/** Starts the real server on an empty database, with an SMTP inbox, all on free ports. */
export async function startBackend(previewUrl: string) {
  const cleanups: (() => unknown)[] = [];
  async function stopBackend() {
    for (const cleanUp of cleanups.reverse()) await cleanUp();
  }

  try {
    const { url: databaseUrl, dropDatabase } = await createTemporaryDatabase('e2e');
    cleanups.push(dropDatabase);
    await migrateDatabase(databaseUrl);

    const smtpPort = await getPort();
    const mailInbox = await startMailInbox(smtpPort);
    cleanups.push(mailInbox.stopInbox);

    const devTools = await startDevToolsServer({
      port: await getPort(),
      databaseUrl,
      mailInbox,
      previewUrl,
    });
    cleanups.push(devTools.stopServer);

    const settings = { PANEL_DIRECTORY: PANEL_BUILD_DIRECTORY };
    const server = await startApiServer({
      port: await getPort(),
      databaseUrl,
      smtpPort,
      previewUrl,
      settings,
    });
    cleanups.push(server.stopServer);

    const backend: Backend = {
      serverUrl: server.url,
      devToolsUrl: devTools.url,
      databaseUrl,
      previewUrl,
    };
    return { backend, stopBackend };
  } catch (error) {
    await stopBackend();
    throw error;
  }
}

/** The backend that the global setup started for the whole run. */
export function getSharedBackend(): Backend {
  if (!process.env.E2E_BACKEND)
    throw new Error('E2E_BACKEND is not set: the global setup has not run');
  return JSON.parse(process.env.E2E_BACKEND) as Backend;
}
