/** `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

export function getFirstName(displayName: string): string {
  return splitWords(displayName)[0] ?? displayName;
}

export function getInitials(displayName: string): string {
  // Array.from splits by code point, so a character outside the BMP stays whole.
  const [first, ...others] = splitWords(displayName).map((word) => Array.from(word)[0]);
  return [first, others.at(-1)].join('').toUpperCase();
}
