import { refuse } from '@oddjobs/core/errors';
import DataLoader from 'dataloader';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { prepared, type Slots } from '../../platform/database/prepared';
import type { AdmitUser } from '../../platform/http/api';
import { hashToken } from './sessions';

const findCallers = prepared((db, $: Slots<{ tokenHashes: readonly Buffer[]; now: Date }>) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.authUid', 'sessions.authUid')
    .select(['users.id as userId', 'sessions.id as sessionId', 'tokenHash'])
    // Shown the list itself, PostgreSQL would plan afresh for each length.
    .where(sql<boolean>`token_hash = any((select ${$.tokenHashes}::bytea[])::bytea[])`)
    .where('expiresAt', '>', $.now),
);

/** Lets the event loop read its sockets once more, which costs an idle server microseconds. */
const afterNextPoll = (run: () => void) => setImmediate(() => setImmediate(run));

/** Calls that arrive together share one query. Nothing is cached, so a sign-out holds from the next call on. */
export function createAdmission({ db, clock, rates }: Pick<Context, 'db' | 'clock' | 'rates'>): AdmitUser {
  const callers = new DataLoader(
    async (tokenHashes: readonly Buffer[]) => {
      const found = await findCallers(db, { tokenHashes, now: clock.now() });
      return tokenHashes.map((asked) => found.find(({ tokenHash }) => tokenHash.equals(asked)));
    },
    { cache: false, maxBatchSize: 50, batchScheduleFn: afterNextPoll },
  );

  return async (token) => {
    const { userId, sessionId } = (await callers.load(hashToken(token))) ?? refuse('signInRequired');
    await rates.countCall(userId);
    return { userId, sessionId };
  };
}
