import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { StartupError } from '@portal/server/settings';
import pg from 'pg';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const UNDEFINED_DATABASE = '3D000';

/** Returns DATABASE_URL, or else the URL of a development database where a bare `psql` connects. */
export function getDevelopmentDatabaseUrl(): string {
  const { DATABASE_URL, PGHOST, PGPORT = '5432', PGUSER = userInfo().username } = process.env;
  if (DATABASE_URL) return DATABASE_URL;
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) =>
    existsSync(`${directory}/.s.PGSQL.${PGPORT}`),
  );
  const host = encodeURIComponent(PGHOST ?? socketDirectory ?? 'localhost');
  return `postgres://${encodeURIComponent(PGUSER)}@${host}:${PGPORT}/job_portal_dev`;
}

// Not `new URL()`, which rejects libpq's socket form, postgres://user@/database?host=/tmp.
const DATABASE_PATH = /^(\w+:\/\/[^/?]*)\/?([^?]*)/;

function replaceDatabaseName(url: string, name: string): string {
  return url.replace(DATABASE_PATH, `$1/${name}`);
}

async function runStatement(url: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(statement);
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot use PostgreSQL (${message || code}). Start it and make a role that may create databases (sudo -u postgres createuser --createdb ${userInfo().username}), or set DATABASE_URL.`,
      { cause },
    );
  } finally {
    await client.end();
  }
}

function runAdminStatement(statement: string): Promise<void> {
  return runStatement(replaceDatabaseName(getDevelopmentDatabaseUrl(), 'postgres'), statement);
}

function createDatabase(name: string, templateName = 'template0'): Promise<void> {
  return runAdminStatement(
    `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
  );
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  try {
    await runStatement(url, 'select 1');
  } catch (error) {
    if (((error as Error).cause as pg.DatabaseError).code !== UNDEFINED_DATABASE) throw error;
    await createDatabase(decodeURIComponent(DATABASE_PATH.exec(url)?.[2] ?? ''));
  }
}

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop: () => Promise<void>;
}

/** Creates a database on the development database's server: a copy of `templateName`, or empty. */
export async function createTemporaryDatabase(templateName?: string): Promise<TemporaryDatabase> {
  const name = `job_portal_tmp_${randomBytes(6).toString('hex')}`;
  await createDatabase(name, templateName);
  return {
    name,
    url: replaceDatabaseName(getDevelopmentDatabaseUrl(), name),
    // FORCE may not end an autovacuum worker without superuser rights; a plain DROP cancels it.
    drop: () =>
      runAdminStatement(`drop database ${name} with (force)`).catch(() =>
        runAdminStatement(`drop database ${name}`),
      ),
  };
}
