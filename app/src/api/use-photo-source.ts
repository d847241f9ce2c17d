import { thumbnailOf } from '@oddjobs/core/api/photos';
import { useMemo } from 'react';
import { useApi } from './connection';

/** A source for expo-image that carries the user's token. It is stable, since a new one is fetched anew. */
export function usePhotoSource(photoUrl: string | null | undefined, size: 'full' | 'thumbnail') {
  const { photoSource } = useApi();
  return useMemo(() => {
    if (photoUrl) return photoSource(size === 'full' ? photoUrl : thumbnailOf(photoUrl));
  }, [photoSource, photoUrl, size]);
}
