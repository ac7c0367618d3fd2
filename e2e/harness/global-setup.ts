import { once } from 'node:events';
import { mkdir, rm } from 'node:fs/promises';
import { createServer } from 'node:http';

import getPort from 'get-port';
import sirv from 'sirv';

import { startBackend } from './backend';
import { BUILD_DIRECTORY, PANEL_BUILD_DIRECTORY, PREVIEW_BUILD_DIRECTORY } from './run-directory';

/** Both servers start on empty directories, which the setup projects then build into. */
export default async function startServers() {
  await mkdir(PANEL_BUILD_DIRECTORY, { recursive: true });

  const previewPort = await getPort();
  const previewServer = createServer(sirv(PREVIEW_BUILD_DIRECTORY, { dev: true, etag: true }));
  await once(previewServer.listen(previewPort, '127.0.0.1'), 'listening');

  const { backend, stopBackend } = await startBackend(`http://localhost:${previewPort}`);
  process.env.E2E_BACKEND = JSON.stringify(backend);

  return async function stopServers() {
    previewServer.close();
    await stopBackend();
    await rm(BUILD_DIRECTORY, { recursive: true });
  };
}
