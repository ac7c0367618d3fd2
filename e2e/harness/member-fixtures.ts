import type { BlockPublic } from '@hushblock/api-client';

import { test as base } from './fixtures';
import type { TestMember } from './organisation';

export { expect } from './fixtures';

/** Adds the block and the member that most flows of the phone need. */
export const test = base.extend<{ block: BlockPublic; member: TestMember }>({
  block: [
    async ({ organisation }, provide) => provide(await organisation.addBlock('Science Lab')),
    { auto: true },
  ],
  member: async ({ organisation }, provide) => provide(await organisation.addMember('Maya Okafor')),
});
