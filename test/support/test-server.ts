import { prepareDatabase } from '@oddjobs/server/prepare-database';
import { buildServer } from '@oddjobs/server/server';
import { pino } from 'pino';
import { createScratchDatabase } from '../../dev/server/databases';
import { devDatabaseUrl } from '../../dev/server/environment';
import { connect } from '../../dev/server/people/person';
import { serveControls } from '../../dev/server/serve-controls';
import { createStandIns } from '../../dev/server/stand-ins/parts';

/** A migrated database with the gazetteer in it. Make one for a run, and clone it. */
export async function createTemplate() {
  const template = await createScratchDatabase(devDatabaseUrl);
  await prepareDatabase(template.url, pino({ level: 'warn' })).catch(async (error) => {
    await template.drop();
    throw error;
  });
  return template;
}

export const cloneDatabase = (templateUrl) => createScratchDatabase(devDatabaseUrl, templateUrl);

/** A real server on loopback, on an existing database. `parts` replace stand-ins. */
export async function listenOn(databaseUrl, { devControls = false, ...parts } = {}) {
  const standIns = { ...createStandIns(databaseUrl), ...parts };
  const server = await buildServer(standIns);
  if (devControls) serveControls(server, standIns);
  const url = await server.http.listen({ host: '127.0.0.1', port: 0 });

  return {
    ...standIns,
    ...server,
    url,
    db: server.context.db,
    nobody: connect(url),
    /** Moves the clock and fires what falls due. */
    async passTime(ms) {
      standIns.clock.advance(ms);
      await server.sweep();
    },
    close: () => server.http.close(),
  };
}

/** A real server with a database of its own, which closing drops. */
export async function startServer(templateUrl, parts = {}) {
  const database = await cloneDatabase(templateUrl);
  const server = await listenOn(database.url, parts);
  return { ...server, close: () => server.close().finally(database.drop) };
}
