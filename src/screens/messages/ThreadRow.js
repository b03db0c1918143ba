import { isSameDay } from 'date-fns/isSameDay';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText.js';
import { CountBadge } from '../../components/common/CountBadge.js';
import { Icon } from '../../components/common/Icon.js';
import { ListRow } from '../../components/common/ListRow.js';
import { Avatar } from '../../components/users/Avatar.js';
import { colors, radii, spacing } from '../../theme/index.js';
import { formatDay, formatTime } from '../../utils/dates.js';

function formatRowTime(time) {
  return isSameDay(time, Date.now()) ? formatTime(time) : formatDay(time);
}

function formatPreview({ member, latestMessage: { senderId, body }, hasUndelivered }) {
  if (hasUndelivered) return 'A message wasn’t sent';
  if (!body) return 'This conversation is closed';
  return senderId === member.id ? body : `You: ${body}`;
}

export const ThreadRow = memo(function ThreadRow({ row, isFirst, isLast, onOpen }) {
  const { thread, member, latestMessage, unreadCount, hasUndelivered } = row;
  const isUnread = unreadCount > 0;
  const preview = formatPreview(row);
  const time = formatRowTime(latestMessage.time);
  const previewColor = isUnread ? colors.heading : colors.secondary;
  const labelParts = [
    member.displayName,
    thread.property.title,
    isUnread && `${unreadCount} unread`,
    preview,
    time,
  ];

  return (
    <ListRow
      aria-label={labelParts.filter(Boolean).join(', ')}
      leading={<Avatar person={member} size={48} />}
      trailing={null}
      onPress={() => onOpen(thread)}
      style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}
    >
      <View style={styles.line}>
        <AppText weight="semibold" color={colors.heading} numberOfLines={1} style={styles.flexible}>
          {member.displayName}
        </AppText>
        <AppText
          variant="caption"
          weight={isUnread ? 'semibold' : 'regular'}
          color={isUnread ? colors.primary : colors.secondary}
        >
          {time}
        </AppText>
      </View>
      <View style={styles.line}>
        <Icon name="home-outline" size={15} color={colors.body} />
        <AppText
          variant="caption"
          weight="medium"
          color={colors.body}
          numberOfLines={1}
          style={styles.flexible}
        >
          {thread.property.title}
        </AppText>
      </View>
      <View style={styles.line}>
        {hasUndelivered && <Icon name="alert-circle-outline" size={15} color={colors.danger} />}
        <AppText
          variant="label"
          weight={isUnread ? 'medium' : 'regular'}
          color={hasUndelivered ? colors.danger : previewColor}
          numberOfLines={1}
          style={styles.flexible}
        >
          {preview}
        </AppText>
        <CountBadge count={unreadCount} fill={colors.primary} />
      </View>
    </ListRow>
  );
});

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: 1 },
  flexible: { flex: 1 },
});
