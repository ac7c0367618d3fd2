import type { RosterEntryInput } from '@hushblock/api-client';

import { splitLines } from '../../utils/text';

// Only locates addresses; the server validates them. The group makes `split` keep each match.
const EMAIL_PATTERN = /([^\s<>,;"]+@[^\s<>,;"]+\.[^\s<>,;"]+)/;
const SURROUNDING_SEPARATORS = /^[\s<>,;"]+|[\s<>,;"]+$/g;

function parseLine(line: string): RosterEntryInput[] {
  const parts = line.split(EMAIL_PATTERN).map((part) => part.replace(SURROUNDING_SEPARATORS, ''));
  // `parts` alternates between the text around the addresses and the addresses themselves.
  const names = parts.filter((_, index) => index % 2 === 0);
  const emails = parts.filter((_, index) => index % 2 === 1);
  const trailingName = emails.length === 1 ? names[1] : undefined;
  return emails.map((email, index) => ({
    email,
    displayName: names[index] || trailingName || null,
  }));
}

/** Reads people pasted from a spreadsheet or from a mail client's recipient list. */
export function parsePeople(text: string): RosterEntryInput[] {
  return splitLines(text).flatMap(parseLine);
}

export function validatePeople(text: string): string | null {
  const lines = splitLines(text);
  if (lines.length === 0) return 'Enter at least one email address.';
  const invalidLine = lines.find((line) => !EMAIL_PATTERN.test(line));
  return invalidLine ? `“${invalidLine}” has no email address.` : null;
}
