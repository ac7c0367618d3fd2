import { expect, it } from 'vitest';

import { validateLabelLines } from './block-labels';

it('asks for a label when every line is blank', () => {
  expect(validateLabelLines(' \n\n')).toBe('Enter at least one label.');
});

it('quotes the label that is too long', () => {
  const longLabel = 'x'.repeat(41);

  expect(validateLabelLines(`Library\n${longLabel}`)).toContain(`“${longLabel}”`);
});

it('counts an emoji as one character, as the server does', () => {
  expect(validateLabelLines('📚'.repeat(40))).toBeNull();
});
