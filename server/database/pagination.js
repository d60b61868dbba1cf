// Keyset pagination. A list query selects its sort key as the JSON array `cursor`, and one row more than the page.
import {
  createOptionalTextSchema,
  DEFAULT_PAGE_SIZE,
  MAX_NOTE_LENGTH,
  MAX_PAGE_SIZE,
  stageSchema,
  timeSchema,
} from '@cellhaul/domain';
import sql, { join } from 'sql-template-tag';
import { z } from 'zod';
import { ALWAYS } from './fragments.js';

const LIMIT_MESSAGE = `limit must be a whole number from 1 to ${MAX_PAGE_SIZE}`;
const CURSOR_MESSAGE = 'cursor must be the nextCursor of an earlier page of this list';

export const nameSortKeySchema = z.tuple([createOptionalTextSchema('cursor', MAX_NOTE_LENGTH), z.guid()]);
export const sequenceSortKeySchema = z.tuple([z.int()]);
export const stageSortKeySchema = z.tuple([stageSchema, z.int32(), z.guid()]);
// A cursor reaches SQL unparsed, and PostgreSQL refuses some offsets and precisions that timeSchema accepts.
export const timeSortKeySchema = z.tuple([z.iso.datetime({ precision: 3 }).pipe(timeSchema)]);

function decodeCursor(cursor) {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch (error) {
    if (error instanceof SyntaxError) return null;
    throw error;
  }
}

/** Returns the schema of the `cursor` and `limit` parameters. `cursor` parses to a value of `sortKeySchema`. */
export function createPageSchema(sortKeySchema) {
  return z.object({
    cursor: z
      .string(CURSOR_MESSAGE)
      .transform(decodeCursor)
      .refine((sortKey) => sortKeySchema.safeParse(sortKey).success, CURSOR_MESSAGE)
      .optional(),
    limit: z.coerce
      .number(LIMIT_MESSAGE)
      .int(LIMIT_MESSAGE)
      .min(1, LIMIT_MESSAGE)
      .max(MAX_PAGE_SIZE, LIMIT_MESSAGE)
      .default(DEFAULT_PAGE_SIZE),
  });
}

/** The condition for the rows that follow `cursor` in ascending order of `sortColumns`. */
export function buildAscendingCursorCondition(sortColumns, cursor) {
  return cursor ? sql`(${sortColumns}) > (${join(cursor)})` : ALWAYS;
}

/** The condition for the rows that follow `cursor` in descending order of `sortColumns`. */
export function buildDescendingCursorCondition(sortColumns, cursor) {
  return cursor ? sql`(${sortColumns}) < (${join(cursor)})` : ALWAYS;
}

export function createPage(rows, limit) {
  const hasNextPage = rows.length > limit;
  return {
    items: rows.slice(0, limit).map(({ cursor, ...item }) => item),
    nextCursor: hasNextPage ? Buffer.from(JSON.stringify(rows[limit - 1].cursor)).toString('base64url') : null,
  };
}
