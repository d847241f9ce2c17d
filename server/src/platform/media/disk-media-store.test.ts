import { spawnSync } from 'node:child_process';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createDiskMediaStore } from './disk-media-store';

async function emptyFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'oddjobs-media-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return folder;
}

test('a photo that only partly fits is refused, and leaves nothing behind', async () => {
  const folder = await emptyFolder();
  const script = `
    const { createDiskMediaStore } = await import('./disk-media-store.ts');
    await createDiskMediaStore(${JSON.stringify(folder)}).write('photo.jpg', Buffer.alloc(4_000_000));`;

  // A limit on the size of a file cuts a write short, just as a nearly full disk does.
  const node = [process.execPath, '--import=tsx', '--input-type=module', '--eval', script];
  const { stderr } = spawnSync('sh', ['-c', 'ulimit -f 1000 && exec "$@"', 'sh', ...node], {
    cwd: import.meta.dirname,
  });
  expect(String(stderr)).toContain('EFBIG');
  expect(await readdir(folder)).toEqual([]);
});

test('erasing a photo erases the unfinished copy that a killed server left, and no other photo', async () => {
  const folder = await emptyFolder();
  const media = createDiskMediaStore(folder);
  for (const name of ['door.jpg', 'gate.jpg']) await media.write(`album/${name}`, Buffer.from(name));
  await writeFile(join(folder, 'album/door.jpg.5d1c0e9a'), 'door');

  await media.remove('album/door.jpg');
  await media.remove('never-uploaded/door.jpg');
  expect(await readdir(join(folder, 'album'))).toEqual(['gate.jpg']);
});
