import type { Context } from '../../context';
import { requestTimer } from '../requests/timer';
import { isFree, isOpenWithin, kmToJob, suitsWithin } from './eligibility';
import { rematch } from './match-request';

export const rematchUnmatched = requestTimer({
  due: (db, now) => db.selectFrom('requests').select('id as requestId').where('rematchAt', '<=', now),
  fire: rematch,
});

/** A helper has become available, so the unmatched requests in their range need not wait for their timer. */
export async function matchHelper(context: Context, { helperId }: { helperId: string }) {
  const rematchInRange = requestTimer({
    due: (db) =>
      db
        .selectFrom(['helperProfiles', 'requests'])
        .select('requests.id as requestId')
        .where('userId', '=', helperId)
        .where('rematchAt', 'is not', null)
        // The extra km allows for the snapping.
        .where((eb) => eb.and([isOpenWithin(eb('radiusKm', '+', 1)), suitsWithin(kmToJob), isFree])),
    fire: rematch,
  });
  await rematchInRange(context);
}
