import { expect, onTestFinished, test } from 'vitest';
import { createPermissionFixture } from './support/permission-fixture';
import { callProcedure, PROCEDURES } from './support/raw-call';
import { startTestServer } from './support/test-server';

const REFUSAL_STATUSES = [401, 403, 404];

const server = await startTestServer();
const { callers, entries } = await createPermissionFixture(server);
const names = Object.keys(entries).sort(
  (first, second) => (entries[first].order ?? 0) - (entries[second].order ?? 0),
);

async function getStatus(name, callerName) {
  const { input, request } = entries[name];
  const client = callers[callerName];
  const response = await (request ? request(client) : callProcedure(client, name, input));
  await response.arrayBuffer();
  return response.status;
}

test('every procedure has a permission entry', () => {
  expect(names.filter((name) => !name.includes(' ')).sort()).toEqual(
    Object.keys(PROCEDURES).sort(),
  );
});

test.each(names.filter((name) => !entries[name].allow.includes('guest')))(
  '%s refuses every other caller',
  async (name) => {
    for (const callerName of Object.keys(callers).filter(
      (caller) => !entries[name].allow.includes(caller),
    )) {
      expect(await getStatus(name, callerName), callerName).toBeOneOf(REFUSAL_STATUSES);
    }
  },
);

test.each(names.filter((name) => !entries[name].allow.includes('suspended')))(
  '%s refuses its allowed caller while suspended',
  async (name) => {
    const [callerName] = entries[name].allow;
    const setSuspension = (suspensionReason) =>
      server.db
        .updateTable('users')
        .set({ suspensionReason })
        .where('id', '=', callers[callerName].id)
        .execute();
    await setSuspension('Fraud');
    onTestFinished(() => setSuspension(null));

    expect(await getStatus(name, callerName)).toBeOneOf(REFUSAL_STATUSES);
  },
);

// These run last because they change rows. They also show that the refused inputs were valid.
test.each(names)('%s admits an allowed caller', async (name) => {
  expect(await getStatus(name, entries[name].allow[0])).toBeOneOf([200, 409]);
});
