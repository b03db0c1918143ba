import { useIsFocused } from '@react-navigation/native';
import { isSameDay } from 'date-fns/isSameDay';
import { ScrollView, StyleSheet } from 'react-native';
import { getFirstName } from '../../../functions/domain/users.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { QueryState } from '../../components/common/QueryState.js';
import { Skeleton } from '../../components/common/Skeleton.js';
import { HistoryList } from '../../components/messages/HistoryList.js';
import { useMessages } from '../../hooks/messages/useMessages.js';
import { useReadMarker } from '../../hooks/messages/useReadMarker.js';
import { spacing } from '../../theme/index.js';
import { MessageBubble } from './MessageBubble.js';

export function MessageSkeleton() {
  return (
    <>
      <Skeleton width="60%" height={44} style={styles.skeletonBubble} />
      <Skeleton width="45%" height={44} style={[styles.skeletonBubble, styles.ownSkeleton]} />
      <Skeleton width="70%" height={44} style={styles.skeletonBubble} />
    </>
  );
}

function NoMessages({ member }) {
  const message = member.isDeleted
    ? 'Their messages were removed with their account.'
    : `Only you and ${getFirstName(member.displayName)} see this conversation.`;

  return (
    <ScrollView contentContainerStyle={styles.empty}>
      <EmptyState
        icon="message-text-outline"
        title={member.isDeleted ? 'No messages' : 'Say hello'}
        message={message}
      />
    </ScrollView>
  );
}

export function MessageList({ threadId, member, listRef }) {
  const history = useMessages(threadId);
  const messages = history.data;
  useReadMarker({ threadId, senderId: member.id, messages, isFocused: useIsFocused() });

  function renderMessage({ item, index }) {
    const previousMessage = messages[index + 1];
    return (
      <MessageBubble
        message={item}
        isOwn={item.senderId !== member.id}
        isFirstOfDay={!previousMessage || !isSameDay(previousMessage.createdAt, item.createdAt)}
      />
    );
  }

  return (
    <QueryState
      query={history}
      skeleton={<MessageSkeleton />}
      empty={<NoMessages member={member} />}
    >
      {() => (
        <HistoryList
          ref={listRef}
          aria-label="Conversation"
          history={history}
          renderItem={renderMessage}
        />
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
  skeletonBubble: { marginHorizontal: spacing.gutter, marginTop: spacing.lg },
  ownSkeleton: { alignSelf: 'flex-end' },
});
