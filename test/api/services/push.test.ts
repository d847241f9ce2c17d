import { signOut, updateMe } from '@oddjobs/core/api/accounts';
import { completeJob } from '@oddjobs/core/api/jobs';
import { deleteAccount } from '@oddjobs/core/api/personal-data';
import { notify } from '@oddjobs/server/features/notifications/notify';
import { transact } from '@oddjobs/server/platform/transaction';
import { afterAll, expect, test } from 'vitest';
import { createFakePushSender } from '../../../dev/server/stand-ins/fake-push-sender';
import { freshSpot, jobAt, newCustomer, newHelper } from '../../support/scenes';
import { serverForFile } from '../../support/server-for-file';
import { listenOn } from '../../support/test-server';
import { addPhone, eventually, phonesOf, say } from './support';

const push = createFakePushSender();
const server = await serverForFile({ push });
const second = await listenOn(server.database.url, { push, clock: server.clock });
afterAll(second.close);

const sentTo = (phone) => push.sent.filter(({ to }) => to === phone);

async function sendAllDue() {
  await Promise.all([server.sweep(), second.sweep()]);
  await eventually(() =>
    server.db.selectFrom('notifications').where('pushAt', 'is not', null).select('id').execute(),
  ).toEqual([]);
}

test("each step of a job is pushed once by two servers, in its reader's language", async () => {
  const spot = freshSpot();
  const [customer, helper] = [await newCustomer(server), await newHelper(server, spot)];
  await helper.call(updateMe, { body: { language: 'hi' } });
  const [hers, his] = [await addPhone(customer), await addPhone(helper)];
  const { requestId, matchId, params } = await jobAt(server, 'InProgress', {
    spot,
    customer,
    helper,
    request: { title: '<b>$t(mail)</b> {{amount}}' },
  });
  await say(helper, matchId, 'All done');
  await sendAllDue();
  await customer.call(completeJob, { params });
  await sendAllDue();

  const sorted = (pushes) => pushes.toSorted((a, b) => a.title.localeCompare(b.title));
  const pushes = (to, texts) =>
    sorted(
      texts.map(([title, body]) => ({
        to,
        title,
        body: body.replace('…', '“<b>$t(mail)</b> {{amount}}”'),
        data: { requestId },
      })),
    );
  expect(sorted(sentTo(hers))).toEqual(
    pushes(hers, [
      ['Ravi offered ₹500', 'See the offer for …'],
      ['Booked with Ravi', '… for ₹500. The money is held'],
      ['Ravi has arrived', 'Ask for the door code for …'],
      ['Ravi has started', 'Tap Complete when … is done'],
      ['Ravi sent a message', 'About …'],
    ]),
  );
  expect(sorted(sentTo(his))).toEqual(
    pushes(his, [
      ['आपके आसपास नया काम', 'Asha को … में मदद चाहिए, बजट ₹500'],
      ['Asha के साथ बुकिंग पक्की', '… ₹500 में तय हुआ। पैसे हमारे पास सुरक्षित हैं'],
      ['आपने ₹500 कमाए', '… पूरा हो गया'],
    ]),
  );
});

test('a phone stops getting pushes when the app is removed, its user signs out, or another signs in', async () => {
  const { customer, helper, matchId } = await jobAt(server, 'Open');
  push.unregistered.add(await addPhone(helper));
  await say(customer, matchId);
  await eventually(() => phonesOf(server, helper)).toBe(0);

  const shared = await addPhone(helper);
  const relative = await newCustomer(server);
  await addPhone(relative, shared);
  await say(customer, matchId);
  await sendAllDue();
  expect(sentTo(shared)).toEqual([]);

  await relative.call(signOut);
  expect(await phonesOf(server, relative)).toBe(0);
});

test('a deleted account is told nothing', async () => {
  const [gone, staying] = [await newCustomer(server), await newCustomer(server)];
  await gone.call(deleteAccount, { body: { password: gone.password } });
  const notices = [gone, staying].map(({ id }) => ({ userId: id, kind: 'reportClosed' }));
  await transact(server.context, (tx) => notify(tx, ...notices));

  const told = server.db.selectFrom('notifications').select('userId').where('kind', '=', 'reportClosed');
  expect(await told.execute()).toEqual([{ userId: staying.id }]);
});
