import { expect, inject, onTestFinished, test } from 'vitest';
import { soak } from '../../bench/soak/soak';
import { cloneDatabase } from '../support/test-server';

test('a racing crowd loses and doubles nothing through a kill and a database fault', async () => {
  const database = await cloneDatabase(inject('templateUrl'));
  onTestFinished(database.drop);
  // This seed deals every story within 60 jobs.
  const { checks, record } = await soak({ databaseUrl: database.url, seed: 40, jobs: 60 });

  expect(record.problems).toEqual([]);
  expect(checks.requests.expected).toBe(60);
  expect(Object.keys(checks).filter((kind) => checks[kind].expected === 0)).toEqual([]);
  expect(record.counts).toMatchObject({ Kills: { 'by SIGKILL': 1 }, 'Database faults': { cut: 1 } });
  expect(Object.keys(record.counts).filter((heading) => heading.startsWith('Race'))).toHaveLength(6);
  expect(Object.keys(record.counts['Disputes settled'])).toHaveLength(3);
}, 180_000);
