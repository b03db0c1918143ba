import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getCommentAuthor } from '../../../functions/domain/notes.js';
import { AppText } from '../../components/common/AppText.js';
import { SEND_STATE_LABELS } from '../../components/messages/SendStatus.js';
import { CategoryBadge } from '../../components/notes/CategoryBadge.js';
import { useComments } from '../../hooks/notes/useComments.js';
import { useSession } from '../../hooks/useSession.js';
import { colors, radii, spacing } from '../../theme/index.js';

/** Below this window height, two of the host's large comments would cover the whole video. */
const TWO_LARGE_COMMENTS_MIN_HEIGHT = 720;
const VISIBLE_DURATION_MS = 30_000;

function OverlayComment({ comment, authorName, isLarge }) {
  const [hasExpired, setHasExpired] = useState(false);
  const stateLabel = SEND_STATE_LABELS[comment.sendState];

  useEffect(() => {
    const timeout = setTimeout(() => setHasExpired(true), VISIBLE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, []);

  if (hasExpired && !stateLabel) return null;
  return (
    <View style={styles.comment}>
      <View style={styles.heading}>
        <CategoryBadge comment={comment} />
        <AppText
          variant={isLarge ? 'bodySmall' : 'caption'}
          color={colors.onDark}
          numberOfLines={1}
          style={styles.name}
        >
          {authorName}
        </AppText>
        {stateLabel ? (
          <AppText variant="caption" color={colors.warningOnDark}>
            {stateLabel}
          </AppText>
        ) : null}
      </View>
      <AppText
        variant={isLarge ? 'h4' : 'bodySmall'}
        weight="medium"
        color={colors.onDark}
        numberOfLines={isLarge ? 3 : 2}
      >
        {comment.text}
      </AppText>
    </View>
  );
}

/** The latest comments, for a while, over the video. The host reads them walking, so larger. */
export function CommentOverlay({ viewing, isHost }) {
  const { userId } = useSession();
  const { height } = useWindowDimensions();
  const visibleCount = isHost && height < TWO_LARGE_COMMENTS_MIN_HEIGHT ? 1 : 2;
  const comments = useComments(viewing.id).data.slice(0, visibleCount).reverse();

  return (
    <View role="log" aria-label="Latest comments" aria-live="polite" style={styles.overlay}>
      {comments.map((comment) => (
        <OverlayComment
          key={comment.id}
          comment={comment}
          authorName={
            comment.authorId === userId
              ? 'You'
              : getCommentAuthor(viewing, comment.authorId).displayName
          }
          isLarge={isHost}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'flex-start', gap: spacing.sm, pointerEvents: 'none' },
  comment: {
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.overlay,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
});
