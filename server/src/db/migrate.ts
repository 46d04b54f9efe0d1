import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { Migrator, sql, type Kysely, type Migration } from 'kysely';
import { MIGRATIONS_DIRECTORY } from '../paths';
import type { DB } from './types';

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  for (const fileName of fileNames.filter((name) => name.endsWith('.sql'))) {
    const statements = await readFile(path.join(MIGRATIONS_DIRECTORY, fileName), 'utf8');
    migrations[path.basename(fileName, '.sql')] = {
      up: async (db) => {
        await sql.raw(statements).execute(db);
      },
    };
  }
  return migrations;
}

export function createMigrator(db: Kysely<DB>): Migrator {
  return new Migrator({ db, provider: { getMigrations } });
}

/** Applies pending migrations in one transaction, under a lock that other servers wait for. */
export async function migrateToLatest(db: Kysely<DB>): Promise<void> {
  const { error } = await createMigrator(db).migrateToLatest();
  if (error) throw new Error('Database migration failed', { cause: error });
}
