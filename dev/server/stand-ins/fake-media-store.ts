import type { MediaStore } from '@oddjobs/server/platform/media/media-store';

export function createFakeMediaStore(): MediaStore & { files: Map<string, Buffer> } {
  const files = new Map<string, Buffer>();
  return {
    files,
    write: (path, bytes) => Promise.resolve(void files.set(path, bytes)),
    read(path) {
      const bytes = files.get(path);
      return bytes ? Promise.resolve(bytes) : Promise.reject(new Error(`No file at ${path}`));
    },
    remove: (path) => Promise.resolve(void files.delete(path)),
  };
}
