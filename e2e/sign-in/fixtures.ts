import { createEmailAddress } from '../harness/accounts';
import { test as base, expect } from '../harness/fixtures';
import { collectPageErrors } from '../harness/page-errors';
import type { SignInVisit } from './steps';

/** A script error or a content security policy violation during `visit` fails the test. */
export const test = base.extend<{ visit: SignInVisit }>({
  visit: async ({ page, backend }, provide) => {
    const errors = collectPageErrors(page, backend.serverUrl);
    await provide({ page, backend, email: createEmailAddress('Maya') });
    expect(errors).toEqual([]);
  },
});
