import { writeCursor, type Cursor, type PageQuery } from '@oddjobs/core/fields/page';
import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
import type { Context } from '../../context';

export interface Item {
  href: string;
  name: string;
  detail: string;
  since: Date;
}

/** Things that wait for a person, the longest waiting first. */
export interface Queue {
  path: string;
  title: string;
  advice: string;
  /** Today leaves it out while it is empty. */
  isRare?: boolean;
  count: (context: Context) => Promise<number>;
  list: (context: Context, paging: PageQuery) => Promise<{ items: Item[]; nextCursor: string | null }>;
}

export function queue<
  Waiting extends Expression<unknown>,
  Tables,
  From extends keyof Tables,
  Row extends Cursor,
>(source: {
  /** Without the joins of `detailed`, so that counting a long queue stays cheap. */
  waiting: (context: Context) => Waiting;
  detailed: (waiting: Waiting) => SelectQueryBuilder<Tables, From, Row>;
  describe: (row: Row) => Omit<Item, 'since'>;
}): Pick<Queue, 'count' | 'list'> {
  return {
    async count(context) {
      const { count } = await context.db
        .selectFrom(sql`${source.waiting(context)}`.as('waiting'))
        .select((eb) => eb.fn.countAll<number>().as('count'))
        .executeTakeFirstOrThrow();
      return count;
    },

    async list(context, { cursor, limit }) {
      const rows = await context.db
        .selectFrom(sql<Cursor>`${source.detailed(source.waiting(context))}`.as('waiting'))
        .selectAll()
        .where(cursor ? sql<boolean>`(created_at, id) > (${cursor.createdAt}, ${cursor.id})` : sql.lit(true))
        .orderBy('createdAt')
        .orderBy('id')
        .limit(limit + 1)
        .$castTo<Row>()
        .execute();
      const last = rows.length > limit ? rows[limit - 1] : undefined;
      return {
        items: rows.slice(0, limit).map((row) => ({ ...source.describe(row), since: row.createdAt })),
        nextCursor: last ? writeCursor(last) : null,
      };
    },
  };
}
