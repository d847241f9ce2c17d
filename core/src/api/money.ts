import * as z from 'zod';
import { endpoint } from '../endpoint';
import { transferReference } from '../fields/bank';
import { categoryId, id, instant, key } from '../fields/common';
import { pageOf, pageQuery } from '../fields/page';
import { order, orderParams, payment } from './payments';
import { requestParams } from './requests';

const transferClaim = z.object({
  id,
  reference: z.string(),
  state: z.enum(['Checking', 'Recorded', 'Rejected']),
  reason: z.string().nullable().describe('Why the operator rejected it.'),
  createdAt: instant,
});

export const getWaysToPay = endpoint({
  method: 'GET',
  path: '/orders/:orderId/ways',
  summary: 'How an order can be paid. With neither way, payments are not available yet',
  params: orderParams,
  response: z.object({
    online: z.boolean().describe('Confirming the order takes the money, or gives a checkout URL.'),
    transfer: z
      .object({
        payeeName: z.string(),
        upi: z.object({ id: z.string(), link: z.string() }).nullable().describe("Null above UPI's limit."),
        bank: z.object({ accountNumber: z.string(), ifsc: z.string() }),
      })
      .nullable(),
    claim: transferClaim.nullable().describe('The transfer that the customer last said they made.'),
  }),
});

export const claimTransfer = endpoint({
  method: 'POST',
  path: '/orders/:orderId/transfers',
  summary: "Give a transfer's reference for the operator to check. This alone books nothing",
  params: orderParams,
  body: z.object({ key, reference: transferReference }),
  response: transferClaim,
});

export const getOpenTransfer = endpoint({
  method: 'GET',
  path: '/requests/:requestId/transfer',
  summary:
    "The customer's transfer for an unpaid order that is being checked, or was rejected and can be put right",
  params: requestParams,
  response: z.object({
    transfer: z.object({ order, offerId: id.nullable(), claim: transferClaim }).nullable(),
    lapsedOrders: z
      .array(order)
      .describe('Unpaid orders whose offer has ended. A transfer made for one still needs its reference.'),
  }),
});

export const getReceipt = endpoint({
  method: 'GET',
  path: '/requests/:requestId/receipt',
  summary: 'What the customer paid for a job, and what went back',
  params: requestParams,
  response: z.object({
    title: z.string(),
    helperName: z.string().nullable(),
    payment: payment.nullable().describe('Null if no money that arrived booked the job.'),
    received: z.array(
      z.object({
        id,
        kind: z.enum(['booking', 'tip']),
        reference: z.string(),
        amountPaise: z.int(),
        refundDuePaise: z.int(),
        refundSentPaise: z.int(),
        receivedAt: instant,
      }),
    ),
  }),
});

export const getEarnings = endpoint({
  method: 'GET',
  path: '/me/earnings',
  summary: "A helper's totals, and what they earned in each of the last eight weeks",
  response: z.object({
    heldPaise: z.int(),
    owedPaise: z.int(),
    paidPaise: z.int(),
    weeks: z
      .array(z.object({ monday: z.string(), earnedPaise: z.int() }))
      .describe("Oldest first. Weeks start on Monday (YYYY-MM-DD), in India's time."),
  }),
});

export const listJobEarnings = endpoint({
  method: 'GET',
  path: '/me/earnings/jobs',
  summary: "A helper's money, job by job. A row's id is the request's",
  query: pageQuery,
  response: pageOf(
    z.object({
      id,
      title: z.string(),
      categoryId,
      amountPaise: z.int(),
      tipPaise: z.int(),
      state: z.enum(['held', 'owed', 'paid']).describe('`owed` until all of it, tip too, has been paid out.'),
      createdAt: instant,
    }),
  ),
});
