import { networkInterfaces } from 'node:os';
import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import httpProxy from '@fastify/http-proxy';
import { isServerPath } from '@portal/domain/server-paths';
import { PRODUCT_NAME } from '@portal/domain/strings';
import { runEntryPoint } from '@portal/server/entry-point';
import { DEFAULT_PORT, StartupError } from '@portal/server/settings';
import { execa } from 'execa';
import fastify from 'fastify';
import { runExpo } from '../scripts/expo';
import { createDatabaseIfMissing, getDevelopmentDatabaseUrl } from './databases';
import { DEMO_EMAILS } from './demo/accounts';
import { findFreePort } from './free-port';
import { MAILBOX_PATH } from './mailbox';

function getLanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!address)
    throw new StartupError(
      '--lan needs a network connection, and this machine has no LAN address.',
    );
  return address;
}

async function waitForUrl(url: string): Promise<void> {
  while (
    !(await fetch(url).then(
      (response) => response.ok,
      () => false,
    ))
  )
    await setTimeout(250);
}

/** Puts the server and Metro behind one URL. */
async function startProxy(
  host: string,
  port: number,
  serverUrl: string,
  metroUrl: string,
): Promise<void> {
  const proxy = fastify();
  await proxy.register(httpProxy, {
    upstream: '',
    websocket: true,
    wsClientOptions: {
      rewriteRequestHeaders: (
        _headers: unknown,
        {
          headers: { cookie = '', authorization = '', origin },
        }: { headers: Record<string, string | undefined> },
      ) => ({ cookie, authorization, ...(origin && { origin }) }),
    } as object,
    replyOptions: {
      getUpstream: (request) => {
        const [pathname = ''] = request.url.split('?');
        return isServerPath(pathname) || pathname === MAILBOX_PATH ? serverUrl : metroUrl;
      },
    },
  });
  await proxy.listen({ host, port }).catch((error: Error) => {
    throw new StartupError(
      `Cannot listen on port ${port} (${error.message}). Set PORT to another one.`,
    );
  });
}

await runEntryPoint(async () => {
  const { lan: isLan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  await createDatabaseIfMissing(getDevelopmentDatabaseUrl());

  const port = Number(process.env.PORT || DEFAULT_PORT);
  const hostname = isLan ? getLanAddress() : 'localhost';
  const publicUrl = `http://${hostname}:${port}`;
  const [serverPort, metroPort] = await Promise.all([findFreePort(), findFreePort()]);
  const serverUrl = `http://127.0.0.1:${serverPort}`;
  const metroUrl = `http://localhost:${metroPort}`;
  await startProxy(isLan ? '0.0.0.0' : 'localhost', port, serverUrl, metroUrl);

  // execa ends both subprocesses when this process exits.
  const subprocesses = [
    execa(
      process.execPath,
      ['--import=tsx', '--watch', '--watch-preserve-output', 'dev/server.ts'],
      {
        stdio: ['ignore', 'inherit', 'inherit'],
        reject: false,
        env: { PORT: String(serverPort), PUBLIC_URL: publicUrl },
      },
    ),
    runExpo(['start', isLan ? '--lan' : '--localhost', '--port', String(metroPort)], {
      stdio: ['ignore', 'ignore', 'inherit'],
      reject: false,
      env: { EXPO_UNSTABLE_HEADLESS: '1', EXPO_PUBLIC_SERVER_URL: publicUrl },
    }),
  ];
  void Promise.race(subprocesses).then(({ exitCode }) => process.exit(exitCode));

  await Promise.all([waitForUrl(`${serverUrl}/healthz`), waitForUrl(`${metroUrl}/status`)]);
  console.log(`
  ${PRODUCT_NAME} is running at ${publicUrl}

  Demo accounts (sign-in codes appear here and at ${MAILBOX_PATH}):
    Job seeker  ${DEMO_EMAILS.seeker}
    Employer    ${DEMO_EMAILS.employer}
    Operator    ${DEMO_EMAILS.operator}

  On a phone: ${isLan ? `open exp://${hostname}:${metroPort} in Expo Go` : 'npm run dev -- --lan'}
`);
});
