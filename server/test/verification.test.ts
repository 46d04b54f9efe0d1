import { expect, test } from 'vitest';
import { COMPANY, createEmployer, publishJob } from '../../test/builders';
import { requestVerification, signInOperator, verifyCompany } from '../../test/trust-builders';
import { getRefusal } from './support/refusals';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
const operator = await signInOperator(server);
await verifyCompany(operator, await createEmployer(server, { name: 'Ọláolú & Sons Bank' }));

test('a request alone gives no badge', async () => {
  const employer = await createEmployer(server);
  await requestVerification(employer);

  expect((await employer.api.companies.mine.query()).isVerified).toBe(false);
});

test("approval puts the company's existing jobs under the verified filter", async () => {
  const employer = await createEmployer(server, { name: 'Approved Mills' });
  const { id } = await publishJob(employer);
  await publishJob(await createEmployer(server));

  await verifyCompany(operator, employer);

  expect((await server.guest.api.search.jobs.query({ isVerifiedOnly: true })).items).toMatchObject([
    { id, isVerified: true },
  ]);
});

test.each([
  ['name', { name: 'Renamed Mills' }, false],
  ['website', { website: 'other.example.com' }, false],
  ['address', { address: '1 New Road' }, true],
])('after a change of %s the badge is %j: %j', async (field, changes, expected) => {
  const company = { ...COMPANY, name: `Mills ${field}` };
  const employer = await createEmployer(server, company);
  await verifyCompany(operator, employer);

  expect((await employer.api.companies.save.mutate({ ...company, ...changes })).isVerified).toBe(
    expected,
  );
});

test('a request cannot be approved after the company is renamed', async () => {
  const employer = await createEmployer(server);
  const { id } = await requestVerification(employer);
  await employer.api.companies.save.mutate({ ...COMPANY, name: 'A Famous Bank' });

  expect(
    (
      await getRefusal(
        operator.api.operator.decideVerification.mutate({
          id,
          isApproved: true,
          reason: 'Checked.',
        }),
      )
    ).code,
  ).toBe('NOT_FOUND');
});

test.each(['OLAOLU AND SONS BANK PLC.', 'Ola-olu Sons Bank (Nig.) Ltd', '0laolu & Sоns Bank'])(
  "%j is refused as a verified company's name",
  async (name) => {
    expect((await getRefusal(createEmployer(server, { name }))).fieldErrors.name).toMatch(
      /verified company/,
    );
  },
);
