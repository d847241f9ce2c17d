import type { Message } from '@oddjobs/core/api/chat';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhotoSource } from '../../api/use-photo-source';
import { useFormat } from '../../ui/format';
import { Photo } from '../../ui/photo';
import { PhotoViewer } from '../../ui/photo-viewer';
import { Touchable } from '../../ui/touchable';
import { Bubble, Words } from './bubble';

const marks = {
  sent: { icon: Check, tone: 'inkSoft' },
  read: { icon: CheckCheck, tone: 'accent' },
  more: { icon: Ellipsis, tone: 'inkSoft' },
} as const;

function MessagePhoto({ url, label }: { url: string; label: string }) {
  const [viewing, setViewing] = useState(false);
  const thumbnail = usePhotoSource(url, 'thumbnail');
  const full = usePhotoSource(url, 'full');
  return (
    <>
      <Photo source={thumbnail} label={label} onPress={() => setViewing(true)} />
      {viewing && full && <PhotoViewer sources={[full]} onClose={() => setViewing(false)} />}
    </>
  );
}

interface MessageBubbleProps {
  message: Message;
  /** Only the reader's own messages have one. */
  delivery?: 'sent' | 'read';
  otherName: string;
  onChoose: (message: Message) => void;
}

export const MessageBubble = memo(function MessageBubble({
  message,
  delivery,
  otherName,
  onChoose,
}: MessageBubbleProps) {
  const { t } = useTranslation();
  const { text, photoUrl, removed, sentAt } = message;
  const own = delivery !== undefined;
  const time = useFormat().time(sentAt);

  if (removed) {
    return (
      <Bubble own={own}>
        <Words text={t('chat.removed')} tone="inkSoft" note={time} />
      </Bubble>
    );
  }

  const note = delivery ? `${time} · ${t(`chat.delivery.${delivery}`)}` : time;
  const mark = delivery ?? (text ? undefined : 'more');
  const words = <Words text={text} note={note} mark={mark && marks[mark]} />;
  const photoLabel = own ? t('chat.yourPhoto') : t('chat.photoFrom', { name: otherName });
  return (
    <Bubble own={own} photo={photoUrl && <MessagePhoto url={photoUrl} label={photoLabel} />}>
      {own && !text ? (
        words
      ) : (
        <Touchable
          aria-label={`${own ? t('chat.you') : otherName}: ${text ?? t('common.more')}, ${note}`}
          feedback="fade"
          onPress={() => onChoose(message)}
          onLongPress={() => onChoose(message)}
          style={{ justifyContent: 'center' }}
        >
          {words}
        </Touchable>
      )}
    </Bubble>
  );
});
