import closeWithGrace from 'close-with-grace';
import { config } from 'dotenv';
import { pino } from 'pino';
import { ledgerGateway } from './payments/ledger-gateway';
import { createRazorpay } from './payments/razorpay';
import { withRazorpay } from './payments/razorpay-gateway';
import { NO_WAY_TO_PAY, waysToPay } from './payments/settings';
import { createCipher } from './platform/cipher';
import { systemClock } from './platform/clock';
import { withSafeErrors } from './platform/log';
import { createSmtpMailer } from './platform/mail/smtp-mailer';
import { createDiskMediaStore } from './platform/media/disk-media-store';
import { createExpoPushSender } from './platform/push/expo-push-sender';
import { inAppOnly } from './platform/push/push-sender';
import { prepareDatabase } from './prepare-database';
import { buildServer } from './server';
import { readSettings } from './settings';

function failToStart({ stack }: Error) {
  console.error(stack);
  process.exit(1);
}
process.on('uncaughtException', failToStart);

config({ quiet: true });
const settings = readSettings(process.env);
const log = withSafeErrors(pino({ level: settings.LOG_LEVEL }));
if (!settings.OPERATOR_EMAIL) log.warn('Users have no address to write to until OPERATOR_EMAIL is set');

const { transferAccount, razorpayKeys } = waysToPay(settings);
const ledger = { ...ledgerGateway, transferAccount };
if (!transferAccount && !razorpayKeys) log.warn(NO_WAY_TO_PAY);

await prepareDatabase(settings.DATABASE_URL, log);
const { http } = await buildServer({
  database: {
    url: settings.DATABASE_URL,
    poolSize: settings.DATABASE_POOL_SIZE,
    timeoutMs: settings.DATABASE_TIMEOUT_MS,
  },
  http: {
    trustedProxies: settings.TRUSTED_PROXIES,
    webOrigins: settings.WEB_ORIGINS,
    metricsToken: settings.METRICS_TOKEN,
    drainMs: settings.DRAIN_MS,
  },
  cipher: createCipher(settings.ENCRYPTION_KEY),
  clock: systemClock,
  gateway: razorpayKeys ? withRazorpay(ledger, createRazorpay(razorpayKeys)) : ledger,
  log,
  mailer: createSmtpMailer({ url: settings.SMTP_URL, from: settings.MAIL_FROM }),
  media: createDiskMediaStore(settings.MEDIA_DIR),
  operatorContact: {
    name: settings.OPERATOR_NAME,
    email: settings.OPERATOR_EMAIL,
    phone: settings.OPERATOR_PHONE,
    address: settings.OPERATOR_ADDRESS,
  },
  push:
    settings.PUSH_SENDER === 'expo'
      ? createExpoPushSender({ url: 'https://exp.host', accessToken: settings.EXPO_ACCESS_TOKEN }, log)
      : inAppOnly,
  sweepsEachMinute: true,
});

process.off('uncaughtException', failToStart);
closeWithGrace({ delay: settings.DRAIN_MS + 20_000, logger: log }, async ({ err }) => {
  if (err) log.fatal({ err }, 'Stopping after an uncaught error');
  await http.close();
});
await http.listen({ host: settings.HOST, port: settings.PORT });
