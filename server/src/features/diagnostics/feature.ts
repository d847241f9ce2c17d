import { hash } from 'node:crypto';
import { reportCrash } from '@oddjobs/core/api/diagnostics';
import { dateInIndia } from '@oddjobs/core/time';
import type { Feature } from '../../context';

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
};
