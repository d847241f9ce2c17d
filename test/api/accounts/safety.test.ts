import { randomUUID } from 'node:crypto';
import { sendMessage } from '@oddjobs/core/api/chat';
import { getHelperProfile } from '@oddjobs/core/api/helpers';
import { completeJob, openDispute } from '@oddjobs/core/api/jobs';
import { editReview, writeReview } from '@oddjobs/core/api/reviews';
import { blockUser, listBlocks, report, unblockUser } from '@oddjobs/core/api/safety';
import { rematch } from '@oddjobs/server/features/matching/match-request';
import { lockRequest } from '@oddjobs/server/features/requests/request';
import { transact } from '@oddjobs/server/platform/transaction';
import { describe, expect, test } from 'vitest';
import { fund, post } from '../../../dev/server/people/errands';
import { keyed, matchesOf, outcome, repeatedly, viewOf, waitingForLocks } from '../../support/checks';
import { contestedJob, jobAt, newCustomer, newHelper, yardJob } from '../../support/scenes';
import { serverForFile } from '../../support/server-for-file';

const server = await serverForFile();

const say = (person, { matchId }, text = 'Hello') =>
  person.call(sendMessage, { params: { matchId }, body: keyed({ text }) });
const block = (person, { id }, endpoint = blockUser) => person.call(endpoint, { params: { userId: id } });

describe.each([
  ['customer', 'helper'],
  ['helper', 'customer'],
])('a block by the %s', (by, other) => {
  test('closes the chat and the offer, hides each from the other, and keeps them from matching', async () => {
    const job = await jobAt(server, 'Offered');
    const { customer, helper } = job;
    const newMatches = async () => (await post(customer, yardJob(job.spot))).matches;
    await repeatedly(() => block(job[by], job[other]));

    for (const person of [customer, helper]) expect(await outcome(say(person, job))).toBe('threadClosed');
    expect(await outcome(fund(customer, job.offerId))).toBe('offerGone');
    expect(await outcome(customer.call(getHelperProfile, { params: { helperId: helper.id } }))).toBe(
      'notFound',
    );
    expect(await outcome(viewOf(job, helper))).toBe('notFound');
    expect((await helper.send((await viewOf(job)).photoUrls[0])).status).toBe(404);
    expect((await job[by].call(listBlocks, {})).items).toMatchObject([
      { name: { customer: 'Asha', helper: 'Ravi Kumar' }[other] },
    ]);
    expect((await job[other].call(listBlocks, {})).items).toEqual([]);

    await block(job[other], job[by], unblockUser);
    expect(await newMatches()).toEqual([]);
    await repeatedly(() => block(job[by], job[other], unblockUser));
    expect(await newMatches()).toHaveLength(1);
  });

  test('cancels and refunds a Booked job, and takes the address back', async () => {
    const job = await jobAt(server, 'Booked');
    await repeatedly(() => block(job[by], job[other]));
    const seen = await viewOf(job, job.helper);
    expect(seen).toMatchObject({
      status: 'Cancelled',
      addressText: null,
      booking: { payment: { refundedPaise: 550_00 } },
    });
    expect(seen.timeline.at(-1)).toMatchObject({ by });
  });

  test('after arrival hides the phones, and dodges neither payment, dispute nor review', async () => {
    const job = await jobAt(server, 'InProgress');
    await block(job[by], job[other]);
    expect(await outcome(say(job[other], job))).toBe('threadClosed');
    expect((await viewOf(job, job[other])).booking).toMatchObject({
      phone: null,
      autoCompleteAt: expect.any(String),
    });

    await job[other].call(openDispute, { ...job, body: keyed({ reason: 'I was blocked' }) });
    expect((await job.customer.call(completeJob, job)).booking.payment).toMatchObject({ status: 'Released' });
    expect(await outcome(job.customer.call(writeReview, { ...job, body: keyed({ stars: 1 }) }))).toBe('ok');
  });
});

describe('a block', () => {
  test("from both sides at once leaves the request's other helper alone", async () => {
    const { customer, helper, rival } = await contestedJob(server);
    await Promise.all([block(customer, helper), block(helper, customer)]);
    expect(await fund(customer, rival.offerId)).toMatchObject({ status: 'Held' });
  });

  test('also closes a match that is being made at that moment', async () => {
    const job = await jobAt(server, 'Open');
    const newcomer = await newHelper(server, job.spot);
    const { blocking } = await transact(server.context, async (tx) => {
      await rematch(tx, await lockRequest(tx, job.requestId));
      const blocking = block(job.customer, newcomer);
      await waitingForLocks(server, 1);
      return { blocking };
    });
    await blocking;
    expect((await matchesOf(job)).filter(({ closed }) => closed)).toMatchObject([{ helperId: newcomer.id }]);
  });

  test('is refused for oneself, for nobody, and for a customer one has not met', async () => {
    const [user, unmet] = [await newCustomer(server), await newCustomer(server)];
    const outcomes = await Promise.all(
      [user, { id: randomUUID() }, unmet].map((other) => outcome(block(user, other))),
    );
    expect(outcomes).toEqual(['notAllowed', 'notFound', 'notFound']);
  });
});

describe('a report', async () => {
  const job = await jobAt(server, 'InProgress');
  const { customer, helper, params, matchId } = job;
  const message = await say(customer, job, 'Something vile');
  await customer.call(completeJob, { params });
  const review = await customer.call(writeReview, { params, body: keyed({ stars: 1, comment: 'A thief' }) });
  const stranger = await newCustomer(server);

  const file = (person, subject, body = keyed()) =>
    person.call(report, { body: { ...body, subject, reason: 'abusive' } });
  const stored = ({ id }) =>
    server.db.selectFrom('reports').selectAll().where('id', '=', id).executeTakeFirst();

  test.each([
    { kind: 'person', id: customer.id, content: 'Asha Rao', byStranger: 'notFound' },
    { kind: 'request', id: job.requestId, content: 'Twenty pots', byStranger: 'notFound' },
    { kind: 'message', id: message.id, matchId, content: 'Something vile', byStranger: 'notFound' },
    { kind: 'review', id: review.id, content: 'A thief', byStranger: 'ok' },
  ])(
    'of a $kind is filed once, by someone else who can see it',
    async ({ content, byStranger, ...subject }) => {
      const body = keyed({ details: 'Please look' });
      expect(await stored(await repeatedly(() => file(helper, subject, body)))).toMatchObject({
        authorId: customer.id,
        content: expect.stringContaining(content),
        details: 'Please look',
      });
      expect(await outcome(file(customer, subject))).toBe('notAllowed');
      expect(await outcome(file(stranger, subject))).toBe(byStranger);
      expect(await outcome(file(helper, { ...subject, id: randomUUID() }))).toBe('notFound');
    },
  );

  test('keeps what was reported though it is edited, and can be repeated after a block hides it', async () => {
    const [request, body] = [{ kind: 'request', id: job.requestId }, keyed()];
    const [ofReview, ofRequest] = [
      await file(helper, { kind: 'review', id: review.id }),
      await file(helper, request, body),
    ];
    await customer.call(editReview, { params, body: { stars: 5, comment: 'Lovely' } });
    await block(customer, helper);

    expect((await stored(ofReview)).content).toContain('A thief');
    expect(await file(helper, request, body)).toEqual(ofRequest);
    expect(await outcome(file(helper, { kind: 'message', id: message.id, matchId }))).toBe('ok');
  });
});
