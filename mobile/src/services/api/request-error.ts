import type { AxiosResponse } from 'axios';
import { ValidationError } from 'yup';

import { apiErrorSchema } from '../../schema/api-responses';

export type FailureReason =
  | 'network'
  | 'server'
  | 'rateLimited'
  | 'signInExpired'
  | 'memberRemoved'
  | 'inviteCodeNotFound'
  | 'alreadyMember'
  | 'rejoinNotAllowed'
  | 'lastAdministrator'
  | 'refused'
  | 'unexpected';

const REASONS_BY_STATUS_AND_CODE: Record<string, FailureReason> = {
  '401 invalid_token': 'signInExpired',
  '403 member_removed': 'memberRemoved',
  '404 invite_code_not_found': 'inviteCodeNotFound',
  '409 already_member': 'alreadyMember',
  '409 rejoin_not_allowed': 'rejoinNotAllowed',
  '409 last_administrator': 'lastAdministrator',
};

const MAX_RETRY_AFTER_MS = 60 * 60_000;

export class RequestError extends Error {
  readonly reason: FailureReason;
  /** From the `Retry-After` header; 0 without one. */
  readonly retryAfterMs: number;

  constructor(reason: FailureReason, message: string, retryAfterMs = 0) {
    super(message);
    this.name = 'RequestError';
    this.reason = reason;
    this.retryAfterMs = retryAfterMs;
  }
}

function classifyResponse({ status, data }: AxiosResponse<unknown>): FailureReason {
  if (status === 429) return 'rateLimited';
  if (status >= 500) return 'server';
  if (!apiErrorSchema.isValidSync(data)) return 'network';
  return REASONS_BY_STATUS_AND_CODE[`${status} ${data.code}`] ?? 'refused';
}

export function createResponseError(response: AxiosResponse<unknown>): RequestError {
  const retryAfterSeconds = Number(response.headers['retry-after']) || 0;
  return new RequestError(
    classifyResponse(response),
    `Request failed with status ${response.status}`,
    Math.min(retryAfterSeconds * 1000, MAX_RETRY_AFTER_MS),
  );
}

export function getFailureReason(error: unknown): FailureReason {
  if (error instanceof RequestError) return error.reason;
  // A body that fails its schema came from something between the phone and the server.
  return error instanceof ValidationError ? 'network' : 'unexpected';
}
