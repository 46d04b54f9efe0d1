/** The HTML file that starts the web app. */
export const SHELL_PATH = '/index.html';
export const SERVICE_WORKER_PATH = '/service-worker.js';

const SERVER_PATH =
  /^\/(?:$|(?:api|vacancies|\.well-known)(?:\/|$)|healthz$|metrics$|robots\.txt$|sitemap[\w-]*\.xml$)/;

/** Returns whether the server answers `pathname` itself. The app's screens have every other path. */
export function isServerPath(pathname: string): boolean {
  return SERVER_PATH.test(pathname);
}

/** Returns whether `pathname` is a file of the web build whose name holds a hash of its content. */
export function isAssetPath(pathname: string): boolean {
  return /^\/(_expo|assets)\//.test(pathname);
}
