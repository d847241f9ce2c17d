import * as z from 'zod';
import { endpoint } from '../endpoint';
import { tipPaise } from '../fields/amount';
import { id, key } from '../fields/common';
import { limits } from '../limits';
import { offerParams } from './offers';
import { requestParams } from './requests';

const paymentStatus = z.enum(['Pending', 'Held', 'Released', 'Refunded', 'Failed']);

/** A booked job's money. */
export const payment = z.object({
  id,
  requestId: id,
  orderId: id,
  paymentId: id.nullable(),
  amountPaise: z.int(),
  feePaise: z.int(),
  status: paymentStatus,
  releasedPaise: z.int().describe('What the helper got, which after a split is less than the amount.'),
  refundedPaise: z.int(),
  tipAmountPaise: z.int(),
  tipPaymentId: id.nullable(),
});

export type Payment = z.input<typeof payment>;

/** Something for the customer to pay: an offer with its fee, or a tip. */
export const order = z.object({
  id,
  requestId: id,
  kind: z.enum(['booking', 'tip']),
  amountPaise: z.int(),
  feePaise: z.int(),
  totalPaise: z.int(),
  status: paymentStatus,
});

export type Order = z.input<typeof order>;

export const isPaid = ({ status }: Pick<Order, 'status'>) => status !== 'Pending' && status !== 'Failed';

export const orderParams = z.object({ orderId: id });

export const createBookingOrder = endpoint({
  method: 'POST',
  path: '/offers/:offerId/orders',
  summary: "Accept an offer and get its one order. Nothing is booked until the order's money arrives",
  params: offerParams,
  body: z.object({ key }),
  response: order,
});

export const createTipOrder = endpoint({
  method: 'POST',
  path: '/requests/:requestId/tips',
  summary: "Get an order for a completed job's one tip. A tip of zero makes no order",
  params: requestParams,
  body: z.object({ key, amountPaise: tipPaise(limits.pricePaise.max) }),
  response: z.object({ order: order.nullable() }),
});

export const getOrder = endpoint({
  method: 'GET',
  path: '/orders/:orderId',
  summary: 'An order as the books have it',
  params: orderParams,
  response: order,
});

export const confirmOrder = endpoint({
  method: 'POST',
  path: '/orders/:orderId/confirmation',
  summary: 'Ask the gateway for the money. If it is there, this books the job or sends the tip',
  params: orderParams,
  response: order.extend({
    checkoutUrl: z.string().nullable().describe('Where the customer must pay before confirming again.'),
  }),
});
