import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { MediaStore } from './media-store';

export const createDiskMediaStore = (folder: string): MediaStore => ({
  // Not write-file-atomic, which takes a short write on a nearly full disk for a whole one.
  async write(path, bytes) {
    const file = join(folder, path);
    const unfinished = `${file}.${randomUUID()}`;
    await mkdir(dirname(file), { recursive: true, mode: 0o750 });
    try {
      await writeFile(unfinished, bytes, { flush: true });
      await rename(unfinished, file);
    } finally {
      await rm(unfinished, { force: true });
    }
  },
  read: (path) => readFile(join(folder, path)),
  remove: (path) => rm(join(folder, path), { force: true }),
});
