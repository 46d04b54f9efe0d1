import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { tsImport } from 'tsx/esm/api';
import WebSocket from 'ws';

async function startServer() {
  const { startProductionServer } = await tsImport(
    '../../../test/production-server.ts',
    import.meta.url,
  );
  return startProductionServer();
}

/** Gives each test file Node's network classes and, unless `hasServer` is false, its own server. */
export default class ServerEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.hasServer = config.projectConfig.testEnvironmentOptions.hasServer ?? true;
  }

  async setup() {
    await super.setup();
    if (this.hasServer) this.server = await startServer();
    this.global.testServer = this.server;
    this.global.nodeNetwork = {
      fetch,
      Headers,
      Request,
      Response,
      FormData,
      Blob,
      AbortController,
      WebSocket,
    };
    this.global.process.env.EXPO_PUBLIC_SERVER_URL = this.server?.url ?? 'http://server.invalid';
  }

  async teardown() {
    await this.server?.close();
    await super.teardown();
  }
}
