import { test } from '@playwright/test';

import { buildPanel } from './builds';
import { PANEL_BUILD_DIRECTORY } from './run-directory';

test('build the panel', async () => {
  await buildPanel(PANEL_BUILD_DIRECTORY);
});
