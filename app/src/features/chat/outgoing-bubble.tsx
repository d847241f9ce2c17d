import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../device/online';
import { Button } from '../../ui/button';
import { Row, Stack } from '../../ui/layout';
import { Photo } from '../../ui/photo';
import { ProgressBar } from '../../ui/progress';
import { Text } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';
import { Bubble, Words } from './bubble';
import type { Outgoing } from './outbox';
import { useUnsent } from './unsent-provider';

const marks = {
  sending: { icon: Clock, tone: 'inkSoft' },
  failed: { icon: CircleAlert, tone: 'danger' },
} as const;

export function OutgoingBubble({ outgoing }: { outgoing: Outgoing }) {
  const { t } = useTranslation();
  const { outbox } = useUnsent();
  const online = useOnline();
  const { text, photoUri, uploaded = 0, failure } = outgoing;
  const delivery = failure ? 'failed' : 'sending';
  const source = useMemo(() => (photoUri ? { uri: photoUri } : null), [photoUri]);
  useAnnouncement(failure && t('chat.delivery.failed'));

  const photo = source && (
    <>
      <Photo source={source} label={t('chat.yourPhoto')} />
      {!failure && <ProgressBar label={t('photos.uploading')} value={uploaded} />}
    </>
  );
  return (
    <Stack gap="xs">
      <Bubble own photo={photo}>
        <Words text={text} note={t(`chat.delivery.${delivery}`)} mark={marks[delivery]} />
      </Bubble>
      {failure && (
        <Stack align="flex-end">
          <Text role="alert" variant="small" tone="danger" align="right">
            {online ? t(`errors.${failure.code}`) : t('chat.goesWhenOnline')}
          </Text>
          <Row wrap gap="none" justify="flex-end">
            <Button variant="quiet" label={t('common.remove')} onPress={() => outbox.giveUp(outgoing)} />
            {failure.code !== 'threadClosed' && (
              <Button
                variant="quiet"
                label={t('common.retry')}
                disabled={!online}
                onPress={() => outbox.retry(outgoing)}
              />
            )}
          </Row>
        </Stack>
      )}
    </Stack>
  );
}
