import type { Parts } from '@oddjobs/server/context';
import { createCipher } from '@oddjobs/server/platform/cipher';
import { pino } from 'pino';
import { createFakeMediaStore } from './fake-media-store';
import { createFakePaymentGateway } from './fake-payment-gateway';
import { createFakePushSender } from './fake-push-sender';
import { createMailbox } from './mailbox';
import { createMovableClock } from './movable-clock';

export type StandIns = ReturnType<typeof createStandIns>;

/** All that `buildServer` takes, with nothing real but the database. */
export const createStandIns = (databaseUrl: string) =>
  ({
    database: { url: databaseUrl, poolSize: 5, timeoutMs: 15_000 },
    http: { webOrigins: [/^http:\/\/(localhost|127\.0\.0\.1):\d+$/] },
    cipher: createCipher(Buffer.alloc(32)),
    clock: createMovableClock(),
    gateway: createFakePaymentGateway(),
    log: pino({ level: 'warn' }),
    mailer: createMailbox(),
    media: createFakeMediaStore(),
    operatorContact: { name: 'Odd Jobs Demo', email: 'help@example.com', address: 'MG Road, Bengaluru' },
    push: createFakePushSender(),
    sweepsEachMinute: false,
  }) satisfies Parts;
