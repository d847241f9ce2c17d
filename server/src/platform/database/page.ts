import { writeCursor, type Cursor, type PageQuery } from '@oddjobs/core/fields/page';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from './database';
import { prepared, type Slots } from './prepared';

interface Bounds {
  beforeTime: Date | 'infinity';
  beforeId: string;
  rows: number;
}

const LAST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

/** `rows` runs past the limit if there is a next page. */
export function toPage<Row extends Cursor>(rows: Row[], limit: number) {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit), nextCursor: last ? writeCursor(last) : null };
}

/** A prepared list, newest first. It seeks by key, so that a late page costs the same as the first. */
export function pagedQuery<Values extends object, Tables, From extends keyof Tables, Row extends Cursor>(
  build: (db: Database, slots: Slots<Values>) => SelectQueryBuilder<Tables, From, Row>,
) {
  const run = prepared((db, $: Slots<Values & Bounds>) =>
    db
      .selectFrom(sql<Cursor>`${build(db, $)}`.as('list'))
      .selectAll()
      .where(sql<boolean>`(created_at, id) < (${$.beforeTime}, ${$.beforeId})`)
      .orderBy('createdAt', 'desc')
      .orderBy('id', 'desc')
      .limit($.rows)
      .$castTo<Row>(),
  );

  return async (db: Database, values: Values, { cursor, limit }: PageQuery) => {
    const beforeTime = cursor?.createdAt ?? 'infinity';
    const beforeId = cursor?.id ?? LAST_ID;
    return toPage(await run(db, { beforeTime, beforeId, rows: limit + 1, ...values }), limit);
  };
}
