import { roles } from '@oddjobs/core/job-flow';
import type { Database } from '../../platform/database/database';
import { addressedTo } from '../matching/match';
import { notify } from '../notifications/notify';
import { requestTimer } from '../requests/timer';
import { endOffer } from './offer';

const overdueOffers = (db: Database, now: Date) =>
  db
    .selectFrom('offers')
    .innerJoin('matches', 'matches.id', 'matchId')
    .select(['matches.id', 'requestId', 'customerId', 'helperId', 'offers.id as offerId', 'amountPaise'])
    .where('offers.state', '=', 'Active')
    .where('expiresAt', '<=', now);

export const expireOffers = requestTimer({
  due: overdueOffers,
  async fire(tx, request) {
    const overdue = await overdueOffers(tx.db, tx.now).where('requestId', '=', request.id).execute();
    for (const { offerId, amountPaise, ...match } of overdue) {
      await endOffer(tx, { id: offerId, matchId: match.id }, 'Expired');
      await notify(
        tx,
        ...roles.map((role) => ({ ...addressedTo(role, match), kind: 'offerExpired' as const, amountPaise })),
      );
    }
  },
});
