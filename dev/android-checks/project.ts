import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';

import { MOBILE_DIRECTORY } from '../stack/directories';

/** Runs an installed command-line tool and returns its standard output. */
export function runTool(
  command: string,
  commandArguments: string[],
  { cwd = MOBILE_DIRECTORY, serverUrl = 'https://hushblock.example' } = {},
): string {
  return execFileSync(command, commandArguments, {
    cwd,
    encoding: 'utf8',
    env: { ...process.env, EXPO_PUBLIC_SERVER_URL: serverUrl },
    stdio: 'pipe',
  });
}

/** The directory is removed after the calling file's tests. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'hushblock-android-'));
  after(() => rmSync(directory, { recursive: true }));
  return directory;
}

export function listFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => pattern.test(relativePath))
    .map((relativePath) => path.join(directory, relativePath));
}
