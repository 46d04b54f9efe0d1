import { fileURLToPath } from 'node:url';

// This file and the production bundle are both one directory below the server package.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const DATA_DIRECTORY = fileURLToPath(new URL('../data', import.meta.url));
export const WEB_APP_DIRECTORY = fileURLToPath(new URL('../../app/dist/web', import.meta.url));
