import * as z from 'zod';
import { endpoint } from '../endpoint';
import { pricePaise } from '../fields/amount';
import { id, instant, key } from '../fields/common';
import { optionalText } from '../fields/text';
import { lengths } from '../limits';

export const offer = z.object({
  id,
  matchId: id,
  amountPaise: z.int(),
  feePaise: z.int(),
  totalPaise: z.int(),
  note: z.string().nullable(),
  startsAt: instant.nullable(),
  state: z.enum(['Active', 'Replaced', 'Withdrawn', 'Declined', 'Expired', 'Accepted']),
  counterPaise: z.int().nullable().describe('The price that the customer last answered with.'),
  createdAt: instant,
  expiresAt: instant,
});

export type Offer = z.input<typeof offer>;

export const offerParams = z.object({ offerId: id });

export const makeOffer = endpoint({
  method: 'POST',
  path: '/matches/:matchId/offers',
  summary: "Offer a price, replacing any active offer. Offering the customer's own price accepts it",
  params: z.object({ matchId: id }),
  body: z.object({
    key,
    amountPaise: pricePaise,
    note: optionalText(lengths.offerNote, 'noteTooLong'),
    startsAt: instant.nullable().default(null),
  }),
  response: offer,
});

export const withdrawOffer = endpoint({
  method: 'POST',
  path: '/offers/:offerId/withdrawal',
  summary: 'As the helper, take an offer back',
  params: offerParams,
  response: offer,
});

export const declineOffer = endpoint({
  method: 'POST',
  path: '/offers/:offerId/decline',
  summary: 'As the customer, turn an offer down. The helper may offer again',
  params: offerParams,
  response: offer,
});

export const counterOffer = endpoint({
  method: 'POST',
  path: '/offers/:offerId/counters',
  summary: 'As the customer, answer with another price. The offer stays open',
  params: offerParams,
  body: z.object({ key, amountPaise: pricePaise }),
  response: offer,
});
