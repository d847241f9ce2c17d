import { getJob } from '@oddjobs/core/api/jobs';
import { reversePlace } from '@oddjobs/core/api/places';
import { expect, test } from 'vitest';
import { keyOf } from './keys';
import { createStoredCache, MOST_STORED_CHARACTERS, readStoredAnswers } from './stored-cache';

function setUp(isSignedIn = () => true) {
  const items = new Map();
  const storage = {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
  };
  const device = { storage, appVersion: '1.0.0' };
  return { device, cache: createStoredCache(device, new Map(), isSignedIn) };
}

const jobKey = (requestId) => keyOf(getJob, { params: { requestId } });

test('keeps the answers used last that fit, and no pins or errors', async () => {
  const { device, cache } = setUp();
  const data = 'x'.repeat(MOST_STORED_CHARACTERS * 0.4);
  for (const id of ['a', 'b', 'c', 'a']) cache.set(jobKey(id), { data, isValidating: true });
  cache.set(jobKey('d'), { error: new Error('refused') });
  cache.set(keyOf(reversePlace, { query: { lat: 12.9, lng: 77.6 } }), { data: [] });
  cache.save();

  expect([...(await readStoredAnswers(device))]).toEqual([
    [jobKey('c'), { data }],
    [jobKey('a'), { data }],
  ]);
  expect(await readStoredAnswers({ ...device, appVersion: '1.1.0' })).toEqual(new Map());
});

test('memory keeps only what is stored or on a screen', () => {
  const { cache } = setUp();
  function read(...ids) {
    for (const id of ids) cache.set(jobKey(id), { data: id.repeat(MOST_STORED_CHARACTERS * 0.4) });
    cache.save();
    return [...cache.keys()];
  }
  const release = cache.hold(jobKey('a'));

  expect(read('a', 'b', 'c', 'd')).toEqual(['a', 'c', 'd'].map(jobKey));
  release();
  expect(read('e')).toEqual(['d', 'e'].map(jobKey));
});

test('an answer that arrives after signing out is not stored', async () => {
  const { device, cache } = setUp(() => false);
  cache.set(jobKey('a'), { data: 'Flat 4' });
  cache.save();

  expect(await readStoredAnswers(device)).toEqual(new Map());
});
