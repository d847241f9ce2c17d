import type { OperatorContact } from '@oddjobs/core/api/legal';
import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import type { PaymentGateway } from './payments/payment-gateway';
import type { Cipher } from './platform/cipher';
import type { Clock } from './platform/clock';
import type { Database, DatabaseSettings } from './platform/database/database';
import type { AdmitUser, Route } from './platform/http/api';
import type { HttpSettings } from './platform/http/http-server';
import type { Mailer } from './platform/mail/mailer';
import type { MediaStore } from './platform/media/media-store';
import type { PushSender } from './platform/push/push-sender';
import type { Tasks } from './platform/queue';
import type { RateLimits } from './platform/rate-limits';
import type { Signals } from './platform/signals';
import type { InTransaction } from './platform/transaction';

/** What an entry point chooses and hands to the server. */
export interface Parts {
  database: DatabaseSettings;
  http: HttpSettings;
  cipher: Cipher;
  clock: Clock;
  gateway: PaymentGateway;
  log: Logger;
  mailer: Mailer;
  media: MediaStore;
  operatorContact: OperatorContact;
  push: PushSender;
  /** Without it, nothing falls due until `sweep` is called. */
  sweepsEachMinute: boolean;
}

/** What every action works with. */
export interface Context extends Omit<Parts, 'database' | 'http' | 'sweepsEachMinute'> {
  db: Database;
  rates: RateLimits;
  signals: Signals;
  admitUser: AdmitUser;
  nudgePushes: () => void;
}

export type Tx = InTransaction<Context>;

/** Does whatever has fallen due by the clock. It runs every minute, perhaps on several servers at once. */
export type Sweep = (context: Context) => Promise<unknown>;

export interface Feature {
  routes?: (route: Route, context: Context, http: FastifyInstance) => void;
  tasks?: { [Name in keyof Tasks]?: (context: Context, payload: Tasks[Name]) => Promise<void> };
  sweeps?: Sweep[];
}
