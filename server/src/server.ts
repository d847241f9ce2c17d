import type { TaskList } from 'graphile-worker';
import { backOffice } from './backoffice/feature';
import type { Context, Feature, Parts } from './context';
import { accounts } from './features/accounts/feature';
import { createAdmission } from './features/accounts/admission';
import { chat } from './features/chat/feature';
import { diagnostics } from './features/diagnostics/feature';
import { helpers } from './features/helpers/feature';
import { jobs } from './features/jobs/feature';
import { legal } from './features/legal/feature';
import { matching } from './features/matching/feature';
import { money } from './features/money/feature';
import { notifications } from './features/notifications/feature';
import { offers } from './features/offers/feature';
import { personalData } from './features/personal-data/feature';
import { photos } from './features/photos/feature';
import { places } from './features/places/feature';
import { requests } from './features/requests/feature';
import { reviews } from './features/reviews/feature';
import { safety } from './features/safety/feature';
import { openDatabase } from './platform/database/database';
import { createRoute } from './platform/http/api';
import { serveHealth } from './platform/http/health';
import { createHttpServer } from './platform/http/http-server';
import { serveMetrics } from './platform/http/metrics';
import { serveStaticFiles } from './platform/http/static-files';
import { withSafeErrors } from './platform/log';
import { createNudge } from './platform/queue';
import { createRateLimits } from './platform/rate-limits';
import { openSignals } from './platform/signals';
import { startWorker, tidyQueue } from './platform/worker';

/** In the order of a job's life. Each calls only those before it. */
const features: Feature[] = [
  diagnostics,
  legal,
  places,
  notifications,
  photos,
  accounts,
  helpers,
  requests,
  matching,
  chat,
  offers,
  jobs,
  money,
  reviews,
  safety,
  personalData,
  backOffice,
];

/** Last feature first: a job expires before it is matched again, and what that leaves to push or erase follows. */
async function sweep(context: Context) {
  for (const run of [...features.toReversed().flatMap((feature) => feature.sweeps ?? []), tidyQueue]) {
    await run(context).catch((err: unknown) => context.log.error({ err }, 'A sweep failed'));
  }
}

function taskList(context: Context) {
  const tasks: TaskList = { sweep: () => sweep(context) };
  for (const [name, run] of features.flatMap((feature) => Object.entries(feature.tasks ?? {}))) {
    tasks[name] = (payload) => run(context, payload as never);
  }
  return tasks;
}

export type Server = Awaited<ReturnType<typeof buildServer>>;

/** Builds the server on a prepared database. `http.listen()` opens it, and `http.close()` ends all of it. */
export async function buildServer({ database, http: httpSettings, sweepsEachMinute, ...parts }: Parts) {
  const log = withSafeErrors(parts.log);
  const { db, pool } = openDatabase(database);
  const signals = await openSignals(database, log);
  const rates = createRateLimits(pool);
  const admitUser = createAdmission({ db, clock: parts.clock, rates });
  const context: Context = {
    ...parts,
    log,
    db,
    rates,
    signals,
    admitUser,
    nudgePushes: createNudge(db, 'sendPushes', log),
  };

  const http = await createHttpServer(httpSettings, log);
  const route = createRoute(http, {
    admitUser,
    admitPublicWrite: (address) => rates.count('publicWritesByAddress', address),
  });
  serveHealth(http, db, httpSettings.drainMs);
  serveStaticFiles(http);
  if (httpSettings.metricsToken) serveMetrics(http, pool, httpSettings.metricsToken);
  for (const feature of features) feature.routes?.(route, context, http);

  const stopWorker = startWorker({ database, sweepsEachMinute, taskList: taskList(context) }, log);
  http.addHook('onClose', async () => {
    await stopWorker();
    await signals.close();
    await pool.end();
  });
  return { http, route, context, sweep: () => sweep(context) };
}
