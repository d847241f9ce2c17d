import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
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
  // With it goes any unfinished copy that a killed server left.
  async remove(path) {
    const album = join(folder, dirname(path));
    const names = existsSync(album) ? await readdir(album) : [];
    const copies = names.filter((name) => name.startsWith(basename(path)));
    await Promise.all(copies.map((name) => rm(join(album, name), { force: true })));
  },
});
