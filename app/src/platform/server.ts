import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'session-token';

const configuredUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (!configuredUrl) throw new Error('EXPO_PUBLIC_SERVER_URL was not set when the app was built');

export const SERVER_URL = configuredUrl.replace(/\/$/, '');

/** Keeps the session cookie out of the phone's cookie jar, which is not secure storage. */
export const REQUEST_CREDENTIALS: RequestCredentials = 'omit';

let sessionToken = SecureStore.getItem(TOKEN_KEY);

export function getAuthorizationHeaders(): Record<string, string> {
  return sessionToken ? { authorization: `Bearer ${sessionToken}` } : {};
}

export async function saveSessionToken(token: string | null): Promise<void> {
  sessionToken = token;
  await (token
    ? SecureStore.setItemAsync(TOKEN_KEY, token)
    : SecureStore.deleteItemAsync(TOKEN_KEY));
}

// React Native's WebSocket takes headers in a third argument, which the DOM's type lacks.
type NativeWebSocket = new (
  url: string,
  protocols: null,
  options: { headers: Record<string, string> },
) => WebSocket;

export function openWebSocket(url: string): WebSocket {
  return new (WebSocket as unknown as NativeWebSocket)(url, null, {
    headers: getAuthorizationHeaders(),
  });
}
