import type { Cursor, PageQuery } from '@oddjobs/core/fields/page';
import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
import type { Context } from '../../context';
import { toPage } from '../../platform/database/page';

export interface Item {
  href: string;
  name: string;
  detail: string;
  time: Date;
}

/** Things that wait for a person, the earliest time first. */
export interface Queue {
  path: string;
  title: string;
  advice: string;
  /** What an item's time is, if not when it began to wait. */
  timeHeading?: string;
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
  /** Selects the item's time as `createdAt`, which is what a cursor holds. */
  detailed: (waiting: Waiting) => SelectQueryBuilder<Tables, From, Row>;
  describe: (row: Row) => Omit<Item, 'time'>;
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
      const { items, nextCursor } = toPage(rows, limit);
      return { items: items.map((row) => ({ ...source.describe(row), time: row.createdAt })), nextCursor };
    },
  };
}
