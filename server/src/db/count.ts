import { sql } from 'kysely';

/** `count(*)` as a number. Without the cast it is a bigint, which pg returns as a string. */
export const rowCount = sql<number>`count(*)::integer`;
