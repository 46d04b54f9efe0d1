import { DAY_MS, HOUR_MS, MINUTE_MS } from '@portal/domain/dates';
import { expect, test } from 'vitest';
import { createClient, createEmail, createSeeker, signIn } from '../../test/builders';
import { openLiveSocket } from './support/live-socket';
import { callProcedure } from './support/raw-call';
import { getRefusal } from './support/refusals';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
const { auth } = server.guest.api;

async function requestCode(email = createEmail(), deviceId?) {
  await auth.sendCode.mutate({ email, deviceId });
  return { email, deviceId, code: server.smtp.getCode(email) };
}

function getWrongCode(code) {
  return code === '000000' ? '111111' : '000000';
}

test('an address with capitals and a code with spaces sign in to the same account', async () => {
  const user = await signIn(server);
  const email = ` ${user.email.toUpperCase()} `;
  await auth.sendCode.mutate({ email });
  const code = server.smtp.getCode(user.email).replace(/\d{3}/, ' $& ');

  expect((await auth.verifyCode.mutate({ email, code })).account.id).toBe(user.id);
});

test('a code works once, even when it is sent twice at the same time', async () => {
  const input = await requestCode();
  const results = await Promise.allSettled([
    auth.verifyCode.mutate(input),
    auth.verifyCode.mutate(input),
  ]);

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('an old code stays ended after the new one is used', async () => {
  const oldInput = await requestCode();
  await auth.verifyCode.mutate(await requestCode(oldInput.email));

  expect((await getRefusal(auth.verifyCode.mutate(oldInput))).fieldErrors.code).toMatch(
    /no longer works/,
  );
});

test('a code expires after ten minutes', async () => {
  const input = await requestCode();
  server.clock.advance(10 * MINUTE_MS);

  expect((await getRefusal(auth.verifyCode.mutate(input))).fieldErrors.code).toMatch(
    /no longer works/,
  );
});

test('fifty simultaneous wrong codes use five attempts', async () => {
  const input = await requestCode();
  const refusals = await Promise.all(
    Array.from({ length: 50 }, () =>
      getRefusal(auth.verifyCode.mutate({ ...input, code: getWrongCode(input.code) })),
    ),
  );

  expect(refusals.filter(({ message }) => message.includes('not right'))).toHaveLength(5);
  expect((await getRefusal(auth.verifyCode.mutate(input))).fieldErrors.code).toMatch(
    /no longer works/,
  );
});

test('a mail failure is reported', async () => {
  server.smtp.mode = 'reject';

  expect((await getRefusal(requestCode())).message).toBe("Couldn't send code, try again");
});

test('an address gets five unused codes an hour', async () => {
  const email = createEmail();
  for (let count = 0; count < 5; count++) await requestCode(email);

  expect((await getRefusal(requestCode(email))).message).toMatch(/Try again in an hour/);
});

test('an address gets twenty unused codes a day', async () => {
  const email = createEmail();
  for (let hour = 0; hour < 4; hour++) {
    await Promise.all(Array.from({ length: 5 }, () => requestCode(email)));
    server.clock.advance(HOUR_MS);
  }

  expect((await getRefusal(requestCode(email))).message).toMatch(/Try again tomorrow/);
});

test('a stranger cannot lock out a device that has signed in before', async () => {
  const email = createEmail();
  await auth.verifyCode.mutate(await requestCode(email, 'own-phone'));
  await Promise.all(Array.from({ length: 5 }, () => requestCode(email, 'stranger')));
  const input = await requestCode(email, 'own-phone');
  for (let count = 0; count < 6; count++)
    await getRefusal(auth.verifyCode.mutate({ email, code: getWrongCode(input.code) }));

  expect((await auth.verifyCode.mutate(input)).account.email).toBe(email);
});

test('a browser gets the token in an HttpOnly, SameSite cookie', async () => {
  const response = await callProcedure(server.guest, 'auth.verifyCode', await requestCode());

  expect(response.headers.get('set-cookie')).toMatch(/^session=ey.+; HttpOnly; SameSite=Lax/);
});

test('a role cannot be changed', async () => {
  const seeker = await createSeeker(server);

  expect((await getRefusal(seeker.api.auth.chooseRole.mutate({ role: 'employer' }))).code).toBe(
    'CONFLICT',
  );
});

test('a token expires after 90 days', async () => {
  const user = await signIn(server);
  server.clock.advance(90 * DAY_MS);

  expect(await user.api.auth.me.query()).toBeNull();
});

test('a token with a changed signature is refused', async () => {
  const { token } = await signIn(server);

  expect(
    await createClient(server, token.replace(/[^.]+$/, 'A'.repeat(43))).api.auth.me.query(),
  ).toBeNull();
});

test('signing out ends that session and its WebSocket, and no other', async () => {
  const phone = await signIn(server);
  const laptop = await signIn(server, phone.email);
  const { closeCode } = await openLiveSocket(server, phone);

  await phone.api.auth.signOut.mutate();

  expect(await closeCode).toBe(4401);
  expect(await phone.api.auth.me.query()).toBeNull();
  expect(await laptop.api.auth.me.query()).toMatchObject({ id: phone.id });
});

test('signing out everywhere ends the other sessions', async () => {
  const phone = await signIn(server);
  const laptop = await signIn(server, phone.email);

  await phone.api.auth.signOutEverywhere.mutate();

  expect(await laptop.api.auth.me.query()).toBeNull();
});

test('zero years of experience and "not open to work" count towards completeness', async () => {
  const seeker = await createSeeker(server, { yearsExperience: 0, openToWork: false, state: 'KN' });

  expect((await seeker.api.profiles.mine.query()).completeness).toBe(50);
});
