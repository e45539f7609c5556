import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Caption } from '../../components/AppText';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { NextPageStatus } from '../../components/lists/NextPageStatus';
import { EmptyState } from '../../components/states/EmptyState';
import { MissingDataState } from '../../components/states/QueryContent';
import { useBuilding } from '../../hooks/useAppContext';
import { useCachedList } from '../../hooks/useCachedQuery';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { spacing } from '../../styles/tokens';
import { useCurrentUser } from '../session/sessionSlice';
import { conversationApi } from './conversationApi';
import { AVATAR_INDENT, MessageBubble } from './MessageBubble';
import { MessagesArtwork } from './MessagesArtwork';
import { buildThreadRows } from './threadRows';
import { useQueuedMessages } from './useQueuedMessages';
import { useReadPositionUpdate } from './useReadPositionUpdate';

const DAY_LABEL_REFRESH_MS = 60_000;
const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

function renderRow({ item: row }) {
  if (row.type === 'day') {
    return (
      <Caption role="heading" align="center" style={styles.day}>
        {row.text}
      </Caption>
    );
  }
  if (row.type === 'timestamp') {
    return (
      <Caption
        align={row.isOwn ? 'right' : 'left'}
        style={[styles.timestamp, row.isIndented && styles.indented]}
      >
        {row.text}
      </Caption>
    );
  }
  return (
    <MessageBubble
      text={row.text}
      isOwn={row.isOwn}
      senderName={row.sender?.name}
      senderAvatarUrl={row.sender?.avatarUrl}
      startsRun={row.startsRun}
      queuedItem={row.queuedItem}
    />
  );
}

function useThreadRows(conversation, { items: messages, hasNextPage }) {
  const { id: userId } = useCurrentUser();
  const { timeZone } = useBuilding();
  const now = useCurrentTime(DAY_LABEL_REFRESH_MS);
  const queuedItems = useQueuedMessages(conversation.id);
  const isGroup = conversation.type === 'group';
  return useMemo(
    () =>
      buildThreadRows({
        messages: messages ?? [],
        queuedItems,
        hasEarlierPage: hasNextPage,
        isGroup,
        userId,
        timeZone,
        now,
      }),
    [messages, queuedItems, hasNextPage, isGroup, userId, timeZone, now],
  );
}

export function MessageList({ conversation }) {
  const listRef = useRef(null);
  const list = useCachedList(conversationApi.endpoints.listMessages, conversation.id);
  const rows = useThreadRows(conversation, list);
  const lastQueuedItemId = rows.at(-1)?.queuedItem?.id;
  useReadPositionUpdate(conversation, list.items);

  useEffect(() => {
    if (lastQueuedItemId) {
      listRef.current?.scrollToEnd();
    }
  }, [lastQueuedItemId]);

  function handleStartReached() {
    if (list.hasNextPage && !list.isFetching && !list.error) {
      list.fetchNextPage();
    }
  }

  if (rows.length === 0 && !list.items) {
    return <MissingDataState query={list} layout="rows" />;
  }
  if (rows.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          artwork={<MessagesArtwork />}
          title="No messages yet"
          hint="Only the people in this conversation see it."
        />
      </ScrollContent>
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      ListHeaderComponent={<NextPageStatus list={list} />}
      onStartReached={handleStartReached}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.sm },
  day: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  timestamp: { paddingHorizontal: spacing.lg, paddingTop: 2, paddingBottom: spacing.xs },
  indented: { marginLeft: AVATAR_INDENT },
});
