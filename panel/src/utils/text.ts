const numberFormat = new Intl.NumberFormat('en-GB');

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function getInitials(name: string): string {
  const [first = '', ...others] = name.match(/(?<=^|\s)\p{L}/gu) ?? [];
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

function normaliseSearchText(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}

/** Whether `text` contains every word of `search`, ignoring order, letter case and accents. */
export function matchesSearch(text: string, search: string): boolean {
  const normalisedText = normaliseSearchText(text);
  return normaliseSearchText(search)
    .split(/\s+/)
    .every((word) => normalisedText.includes(word));
}

/** The first group of a UUID, which is enough to match a printed label to its block. */
export function formatShortId(id: string): string {
  return `ID ${id.slice(0, id.indexOf('-'))}`;
}

/** The trimmed, non-empty lines of pasted text. */
export function splitLines(text: string): string[] {
  return text
    .split(/[\r\n]+/)
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter((line) => line !== '');
}
