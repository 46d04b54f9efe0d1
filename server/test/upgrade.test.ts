import { readFile } from 'node:fs/promises';
import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { afterAll, expect, test } from 'vitest';
import { createTemporaryDatabase } from '../../dev/databases';
import { signIn } from '../../test/builders';
import { createMigrator } from '../src/db/migrate';
import { getRefusal } from './support/refusals';
import { startTestServer } from './support/test-server';

const RELEASE = { lastMigration: '200-trust', dumpPath: 'fixtures/release-1.0.0.sql' };

async function readTables(db) {
  const rowsByTable = {};
  const tables = await db.introspection.getTables();
  for (const { name } of tables.filter(({ schema }) => schema === 'public')) {
    const query = sql`select * from ${sql.table(name)} as stored order by stored::text`;
    rowsByTable[name] = (await query.execute(db)).rows;
  }
  return rowsByTable;
}

const database = await createTemporaryDatabase();
const db = new Kysely({
  dialect: new PostgresDialect({ pool: new pg.Pool({ connectionString: database.url }) }),
});
afterAll(() => db.destroy().then(database.drop));

await createMigrator(db).migrateTo(RELEASE.lastMigration);
await sql.raw(await readFile(new URL(RELEASE.dumpPath, import.meta.url), 'utf8')).execute(db);
const releasedTables = await readTables(db);
const server = await startTestServer({ settings: { databaseUrl: database.url } });
const upgradedTables = await readTables(db);

test('the migrations keep every value of release 1.0.0', () => {
  expect(releasedTables.applications).toHaveLength(1);
  expect(upgradedTables).toMatchObject(releasedTables);
});

test("an employer's job keeps its counts", async () => {
  const employer = await signIn(server, 'kobolane@example.com');

  expect(await employer.api.jobs.get.query({ id: '3' })).toMatchObject({
    applicantCount: 1,
    viewCount: 2,
  });
});

test('a job is still found by search', async () => {
  const { items } = await server.guest.api.search.jobs.query({ keyword: 'kobolane' });

  expect(items).toMatchObject([{ id: '3' }]);
});

test('a blocked address stays blocked', async () => {
  expect((await getRefusal(signIn(server, 'blocked@example.com'))).code).toBe('FORBIDDEN');
});
