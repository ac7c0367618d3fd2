import { test } from '@playwright/test';

import { buildPreview } from './builds';
import { PREVIEW_BUILD_DIRECTORY } from './run-directory';

test('build the preview', async () => {
  // Only a development bundle logs React's warnings, which must fail a test.
  await buildPreview(PREVIEW_BUILD_DIRECTORY, { isDevelopment: true });
});
