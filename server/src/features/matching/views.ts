import { refuse } from '@oddjobs/core/errors';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../platform/database/database';
import { prepared, type Slots } from '../../platform/database/prepared';
import { asStranger } from '../accounts/strangers';
import { findUser } from '../accounts/users';
import { helperCard } from '../helpers/profile';
import { outlineColumns } from '../requests/lists';
import { findAsParty, type JobRequest } from '../requests/request';
import { shownKm } from './eligibility';
import { findOwnMatch, hasParty } from './match';
import { offerAt, selectOffers } from './offer-view';

/** Null once the match is closed, or old requests would keep track of where a helper has moved to. */
export const distanceKm = sql<number | null>`case when closed_at is null then ${shownKm} end`.as(
  'distanceKm',
);

const ownMatchesOfRequest = prepared((db, $: Slots<{ requestId: string; userId: string }>) =>
  db
    .selectFrom('matches')
    .innerJoin('requests', 'requests.id', 'requestId')
    .innerJoin('helperProfiles', 'userId', 'helperId')
    .select(['matches.id', 'requestId', 'helperId', 'state', 'reasons', 'matches.createdAt', distanceKm])
    .select((eb) => helperCard(eb.ref('matches.helperId')).as('helper'))
    .select(sql<boolean>`closed_at is not null`.as('closed'))
    .select(
      sql<number>`(
        select count(*) from messages
        where match_id = matches.id and sender_id <> ${$.userId}
          and seq > case when helper_id = ${$.userId} then helper_read_seq else customer_read_seq end
      )`.as('unreadCount'),
    )
    .where('requestId', '=', $.requestId)
    .where(hasParty($.userId))
    .orderBy('origin')
    .orderBy('score', 'desc')
    .orderBy('helperId'),
);

const offersOfMatches = prepared((db, $: Slots<{ matchIds: string[] }>) =>
  selectOffers(db)
    .where('matchId', '=', (eb) => eb.fn.any($.matchIds))
    .orderBy('seq'),
);

/** A request's matches that the user is in: all for its customer, and their own for a helper. */
export async function readMatches({ db, clock }: Context, userId: string, requestId: string) {
  const matches = await ownMatchesOfRequest(db, { requestId, userId });
  const allOffers = await offersOfMatches(db, { matchIds: matches.map(({ id }) => id) });
  return matches.map((match) => {
    const offers = allOffers
      .filter(({ matchId }) => matchId === match.id)
      .map((offer) => offerAt(clock.now(), offer));
    return { ...match, offers, offer: offers.at(-1) ?? null };
  });
}

export async function compareMatches(context: Context, userId: string, requestId: string) {
  const { role } = await findAsParty(context.db, requestId, userId);
  return role === 'customer' ? readMatches(context, userId, requestId) : refuse('notAllowed');
}

export async function customerAsSeenBy(
  db: Database,
  userId: string,
  request: Pick<JobRequest, 'customerId' | 'bookedHelperId'>,
) {
  const { id, name, photoUrl } = await findUser(db, request.customerId);
  const isKnown = userId === request.customerId || userId === request.bookedHelperId;
  return isKnown ? { id, name, photoUrl } : asStranger({ id, name });
}

export async function readThread(context: Context, userId: string, matchId: string) {
  const { db } = context;
  const { role, channel, requestId } = await findOwnMatch(db, matchId, userId);
  const match =
    (await readMatches(context, userId, requestId)).find(({ id }) => id === matchId) ?? refuse('notFound');
  const request = await db
    .selectFrom('requests')
    .select([...outlineColumns, 'status', 'createdAt', 'customerId', 'bookedHelperId'])
    .where('id', '=', requestId)
    .executeTakeFirstOrThrow();
  return { ...match, role, channel, request, customer: await customerAsSeenBy(db, userId, request) };
}
