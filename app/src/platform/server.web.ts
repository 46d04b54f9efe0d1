// The browser holds the token in an HttpOnly cookie and sends it by itself.

export const SERVER_URL = window.location.origin;

export const REQUEST_CREDENTIALS = 'same-origin';

export function getAuthorizationHeaders(): Record<string, string> {
  return {};
}

export function saveSessionToken(): Promise<void> {
  return Promise.resolve();
}

export function openWebSocket(url: string): WebSocket {
  return new WebSocket(url);
}
