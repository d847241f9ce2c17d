import type { ComponentProps } from 'react';
import { Avatar } from '../../ui/avatar';
import { useThumbnail } from './use-thumbnail';

interface FaceProps extends Pick<ComponentProps<typeof Avatar>, 'size'> {
  person: { name: string; photoUrl: string | null };
}

export function Face({ person: { name, photoUrl }, size }: FaceProps) {
  return <Avatar name={name} source={useThumbnail(photoUrl)} size={size} />;
}
