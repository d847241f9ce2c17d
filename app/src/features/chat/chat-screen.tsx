import type { Thread } from '@oddjobs/core/api/matching';
import { otherRole } from '@oddjobs/core/job-flow';
import Lock from 'lucide-react-native/icons/lock';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useMutedPushes } from '../../device/use-muted-pushes';
import type { ScreenProps } from '../../navigation/routes';
import { Header } from '../../ui/header';
import { Stack } from '../../ui/layout';
import { Loaded } from '../../ui/loaded';
import { Notice } from '../../ui/notice';
import { FixedScreen } from '../../ui/screen';
import { Skeleton } from '../../ui/skeleton';
import { useThread } from '../matching/data';
import { ChatHeader } from './chat-header';
import { closedReason } from './closed-reason';
import { Composer } from './composer';
import { useMessages, type Messages } from './data';
import { entriesOf } from './entries';
import { MessageList } from './message-list';
import { RequestStrip } from './request-strip';
import { useUnsent } from './unsent-provider';

/** How many of the newest entries even a small phone shows. */
const IN_SIGHT = 3;

function Conversation({ thread, messages }: { thread: Thread; messages: Messages }) {
  const { t } = useTranslation();
  useMutedPushes(thread.requestId);
  const queue = useStore(
    useUnsent().outbox.store,
    useShallow((outbox) => outbox.queue.filter(({ matchId }) => matchId === thread.id)),
  );
  const entries = useMemo(
    () => entriesOf(messages.data ?? [], thread.offers, queue),
    [messages.data, thread.offers, queue],
  );
  const otherName = thread[otherRole(thread.role)].name || t('common.formerNeighbour');
  const offerInSight = entries.slice(0, IN_SIGHT).some(({ id }) => id === thread.offer?.id);

  const footer = thread.closed ? (
    <Notice icon={Lock} title={t('errors.threadClosed')} message={t(`chat.closed.${closedReason(thread)}`)} />
  ) : (
    <Composer matchId={thread.id} />
  );

  return (
    <FixedScreen header={<ChatHeader thread={thread} otherName={otherName} />} footer={footer}>
      <RequestStrip thread={thread} offerInSight={offerInSight} />
      <Loaded
        query={messages}
        skeleton={
          <Stack padding="lg">
            <Skeleton rows={3} />
          </Stack>
        }
      >
        {() => <MessageList thread={thread} otherName={otherName} entries={entries} messages={messages} />}
      </Loaded>
    </FixedScreen>
  );
}

function Chat({ matchId }: { matchId: string }) {
  const { t } = useTranslation();
  const thread = useThread(matchId);
  const messages = useMessages(matchId, thread.data?.channel);
  return (
    <Loaded query={thread} header={<Header title={t('chat.title')} />}>
      {(loaded) => <Conversation thread={loaded} messages={messages} />}
    </Loaded>
  );
}

export function ChatScreen({ route }: ScreenProps<'Chat'>) {
  // Going from one chat to another reuses the route, which must not carry messages across.
  return <Chat key={route.params.matchId} {...route.params} />;
}
