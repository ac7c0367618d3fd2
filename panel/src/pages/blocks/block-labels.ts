import { splitLines } from '../../utils/text';

const MAX_LABEL_LENGTH = 40;

/** Checks pasted labels here so that the message can quote the line at fault. */
export function validateLabelLines(text: string): string | null {
  const labels = splitLines(text);
  if (labels.length === 0) return 'Enter at least one label.';
  const longLabel = labels.find((label) => [...label].length > MAX_LABEL_LENGTH);
  return longLabel ? `Shorten “${longLabel}” to ${MAX_LABEL_LENGTH} characters or fewer.` : null;
}
