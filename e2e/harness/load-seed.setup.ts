import { test } from '@playwright/test';

import { seedDatabase } from '../../dev/stack/api-server';
import { getSharedBackend } from './backend';
import { TIMEZONE } from './time';

test('load the seed data', async () => {
  await seedDatabase(getSharedBackend().databaseUrl, TIMEZONE);
});
