import fc from 'fast-check';
import { expect, test } from 'vitest';
import { closedReason } from './closed-reason';
import { entriesOf } from './entries';
import { joinPages, PAGE_SIZE, withMessage } from './message-pages';

const downFrom = (seq, length) =>
  Array.from({ length: Math.min(length, seq) }, (_, at) => ({ seq: seq - at }));

test('whatever is missed, repeated or scrolled to, the messages run from the newest with no gap', () => {
  const step = fc.record({ missed: fc.oneof(fc.constant(0), fc.nat(3 * PAGE_SIZE)), scrolls: fc.boolean() });
  const property = fc.property(fc.array(step), (steps) => {
    let [stored, page, held] = [0, [], []];
    for (const { missed, scrolls } of steps) {
      const before = held.length;
      stored += missed + 1;
      page = withMessage(page, { seq: stored }) ?? downFrom(stored, PAGE_SIZE);
      held = joinPages(withMessage(page, { seq: stored }), held);
      expect(held).toEqual(downFrom(stored, missed < PAGE_SIZE ? before + missed + 1 : PAGE_SIZE));
      if (!scrolls) continue;
      const expected = downFrom(stored, held.length + PAGE_SIZE);
      held = joinPages(held, downFrom(held.at(-1).seq - 1, PAGE_SIZE));
      expect(held).toEqual(expected);
    }
  });
  fc.assert(property, { seed: 7 });
});

test('offers stand among the messages, unsent ones last and once, under a break for each day', () => {
  const at = (day, hour) => new Date(2027, 0, day, hour).toISOString();
  const messages = [
    { id: 'second', seq: 2, sentAt: at(5, 9) },
    { id: 'first', seq: 1, sentAt: at(4, 23) },
  ];
  const offers = [
    { id: 'early offer', createdAt: at(4, 8) },
    { id: 'late offer', createdAt: at(5, 8) },
  ];
  const queue = [
    { id: 'second', sentAt: at(5, 9) },
    { id: 'unsent', sentAt: at(5, 7) },
  ];
  const shown = (loaded) =>
    entriesOf(loaded, offers, queue)
      .map(({ kind, id }) => (kind === 'day' ? '|' : id))
      .reverse();

  expect(shown(messages)).toEqual(['|', 'early offer', 'first', '|', 'late offer', 'second', 'unsent']);
  expect(shown(messages.slice(0, 1))).toEqual(['|', 'second', 'unsent']);
});

test.each([
  ['Withdrawn', 'Booked', 'parted'],
  ['Declined', 'Completed', 'anotherBooked'],
  ['Declined', 'Expired', 'Expired'],
  ['Accepted', 'Cancelled', 'Cancelled'],
  ['Accepted', 'Completed', 'Completed'],
  ['Accepted', 'Arrived', 'stillLive'],
])('a closed %s match on a %s request is explained as %s', (state, status, reason) => {
  expect(closedReason({ state, request: { status } })).toBe(reason);
});
