import { getMessage, listMessages, markThreadRead, sendMessage } from '@oddjobs/core/api/chat';
import { cancelJob } from '@oddjobs/core/api/jobs';
import { getThread } from '@oddjobs/core/api/matching';
import { createChatUpload } from '@oddjobs/core/api/photos';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { fund } from '../../../dev/server/people/errands';
import { keyed, notices, outcome, repeatedly } from '../../support/checks';
import { contestedJob, jobAt, photo } from '../../support/scenes';
import { serverForFile } from '../../support/server-for-file';

const server = await serverForFile();

const send = (person, { matchId }, body) =>
  person.call(sendMessage, { params: { matchId }, body: keyed(body) });
const read = (person, { matchId }, query) => person.call(listMessages, { params: { matchId }, query });

test('a message has a photo or up to 2,000 characters, kept as typed', async () => {
  const job = await jobAt(server, 'Open');
  const text = '<b>"100%"</b> =1+1\n'.padEnd(1000, 'क') + '👍'.repeat(1000);
  const { id: messageId } = await send(job.customer, job, { text });

  expect(await job.helper.call(getMessage, { params: { ...job, messageId } })).toMatchObject({ text });
  expect(await outcome(send(job.customer, job, { text: `${text}.` }))).toEqual({ text: 'messageTooLong' });
  expect(await outcome(send(job.customer, job, { text: ' ' }))).toEqual({ text: 'messageRequired' });
});

test('a thread and its photos are for its two people, not for another matched helper', async () => {
  const { rival, ...job } = await contestedJob(server);
  const newUpload = (person) => person.call(createChatUpload, { params: job, body: keyed() });
  const { uploadUrl: photoUrl } = await newUpload(job.customer);
  expect(photoUrl).toContain(`/chat/${job.matchId}/`);

  expect(await outcome(send(job.customer, job, { photoUrl }))).toEqual({ photoUrl: 'photoNotUploaded' });
  await job.customer.upload(photoUrl, photo);
  expect((await job.helper.send(photoUrl)).status).toBe(404);
  expect(await outcome(send(job.customer, rival, { photoUrl }))).toEqual({ photoUrl: 'photoNotUploaded' });
  const body = keyed({ photoUrl });
  const { id: messageId, seq } = await repeatedly(() => send(job.customer, job, body));
  expect(seq).toBe(1);
  expect((await job.helper.send(photoUrl)).status).toBe(200);

  const outsider = rival.helper;
  expect((await outsider.send(photoUrl)).status).toBe(404);
  const tries = [
    read(outsider, job),
    send(outsider, job, body),
    newUpload(outsider),
    outsider.call(getMessage, { params: { ...job, messageId } }),
    outsider.call(getMessage, { params: { ...rival, messageId } }),
    outsider.call(markThreadRead, { params: job, body: { seq } }),
  ];
  expect(await Promise.all(tries.map(outcome))).toEqual(tries.map(() => 'notFound'));
});

test('messages sent together, each several times, are numbered once with no gap and page newest first', async () => {
  const job = await jobAt(server, 'Open');
  const bodies = range(12).map((index) => keyed({ text: `Message ${index}` }));
  await Promise.all(
    bodies.map((body, index) => repeatedly(() => send(index % 2 ? job.helper : job.customer, job, body))),
  );

  const numbers = async (query) => (await read(job.helper, job, query)).map(({ seq }) => seq);
  expect(await numbers({ limit: 8 })).toEqual([12, 11, 10, 9, 8, 7, 6, 5]);
  expect(await numbers({ limit: 8, beforeSeq: 5 })).toEqual([4, 3, 2, 1]);
  expect(await notices(job.helper, 'message')).toMatchObject([{ count: 6 }]);
  expect(await outcome(send(job.helper, job, bodies[0]))).toBe('keyReused');
});

test('unread messages are one notification until all are read, and the sender sees how far that got', async () => {
  const job = await jobAt(server, 'Open');
  const { customer, helper } = job;
  const readUpTo = (person, seq) => person.call(markThreadRead, { params: job, body: { seq } });
  for (const text of ['One', 'Two', 'Three']) await send(customer, job, { text });

  await readUpTo(customer, 3);
  await readUpTo(helper, 2);
  expect((await read(customer, job)).map(({ readAt }) => readAt !== null)).toEqual([false, true, true]);
  expect(await notices(helper, 'message')).toMatchObject([{ count: 3, readAt: null }]);

  await readUpTo(helper, 99);
  await send(customer, job, { text: 'Four' });
  expect(await helper.call(getThread, { params: job })).toMatchObject({ state: 'Chatting', unreadCount: 1 });
  expect(await notices(helper, 'message')).toMatchObject([
    { count: 1, readAt: null },
    { readAt: expect.any(String) },
  ]);
});

test("on booking, the other helpers' threads become read-only, and the pair's when the job ends", async () => {
  const { rival, ...job } = await contestedJob(server);
  const body = keyed({ text: 'I can come today' });
  const sent = await send(rival.helper, rival, body);
  await fund(job.customer, job.offerId);

  for (const person of [job.customer, rival.helper]) {
    expect(await outcome(send(person, rival, { text: 'Hello?' }))).toBe('threadClosed');
    expect(await read(person, rival)).toEqual([sent]);
  }
  expect(await send(rival.helper, rival, body)).toEqual(sent);
  expect(await outcome(send(job.helper, job, { text: 'On my way' }))).toBe('ok');
  await job.customer.call(cancelJob, job);
  expect(await outcome(send(job.helper, job, { text: 'Why?' }))).toBe('threadClosed');
});
