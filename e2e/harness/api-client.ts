import { type Client, createClient } from '@hushblock/api-client/client';
import type { AxiosAdapter } from 'axios';

export function createApiClient(
  baseURL: string,
  bearerToken?: string,
  adapter?: AxiosAdapter,
): Client {
  const headers = bearerToken ? { Authorization: `Bearer ${bearerToken}` } : {};
  return createClient({ baseURL, headers, adapter, throwOnError: true });
}
