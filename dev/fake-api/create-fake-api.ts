import type { AxiosAdapter } from 'axios';

import { ACCOUNT_ROUTES } from './account-routes';
import { AUTH_ROUTES } from './auth-routes';
import { BLOCK_ROUTES } from './block-routes';
import { createControls, type FakeApiControls } from './controls';
import {
  FakeApiError,
  type FakeRequest,
  type FakeResponse,
  parseRequest,
  type RouteHandler,
  sendResponse,
} from './http';
import { LOCK_SESSION_ROUTES } from './lock-session-routes';
import { RELEASE_ROUTES } from './release-routes';
import { createState, type FakeApiState } from './state';

const UUID_PATTERN = /[0-9a-f-]{36}/;

const ROUTES: Record<string, RouteHandler> = {
  'GET /health': () => ({ status: 200, body: { status: 'ok' } }),
  ...AUTH_ROUTES,
  ...ACCOUNT_ROUTES,
  ...BLOCK_ROUTES,
  ...LOCK_SESSION_ROUTES,
  ...RELEASE_ROUTES,
};

export interface FakeApi extends FakeApiControls {
  /** An axios adapter that serves the phone's routes for any absolute base URL. */
  httpTransport: AxiosAdapter;
}

function handleRequest(state: FakeApiState, request: FakeRequest<never>): FakeResponse {
  try {
    const handleRoute = ROUTES[request.route.replace(UUID_PATTERN, '{id}')];
    if (!handleRoute) throw new FakeApiError(404, 'not_found');
    return handleRoute(state, request);
  } catch (error) {
    if (error instanceof FakeApiError) return error.response;
    throw error;
  }
}

export function createFakeApi(getNowMs: () => number = () => Date.now()): FakeApi {
  const state = createState(getNowMs);
  return {
    ...createControls(state),
    httpTransport: (config) => sendResponse(config, handleRequest(state, parseRequest(config))),
  };
}
