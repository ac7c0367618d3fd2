import { defineConfig } from '@playwright/test';

import { baseConfig, defineSetupProject } from './harness/base-config';

export default defineConfig({
  ...baseConfig,
  projects: [
    defineSetupProject('build-panel'),
    defineSetupProject('build-preview'),
    { name: 'contract', testDir: 'contract' },
    { name: 'sign-in', testDir: 'sign-in', dependencies: ['build-panel'] },
    { name: 'panel', testDir: 'panel', dependencies: ['build-panel'] },
    { name: 'phone', testDir: 'phone', dependencies: ['build-preview'] },
    {
      name: 'phone-and-panel',
      testDir: 'phone-and-panel',
      dependencies: ['build-panel', 'build-preview'],
    },
  ],
});
