import { File, Paths } from 'expo-file-system';
import type { Device } from './device';
import { KEPT_PHOTOS, keptPhotos, remove } from './files';

/** An update moves an iOS app's documents, so a stored URI is good only for its file's name. */
const fileAt = (uri: string) =>
  uri.includes(`/${KEPT_PHOTOS}/`) ? new File(keptPhotos(), Paths.basename(uri)) : new File(uri);

export const photos: Device['photos'] = {
  async keep(uri) {
    keptPhotos().create({ idempotent: true });
    const copy = new File(keptPhotos(), `${crypto.randomUUID()}.jpg`);
    await new File(uri).copy(copy);
    return copy.uri;
  },
  discard: (keptUri) => remove(fileAt(keptUri)),
  upload: (uri, { url, headers, signal, onProgress }) =>
    fileAt(uri).upload(url, {
      httpMethod: 'PUT',
      sessionType: 'foreground',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    }),
};
