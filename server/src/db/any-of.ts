import { sql, type RawBuilder } from 'kysely';

/** Like `in`, but with one array parameter, so `values` may be empty or have any length. */
export function isAnyOf(column: string, values: string[]): RawBuilder<boolean> {
  return sql`${sql.ref(column)} = any(${values})`;
}
