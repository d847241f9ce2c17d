import { createAvatarUpload } from '@oddjobs/core/api/photos';
import CameraIcon from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/connection';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { Row, Stack } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress';
import { usePhotoPicker } from './use-photo-picker';
import { useThumbnail } from './use-thumbnail';
import { useUpload } from './use-upload';

interface AvatarPickerProps {
  name: string;
  value: string | null | undefined;
  /** Gets the new photo's URL once it is uploaded. */
  onChange: (photoUrl: string) => void;
  /** True from when a photo is picked until it is uploaded or removed. */
  onPendingChange?: (pending: boolean) => void;
}

export function AvatarPicker({ name, value, onChange, onPendingChange }: AvatarPickerProps) {
  const { t } = useTranslation();
  const { call } = useApi();
  const saved = useThumbnail(value);
  const [key, setKey] = useState(() => crypto.randomUUID());
  const [unsent, setUnsent] = useState<{ uri: string }>();

  function hold(photo: typeof unsent) {
    setKey(crypto.randomUUID());
    setUnsent(photo);
    onPendingChange?.(photo !== undefined);
  }

  const picker = usePhotoPicker({ facing: 'front', onPicked: (uri) => hold({ uri }) });
  const { progress, failed, retry } = useUpload({
    uri: unsent?.uri,
    issueUrl: async () => (await call(createAvatarUpload, { body: { key } })).uploadUrl,
    onUploaded(url) {
      onChange(url);
      hold(undefined);
    },
  });

  return (
    <Row gap="lg">
      <Avatar size="xl" name={name} source={unsent ?? saved} />
      {unsent ? (
        <Stack grow gap="sm">
          {failed ? (
            <Button variant="danger" label={t('common.retry')} onPress={retry} />
          ) : (
            <ProgressBar label={t('photos.uploading')} value={progress} />
          )}
          <Button variant="quiet" label={t('common.remove')} onPress={() => hold(undefined)} />
        </Stack>
      ) : (
        <Stack grow align="flex-start">
          <Button
            variant="secondary"
            icon={CameraIcon}
            label={t(value ? 'photos.change' : 'photos.add')}
            loading={picker.busy}
            onPress={picker.open}
          />
        </Stack>
      )}
      {picker.camera}
    </Row>
  );
}
