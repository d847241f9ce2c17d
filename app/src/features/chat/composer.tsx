import Camera from 'lucide-react-native/icons/camera';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import X from 'lucide-react-native/icons/x';
import { useId, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../device/online';
import { Field } from '../../ui/field';
import { IconButton } from '../../ui/icon-button';
import { Row, Stack } from '../../ui/layout';
import { Photo } from '../../ui/photo';
import { TextBox } from '../../ui/text-box';
import { usePhotoPicker } from '../photos/use-photo-picker';
import { useDraft } from './use-draft';

export function Composer({ matchId }: { matchId: string }) {
  const { t } = useTranslation();
  const online = useOnline();
  const noteId = useId();
  const { text, photoUri, problem, sendable, setText, setPhoto, send } = useDraft(matchId);
  const picker = usePhotoPicker({ onPicked: setPhoto });
  const photo = useMemo(() => (photoUri ? { uri: photoUri } : null), [photoUri]);

  return (
    <Field error={problem} noteId={noteId}>
      {photo && (
        <Row gap="xs">
          <Photo source={photo} label={t('chat.photoToSend')} size={64} />
          <IconButton icon={X} label={t('chat.removePhoto')} onPress={() => setPhoto(null)} />
        </Row>
      )}
      <Row align="flex-end">
        <IconButton
          variant="soft"
          icon={Camera}
          label={t('photos.add')}
          disabled={picker.busy}
          onPress={picker.open}
        />
        <Stack grow>
          <TextBox
            multiline
            lines={1}
            mostLines={4}
            label={t('chat.message')}
            placeholder={t('chat.message')}
            value={text}
            invalid={problem !== undefined}
            aria-describedby={problem && noteId}
            onChangeText={setText}
          />
        </Stack>
        <IconButton
          variant="filled"
          icon={SendHorizontal}
          label={t('common.send')}
          disabled={!sendable || !online}
          onPress={send}
        />
      </Row>
      {picker.camera}
    </Field>
  );
}
