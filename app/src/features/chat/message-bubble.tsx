import type { Message } from '@oddjobs/core/api/chat';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../ui/format';
import { Touchable } from '../../ui/touchable';
import { Thumbnail } from '../photos/thumbnail';
import { Bubble, Words } from './bubble';

const marks = {
  sent: { icon: Check, tone: 'inkSoft' },
  read: { icon: CheckCheck, tone: 'accent' },
  more: { icon: Ellipsis, tone: 'inkSoft' },
} as const;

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
    <Bubble own={own} photo={photoUrl && <Thumbnail url={photoUrl} label={photoLabel} />}>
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
