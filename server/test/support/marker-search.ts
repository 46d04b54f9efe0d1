import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';

/** Returns the name of every table, in any schema, that holds `marker`, and "file store" if a file does. */
export async function findMarker(server, marker) {
  const { rows: tables } = await sql`select schemaname, tablename from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') order by tablename`.execute(
    server.db,
  );
  const locations = [];
  for (const { schemaname, tablename } of tables) {
    const { rows } = await sql`select 1 from ${sql.id(schemaname, tablename)} as entire_row
      where entire_row::text ilike ${`%${marker}%`} limit 1`.execute(server.db);
    if (rows.length > 0) locations.push(tablename);
  }
  const fileNames = await readdir(server.filesDirectory);
  const contents = await Promise.all(
    fileNames.map((name) => readFile(path.join(server.filesDirectory, name))),
  );
  if (contents.some((content) => content.includes(marker))) locations.push('file store');
  return locations;
}
