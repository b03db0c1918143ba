import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCommentAuthor } from '../../../functions/domain/notes.js';
import { formatVideoOffset } from '../../../functions/domain/time.js';
import { AppText } from '../../components/common/AppText.js';
import { SendStatus } from '../../components/messages/SendStatus.js';
import { CategoryBadge } from '../../components/notes/CategoryBadge.js';
import { Avatar } from '../../components/users/Avatar.js';
import { useOutboxActions } from '../../hooks/outbox/useOutboxActions.js';
import { useSession } from '../../hooks/useSession.js';
import { colors, spacing } from '../../theme/index.js';

export const CommentRow = memo(function CommentRow({ comment, viewing }) {
  const { userId, profile } = useSession();
  const { retry, discard } = useOutboxActions();
  const author = getCommentAuthor(viewing, comment.authorId);
  const isOwn = comment.authorId === userId;
  const summariesById = { [viewing.hostId]: viewing.host, [userId]: profile };

  return (
    <View style={styles.row}>
      <Avatar person={summariesById[comment.authorId] ?? author} size={36} />
      <View style={styles.content}>
        <View style={styles.heading}>
          <AppText
            variant="label"
            weight="semibold"
            color={colors.heading}
            numberOfLines={1}
            style={styles.name}
          >
            {isOwn ? 'You' : author.displayName}
          </AppText>
          <AppText variant="caption" style={styles.time}>
            {formatVideoOffset(comment.videoOffsetSec)}
          </AppText>
          <CategoryBadge comment={comment} />
        </View>
        <AppText variant={userId === viewing.hostId ? 'body' : 'bodySmall'}>{comment.text}</AppText>
        <SendStatus
          sendState={comment.sendState}
          onRetry={() => retry(comment.entryId)}
          onDelete={() => discard(comment.entryId)}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: 6 },
  content: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
  time: { flexGrow: 1 },
});
