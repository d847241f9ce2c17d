import * as z from 'zod';
import { paymentSettings, requireWholeWays } from './payments/settings';
import { plainError } from './platform/plain-error';

const list = z.string().transform((value) => value.split(',').map((item) => item.trim()));

const count = z.coerce.number().int().min(0);

const schema = z.object({
  DATABASE_URL: z.url('Set it to postgres://user:password@host:5432/database'),
  DATABASE_POOL_SIZE: count.min(4).default(16),
  DATABASE_TIMEOUT_MS: count.default(5000),
  ENCRYPTION_KEY: z
    .string('Set it to the output of `openssl rand -hex 32`')
    .regex(/^[\da-f]{64}$/i)
    .transform((hex) => Buffer.from(hex, 'hex')),
  MEDIA_DIR: z.string().default('.data/media'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).default('smtp://localhost:25'),
  MAIL_FROM: z.string().default('Odd Jobs <no-reply@localhost>'),
  PUSH_SENDER: z.enum(['none', 'expo']).default('none'),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  OPERATOR_NAME: z.string().default('Odd Jobs'),
  OPERATOR_EMAIL: z.email().optional(),
  OPERATOR_PHONE: z.string().optional(),
  OPERATOR_ADDRESS: z.string().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: count.max(65_535).default(3000),
  TRUSTED_PROXIES: list.optional(),
  WEB_ORIGINS: list.optional(),
  DRAIN_MS: count.default(0),
  METRICS_TOKEN: z.string().min(16).optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  ...paymentSettings,
});

export const settingNames = Object.keys(schema.shape);

/** The production server's settings, or a list of what is wrong with them. A blank one counts as not set. */
export function readSettings(environment: NodeJS.ProcessEnv) {
  const result = schema
    .superRefine(requireWholeWays)
    .safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  if (result.success) return result.data;
  throw plainError(`Some settings are missing or wrong:\n${z.prettifyError(result.error)}`);
}
