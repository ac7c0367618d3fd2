import type { AxiosResponse } from 'axios';

import { createResponseError } from './request-error';

it.each([
  ["a proxy's page", 'network', '<html>member_removed</html>'],
  ["a proxy's JSON", 'network', { error: 'Forbidden' }],
  ['role_required', 'refused', { code: 'role_required', message: 'Refused' }],
  ['member_removed', 'memberRemoved', { code: 'member_removed', message: 'Removed' }],
])('classifies a 403 with %s as %s', (_description, expectedReason, data) => {
  const response = { status: 403, headers: {}, data } as AxiosResponse<unknown>;

  expect(createResponseError(response).reason).toBe(expectedReason);
});
