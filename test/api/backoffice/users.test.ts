import { getMe, signIn, updateMe } from '@oddjobs/core/api/accounts';
import { getHelperProfile } from '@oddjobs/core/api/helpers';
import { expect, test } from 'vitest';
import { notices, outcome, statusOf, tasksDone } from '../../support/checks';
import { newOperator } from '../../support/operator';
import { jobAt, newCustomer } from '../../support/scenes';
import { serverForFile } from '../../support/server-for-file';
import { claim, orderedJob } from '../money/money-scenes';
import { jobPath, userPath } from './support';

const server = await serverForFile();
const operator = await newOperator(server);

test('a suspended user is signed out, loses open requests, keeps booked jobs and is told by mail', async () => {
  const booked = await jobAt(server, 'Booked');
  const { customer } = booked;
  const open = await jobAt(server, 'Open', { customer });
  await customer.call(updateMe, { body: { language: 'hi' } });
  const signInAgain = () => outcome(server.nobody.call(signIn, { body: customer }));
  const again = await operator.fill(userPath(customer), 'suspend');

  const page = await operator.act(userPath(customer), 'suspend', { reason: 'Threats in <b>chat</b>' });
  expect(page.intents).toEqual(['reinstate', 'deleteAccount']);
  expect((await operator.open(page.path, { form: again })).outcome).toContain('already suspended');
  expect([await outcome(customer.call(getMe)), await signInAgain()]).toEqual([
    'signInRequired',
    'accountSuspended',
  ]);
  expect((await operator.open(jobPath(open))).text).toContain('Marked Cancelled by an operator');
  expect(await statusOf({ ...booked, customer: booked.helper })).toBe('Booked');
  await tasksDone(server);

  await operator.act(userPath(customer), 'reinstate', { reason: 'It was a mistake' });
  expect(await signInAgain()).toBe('ok');
  await tasksDone(server);
  expect(server.mailer.sent.filter(({ to }) => to === customer.email)).toMatchObject([
    {
      subject: 'Odd Jobs: आपका खाता रोक दिया गया है',
      text: expect.stringContaining('Threats in <b>chat</b>'),
    },
    { subject: 'Odd Jobs: आपका खाता फिर से चालू है', text: expect.stringContaining('It was a mistake') },
  ]);
});

test('an account is deleted on request, even a suspended one, once its booked jobs are settled', async () => {
  const job = await jobAt(server, 'Booked');
  const { email } = job.customer;
  const remove = (fields) => operator.act(userPath(job.customer), 'deleteAccount', fields);
  await operator.act(userPath(job.customer), 'suspend');
  await expect(remove({ email })).rejects.toThrow('Settle their booked jobs first');
  await operator.act(jobPath(job), 'refund');
  await expect(remove({ email: job.helper.email })).rejects.toThrow("not this account's email");

  const page = await remove({ email });
  expect(page.intents).toEqual([]);
  for (const path of [userPath(job.customer), jobPath(job), '/backoffice/audit']) {
    expect((await operator.open(`${path}?limit=3`)).text).not.toMatch(new RegExp(`Asha|Lotus|${email}`));
  }
  await tasksDone(server);
  expect(server.mailer.sent).toContainEqual(
    expect.objectContaining({ to: email, subject: 'Your Odd Jobs account is deleted' }),
  );
});

test('the ID badge shows to customers until it is removed, and only a helper can have it', async () => {
  const { customer, helper } = await jobAt(server, 'Open');
  const badge = async () =>
    (await customer.call(getHelperProfile, { params: { helperId: helper.id } })).idChecked;
  await expect(operator.act(userPath(helper), 'giveBadge', { subjectId: customer.id })).rejects.toThrow(
    'not a helper',
  );

  await operator.act(userPath(helper), 'giveBadge', { reason: 'Saw a voter card' });
  expect(await badge()).toBe(true);
  expect(await notices(helper, 'idChecked')).toMatchObject([{ note: 'Saw a voter card' }]);
  await operator.act(userPath(helper), 'removeBadge');
  expect(await badge()).toBe(false);
  expect(await notices(helper, 'idUnchecked')).toHaveLength(1);
});

test('search finds a user or a job by whatever the operator has', async () => {
  const om = await newCustomer(server, {
    name: "Om D'Souza",
    email: 'om_ds@example.in',
    phone: '9876543210',
  });
  const sunita = await newCustomer(server, { name: 'सुनीता देवी' });
  const job = await orderedJob(server, { request: { title: 'Hang curtains, पंखा ठीक करें' } });
  await claim(job, 'HDFCN52027010712');
  const found = async (q) =>
    (await operator.open(`/backoffice/search?${new URLSearchParams({ q })}`)).document
      .querySelectorAll('td:first-child a')
      .map((link) => link.getAttribute('href'));

  const ways = {
    [userPath(om)]: [
      "d'souza om",
      'D’Souza',
      'OM',
      ' OM_DS@example.in',
      '098765 43210',
      '+91-98765-43210',
      '९८७६५४३२१०',
      '76543 210',
      om.id.toUpperCase(),
    ],
    [userPath(sunita)]: ['सुनीता'],
    [jobPath(job)]: [
      'curtain hang',
      'पंखा',
      job.requestId,
      'hdfc n520 2701 0712',
      `oddjobs${job.orderId.slice(0, 8)}`,
    ],
  };
  for (const [path, queries] of Object.entries(ways)) {
    for (const q of queries) expect(await found(q), q).toEqual([path]);
  }
  for (const q of ['', '%', 'o%a', 'om_d_', "'; --", 'a\\', 'a\0b', 'x'.repeat(300)]) {
    const page = await operator.open(`/backoffice/search?${new URLSearchParams({ q })}`);
    expect(page.text, q).toContain('Nothing was found');
  }
});
