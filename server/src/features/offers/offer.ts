import { refuse } from '@oddjobs/core/errors';
import { sql } from 'kysely';
import type { Tx } from '../../context';
import type { MatchState, OfferState } from '../../platform/database/tables';
import { lockOwnMatch } from '../matching/match';
import { offerAt, selectOffers } from '../matching/offer-view';

export async function findOffer({ db, now }: Pick<Tx, 'db' | 'now'>, offerId: string) {
  const offer = await selectOffers(db).where('id', '=', offerId).executeTakeFirst();
  return offerAt(now, offer ?? refuse('notFound'));
}

/** Locks the request of an offer that the user made or got, and reads the offer under that lock. */
export async function lockOwnOffer(tx: Tx, offerId: string, userId: string) {
  const { matchId } = await findOffer(tx, offerId);
  return { ...(await lockOwnMatch(tx, matchId, userId)), offer: await findOffer(tx, offerId) };
}

const withoutOffer = sql<MatchState>`case message_count when 0 then 'Suggested' else 'Chatting' end::match_state`;

/** Ends an active offer, and moves its match along with it. */
export async function endOffer(
  { db }: Tx,
  offer: { id: string; matchId: string },
  state: Exclude<OfferState, 'Active' | 'Replaced'>,
) {
  await db
    .updateTable('matches')
    .set({ state: state === 'Expired' ? withoutOffer : state })
    .where('id', '=', offer.matchId)
    .execute();
  await db.updateTable('offers').set({ state }).where('id', '=', offer.id).execute();
}
