import { hash } from 'node:crypto';
import { reportCrash } from '@oddjobs/core/api/diagnostics';
import { dateInIndia } from '@oddjobs/core/time';
import { subDays } from 'date-fns';
import type { Feature, Sweep } from '../../context';

const KEPT_DAYS = 90;

const eraseOldReports: Sweep = ({ db, clock }) =>
  db
    .deleteFrom('crashReports')
    .where('day', '<=', dateInIndia(subDays(clock.now(), KEPT_DAYS)))
    .execute();

export const diagnostics: Feature = {
  routes(route, { db, clock }) {
    route(reportCrash, ({ body }) =>
      db
        .insertInto('crashReports')
        .values({
          ...body,
          day: dateInIndia(clock.now()),
          fingerprint: hash('sha256', JSON.stringify(body), 'buffer'),
        })
        .onConflict((conflict) =>
          conflict
            .columns(['day', 'fingerprint'])
            .doUpdateSet((eb) => ({ count: eb('crashReports.count', '+', 1) })),
        )
        .execute(),
    );
  },
  sweeps: [eraseOldReports],
};
