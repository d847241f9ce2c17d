import { reportCrash } from '@oddjobs/core/api/diagnostics';
import { dateInIndia } from '@oddjobs/core/time';
import { expect, test } from 'vitest';
import { DAY } from '../../support/checks';
import { newCustomer } from '../../support/scenes';
import { serverForFile } from '../../support/server-for-file';

const server = await serverForFile();
const crash = { errorName: 'TypeError', frames: ['render:1:204'], platform: 'ios', appVersion: '1.0.0' };
const stored = () => server.db.selectFrom('crashReports').selectAll().execute();

test('crashes are counted by day, under no user, and erased after 90 days', async () => {
  server.clock.stop();
  const user = await newCustomer(server);
  await user.call(reportCrash, { body: { ...crash, userId: user.id, message: 'Flat 304' } });
  await server.nobody.call(reportCrash, { body: crash });
  expect(await stored()).toEqual([
    { ...crash, count: 2, day: dateInIndia(server.clock.now()), fingerprint: expect.any(Buffer) },
  ]);

  await server.passTime(89 * DAY);
  expect(await stored()).toHaveLength(1);
  await server.passTime(DAY);
  expect(await stored()).toEqual([]);
});

test('a frame has no room for typed text', async () => {
  const body = { ...crash, frames: ['asha@example.com:1:2'] };
  await expect(server.nobody.call(reportCrash, { body })).rejects.toMatchObject({ code: 'invalidInput' });
});
