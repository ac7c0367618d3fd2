import concurrently from 'concurrently';
import { execa } from 'execa';
import getPort from 'get-port';
import pWaitFor from 'p-wait-for';

import {
  buildServerArguments,
  buildServerEnvironment,
  isUrlResponding,
  migrateDatabase,
  seedDatabase,
} from './api-server';
import { createDatabaseIfMissing, getDatabaseUrl } from './database';
import { startDevToolsServer } from './dev-tools-server';
import { formatReadyMessage, PORTS, URLS } from './development-addresses';
import {
  MOBILE_DIRECTORY,
  PANEL_DIRECTORY,
  PREVIEW_DIRECTORY,
  SERVER_DIRECTORY,
} from './directories';
import { startMailInbox } from './mail-inbox';
import { SetupError } from './setup-error';

const READINESS_URLS = [`${URLS.server}/health`, `${URLS.metro}/status`, URLS.preview, URLS.panel];

async function checkServerPackages(): Promise<void> {
  const { failed } = await execa('poetry', ['run', 'python', '-c', 'import hushblock, fastapi'], {
    cwd: SERVER_DIRECTORY,
    reject: false,
  });
  if (failed)
    throw new SetupError("The server's packages are missing. Run: poetry -C server install");
}

async function checkPortsAreFree(): Promise<void> {
  for (const [service, port] of Object.entries(PORTS)) {
    if ((await getPort({ port })) !== port) {
      throw new SetupError(
        `Port ${port} (${service}) is in use. Stop the process that listens on it.`,
      );
    }
  }
}

/** Runs the long-lived processes until Ctrl-C, or until one of them exits. */
async function runProcesses(databaseUrl: string): Promise<void> {
  const appEnvironment = {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_SERVER_URL: URLS.server,
    EXPO_PUBLIC_DEV_TOOLS_URL: URLS.devTools,
    EXPO_PUBLIC_PANEL_URL: URLS.panel,
  };
  const { result } = concurrently(
    [
      {
        name: 'server',
        command: `poetry ${buildServerArguments(PORTS.server).join(' ')} --reload --reload-dir src`,
        cwd: SERVER_DIRECTORY,
        env: buildServerEnvironment({
          databaseUrl,
          port: PORTS.server,
          smtpPort: PORTS.smtp,
          previewUrl: URLS.preview,
        }),
      },
      {
        name: 'metro',
        command: `expo start --dev-client --localhost --port ${PORTS.metro}`,
        cwd: MOBILE_DIRECTORY,
        env: appEnvironment,
      },
      {
        name: 'preview',
        command: `expo start --localhost --port ${PORTS.preview}`,
        cwd: PREVIEW_DIRECTORY,
        env: appEnvironment,
      },
      {
        name: 'panel',
        command: `vite --port ${PORTS.panel} --strictPort --logLevel warn`,
        cwd: PANEL_DIRECTORY,
        env: { SERVER_URL: URLS.server },
      },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: ['auto'], padPrefix: true },
  );

  let hasExited = false;
  const exit = result
    .catch(() => {
      // concurrently has already printed which process failed.
      process.exitCode = 1;
    })
    .finally(() => {
      hasExited = true;
    });

  await pWaitFor(async () => hasExited || (await areServicesReady()), { interval: 500 });
  if (!hasExited) console.log(formatReadyMessage());
  await exit;
}

async function areServicesReady(): Promise<boolean> {
  const results = await Promise.all(READINESS_URLS.map(isUrlResponding));
  return results.every(Boolean);
}

async function main(): Promise<void> {
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await checkServerPackages();
  await checkPortsAreFree();

  console.log('Migrating and seeding the database...');
  await migrateDatabase(databaseUrl);
  await seedDatabase(databaseUrl);

  const mailInbox = await startMailInbox(PORTS.smtp, PORTS.inbox);
  const devToolsServer = await startDevToolsServer({
    port: PORTS.devTools,
    databaseUrl,
    mailInbox,
    previewUrl: URLS.preview,
  });
  await runProcesses(databaseUrl);
  devToolsServer.stopServer();
  await mailInbox.stopInbox();
}

try {
  await main();
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
