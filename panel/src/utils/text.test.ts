import { describe, expect, it } from 'vitest';

import { formatCount, getInitials, matchesSearch, splitLines } from './text';

describe('formatCount', () => {
  it.each([
    [0, '0 locks'],
    [1, '1 lock'],
    [18740, '18,740 locks'],
  ])('formats %i as "%s"', (count, expected) => {
    expect(formatCount(count, 'lock')).toBe(expected);
  });
});

describe('getInitials', () => {
  it.each([
    ['Maya Okafor', 'MO'],
    ['Ana María de la Cruz', 'AC'],
    ['émile', 'É'],
    ['🙂 Leo', 'L'],
    ['', ''],
  ])('abbreviates "%s" to "%s"', (name, expected) => {
    expect(getInitials(name)).toBe(expected);
  });
});

describe('matchesSearch', () => {
  it.each(['zoe', 'MÜLLER', ' muller  zoë ', ''])('finds Zoë Müller by "%s"', (search) => {
    expect(matchesSearch('Zoë Müller', search)).toBe(true);
  });

  it.each(['zoe weber', '.*'])('does not find Zoë Müller by "%s"', (search) => {
    expect(matchesSearch('Zoë Müller', search)).toBe(false);
  });
});

describe('splitLines', () => {
  it('drops the blank lines and padding of a pasted spreadsheet column', () => {
    expect(splitLines(' Room\t14 \r\n\r\n  \nLibrary\n')).toEqual(['Room 14', 'Library']);
  });
});
