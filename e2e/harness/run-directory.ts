import { tmpdir } from 'node:os';
import path from 'node:path';

// The runner loads this module first, and its workers inherit the variable.
process.env.E2E_RUN_ID ??= `run-${process.pid}`;

/** Keeps the builds and the results of concurrent runs apart. */
export const RUN_ID = process.env.E2E_RUN_ID;

export const BUILD_DIRECTORY = path.join(tmpdir(), `hushblock-e2e-${RUN_ID}`);
export const PANEL_BUILD_DIRECTORY = path.join(BUILD_DIRECTORY, 'panel');
export const PREVIEW_BUILD_DIRECTORY = path.join(BUILD_DIRECTORY, 'preview');
