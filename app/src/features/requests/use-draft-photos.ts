import { createRequestUpload } from '@oddjobs/core/api/photos';
import { limits } from '@oddjobs/core/limits';
import { after } from '@oddjobs/core/time';
import { useEffect, useEffectEvent, useState } from 'react';
import { useApi } from '../../api/connection';
import { codeOf } from '../../api/failure';
import { useDevice } from '../../device/device';
import { draftPhoto, withoutUploads, type DraftForm, type DraftPhoto } from './draft';

/** Edits a draft's photos, starting with copies of `pastUrls`. */
export function useDraftPhotos(form: DraftForm, pastUrls: string[]) {
  const { call, photoSource } = useApi();
  const device = useDevice();
  const [copying, setCopying] = useState(pastUrls.length > 0);

  // Uploads end in any order, so each change starts from what the form holds at that moment.
  const change = (edit: (photos: DraftPhoto[]) => DraftPhoto[]) =>
    form.setValue('photos', edit(form.getValues('photos')));

  async function add(uri: string) {
    const kept = await device.photos.keep(uri);
    if (form.getValues('photos').length >= limits.requestPhotos.max) return device.photos.discard(kept);
    change((photos) => [...photos, draftPhoto(kept)]);
    form.clearErrors('photos');
  }

  function remove({ key, uri }: DraftPhoto) {
    change((photos) => photos.filter((photo) => photo.key !== key));
    device.photos.discard(uri);
  }

  /** Asking under the draft's key gives every photo the same id, whichever asks first. */
  async function openAlbum() {
    const expiresAt = after('unusedUpload', device.now()).toISOString();
    const { requestId } = await call(createRequestUpload, { body: { key: form.getValues('key') } });
    form.setValue('album', { requestId, expiresAt });
    return requestId;
  }

  async function issueUrl({ key }: DraftPhoto) {
    const requestId = form.getValues('album')?.requestId ?? (await openAlbum());
    try {
      return (await call(createRequestUpload, { body: { key, requestId } })).uploadUrl;
    } catch (failure) {
      const wasSwept = codeOf(failure) === 'notFound';
      if (wasSwept) form.reset(withoutUploads(form.getValues()));
      throw failure;
    }
  }

  const markUploaded = ({ key }: DraftPhoto, url: string) =>
    change((photos) => photos.map((photo) => (photo.key === key ? { ...photo, url } : photo)));

  const copy = (url: string) => device.picker.resize(photoSource(url)).then(add);
  const copyPastPhotos = useEffectEvent(async () => {
    // One that can't be fetched is left out, and the customer can take another.
    for (const url of pastUrls) await copy(url).catch(() => undefined);
  });

  useEffect(() => void copyPastPhotos().then(() => setCopying(false)), []);

  return { add, remove, issueUrl, markUploaded, copying };
}
