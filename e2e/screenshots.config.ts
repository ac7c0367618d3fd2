import { defineConfig } from '@playwright/test';

import { baseConfig, defineSetupProject } from './harness/base-config';

export default defineConfig({
  ...baseConfig,
  projects: [
    defineSetupProject('build-panel'),
    defineSetupProject('build-preview'),
    defineSetupProject('load-seed'),
    { name: 'sign-in', testDir: 'screenshots/sign-in' },
    { name: 'panel', testDir: 'screenshots/panel', dependencies: ['build-panel', 'load-seed'] },
    {
      name: 'phone',
      testDir: 'screenshots/phone',
      dependencies: ['build-preview', 'load-seed'],
      use: { deviceScaleFactor: 2 },
    },
  ],
});
