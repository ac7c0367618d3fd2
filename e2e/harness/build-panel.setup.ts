import { test } from '@playwright/test';
import { execa } from 'execa';

import { PANEL_DIRECTORY } from '../../dev/stack/directories';
import { PANEL_BUILD_DIRECTORY } from './run-directory';

test('build the panel', async () => {
  await execa('vite', ['build', '--outDir', PANEL_BUILD_DIRECTORY], {
    cwd: PANEL_DIRECTORY,
    preferLocal: true,
  });
});
