import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';

import pg from 'pg';

import { ROOT_DIRECTORY } from './directories';
import { SetupError } from './setup-error';

const DEFAULT_DATABASE_URL = 'postgresql://postgres:postgres@localhost:5432/hushblock';
const MAINTENANCE_DATABASE_NAME = 'postgres';
const CONNECTION_TIMEOUT_MS = 10_000;

export interface TemporaryDatabase {
  url: string;
  dropDatabase(): Promise<void>;
}

/** Reads DATABASE_URL from the environment, then from `.env`, then uses the default. */
export function getDatabaseUrl(): string {
  const envFilePath = path.join(ROOT_DIRECTORY, '.env');
  if (existsSync(envFilePath)) process.loadEnvFile(envFilePath);

  const databaseUrl = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
  if (!URL.canParse(databaseUrl) || getDatabaseName(databaseUrl) === '') {
    throw new SetupError(
      'DATABASE_URL must have the form postgresql://user:password@host:port/name',
    );
  }
  return databaseUrl;
}

export async function queryDatabase<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  sql: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  const client = await connectToDatabase(databaseUrl);
  try {
    const result = await client.query<Row>(sql, parameters);
    return result.rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const maintenanceUrl = replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME);
  const rows = await queryDatabase(maintenanceUrl, 'SELECT FROM pg_database WHERE datname = $1', [
    name,
  ]);
  if (rows.length > 0) return;
  await queryDatabase(maintenanceUrl, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
}

/** Creates an empty, uniquely named database on the server that DATABASE_URL names. */
export async function createTemporaryDatabase(purpose: string): Promise<TemporaryDatabase> {
  const name = `hushblock_${purpose}_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDatabaseUrl(), name);
  await createDatabaseIfMissing(url);
  return {
    url,
    async dropDatabase() {
      const maintenanceUrl = replaceDatabaseName(url, MAINTENANCE_DATABASE_NAME);
      await queryDatabase(
        maintenanceUrl,
        `DROP DATABASE ${pg.escapeIdentifier(name)} WITH (FORCE)`,
      );
    },
  };
}

async function connectToDatabase(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return client;
  } catch (error) {
    // A refused connection to a dual-stack host is an AggregateError with a code and no message.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupError(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${message || code}). ` +
        'Start it, or set DATABASE_URL as in .env.example.',
      { cause: error },
    );
  }
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}
