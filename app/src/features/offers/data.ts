import { counterOffer, declineOffer, makeOffer, withdrawOffer, type Offer } from '@oddjobs/core/api/offers';
import { createBookingOrder, type Order } from '@oddjobs/core/api/payments';
import { useWrite, type WriteOptions } from '../../api/use-write';
import { useOpenTransfer } from '../money/data';
import type { Terms } from './terms';

export interface OfferOnRequest {
  offer: Offer;
  requestId: string;
}

/** Whether the customer has sent money for this offer, which the operator has yet to find. */
export function useAwaitsTransfer(requestId: string | undefined, offerId: string | undefined) {
  const transfer = useOpenTransfer(requestId);
  return transfer?.claim.state === 'Checking' && transfer.offerId === offerId;
}

export const useMakeOffer = (matchId: string, requestId: string, options?: WriteOptions) =>
  useWrite(async ({ call, refresh, key }, terms: Terms) => {
    await call(makeOffer, { params: { matchId }, body: { ...terms, key } });
    await refresh.request(requestId);
  }, options);

const endings = { withdraw: withdrawOffer, decline: declineOffer };

export type Ending = keyof typeof endings;

export const useEndOffer = ({ offer, requestId }: OfferOnRequest, options: WriteOptions) =>
  useWrite(async ({ call, refresh }, ending: Ending) => {
    await call(endings[ending], { params: { offerId: offer.id } });
    await refresh.request(requestId);
  }, options);

export const useCounterOffer = ({ offer, requestId }: OfferOnRequest, options: WriteOptions) =>
  useWrite(async ({ call, refresh, key }, amountPaise: number) => {
    await call(counterOffer, { params: { offerId: offer.id }, body: { amountPaise, key } });
    await refresh.request(requestId);
  }, options);

export interface Acceptance {
  offerId: string;
  order: Order;
}

export const useAcceptOffer = (options: WriteOptions<Acceptance>) =>
  useWrite(async ({ call, key }, offerId: string) => {
    const order = await call(createBookingOrder, { params: { offerId }, body: { key } });
    return { offerId, order };
  }, options);
