import { ApiError } from '@oddjobs/core/errors';
import type { Server } from '@oddjobs/server/server';
import { advanceClock, getDevState, setPaymentOutcome } from '../controls';
import { centre, signIns } from './demo/neighbourhood';
import type { StandIns } from './stand-ins/parts';

const MOST_SHOWN = 20;

/** Routes that stay on this computer when the server is opened to a phone. */
const LOOPBACK_ONLY = /^\/(dev|backoffice)\b/;

export function serveControls(
  { http, route, context, sweep }: Server,
  { clock, gateway, mailer, push }: StandIns,
) {
  http.addHook('onRequest', ({ ip, routeOptions }, _reply, done) => {
    done(
      ip !== '127.0.0.1' && LOOPBACK_ONLY.test(routeOptions.url ?? '') ? new ApiError('notFound') : undefined,
    );
  });

  route(getDevState, async () => {
    const job = await context.db
      .selectFrom('bookings')
      .innerJoin('requests', 'requests.id', 'requestId')
      .select(['lat', 'lng', 'title'])
      .where('status', '=', 'Booked')
      .orderBy('bookings.createdAt', 'desc')
      .executeTakeFirst();
    return {
      now: clock.now(),
      paymentOutcome: gateway.outcome,
      job: job ?? centre,
      mail: mailer.sent.slice(-MOST_SHOWN),
      push: push.sent.slice(-MOST_SHOWN),
      signIns,
    };
  });

  route(setPaymentOutcome, ({ body }) => Promise.resolve((gateway.outcome = body.outcome)));

  route(advanceClock, ({ body }) => {
    clock.advance(body.advanceMs);
    return sweep();
  });
}
