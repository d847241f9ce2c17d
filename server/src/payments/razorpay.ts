import { createHmac, timingSafeEqual } from 'node:crypto';
import * as z from 'zod';
import type { OnlineRefund } from './payouts';

const linkFields = z.object({
  id: z.string(),
  reference_id: z.string().nullish(),
  amount_paid: z.int(),
});

/** The link's own amount leaves out any fee that Razorpay adds for the payer. */
const receiptOf = (link: z.output<typeof linkFields>, paymentId: string) => ({
  source: 'razorpay',
  reference: paymentId,
  amountPaise: link.amount_paid,
});

const link = linkFields
  .extend({
    status: z.string(),
    short_url: z.url(),
    payments: z.array(z.object({ payment_id: z.string(), status: z.string() })).nullish(),
  })
  .transform((link) => {
    const payment = link.payments?.find(({ status }) => status === 'captured' || status === 'refunded');
    return {
      id: link.id,
      url: link.short_url,
      isDead: link.status === 'expired' || link.status === 'cancelled',
      receipt: payment && link.status === 'paid' ? receiptOf(link, payment.payment_id) : undefined,
    };
  });

/** Its `receipt` is our id for it. */
const refund = z.object({ id: z.string(), receipt: z.string().nullish(), status: z.string() });

const failure = z.object({ error: z.object({ description: z.string() }) });

const carrying = <Entity extends z.ZodType>(entity: Entity) => z.object({ entity });

const linkPaid = z
  .object({ payment_link: carrying(linkFields), payment: carrying(z.object({ id: z.string() })) })
  .transform(({ payment_link: { entity }, payment }) => ({
    ourId: entity.reference_id,
    receipt: receiptOf(entity, payment.entity.id),
  }));

const webhook = z.object({ event: z.string(), payload: z.unknown() });

export const REFUND_FAILED = 'Razorpay reports that the refund failed';

/** Razorpay understood a write and did nothing. After any other error, it may have acted. */
export class RazorpayRefusal extends Error {}

interface RazorpaySettings {
  keyId: string;
  keySecret: string;
  webhookSecret: string;
  url?: string;
  timeoutMs?: number;
}

export type Razorpay = ReturnType<typeof createRazorpay>;

/** On `fetch`, because Razorpay's SDK takes no timeout and drops a refund's idempotency header. */
export function createRazorpay({
  url = 'https://api.razorpay.com',
  timeoutMs = 5000,
  ...keys
}: RazorpaySettings) {
  const authorization = `Basic ${btoa(`${keys.keyId}:${keys.keySecret}`)}`;

  async function call<Answer>(answer: z.ZodType<Answer>, path: string, body?: object, headers?: object) {
    const response = await fetch(`${url}/v1${path}`, {
      method: body ? 'POST' : 'GET',
      headers: { authorization, 'content-type': 'application/json', ...headers },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(timeoutMs),
    });
    const text = await response.text();
    if (response.ok) return answer.parse(JSON.parse(text));
    if (body && response.status === 400)
      throw new RazorpayRefusal(failure.parse(JSON.parse(text)).error.description);
    throw new Error(`Razorpay answered ${response.status}`);
  }

  return {
    createLink: (ourId: string, amountPaise: number, description: string, expiresAt: Date) =>
      call(link, '/payment_links', {
        reference_id: ourId,
        amount: amountPaise,
        currency: 'INR',
        description,
        expire_by: Math.floor(expiresAt.getTime() / 1000),
      }),
    readLink: (id: string) => call(link, `/payment_links/${id}`),
    cancelLink: (id: string) => call(link, `/payment_links/${id}/cancel`, {}),

    async findLinkId(ourId: string) {
      const list = z.object({ payment_links: z.array(linkFields) });
      const { payment_links } = await call(list, `/payment_links?reference_id=${ourId}`);
      return payment_links.find((link) => link.reference_id === ourId)?.id;
    },

    /** Looks before it sends, so that a refusal always means that no money went. */
    sendRefund: async ({ id, paymentReference, amountPaise }: OnlineRefund) => {
      const payment = `/payments/${paymentReference}`;
      const { items } = await call(z.object({ items: z.array(refund) }), `${payment}/refunds?count=100`);
      try {
        const { id: reference, status } =
          items.find(({ receipt }) => receipt === id) ??
          (await call(
            refund,
            `${payment}/refund`,
            { amount: amountPaise, receipt: id },
            { 'x-refund-idempotency': id },
          ));
        if (status === 'failed') return { state: 'Failed', note: REFUND_FAILED } as const;
        return { state: status === 'processed' ? 'Paid' : 'Sending', reference } as const;
      } catch (error) {
        if (error instanceof RazorpayRefusal) return { state: 'Failed', note: error.message } as const;
        throw error;
      }
    },

    isSigned(body: Buffer, signature: string) {
      const expected = createHmac('sha256', keys.webhookSecret).update(body).digest();
      const given = Buffer.from(signature, 'hex');
      return given.length === expected.length && timingSafeEqual(given, expected);
    },
  };
}

/** The two events that are final, and so mean the same in whatever order they come. */
export function readWebhook(body: Buffer) {
  const { event, payload } = webhook.parse(JSON.parse(body.toString()));
  if (event === 'payment_link.paid') return { event, ...linkPaid.parse(payload) } as const;
  if (event !== 'refund.failed') return undefined;
  return {
    event,
    ourId: z.object({ refund: carrying(refund) }).parse(payload).refund.entity.receipt,
  } as const;
}
