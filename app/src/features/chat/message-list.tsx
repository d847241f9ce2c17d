import type { Message } from '@oddjobs/core/api/chat';
import type { Thread } from '@oddjobs/core/api/matching';
import { otherRole } from '@oddjobs/core/job-flow';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useFormat } from '../../ui/format';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { OfferCard } from '../offers/offer-card';
import type { Messages } from './data';
import type { Entry } from './entries';
import { MessageBubble } from './message-bubble';
import { MessageMenu } from './message-menu';
import { OutgoingBubble } from './outgoing-bubble';
import { useMarkThreadRead } from './use-mark-thread-read';

/** Within this many points of the newest message, the list follows new ones. Further up, it holds still. */
const NEAR_END = 80;

function DayBreak({ at }: { at: string }) {
  return (
    <Text heading={2} variant="label" tone="inkSoft" align="center" style={{ paddingTop: space.sm }}>
      {useFormat().day(at)}
    </Text>
  );
}

interface MessageListProps {
  thread: Thread;
  otherName: string;
  entries: Entry[];
  messages: Messages;
}

export function MessageList({ thread, otherName, entries, messages }: MessageListProps) {
  const { t } = useTranslation();
  const { role, requestId } = thread;
  const { data = [], readSeq, hasOlder, older } = messages;
  const list = useRef<FlatList>(null);
  const [atEnd, setAtEnd] = useState(true);
  const [menu, setMenu] = useState<{ message: Message; visible: boolean }>();
  const openMenu = useCallback((message: Message) => setMenu({ message, visible: true }), []);
  const unread = useMarkThreadRead(thread.id, data, atEnd);

  const showEnd = useCallback(() => list.current?.scrollToOffset({ offset: 0, animated: false }), []);
  const justWritten = entries[0]?.kind === 'outgoing' && entries[0].id;
  useEffect(() => {
    if (justWritten) showEnd();
  }, [justWritten, showEnd]);

  function renderEntry(entry: Entry) {
    if (entry.kind === 'day') return <DayBreak at={entry.at} />;
    if (entry.kind === 'offer') return <OfferCard offer={entry.offer} requestId={requestId} role={role} />;
    if (entry.kind === 'outgoing') return <OutgoingBubble outgoing={entry.outgoing} />;
    const { message } = entry;
    const delivery = message.seq <= readSeq ? 'read' : 'sent';
    return (
      <MessageBubble
        message={message}
        delivery={message.senderId === thread[role].id ? delivery : undefined}
        otherName={otherName}
        onChoose={openMenu}
      />
    );
  }

  const earlier = (
    <Button variant="quiet" label={t('chat.earlier')} {...older.state} onPress={() => older.run()} />
  );
  const bargaining = !thread.closed && thread.request.status === 'Open';
  const opening = (
    <Notice icon={ShieldCheck} title={t('chat.opening.title')} message={t(`chat.opening.${role}`)} />
  );

  return (
    <>
      <FlatList
        ref={list}
        inverted
        data={entries}
        renderItem={({ item }: { item: Entry }) => <View style={styles.entry}>{renderEntry(item)}</View>}
        ListFooterComponent={hasOlder ? earlier : bargaining ? opening : undefined}
        ListFooterComponentStyle={styles.top}
        onEndReached={() => hasOlder && !older.state.disabled && older.run()}
        onEndReachedThreshold={1}
        onScroll={({ nativeEvent }) => setAtEnd(nativeEvent.contentOffset.y < NEAR_END)}
        maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: NEAR_END }}
        // Android would detach a row that the keyboard pushes out of view, and close a sheet opened from it.
        removeClippedSubviews={false}
        initialNumToRender={15}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerStyle={styles.content}
      />
      {!atEnd && (
        <View style={styles.toEnd}>
          <IconButton
            variant="filled"
            icon={ChevronDown}
            label={t('chat.toLatest')}
            count={unread}
            onPress={showEnd}
          />
        </View>
      )}
      {menu && (
        <MessageMenu
          {...menu}
          other={thread[otherRole(role)]}
          onClose={() => setMenu({ ...menu, visible: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.lg, paddingVertical: space.sm },
  entry: { paddingVertical: space.xs },
  top: { marginTop: 'auto', paddingVertical: space.sm },
  toEnd: { position: 'absolute', right: space.lg, bottom: space.md },
});
