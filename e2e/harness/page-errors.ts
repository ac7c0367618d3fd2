import type { ConsoleMessage, Page } from '@playwright/test';

/** Chromium itself logs every failed request, including the refusals that the app handles. */
function isFailedApiRequest(message: ConsoleMessage, serverUrl: string): boolean {
  return (
    message.text().startsWith('Failed to load resource') &&
    message.location().url.startsWith(serverUrl)
  );
}

/** Returns a list that grows with each console error and uncaught exception in `page`. */
export function collectPageErrors(page: Page, serverUrl: string): string[] {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error' && !isFailedApiRequest(message, serverUrl))
      errors.push(message.text());
  });
  return errors;
}
