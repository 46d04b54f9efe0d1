import type { FastifyBaseLogger } from 'fastify';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { StartupError } from '../settings';
import { migrateToLatest } from './migrate';
import type { DB } from './types';

export type Database = Kysely<DB>;

const TEXT_ARRAY_OID = 1009;

/** Connects to PostgreSQL and migrates the schema. */
export async function openDatabase(
  databaseUrl: string,
  logger: FastifyBaseLogger,
): Promise<{ db: Database; pool: pg.Pool }> {
  const types = new pg.TypeOverrides();
  // By default pg parses a DATE as local midnight, which shifts the day in other time zones.
  types.setTypeParser(pg.types.builtins.DATE, (text) => text);

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    types,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
  });
  // An "error" event with no listener ends the process. The pool listens only on idle clients.
  pool.on('connect', (client) =>
    client.on('error', (error) => logger.warn({ err: error }, 'database connection lost')),
  );
  pool.on('error', () => undefined);

  await pool.query('select 1').catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(
      `Cannot connect to PostgreSQL (${error.message || error.code}). Check that it is running and that DATABASE_URL is correct.`,
    );
  });

  const db = new Kysely<DB>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin()],
  });
  await migrateToLatest(db);

  // Each database assigns its own OIDs to enum arrays, so pg has no parser for them.
  const enumTypes = await pool.query<{ typarray: number }>(
    "select typarray from pg_type where typtype = 'e'",
  );
  for (const { typarray } of enumTypes.rows)
    types.setTypeParser(typarray, types.getTypeParser(TEXT_ARRAY_OID) as never);

  return { db, pool };
}
