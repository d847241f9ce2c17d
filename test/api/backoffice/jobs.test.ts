import { openDispute } from '@oddjobs/core/api/jobs';
import { sql } from 'kysely';
import { pino } from 'pino';
import { expect, test } from 'vitest';
import { fund } from '../../../dev/server/people/errands';
import { balancesOf } from '../../support/books';
import { keyed, notices, statusOf } from '../../support/checks';
import { newOperator } from '../../support/operator';
import { jobAt } from '../../support/scenes';
import { serverForFile } from '../../support/server-for-file';
import { auditOf, jobPath, say } from './support';

const server = await serverForFile({ log: pino({ level: 'silent' }) });
const operator = await newOperator(server);
const reason = 'Half of the pots were done';

test.each([
  ['Open', ['cancel']],
  ['Booked', ['release', 'split', 'refund']],
  ['InProgress', ['release', 'split', 'refund']],
  ['Completed', []],
])('a job that is %s offers %j', async (stage, intents) => {
  expect((await operator.open(jobPath(await jobAt(server, stage)))).intents).toEqual(intents);
});

test.each([
  ['release', {}, 'Completed', { owed: 500_00, fees: 50_00 }, ['completedForYou', 'completed']],
  [
    'split',
    { share: 'Rs. २००/-' },
    'Completed',
    { owed: 200_00, fees: 20_00, refundable: 330_00 },
    ['completedForYou', 'completed'],
  ],
  ['refund', {}, 'Cancelled', { refundable: 550_00 }, ['cancelled', 'cancelled']],
])(
  '%s settles a dispute once, however often its form is sent',
  async (intent, fields, status, books, news) => {
    const job = await jobAt(server, 'Arrived');
    await job.helper.call(openDispute, { params: job.params, body: keyed({ reason: 'Nobody is at home' }) });
    expect((await operator.open('/backoffice/disputes')).link('Tidy')).toBe(jobPath(job));

    const form = await operator.fill(jobPath(job), intent, { ...fields, reason });
    const send = async () => (await operator.open(jobPath(job), { form })).outcome;
    const outcomes = [...(await Promise.all([send(), send(), send()])), await send()];

    const log = await auditOf(server, job.requestId);
    expect(log).toMatchObject([{ action: intent, reason }]);
    expect(outcomes).toEqual(Array(4).fill(`Done. ${log[0].summary}.`));
    expect(await statusOf(job)).toBe(status);
    expect(await balancesOf(server, job.requestId)).toEqual({ outside: -550_00, ...books });
    expect(await notices(job.customer, news[0])).toMatchObject([{ note: reason }]);
    expect(await notices(job.helper, news[1])).toMatchObject([{ note: reason }]);
    expect((await operator.open('/backoffice/disputes')).text).toContain('Nothing is waiting');
    expect((await operator.open('/backoffice/audit')).text).toContain(`${log[0].summary} ${reason}`);
  },
);

test('a refused form comes back open, with its error beside the field and all that was typed', async () => {
  const job = await jobAt(server, 'Arrived');
  for (const [fields, problem] of [
    [{ share: '1.500' }, 'at most two digits after the point'],
    [{ share: '500' }, 'less than the price of ₹500'],
    [{ share: '0' }, 'more than ₹0'],
    [{ reason: '  ' }, 'Say what happened'],
  ]) {
    const form = await operator.fill(jobPath(job), 'split', {
      share: '200',
      reason: '"Half" <b>done</b>',
      ...fields,
    });
    const page = await operator.open(jobPath(job), { form });
    const wrong = page.document.querySelector('details[open] [aria-invalid="true"]');
    expect([page.status, wrong.getAttribute('name')]).toEqual([400, Object.keys(fields)[0]]);
    expect(page.document.getElementById(wrong.getAttribute('aria-describedby')).text).toContain(problem);
    expect(page.forms).toContainEqual(form);
  }
  expect(await statusOf(job)).toBe('Arrived');
  expect(await auditOf(server, job.requestId)).toEqual([]);
});

test('a form for a state that has passed does nothing', async () => {
  const job = await jobAt(server, 'Offered');
  const cancel = await operator.fill(jobPath(job), 'cancel', { reason });
  await fund(job.customer, job.offerId);
  expect((await operator.open(jobPath(job), { form: cancel })).outcome).toBe(
    `This has changed since you opened the page, so nothing was done. You wrote: ${reason}`,
  );

  const rivals = [await operator.fill(jobPath(job), 'release'), await operator.fill(jobPath(job), 'refund')];
  const pages = await Promise.all(rivals.map((form) => operator.open(jobPath(job), { form })));
  expect(pages.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await auditOf(server, job.requestId)).toHaveLength(1);
});

test('nothing is done that the audit log does not record, and no entry can change', async () => {
  const job = await jobAt(server, 'Open');
  await sql`alter table audit_log add check (reason <> 'Cannot be logged')`.execute(server.db);
  await expect(operator.act(jobPath(job), 'cancel', { reason: 'Cannot be logged' })).rejects.toThrow('(500)');
  expect(await statusOf(job)).toBe('Open');

  await operator.act(jobPath(job), 'cancel', { reason });
  expect(await notices(job.customer, 'cancelled')).toMatchObject([{ note: reason }]);
  for (const change of [
    sql`update audit_log set reason = ''`,
    sql`delete from audit_log`,
    sql`truncate audit_log`,
  ]) {
    await expect(change.execute(server.db)).rejects.toThrow('append-only');
  }
});

test("a job's page has its story, with users' words as text and a long chat in pages", async () => {
  const title = '<script>alert("1")</script> & 100%';
  const job = await jobAt(server, 'Arrived', { request: { title } });
  for (let count = 1; count <= 52; count++) await say(job.helper, job, { text: `<b>note ${count}</b>` });

  const page = await operator.open(jobPath(job));
  expect(page.document.querySelectorAll('script, b')).toEqual([]);
  expect(page.headers.get('content-security-policy')).toContain("script-src 'none'");
  for (const words of [title, 'Marked Arrived by the helper', '<b>note 3</b>', '<b>note 52</b>', '−₹550']) {
    expect(page.text).toContain(words);
  }
  expect(page.text).not.toContain('<b>note 2</b>');
  expect((await operator.open(page.link('Earlier messages'))).text.match(/note \d+/g)).toEqual([
    'note 1',
    'note 2',
  ]);
});

test('an address that leads nowhere gets a page that says so', async () => {
  const unknown = crypto.randomUUID();
  const kinds = ['jobs', 'jobs/chats', 'users', 'reports', 'orders', 'refunds', 'payouts'];
  for (const end of ['nowhere', 'jobs/7', 'media/a.jpg', ...kinds.map((kind) => `${kind}/${unknown}`)]) {
    expect(await operator.open(`/backoffice/${end}`)).toMatchObject({
      status: 404,
      text: expect.stringContaining('Not found'),
    });
  }
  expect((await operator.open('/backoffice/jobs/')).status).toBe(404);
  expect((await operator.open('/backoffice/jobs?cursor=nonsense')).status).toBe(400);
});
