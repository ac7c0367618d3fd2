import { defineConfig } from '@playwright/test';

import type { ContractOptions } from './contract/support/fixtures';
import { baseConfig, defineSetupProject } from './harness/base-config';

export default defineConfig<ContractOptions>({
  ...baseConfig,
  projects: [
    defineSetupProject('build-panel'),
    defineSetupProject('build-preview'),
    { name: 'contract-server', testDir: 'contract', use: { apiImplementation: 'server' } },
    { name: 'contract-fake', testDir: 'contract', use: { apiImplementation: 'fake' } },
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
