import { thumbnailOf } from '@oddjobs/core/api/photos';
import { useMemo } from 'react';
import { useApi } from '../../api/connection';

/** A source for expo-image that carries the user's token. It is stable, since a new one is fetched anew. */
export function useThumbnail(photoUrl: string | null | undefined) {
  const { photoSource } = useApi();
  return useMemo(() => (photoUrl ? photoSource(thumbnailOf(photoUrl)) : undefined), [photoSource, photoUrl]);
}
