import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';

// This file and the production bundle are both one directory below the server package.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const DATA_DIRECTORY = fileURLToPath(new URL('../data', import.meta.url));
export const WEB_APP_DIRECTORY = fileURLToPath(new URL('../../app/dist/web', import.meta.url));

// The child process's entry point is beside this file, and beside the bundle, with the same extension.
export const CV_PROCESS_PATH = fileURLToPath(
  new URL(`cv-process${extname(import.meta.url)}`, import.meta.url),
);
