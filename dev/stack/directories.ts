import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile');
export const PANEL_DIRECTORY = path.join(ROOT_DIRECTORY, 'panel');
export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev', 'preview');
