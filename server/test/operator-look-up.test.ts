import { expect, test } from 'vitest';
import { COMPANY, createSeeker, signIn } from '../../test/builders';
import { signInOperator } from '../../test/trust-builders';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
const { operator } = (await signInOperator(server)).api;

async function findEmails(text) {
  return (await operator.lookUp.query({ text })).map(({ email }) => email);
}

test('finds a seeker by part of the name, whatever its case', async () => {
  const seeker = await createSeeker(server, { fullName: 'Temitope Balogun' });

  expect(await findEmails('TOPE bal')).toEqual([seeker.email]);
});

test('lists an employer once when both the address and the company match', async () => {
  const { api, email } = await signIn(server, 'hr@zumamills.example.com');
  await api.auth.chooseRole.mutate({ role: 'employer' });
  await api.companies.save.mutate({ ...COMPANY, name: 'Zumamills' });

  expect(await operator.lookUp.query({ text: 'zumamills' })).toMatchObject([
    { email, name: 'Zumamills' },
  ]);
});

test('lists the exact address before newer ones that contain it', async () => {
  await signIn(server, 'ada@example.com');
  await signIn(server, 'kanada@example.com');

  expect(await findEmails('ada@example.com')).toEqual(['ada@example.com', 'kanada@example.com']);
});

test("treats LIKE's wildcards as text", async () => {
  await signIn(server, 'musa_bello@example.com');
  await signIn(server, 'musa.bello@example.com');

  expect(await findEmails('musa_b')).toEqual(['musa_bello@example.com']);
  expect(await findEmails('%')).toEqual([]);
  expect(await findEmails('\\')).toEqual([]);
});
