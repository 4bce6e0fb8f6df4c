import type { ObjectLiteral, SelectQueryBuilder } from 'typeorm';
import { z } from 'zod';
import { idSchema, timestampSchema } from './common.schemas.js';
import { InvalidRequestException } from './invalid-request.exception.js';

const DEFAULT_PAGE_SIZE = 30;
const MAX_PAGE_SIZE = 100;
const MAX_CURSOR_LENGTH = 500;

export const pageQuerySchema = z.object({
  cursor: z.string().max(MAX_CURSOR_LENGTH).optional(),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_PAGE_SIZE)
    .default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The sort key of a list ordered by a timestamp, with the id breaking ties. */
export const timeCursorSchema = z.object({
  time: timestampSchema.transform(time => new Date(time)),
  id: idSchema,
});

export function createPageSchema<Item>(
  itemSchema: z.ZodType<Item>,
): z.ZodType<Page<Item>> {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  });
}

/** Returns the sort key that `createPage` encoded in `cursor`. */
export function decodeCursor<SortKey>(
  cursor: string,
  sortKeySchema: z.ZodType<SortKey>,
): SortKey {
  try {
    return sortKeySchema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
  } catch {
    throw new InvalidRequestException('That page is no longer available.');
  }
}

/** `rows` must come from a query for `limit + 1` rows: the extra row shows that a next page exists. */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => unknown,
): Page<Row> {
  if (rows.length <= limit) {
    return { items: rows, nextCursor: null };
  }
  const sortKey = getSortKey(rows[limit - 1]);
  return {
    items: rows.slice(0, limit),
    nextCursor: Buffer.from(JSON.stringify(sortKey)).toString('base64url'),
  };
}

interface TimeOrder<Entity> {
  timeColumn: keyof Entity & string;
  /** Breaks ties. Defaults to `id`. */
  idColumn?: keyof Entity & string;
  direction: 'ASC' | 'DESC';
}

/** Orders `query` by a timestamp and loads one page. `query` may join only to-one relations. */
export async function findPageByTime<Entity extends ObjectLiteral>(
  query: SelectQueryBuilder<Entity>,
  { cursor, limit }: PageQuery,
  { timeColumn, idColumn = 'id', direction }: TimeOrder<Entity>,
): Promise<Page<Entity>> {
  const timePath = `${query.alias}.${timeColumn}`;
  const idPath = `${query.alias}.${idColumn}`;
  query
    .orderBy({ [timePath]: direction, [idPath]: direction })
    .limit(limit + 1);
  if (cursor) {
    const operator = direction === 'ASC' ? '>' : '<';
    const { time, id } = decodeCursor(cursor, timeCursorSchema);
    query.andWhere(
      `(${timePath}, ${idPath}) ${operator} (:cursorTime, :cursorId)`,
      { cursorTime: time, cursorId: id },
    );
  }
  return createPage(await query.getMany(), limit, row => ({
    time: row[timeColumn],
    id: row[idColumn],
  }));
}
