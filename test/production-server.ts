import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { execa, type ResultPromise } from 'execa';
import { findFreePort } from '../dev/free-port';
import { LOCAL_ENVIRONMENT } from '../dev/services';
import { createInfrastructure, type Infrastructure } from './infrastructure';
import type { TestSmtpServer } from './smtp-server';

const SERVER_BUNDLE = fileURLToPath(new URL('../server/dist/main.js', import.meta.url));

/** As in `npm start`. */
const HEAP_LIMIT_OPTION = '--max-old-space-size=1024';

/** The production build, in a process of its own. */
export class ProductionServer {
  readonly url: string;
  readonly smtp: TestSmtpServer;
  subprocess?: ResultPromise;

  constructor(
    readonly infrastructure: Infrastructure,
    private readonly port: number,
    private readonly environment: Record<string, string> = {},
  ) {
    this.url = `http://127.0.0.1:${port}`;
    this.smtp = infrastructure.smtp;
  }

  async start(): Promise<void> {
    const { databaseUrl, filesDirectory } = this.infrastructure;
    const subprocess = execa(process.execPath, [HEAP_LIMIT_OPTION, SERVER_BUNDLE], {
      // Neither the developer's .env file nor their environment may configure a test's server.
      cwd: filesDirectory,
      extendEnv: false,
      stdio: ['ignore', 'inherit', 'inherit'],
      reject: false,
      env: {
        ...LOCAL_ENVIRONMENT,
        DATABASE_URL: databaseUrl,
        PGPASSWORD: process.env.PGPASSWORD,
        HOME: process.env.HOME,
        HOST: '127.0.0.1',
        PORT: String(this.port),
        PUBLIC_URL: this.url,
        SMTP_URL: this.smtp.url,
        FILES_DIR: filesDirectory,
        MAP_TILE_URL: `${this.url}/api/no-tiles/{z}/{x}/{y}.png`,
        EXPO_BASE_URL: `${this.url}/api/no-push`,
        LOG_LEVEL: 'error',
        ...this.environment,
      },
    });
    this.subprocess = subprocess;
    while (
      !(await fetch(`${this.url}/healthz`).then(
        (response) => response.ok,
        () => false,
      ))
    ) {
      if (subprocess.exitCode !== null)
        throw new Error(`The server exited with code ${subprocess.exitCode}`);
      await setTimeout(50);
    }
  }

  /** Ends the process and keeps its data, so that `start` can be called again. */
  async stop(signal: NodeJS.Signals = 'SIGKILL'): Promise<void> {
    this.subprocess?.kill(signal);
    await this.subprocess;
  }

  async close(): Promise<void> {
    await this.stop();
    await this.infrastructure.close();
  }
}

export async function startProductionServer(
  environment?: Record<string, string>,
): Promise<ProductionServer> {
  const server = new ProductionServer(
    await createInfrastructure(),
    await findFreePort(),
    environment,
  );
  await server.start();
  return server;
}
