import { availableParallelism } from 'node:os';
import path from 'node:path';

import type { PlaywrightTestConfig, Project } from '@playwright/test';
import which from 'which';

import { RUN_ID } from './run-directory';
import { TIMEZONE } from './time';

/** All workers share one server process. */
const MAX_WORKER_COUNT = 4;

function findChromium(): string {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (!executablePath) throw new Error('chromium is not on PATH, and CHROMIUM_PATH is not set');
  return executablePath;
}

/** Playwright runs a setup project only if a selected test depends on it. */
export function defineSetupProject(name: 'build-panel' | 'build-preview' | 'load-seed'): Project {
  return { name, testDir: 'harness', testMatch: `${name}.setup.ts`, timeout: 600_000 };
}

export const baseConfig: PlaywrightTestConfig = {
  globalSetup: './harness/global-setup.ts',
  outputDir: path.join('test-results', RUN_ID),
  preserveOutput: 'failures-only',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: Math.min(Math.ceil(availableParallelism() / 2), MAX_WORKER_COUNT),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 30_000,
    locale: 'en-GB',
    timezoneId: TIMEZONE,
    viewport: { width: 1440, height: 900 },
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--no-first-run',
      ],
    },
  },
};
