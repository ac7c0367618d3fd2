import { AxiosError, type AxiosResponse } from 'axios';
import { describe, expect, it } from 'vitest';

import { getErrorCode, getErrorMessage, isRetryableError, quoteListItemErrors } from './errors';

function createResponseError(status: number, data: unknown) {
  return new AxiosError('Failed', undefined, undefined, undefined, {
    status,
    data,
  } as AxiosResponse);
}

describe('getErrorMessage', () => {
  it("returns the API's message", () => {
    const error = createResponseError(409, { code: 'conflict', message: 'That name is taken.' });

    expect(getErrorMessage(error)).toBe('That name is taken.');
  });

  it('names the connection when there is no response', () => {
    expect(getErrorMessage(new AxiosError('Network Error'))).toMatch(/check your connection/i);
  });

  it("does not show a proxy's error page", () => {
    const error = createResponseError(502, '<html>Bad Gateway</html>');

    expect(getErrorMessage(error)).toMatch(/^Something went wrong/);
  });
});

describe('getErrorCode', () => {
  it("finds no code in a proxy's 401 page", () => {
    expect(getErrorCode(createResponseError(401, '<html>Sign in</html>'))).toBeUndefined();
  });
});

describe('isRetryableError', () => {
  it.each([
    [404, false],
    [429, false],
    [503, true],
  ])('for status %i is %s', (status, expected) => {
    expect(isRetryableError(createResponseError(status, {}))).toBe(expected);
  });
});

describe('quoteListItemErrors', () => {
  it('quotes the first refused item at the field of its list', () => {
    const fieldErrors = { 'entries.1.email': 'Invalid.', 'entries.2.email': 'Invalid.' };

    expect(quoteListItemErrors(fieldErrors, ['a', 'b', 'c'])).toEqual({ entries: '“b”: Invalid.' });
  });

  it('leaves the errors of other fields unchanged', () => {
    expect(quoteListItemErrors({ name: 'Too long.' }, ['a'])).toEqual({ name: 'Too long.' });
  });
});
