import {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import { type FakeRequest, type FakeResponse, parseRequest, sendResponse } from './http';

/** Responses that replace the API's. The request does not reach it. */
const SUBSTITUTE_RESPONSES = {
  captivePortal: { status: 200, body: '<html>Sign in to the Wi-Fi</html>' },
  proxyJson: { status: 200, body: { blocked: true } },
  proxyUnauthorised: { status: 401, body: '<html>Authentication required</html>' },
  proxyForbidden: { status: 403, body: '<html>Blocked by the web filter</html>' },
  rateLimited: {
    status: 429,
    body: { code: 'rate_limited', message: 'Too many requests' },
    headers: { 'retry-after': '120' },
  },
  serverError: { status: 503, body: 'Service Unavailable' },
} satisfies Record<string, FakeResponse>;

/** Faults under which the app gets no answer from the API. */
export const FAILING_FAULTS = [
  ...(Object.keys(SUBSTITUTE_RESPONSES) as (keyof typeof SUBSTITUTE_RESPONSES)[]),
  'timeout',
  'lostResponse',
] as const;

/** Faults that hold a message until `deliverDelayedMessages`. */
export const REORDERING_FAULTS = ['repeatedRequest', 'delayedRequest', 'delayedResponse'] as const;

type NetworkFault = (typeof FAILING_FAULTS)[number] | (typeof REORDERING_FAULTS)[number];

export interface FakeNetwork {
  httpTransport: AxiosAdapter;
  /** Every request that was sent, whether or not it reached the API. */
  requests: FakeRequest[];
  /** Applies to every route, or to `route` alone, for example `POST /sessions/sync`. */
  setFault: (fault: NetworkFault | null, route?: string) => void;
  /** Delivers the delayed requests and responses, newest first. */
  deliverDelayedMessages: () => void;
}

export function createFakeNetwork(sendToApi: AxiosAdapter): FakeNetwork {
  const requests: FakeRequest[] = [];
  const deliveries: (() => void)[] = [];
  let activeFault: { fault: NetworkFault; route?: string } | null = null;

  function waitForDelivery(): Promise<void> {
    return new Promise((resolve) => deliveries.unshift(resolve));
  }

  async function sendWithFault(
    config: InternalAxiosRequestConfig,
    fault: NetworkFault,
  ): Promise<AxiosResponse> {
    switch (fault) {
      case 'timeout':
        await new Promise((resolve) => config.timeout && setTimeout(resolve, config.timeout));
        throw new AxiosError('Timeout exceeded', AxiosError.ECONNABORTED, config);
      case 'lostResponse':
        await Promise.allSettled([sendToApi(config)]);
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      case 'repeatedRequest':
        void waitForDelivery().then(() => Promise.allSettled([sendToApi(config)]));
        return sendToApi(config);
      case 'delayedRequest':
        await waitForDelivery();
        return sendToApi(config);
      case 'delayedResponse':
        return sendToApi(config).finally(waitForDelivery);
      default:
        return sendResponse(config, SUBSTITUTE_RESPONSES[fault]);
    }
  }

  return {
    requests,
    httpTransport(config) {
      const request = parseRequest(config);
      requests.push(request);
      if (!activeFault || (activeFault.route && activeFault.route !== request.route)) {
        return sendToApi(config);
      }
      return sendWithFault(config, activeFault.fault);
    },
    setFault(fault, route) {
      activeFault = fault && { fault, route };
    },
    deliverDelayedMessages: () => deliveries.splice(0).forEach((deliver) => deliver()),
  };
}
