import { limits } from '@oddjobs/core/limits';
import { after } from '@oddjobs/core/time';
import { max } from 'date-fns';
import type { Tx } from '../../context';
import { notify } from '../notifications/notify';
import type { JobRequest } from '../requests/request';
import { rankHelpers } from './ranking';
import { reasonsFor, type Candidate } from './scoring';

/** Stores matches, which gives their request its longer life. Only a volunteer's has a key. */
export async function addMatches(
  { db, now }: Tx,
  request: JobRequest,
  candidates: Candidate[],
  key?: string,
) {
  const expiresAt = max([after('matchedRequest', request.createdAt), request.preferredEnd ?? 0]);
  await db.updateTable('requests').set({ expiresAt, rematchAt: null }).where('id', '=', request.id).execute();

  const originOf = ({ askedFor }: Candidate) => (key ? 'volunteered' : askedFor ? 'askedFor' : 'ranked');
  return db
    .insertInto('matches')
    .values(
      candidates.map((candidate) => ({
        requestId: request.id,
        customerId: request.customerId,
        helperId: candidate.helperId,
        key,
        origin: originOf(candidate),
        score: candidate.score,
        reasons: reasonsFor(candidate, key !== undefined),
        createdAt: now,
      })),
    )
    .returning(['id', 'helperId'])
    .execute();
}

/** Fills a locked, Open request's five places with the best helpers, and says how many it added. */
export async function fillMatches(tx: Tx, request: JobRequest) {
  const { db, now } = tx;
  const current = await db
    .selectFrom('matches')
    .select('origin')
    .where('requestId', '=', request.id)
    .where('closedAt', 'is', null)
    .execute();
  const wanted = limits.rankedMatches - current.filter(({ origin }) => origin !== 'volunteered').length;
  const candidates = wanted > 0 ? await rankHelpers(db, { requestId: request.id, wanted }) : [];

  if (candidates.length === 0) {
    const rematchAt = current.length === 0 ? after('rematch', now) : null;
    await db.updateTable('requests').set({ rematchAt }).where('id', '=', request.id).execute();
    return 0;
  }

  const matches = await addMatches(tx, request, candidates);
  const about = { requestId: request.id, actorId: request.customerId, amountPaise: request.budgetPaise };
  await notify(
    tx,
    ...matches.map(({ id, helperId }) => ({
      ...about,
      kind: 'matched' as const,
      userId: helperId,
      matchId: id,
    })),
  );
  return matches.length;
}

export const tellOfNewHelpers = (tx: Tx, request: JobRequest) =>
  notify(tx, { userId: request.customerId, kind: 'helpersFound', requestId: request.id });

/** Matching after the customer has left the Matching screen. */
export async function rematch(tx: Tx, request: JobRequest) {
  if (await fillMatches(tx, request)) await tellOfNewHelpers(tx, request);
}
