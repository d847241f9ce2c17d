import { randomUUID } from 'node:crypto';
import { openDispute, proposeTime } from '@oddjobs/core/api/jobs';
import { counterOffer } from '@oddjobs/core/api/offers';
import { downloadMyData } from '@oddjobs/core/api/personal-data';
import { writeReview } from '@oddjobs/core/api/reviews';
import { report } from '@oddjobs/core/api/safety';
import { startBatch } from '@oddjobs/server/features/money/batches';
import { transact } from '@oddjobs/server/platform/transaction';
import { expect, test } from 'vitest';
import { DAY, fromNow, keyed } from '../../support/checks';
import { jobAt, newCustomer } from '../../support/scenes';
import { serverForFile } from '../../support/server-for-file';
import { addPhone, say } from './support';

const server = await serverForFile();

test("a download has what is the user's own, and nothing private of the other person's", async () => {
  const { customer, helper, spot, params } = await jobAt(server, 'Completed');
  const another = (stage) => jobAt(server, stage, { customer, helper, spot });
  const act = (person, endpoint, params, body) => person.call(endpoint, { params, body: keyed(body) });
  const [offered, booked, arrived] = [
    await another('Offered'),
    await another('Booked'),
    await another('Arrived'),
  ];

  await act(customer, writeReview, params, { stars: 4, comment: 'Neat work' });
  await act(customer, counterOffer, { offerId: offered.offerId }, { amountPaise: 450_00 });
  await act(helper, proposeTime, booked.params, { startsAt: fromNow(server, 2 * DAY) });
  await act(customer, openDispute, arrived.params, { reason: 'He left at once' });
  await act(helper, report, undefined, {
    subject: { kind: 'person', id: customer.id },
    reason: 'abusive',
    details: 'She shouted',
  });
  await say(customer, offered.matchId, 'The gate code is 4417');
  await say(helper, offered.matchId, 'My daughter is unwell');
  const pushToken = await addPhone(helper);
  await transact(server.context, (tx) => startBatch(tx, randomUUID()));

  const hers = await customer.call(downloadMyData);
  expect(hers).toMatchObject({
    account: [{ email: customer.email, phone: customer.phone }],
    requests: Array(4).fill({ addressText: 'Flat 304, Lotus Apartments', ...spot }),
    photos: { length: 4 },
    messagesSent: [{ text: 'The gate code is 4417' }],
    pricesSuggested: [{ amountPaise: 450_00 }],
    timesProposed: [],
    disputesOpened: [{ reason: 'He left at once' }],
    reviewsWritten: [{ comment: 'Neat work' }],
    moneyReceived: Array(3).fill({ amountPaise: 550_00 }),
    payouts: [],
  });

  const his = await helper.call(downloadMyData);
  expect(his).toMatchObject({
    helperProfile: [{ bio: 'Gardens, mostly.', ratingAvg: 4 }],
    devices: [{ platform: 'android' }],
    offersMade: { length: 4 },
    pricesSuggested: [],
    timesProposed: [{ state: 'Open' }],
    reviewsReceived: [{ stars: 4 }],
    reportsMade: [{ details: 'She shouted' }],
    earnings: [{ releasedPaise: 500_00 }],
    payouts: [{ amountPaise: 500_00, account: his.payoutAccounts[0].account }],
  });

  const keptBack = [
    [hers, [helper.email, helper.phone, 'daughter', 'shouted', '••••', customer.token]],
    [
      his,
      [
        customer.email,
        customer.phone,
        'Rao',
        'Flat 304',
        `${spot.lat}`,
        'gate code',
        'left at once',
        pushToken,
      ],
    ],
  ];
  for (const [download, secrets] of keptBack) {
    for (const secret of secrets) expect(JSON.stringify(download)).not.toContain(secret);
    expect(JSON.stringify(download)).not.toMatch(/hash|argon|score|authUid|Buffer|channel/i);
  }
});

test('it can be downloaded five times an hour', async () => {
  const user = await newCustomer(server);
  for (let times = 0; times < 5; times++) await user.call(downloadMyData);
  await expect(user.call(downloadMyData)).rejects.toMatchObject({ code: 'tooManyTries' });
});
