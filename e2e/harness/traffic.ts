import type { Page } from '@playwright/test';

import { LAUNCHABLE_APPS, PACKAGE_NAMES } from '../../dev/fake-lock-module';

const APP_IDENTIFIERS = [
  ...Object.values(PACKAGE_NAMES),
  ...LAUNCHABLE_APPS.map(({ label }) => label),
];

/** Returns a list that grows with the URL, headers and body of each request that `page` sends. */
export function recordRequests(page: Page): string[] {
  const requests: string[] = [];
  page.on('request', (request) => {
    const parts = [
      decodeURIComponent(request.url()),
      JSON.stringify(request.headers()),
      request.postData(),
    ];
    requests.push(parts.join('\n'));
  });
  return requests;
}

export function findRequestsNamingApps(requests: string[]): string[] {
  return requests.filter((request) =>
    APP_IDENTIFIERS.some((identifier) => request.includes(identifier)),
  );
}
