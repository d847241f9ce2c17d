import { Directory, File, Paths } from 'expo-file-system';
import type { Device } from './device';

const FOLDER = 'kept-photos';

/** The camera writes to the cache, which the system may empty at any time. */
const keptPhotos = () => new Directory(Paths.document, FOLDER);

/** An update moves an iOS app's documents, so a stored URI is good only for its file's name. */
const fileAt = (uri: string) =>
  uri.includes(`/${FOLDER}/`) ? new File(keptPhotos(), Paths.basename(uri)) : new File(uri);

function remove(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

export const photos: Device['photos'] = {
  async keep(uri) {
    keptPhotos().create({ idempotent: true });
    const copy = new File(keptPhotos(), `${crypto.randomUUID()}.jpg`);
    await new File(uri).copy(copy);
    return copy.uri;
  },
  discard: (keptUri) => remove(fileAt(keptUri)),
  discardAll: () => remove(keptPhotos()),
  upload: (uri, { url, headers, signal, onProgress }) =>
    fileAt(uri).upload(url, {
      httpMethod: 'PUT',
      sessionType: 'foreground',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    }),
};
