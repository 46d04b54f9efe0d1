const { nodeNetwork } = globalThis;
const listeners = new Set();
let isConnected = true;

/** Stands in for the phone's NetInfo module. */
export const netInfo = {
  configure: () => undefined,
  addEventListener(listener) {
    listeners.add(listener);
    listener({ isConnected });
    return () => listeners.delete(listener);
  },
};

export function setAirplaneMode(isEnabled) {
  isConnected = !isEnabled;
  for (const listener of listeners) listener({ isConnected });
}

/** Adapts `ws` to React Native's constructor, and ignores errors as React Native does. */
class NativeWebSocket extends nodeNetwork.WebSocket {
  constructor(url, protocols, options) {
    super(url, protocols ?? [], options);
    this.on('error', () => undefined);
    if (!isConnected) this.terminate();
  }
}

/** Replaces jest-expo's network stubs with real connections. */
export function installNetwork() {
  Object.assign(globalThis, nodeNetwork, {
    WebSocket: NativeWebSocket,
    fetch: (url, init) =>
      isConnected
        ? nodeNetwork.fetch(url, init)
        : Promise.reject(new TypeError('Network request failed')),
  });
}
