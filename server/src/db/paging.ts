import { idSchema } from '@portal/domain/fields';
import { PAGE_SIZE } from '@portal/domain/limits';
import { sql, type SelectQueryBuilder, type StringReference } from 'kysely';
import { FieldValidationError } from '../errors';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createCursorError(): FieldValidationError {
  return new FieldValidationError({ cursor: 'Use the nextCursor of an earlier page' });
}

export function parseIdCursor(cursor: string): string {
  if (!idSchema.isValidSync(cursor)) throw createCursorError();
  return cursor;
}

/** Parses a cursor of the form "sortKey_id", whose sort key has up to `maxDigitCount` digits. */
export function parseKeysetCursor(
  cursor: string,
  maxDigitCount: number,
): [sortKey: number, id: string] {
  const [, sortKey = '', id] = /^(\d+)_(\d{1,18})$/.exec(cursor) ?? [];
  if (!id || sortKey.length > maxDigitCount) throw createCursorError();
  return [Number(sortKey), id];
}

/** Parses a cursor whose sort key is a time in milliseconds. */
export function parseTimeCursor(cursor: string): [time: Date, id: string] {
  const [timeMs, id] = parseKeysetCursor(cursor, 13);
  return [new Date(timeMs), id];
}

/** Builds a page from up to PAGE_SIZE + 1 rows. The extra row shows that another page exists. */
export function createPage<Item>(rows: Item[], getCursor: (lastItem: Item) => string): Page<Item> {
  const items = rows.slice(0, PAGE_SIZE);
  const lastItem = items.at(-1);
  return { items, nextCursor: lastItem && rows.length > PAGE_SIZE ? getCursor(lastItem) : null };
}

/** Fetches one page of `query` by keyset on `idColumn`, newest first. */
export async function fetchPageById<
  Schema,
  Table extends keyof Schema,
  Item extends { id: string },
>(
  query: SelectQueryBuilder<Schema, Table, Item>,
  idColumn: StringReference<Schema, Table>,
  cursor: string | null | undefined,
): Promise<Page<Item>> {
  const remainingRows = cursor ? query.where(sql.ref(idColumn), '<', parseIdCursor(cursor)) : query;
  const rows = await remainingRows
    .orderBy(idColumn, 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return createPage(rows as Item[], (item) => item.id);
}
