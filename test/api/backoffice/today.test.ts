import { reportCrash } from '@oddjobs/core/api/diagnostics';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { post } from '../../../dev/server/people/errands';
import { DAY, HOUR, tasksDone } from '../../support/checks';
import { newOperator } from '../../support/operator';
import { freshSpot, jobAt, newCustomer, newHelper, yardJob } from '../../support/scenes';
import { serverForFile } from '../../support/server-for-file';
import { jobPath } from './support';

const server = await serverForFile();
// One in the morning in India, when it is still yesterday in UTC.
server.clock.advance(new Date().setUTCHours(24 + 19, 30) - server.clock.now());

const rowsOf = (element) =>
  element.querySelectorAll('tbody tr').map((row) => row.childNodes.map((cell) => cell.text));

/** The links in the first column, from every page of a list. */
async function walk(operator, path) {
  const page = await operator.open(`${path}${path.includes('?') ? '&' : '?'}limit=2`);
  const links = page.document.querySelectorAll('td:first-child a').map((link) => link.getAttribute('href'));
  const next = page.link('Next page');
  return next ? [...links, ...(await walk(operator, next))] : links;
}

test("the figures are exact by India's days, at once and after they are folded", async () => {
  await jobAt(server, 'Completed');
  const lonely = freshSpot();
  for (const spot of [lonely, freshSpot(), freshSpot()]) await post(await newCustomer(server), yardJob(spot));
  const figures = async (by = 'day') =>
    rowsOf((await (await newOperator(server)).open(`/backoffice?by=${by}`)).document).map((row) =>
      row.slice(1),
    );
  expect((await figures())[0]).toEqual(['4', '25%', '1', '1', '₹550', '₹500', '₹0', '₹50']);

  server.clock.advance(23.5 * HOUR);
  await newHelper(server, lonely);
  await newHelper(server, lonely);
  await tasksDone(server);
  const days = await figures();
  expect(days.slice(0, 2)).toEqual([
    ['0', '–', '0', '0', '₹0', '₹0', '₹0', '₹0'],
    ['4', '50%', '1', '1', '₹550', '₹500', '₹0', '₹50'],
  ]);

  await Promise.all([server.sweep(), server.sweep()]);
  await server.sweep();
  expect(await server.db.selectFrom('tallies').selectAll().execute()).toHaveLength(4);
  expect(await figures()).toEqual(days);
  for (const by of ['week', 'month']) {
    const posted = (await figures(by)).map(([count]) => count);
    expect(posted.sort()).toEqual([...Array(11).fill('0'), '4']);
  }
});

test('stuck jobs queue oldest first and all jobs list newest first, through every page', async () => {
  const paths = [];
  for (let count = 0; count < 6; count++) paths.push(jobPath(await jobAt(server, 'Booked')));
  await server.passTime(7 * DAY - HOUR);
  expect((await (await newOperator(server)).open('/backoffice')).text).toContain('Stuck jobs 0');

  await server.passTime(HOUR);
  const operator = await newOperator(server);
  const today = await operator.open('/backoffice');
  expect(today.text).toContain('Stuck jobs 6');
  expect(await walk(operator, today.link('See all 6'))).toEqual(paths);
  expect((await walk(operator, '/backoffice/jobs')).slice(0, 6)).toEqual(paths.toReversed());
});

test('crash reports are listed with their counts and frames', async () => {
  const crash = {
    errorName: 'TypeError',
    frames: ['JobScreen:1:204'],
    platform: 'android',
    appVersion: '1.0.0',
  };
  for (const body of [{ ...crash, errorName: 'RangeError' }, crash, crash])
    await server.nobody.call(reportCrash, { body });
  const operator = await newOperator(server);
  const first = await operator.open('/backoffice/crashes?limit=1');
  expect(rowsOf(first.document)).toEqual([
    ['TypeErrorJobScreen:1:204', '1.0.0 on android', '2', expect.any(String)],
  ]);
  expect(rowsOf((await operator.open(first.link('Next page'))).document)[0][0]).toContain('RangeError');
});

test('it says so when the books stop agreeing with the orders', async () => {
  const { orderId } = await jobAt(server, 'Booked');
  const operator = await newOperator(server);
  expect((await operator.open('/backoffice')).text).toContain('The books balance');
  await sql`update orders set amount_paise = amount_paise + 1 where id = ${orderId}`.execute(server.db);
  expect((await operator.open('/backoffice')).outcome).toContain('The books do not balance');
});
