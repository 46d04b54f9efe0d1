import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { expect, test, vi } from 'vitest';
import WebSocket from 'ws';
import {
  createEmail,
  createResume,
  createSeeker,
  PDF_CONTENT,
  postFile,
} from '../../test/builders';
import { parseEnvironment } from '../src/settings';
import { getRefusal } from './support/refusals';
import { startTestServer } from './support/test-server';

const server = await startTestServer({
  settings: { metricsToken: 'metrics-secret', trustedProxies: ['127.0.0.1'] },
});
const seeker = await createSeeker(server);

test.each(['/api/trpc/auth.signOut', '/api/files/resume'])(
  'a POST to %s from another site is refused',
  async (path) => {
    expect(
      (await seeker.fetch(path, { method: 'POST', headers: { origin: 'https://other.example' } }))
        .status,
    ).toBe(403);
  },
);

test('a WebSocket from another site is refused', async () => {
  const [error] = await once(
    new WebSocket(`${server.url.replace('http', 'ws')}/api/live`, {
      origin: 'https://other.example',
    }),
    'error',
  );

  expect(error.message).toContain('403');
});

test('responses carry a content security policy that allows no foreign or inline script', async () => {
  const policy = (await server.guest.fetch('/')).headers.get('content-security-policy');

  expect(policy).toContain("default-src 'self'");
  expect(policy).not.toContain('script-src');
});

test('metrics need their token', async () => {
  expect((await seeker.fetch('/metrics')).status).toBe(404);
  const response = await server.guest.fetch('/metrics', {
    headers: { authorization: 'Bearer metrics-secret' },
  });
  expect(await response.text()).toContain(
    'http_request_duration_seconds_count{route="auth.verifyCode",status="200"}',
  );
});

test('logs hold no codes, tokens or personal data', async () => {
  const user = await createSeeker(server, { fullName: 'Private Name' });
  await user.api.search.jobs.query({ keyword: 'private keyword' });
  server.smtp.mode = 'reject';
  await getRefusal(user.api.auth.sendCode.mutate({ email: user.email }));

  const log = JSON.stringify(
    server.logLines.map((line) => ({ ...JSON.parse(line), time: undefined, pid: undefined })),
  );
  expect(log).toContain('search.jobs');
  for (const secret of [
    user.email,
    user.token,
    server.smtp.getCode(user.email),
    'Private Name',
    'private keyword',
  ])
    expect(log).not.toContain(secret);
});

test('behind a trusted proxy, the client address is the one that the proxy added', async () => {
  await server.db.deleteFrom('rateLimits').execute();

  for (const forwardedFor of ['203.0.113.1', '198.51.100.9, 203.0.113.1', '203.0.113.2']) {
    const headers = { 'content-type': 'application/json', 'x-forwarded-for': forwardedFor };
    await server.guest.fetch('/api/trpc/auth.sendCode', {
      method: 'POST',
      headers,
      body: JSON.stringify({ email: createEmail() }),
    });
  }

  expect(
    await server.db.selectFrom('rateLimits').select('points').orderBy('points').execute(),
  ).toEqual([{ points: 1 }, { points: 2 }]);
});

test('a failed write to the file store fails that upload alone and exposes no detail', async () => {
  vi.spyOn(server.context.fileStore, 'put').mockRejectedValueOnce(
    new Error('ENOSPC: no space left on device'),
  );

  const response = await postFile(seeker, '/api/files/resume', PDF_CONTENT);

  expect(await response.json()).toEqual({
    message: 'Something went wrong on our side. Please try again',
  });
  expect((await createResume(seeker)).isComplete).toBe(true);
  expect((await postFile(seeker, '/api/files/resume', PDF_CONTENT)).status).toBe(200);
});

test('a failed write leaves no partial file', async () => {
  const { fileStore } = server.context;
  const fileNames = await readdir(server.filesDirectory);
  vi.spyOn(fileStore, 'put').mockImplementationOnce(async (key) => {
    await fileStore.put(key, 'partial');
    throw new Error('ENOSPC: no space left on device');
  });

  await postFile(seeker, '/api/files/resume', PDF_CONTENT);

  expect(await readdir(server.filesDirectory)).toEqual(fileNames);
});

test('startup names every missing setting', () => {
  expect(() =>
    parseEnvironment({ DATABASE_URL: 'postgres://localhost/jobs', MAIL_FROM: '' }),
  ).toThrow(
    'PUBLIC_URL is not set; SESSION_SECRET is not set; SMTP_URL is not set; MAIL_FROM is not set; FILES_DIR is not set.',
  );
});
