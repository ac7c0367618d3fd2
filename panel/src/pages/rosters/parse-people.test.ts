import { describe, expect, it } from 'vitest';

import { parsePeople, validatePeople } from './parse-people';

const MAYA = { email: 'maya@example.com', displayName: 'Maya Okafor' };

describe('parsePeople', () => {
  it.each([
    'Maya Okafor, maya@example.com',
    'maya@example.com;Maya Okafor',
    'Maya\tOkafor\tmaya@example.com\r\n',
    '"Maya Okafor" <maya@example.com>',
  ])('reads the name and address in %j', (text) => {
    expect(parsePeople(text)).toEqual([MAYA]);
  });

  it("reads a mail client's recipient list from one line", () => {
    expect(parsePeople("Maya Okafor <maya@example.com>; o'brien@example.com")).toEqual([
      MAYA,
      { email: "o'brien@example.com", displayName: null },
    ]);
  });
});

describe('validatePeople', () => {
  it('quotes the line that has no address', () => {
    expect(validatePeople('maya@example.com\nJonas Weber')).toBe(
      '“Jonas Weber” has no email address.',
    );
  });
});
