import { mkdir, readFile, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import type { MediaStore } from './media-store';

export const createDiskMediaStore = (folder: string): MediaStore => ({
  async write(path, bytes) {
    const file = join(folder, path);
    await mkdir(dirname(file), { recursive: true, mode: 0o750 });
    await writeFileAtomic(file, bytes);
  },
  read: (path) => readFile(join(folder, path)),
  remove: (path) => rm(join(folder, path), { force: true }),
});
