import { fileURLToPath } from 'node:url';
import { addOperator } from '@oddjobs/server/backoffice/operators/accounts';
import { createDiskMediaStore } from '@oddjobs/server/platform/media/disk-media-store';
import { prepareDatabase } from '@oddjobs/server/prepare-database';
import { buildServer } from '@oddjobs/server/server';
import { pino } from 'pino';
import pretty from 'pino-pretty';
import { demoOperator } from './demo/neighbourhood';
import { seedDemo } from './demo/seed';
import { serveControls } from './serve-controls';
import { sendFakeRefund } from './stand-ins/fake-payment-gateway';
import { createStandIns } from './stand-ins/parts';

const MEDIA_DIR = fileURLToPath(new URL('../../.data/dev-media', import.meta.url));

export async function startDevServer(databaseUrl: string, address: { host: string; port: number }) {
  const log = pino(pretty({ ignore: 'pid,hostname', sync: true }));
  await prepareDatabase(databaseUrl, log);
  log.level = 'warn';

  const standIns = createStandIns(databaseUrl);
  standIns.gateway.sendRefund = sendFakeRefund;
  const server = await buildServer({
    ...standIns,
    log,
    media: createDiskMediaStore(MEDIA_DIR),
    sweepsEachMinute: true,
  });
  serveControls(server, standIns);
  await server.http.listen(address);

  const hasUsers = await server.context.db.selectFrom('users').select('id').limit(1).executeTakeFirst();
  if (!hasUsers) await seedDemo(`http://127.0.0.1:${address.port}`, standIns.clock);
  const hasOperators = await server.context.db.selectFrom('operators').select('id').executeTakeFirst();
  if (!hasOperators) await addOperator(server.context.db, demoOperator);
  return server;
}
