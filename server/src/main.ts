import closeWithGrace from 'close-with-grace';
import { config } from 'dotenv';
import { pino } from 'pino';
import { ledgerGateway } from './payments/ledger-gateway';
import { createCipher } from './platform/cipher';
import { systemClock } from './platform/clock';
import { createSmtpMailer } from './platform/mail/smtp-mailer';
import { createDiskMediaStore } from './platform/media/disk-media-store';
import { inAppOnly } from './platform/push/push-sender';
import { prepareDatabase } from './prepare-database';
import { buildServer } from './server';
import { readSettings } from './settings';

config({ quiet: true });
const settings = readSettings(process.env);
const log = pino({ level: settings.LOG_LEVEL });

await prepareDatabase(settings.DATABASE_URL, log);
const { http } = await buildServer({
  database: {
    url: settings.DATABASE_URL,
    poolSize: settings.DATABASE_POOL_SIZE,
    timeoutMs: settings.DATABASE_TIMEOUT_MS,
  },
  http: { trustedProxies: settings.TRUSTED_PROXIES, webOrigins: settings.WEB_ORIGINS },
  cipher: createCipher(settings.ENCRYPTION_KEY),
  clock: systemClock,
  gateway: ledgerGateway,
  log,
  mailer: createSmtpMailer({ url: settings.SMTP_URL, from: settings.MAIL_FROM }),
  media: createDiskMediaStore(settings.MEDIA_DIR),
  operatorContact: {
    name: settings.OPERATOR_NAME,
    email: settings.OPERATOR_EMAIL,
    phone: settings.OPERATOR_PHONE,
    address: settings.OPERATOR_ADDRESS,
  },
  push: inAppOnly,
});

closeWithGrace({ delay: 20_000, logger: log }, async ({ err }) => {
  if (err) log.fatal({ err }, 'Stopping after an uncaught error');
  await http.close();
});
await http.listen({ host: settings.HOST, port: settings.PORT });
