import { sql, type Expression } from 'kysely';
import pLimit from 'p-limit';
import type { Sweep, Tx } from '../../context';
import type { Database } from '../../platform/database/database';
import { transact } from '../../platform/transaction';
import { lockRequest, type JobRequest } from './request';

/** Well under the pool's size, so that a backlog leaves connections for users. */
const AT_ONCE = 3;

interface Timer {
  /** Selects the `requestId` of each deadline that has passed. */
  due: (db: Database, now: Date) => Expression<{ requestId: string }>;
  /** Acts, and moves or clears the deadline. */
  fire: (tx: Tx, request: JobRequest) => Promise<unknown>;
}

/** Each deadline is checked again under its request's lock, so it fires once however many servers sweep. */
export const requestTimer =
  ({ due, fire }: Timer): Sweep =>
  async (context) => {
    const selectDue = (db: Database, now: Date) =>
      db
        .selectFrom(sql<{ requestId: string }>`${due(db, now)}`.as('due'))
        .select('requestId')
        .distinct();

    const fireIfDue = (requestId: string) =>
      transact(context, async (tx) => {
        const request = await lockRequest(tx, requestId);
        const stillDue = await selectDue(tx.db, tx.now).where('requestId', '=', requestId).executeTakeFirst();
        if (stillDue) await fire(tx, request);
      });

    const deadlines = await selectDue(context.db, context.clock.now()).execute();
    await pLimit(AT_ONCE).map(deadlines, ({ requestId }) =>
      fireIfDue(requestId).catch((err: unknown) => context.log.error({ err, requestId }, 'A timer failed')),
    );
  };
