import { test } from '@playwright/test';
import { execa } from 'execa';

import { PREVIEW_DIRECTORY } from '../../dev/stack/directories';
import { PREVIEW_BUILD_DIRECTORY } from './run-directory';

test('build the preview', async () => {
  // Only a development bundle logs React's warnings, which must fail a test.
  const options = ['--platform', 'web', '--dev', '--output-dir', PREVIEW_BUILD_DIRECTORY];
  await execa('expo', ['export', ...options], {
    cwd: PREVIEW_DIRECTORY,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    preferLocal: true,
  });
});
