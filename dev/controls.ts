import { endpoint } from '@oddjobs/core/endpoint';
import { instant, point } from '@oddjobs/core/fields/common';
import * as z from 'zod';

// What the panel beside the app asks of the dev server.

const paymentOutcome = z.enum(['success', 'failure', 'timeout']);

export type PaymentOutcome = z.output<typeof paymentOutcome>;

export const getDevState = endpoint({
  method: 'GET',
  path: '/dev/state',
  summary: 'The state of the stand-ins',
  public: true,
  response: z.object({
    now: instant,
    paymentOutcome,
    job: point
      .extend({ title: z.string() })
      .describe('The job most lately booked, or the demo neighbourhood.'),
    mail: z.array(z.object({ to: z.string(), subject: z.string(), text: z.string() })),
    push: z.array(z.object({ to: z.string(), title: z.string(), body: z.string() })),
    signIns: z.array(
      z.object({ name: z.string(), role: z.string(), email: z.string(), password: z.string() }),
    ),
  }),
});

export const setPaymentOutcome = endpoint({
  method: 'PUT',
  path: '/dev/payment-outcome',
  summary: 'Choose how the next payments end',
  public: true,
  body: z.object({ outcome: paymentOutcome }),
});

export const advanceClock = endpoint({
  method: 'POST',
  path: '/dev/clock',
  summary: 'Move the clock forward and fire the timers that fall due',
  public: true,
  body: z.object({ advanceMs: z.int().min(0).max(1e11) }),
});
