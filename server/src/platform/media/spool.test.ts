import { existsSync } from 'node:fs';
import { utimes } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { subMinutes } from 'date-fns';
import { expect, test } from 'vitest';
import { spool, sweepSpool } from './spool';

const upload = () => Readable.from([Buffer.from('a photo')]);

test('an upload is removed once it has been used', async () => {
  expect(existsSync(await spool(upload(), async (file) => file))).toBe(false);
});

test.each([
  [29, true],
  [31, false],
])('after %i minutes, the sweep leaves an upload: %s', async (minutes, isLeft) => {
  const survives = await spool(upload(), async (file) => {
    const writtenAt = subMinutes(Date.now(), minutes);
    await utimes(file, writtenAt, writtenAt);
    await sweepSpool();
    return existsSync(file);
  });
  expect(survives).toBe(isLeft);
});
