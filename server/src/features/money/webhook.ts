import { refuse } from '@oddjobs/core/errors';
import { id } from '@oddjobs/core/fields/common';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { readWebhook, REFUND_FAILED, type Razorpay } from '../../payments/razorpay';
import { settleOnlineRefund } from './online-refunds';
import { receiveByLink } from './payment-links';

function readNews({ log }: Context, body: Buffer) {
  try {
    return readWebhook(body);
  } catch (err) {
    log.warn({ err }, 'Razorpay signed an event that we cannot read');
    return refuse('invalidInput');
  }
}

/** Repeats need no bookkeeping: a receipt is recorded once, and a refund fails once. */
async function act(context: Context, body: Buffer) {
  const news = readNews(context, body);
  // The operator's Razorpay account can have links and refunds that are not ours.
  const ourId = id.safeParse(news?.ourId).data;
  if (!news || !ourId) return;
  if (news.event === 'payment_link.paid') await receiveByLink(context, ourId, news.receipt);
  else await settleOnlineRefund(context, ourId, { state: 'Failed', note: REFUND_FAILED });
}

export function serveRazorpayWebhook(http: FastifyInstance, context: Context, razorpay: Razorpay) {
  void http.register((scope, _options, done) => {
    // The signature is over the bytes as they were sent.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, parsed) => parsed(null, body));

    const schema = { summary: 'Events from Razorpay, signed in X-Razorpay-Signature', security: [] };
    scope.post('/webhooks/razorpay', { schema }, async ({ body, headers }, reply) => {
      const signature = String(headers['x-razorpay-signature']);
      if (!Buffer.isBuffer(body) || !razorpay.isSigned(body, signature)) refuse('notAllowed');
      await act(context, body);
      return reply.code(204).send();
    });
    done();
  });
}
