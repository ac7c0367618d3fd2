import { type Client, createClient } from '@hushblock/api-client/client';
import { type AxiosAdapter, type AxiosError, type AxiosResponse, HttpStatusCode } from 'axios';

import { createResponseError, RequestError } from './request-error';

const REQUEST_TIMEOUT_MS = 10_000;

const BODYLESS_STATUSES: number[] = [HttpStatusCode.NoContent, HttpStatusCode.NotModified];

/** A captive portal answers every request with 200 and an HTML page. */
function requireJsonBody(response: AxiosResponse<unknown>): AxiosResponse<unknown> {
  const { status, data } = response;
  if (BODYLESS_STATUSES.includes(status) || typeof data === 'object') return response;
  throw new RequestError('network', `Response with status ${status} is not JSON`);
}

function throwRequestError({ response, message }: AxiosError): never {
  throw response ? createResponseError(response) : new RequestError('network', message);
}

/** Every failed request rejects with a `RequestError`. */
export function createHttpClient(serverUrl: string, httpTransport: AxiosAdapter): Client {
  const client = createClient({
    adapter: httpTransport,
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    throwOnError: true,
    validateStatus: (status) => status < 300 || status === HttpStatusCode.NotModified,
  });
  client.instance.interceptors.response.use(requireJsonBody, throwRequestError);
  return client;
}
