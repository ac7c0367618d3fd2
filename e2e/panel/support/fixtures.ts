import { expect, test as base } from '../../harness/member-fixtures';
import { collectPageErrors } from '../../harness/page-errors';

export { expect };

/** Also fails a test on an uncaught exception or a content security policy violation. */
export const test = base.extend({
  adminPage: async ({ adminPage, backend }, provide) => {
    const errors = collectPageErrors(adminPage, backend.serverUrl);
    await provide(adminPage);
    expect(errors, 'errors in the panel').toEqual([]);
  },
});
