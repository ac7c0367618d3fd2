import {
  AxiosError,
  AxiosHeaders,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { FakeApiState } from './state';

export interface FakeRequest<Body = unknown> {
  /** The method and the path, for example `GET /me`. */
  route: string;
  query: URLSearchParams;
  headers: AxiosHeaders;
  body: Body;
}

export interface FakeResponse<Body = unknown> {
  status: number;
  body?: Body;
  headers?: Record<string, string>;
}

/** Each handler declares its own body type, which the fake does not validate. */
export type RouteHandler = (state: FakeApiState, request: FakeRequest<never>) => FakeResponse;

export class FakeApiError extends Error {
  readonly response: FakeResponse;

  constructor(status: number, code: string) {
    super(`Request failed with status ${status} and code ${code}`);
    this.response = { status, body: { code, message: this.message } };
  }
}

export function parseRequest(config: InternalAxiosRequestConfig<string>): FakeRequest<never> {
  const url = new URL(`${config.baseURL ?? ''}${config.url}`);
  for (const [name, value] of Object.entries(config.params ?? {})) {
    if (value !== undefined) url.searchParams.set(name, String(value));
  }
  return {
    route: `${config.method?.toUpperCase()} ${url.pathname}`,
    query: url.searchParams,
    headers: config.headers,
    body: JSON.parse(config.data || 'null') as never,
  };
}

/** Resolves or rejects by `validateStatus`, as axios expects of an adapter. */
export async function sendResponse(
  config: InternalAxiosRequestConfig,
  { status, body = '', headers }: FakeResponse,
): Promise<AxiosResponse> {
  const data = typeof body === 'string' ? body : JSON.stringify(body);
  const response = { config, status, statusText: '', data, headers: new AxiosHeaders(headers) };
  if (!config.validateStatus || config.validateStatus(status)) return response;
  const message = `Request failed with status code ${status}`;
  throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, null, response);
}
