import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { Device } from './device';

/** The camera writes to the cache, which the system may empty at any time. */
const keptPhotos = () => new Directory(Paths.document, 'kept-photos');

function remove(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

export const photos: Device['photos'] = {
  async keep(uri) {
    keptPhotos().create({ idempotent: true });
    const copy = new File(keptPhotos(), `${randomUUID()}.jpg`);
    await new File(uri).copy(copy);
    return copy.uri;
  },
  discard: (keptUri) => remove(new File(keptUri)),
  discardAll: () => remove(keptPhotos()),
  upload: (uri, { url, headers, signal, onProgress }) =>
    new File(uri).upload(url, {
      httpMethod: 'PUT',
      sessionType: 'foreground',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    }),
};
