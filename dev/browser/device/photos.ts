import type { Device } from '@oddjobs/app/src/device/device';

const blobAt = async (uri: string) => (await fetch(uri)).blob();

export const photos: Device['photos'] = {
  /** A data URL holds the photo itself, so it lasts as long as whatever stores it and needs no discarding. */
  async keep(uri) {
    const bytes = new Uint8Array(await (await blobAt(uri)).arrayBuffer());
    return `data:image/jpeg;base64,${btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''))}`;
  },
  discard: () => undefined,

  async upload(uri, { url, headers, signal, onProgress }) {
    const body = await blobAt(uri);
    // fetch cannot report an upload's progress.
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    signal.addEventListener('abort', () => request.abort());
    return new Promise((resolve, reject) => {
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = request.onabort = () => reject(new Error('The upload was cut off'));
      request.send(body);
    });
  },
};
