import type { ErrorResponse } from '@hushblock/api-client';
import { isAxiosError } from 'axios';

const NETWORK_ERROR_MESSAGE = "Can't reach the server. Check your connection and try again.";
const UNKNOWN_ERROR_MESSAGE = 'Something went wrong. Try again in a moment.';

/** Every field is optional because a proxy can answer with its own error page. */
function getErrorBody(error: unknown): Partial<ErrorResponse> | undefined {
  return isAxiosError<Partial<ErrorResponse>>(error) ? error.response?.data : undefined;
}

export function getErrorCode(error: unknown): string | undefined {
  return getErrorBody(error)?.code;
}

export function getErrorMessage(error: unknown): string {
  if (isAxiosError(error) && !error.response) return NETWORK_ERROR_MESSAGE;
  const [firstFieldError] = Object.values(getFieldErrors(error));
  return firstFieldError ?? getErrorBody(error)?.message ?? UNKNOWN_ERROR_MESSAGE;
}

export function getFieldErrors(error: unknown): Record<string, string> {
  return getErrorBody(error)?.fields ?? {};
}

export function isRetryableError(error: unknown): boolean {
  return isAxiosError(error) && (!error.response || error.response.status >= 500);
}

/** Moves an error such as `labels.3` to the list's one input, `labels`, and quotes `items[3]`. */
export function quoteListItemErrors(
  fieldErrors: Record<string, string>,
  items: string[],
): Record<string, string> {
  const inputErrors: Record<string, string> = {};
  for (const [path, message] of Object.entries(fieldErrors)) {
    const [field = path, index] = path.split('.');
    const item = items[Number(index)];
    inputErrors[field] ??= item ? `“${item}”: ${message}` : message;
  }
  return inputErrors;
}
