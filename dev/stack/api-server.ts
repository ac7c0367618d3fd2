import { execa } from 'execa';
import pWaitFor from 'p-wait-for';

import { ROOT_DIRECTORY, SERVER_DIRECTORY } from './directories';

const DEVELOPMENT_SECRET_KEY = 'development-only-secret-key-for-loopback-servers';
const STARTUP_TIMEOUT_MS = 120_000;
const STARTUP_POLL_INTERVAL_MS = 200;
// At uvicorn's own default of 5 s, the server can close a connection just as Node reuses it.
const DEFAULT_UVICORN_ARGUMENTS = ['--timeout-keep-alive', '600'];

export interface ApiServerOptions {
  databaseUrl: string;
  port: number;
  smtpPort: number;
  /** The browser preview's origin, which is allowed as a CORS origin and a redirect target. */
  previewUrl?: string;
  /** Further server settings, which override the ones derived here. */
  settings?: Record<string, string>;
  uvicornArguments?: string[];
  /** The import path of an application factory to run in place of the product's. */
  applicationFactory?: string;
}

export interface ApiServer {
  url: string;
  pid: number | undefined;
  stopServer(): Promise<void>;
}

export function buildServerEnvironment(options: ApiServerOptions): Record<string, string> {
  const { databaseUrl, port, smtpPort, previewUrl, settings } = options;
  return {
    DATABASE_URL: databaseUrl,
    SECRET_KEY: DEVELOPMENT_SECRET_KEY,
    PUBLIC_URL: `http://localhost:${port}`,
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(smtpPort),
    SMTP_SECURITY: 'none',
    MAIL_FROM: 'hushblock@example.com',
    ORGANISATION_CREATORS: '*',
    ...(previewUrl && {
      CORS_ORIGINS: previewUrl,
      APP_REDIRECT_URIS: `hushblock://sign-in,${previewUrl}/sign-in-callback.html`,
    }),
    ...settings,
  };
}

/** The arguments of `poetry` that run the server on the loopback interface. */
export function buildServerArguments(
  port: number,
  applicationFactory = 'hushblock.app:create_app',
): string[] {
  const application = [applicationFactory, '--factory'];
  return ['run', 'uvicorn', ...application, '--port', String(port), '--log-level', 'warning'];
}

export async function startApiServer(options: ApiServerOptions): Promise<ApiServer> {
  const url = `http://localhost:${options.port}`;
  const serverArguments = [
    ...buildServerArguments(options.port, options.applicationFactory),
    ...(options.uvicornArguments ?? DEFAULT_UVICORN_ARGUMENTS),
  ];
  const subprocess = execa('poetry', serverArguments, {
    cwd: SERVER_DIRECTORY,
    env: buildServerEnvironment(options),
    stdio: ['ignore', 'inherit', 'inherit'],
    reject: false,
  });

  await pWaitFor(
    () => {
      if (subprocess.exitCode !== null) {
        throw new Error(`The server exited with code ${subprocess.exitCode} during startup`);
      }
      return isUrlResponding(`${url}/health`);
    },
    { interval: STARTUP_POLL_INTERVAL_MS, timeout: STARTUP_TIMEOUT_MS },
  );

  return {
    url,
    pid: subprocess.pid,
    async stopServer() {
      subprocess.kill();
      await subprocess;
    },
  };
}

export async function isUrlResponding(url: string): Promise<boolean> {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  );
}

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await runServerTool(['alembic', 'upgrade', 'head'], databaseUrl);
}

/** Adds the sample school and family, unless the database already has an organisation. */
export async function seedDatabase(
  databaseUrl: string,
  timezone = Intl.DateTimeFormat().resolvedOptions().timeZone,
): Promise<void> {
  await runServerTool(['python', '-m', 'dev.seed', timezone], databaseUrl);
}

async function runServerTool(command: string[], databaseUrl: string): Promise<void> {
  await execa('poetry', ['run', ...command], {
    cwd: SERVER_DIRECTORY,
    env: { DATABASE_URL: databaseUrl, PYTHONPATH: ROOT_DIRECTORY },
  });
}
