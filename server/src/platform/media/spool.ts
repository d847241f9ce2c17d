import { randomUUID } from 'node:crypto';
import { readdir, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { subMinutes } from 'date-fns';

const PREFIX = 'oddjobs-upload-';

/** Far longer than a call may last. */
const ABANDONED_MINUTES = 30;

/** Keeps an upload on disk while it is used, so that it is never whole in memory. */
export async function spool<Result>(bytes: AsyncIterable<Buffer>, use: (file: string) => Promise<Result>) {
  const file = join(tmpdir(), PREFIX + randomUUID());
  try {
    await writeFile(file, bytes, { mode: 0o600 });
    return await use(file);
  } finally {
    await rm(file, { force: true });
  }
}

/** A killed server leaves its uploads behind as they came, GPS and all. Files age by the system's clock. */
export async function sweepSpool() {
  const abandonedBefore = subMinutes(Date.now(), ABANDONED_MINUTES);
  const names = (await readdir(tmpdir())).filter((name) => name.startsWith(PREFIX));
  // Any of them may be in use, and go at any moment.
  await Promise.allSettled(
    names.map(async (name) => {
      const file = join(tmpdir(), name);
      if ((await stat(file)).mtime < abandonedBefore) await rm(file);
    }),
  );
}
