import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { tsImport } from 'tsx/esm/api';
import WebSocket from 'ws';

/** Gives each test file a production server of its own, and Node's real network classes. */
export default class ServerEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    const { startProductionServer } = await tsImport(
      '../../../test/production-server.ts',
      import.meta.url,
    );
    this.server = await startProductionServer();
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
    this.global.process.env.EXPO_PUBLIC_SERVER_URL = this.server.url;
  }

  async teardown() {
    await this.server?.close();
    await super.teardown();
  }
}
