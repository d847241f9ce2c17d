import { useState } from 'react';
import { useApi } from '../../api/connection';
import { Photo } from '../../ui/photo';
import { PhotoViewer } from '../../ui/photo-viewer';
import { useThumbnail } from './use-thumbnail';

interface ThumbnailProps {
  url: string;
  /** The photos that the viewer pages through, with this one among them. */
  album?: string[];
  label: string;
  size?: number;
}

/** A photo on the server, which a tap opens full screen. */
export function Thumbnail({ url, album = [url], ...photo }: ThumbnailProps) {
  const { photoSource } = useApi();
  const source = useThumbnail(url);
  const [viewing, setViewing] = useState<ReturnType<typeof photoSource>[]>();
  return (
    <>
      <Photo {...photo} source={source} onPress={() => setViewing(album.map(photoSource))} />
      {viewing && (
        <PhotoViewer sources={viewing} startAt={album.indexOf(url)} onClose={() => setViewing(undefined)} />
      )}
    </>
  );
}
