import { sql, type PostgresPool, type PostgresPoolClient } from 'kysely';
import type { Pool } from 'pg';

const MARKER = '/* prepared */';
/** Bounds the plans that each connection holds. Further statements are planned on every call. */
const MAX_STATEMENT_COUNT = 200;

/**
 * Marks a frequent query that takes longer to plan than to run. Its best plan must not depend on
 * its parameters, and it must list its columns, so that a migration cannot change its result type.
 */
export const PREPARED = sql.raw(MARKER);

/** Wraps `pool` so that each connection prepares the statements marked with PREPARED. */
export function enablePreparedStatements(pool: Pool): PostgresPool {
  const namesByText = new Map<string, string>();

  function getStatementName(text: string): string | undefined {
    if (!text.includes(MARKER)) return undefined;
    if (!namesByText.has(text) && namesByText.size < MAX_STATEMENT_COUNT)
      namesByText.set(text, `statement_${namesByText.size}`);
    return namesByText.get(text);
  }

  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): unknown =>
        client.query({ name: getStatementName(text), text, values });
      return { query, release: () => client.release() } as PostgresPoolClient;
    },
  };
}
