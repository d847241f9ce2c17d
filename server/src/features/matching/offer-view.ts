import { billFor } from '@oddjobs/core/money';
import type { InferResult, QueryCreator } from 'kysely';
import type { DB } from '../../platform/database/tables';

export const selectOffers = (db: QueryCreator<DB>) =>
  db
    .selectFrom('offers')
    .selectAll('offers')
    .select((eb) =>
      eb
        .selectFrom('counterOffers')
        .select('counterOffers.amountPaise')
        .whereRef('offerId', '=', 'offers.id')
        .orderBy('counterOffers.seq', 'desc')
        .limit(eb.lit(1))
        .as('counterPaise'),
    );

type StoredOffer = InferResult<ReturnType<typeof selectOffers>>[number];

/** An offer with its bill. It counts as expired from its deadline on, not from the sweep that marks it. */
export const offerAt = (now: Date, offer: StoredOffer) => ({
  ...offer,
  ...billFor(offer.amountPaise),
  state: offer.state === 'Active' && offer.expiresAt <= now ? 'Expired' : offer.state,
});
