import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText.js';
import { Divider } from '../../components/common/Card.js';
import { SendStatus } from '../../components/messages/SendStatus.js';
import { useOutboxActions } from '../../hooks/outbox/useOutboxActions.js';
import { colors, radii, spacing } from '../../theme/index.js';
import { formatDay, formatTime } from '../../utils/dates.js';

const UNDELIVERED_COLORS = { fill: colors.dangerTint, border: colors.danger, text: colors.heading };
const RECEIVED_COLORS = { fill: colors.card, border: colors.cardBorder, text: colors.heading };
const OWN_COLORS = {
  sent: { fill: colors.primary, border: colors.primary, text: colors.onDark },
  sending: { fill: colors.primaryTint, border: colors.primaryTint, text: colors.heading },
  failed: UNDELIVERED_COLORS,
  refused: UNDELIVERED_COLORS,
};

function DateDivider({ time }) {
  return (
    <View style={styles.dateDivider}>
      <Divider style={styles.rule} />
      <AppText variant="caption" weight="semibold">
        {formatDay(time)}
      </AppText>
      <Divider style={styles.rule} />
    </View>
  );
}

export const MessageBubble = memo(function MessageBubble({ message, isOwn, isFirstOfDay }) {
  const { retry, discard } = useOutboxActions();
  const { body, createdAt, entryId, sendState = 'sent' } = message;
  const { fill, border, text } = isOwn ? OWN_COLORS[sendState] : RECEIVED_COLORS;

  return (
    <View>
      {isFirstOfDay && <DateDivider time={createdAt} />}
      <View style={[styles.message, isOwn && styles.ownMessage]}>
        <View style={[styles.bubble, { backgroundColor: fill, borderColor: border }]}>
          <AppText selectable color={text}>
            {body}
          </AppText>
        </View>
        <View style={styles.status}>
          {isOwn ? (
            <SendStatus
              sendState={sendState}
              sentLabel={`${formatTime(createdAt)} · Sent`}
              onRetry={() => retry(entryId)}
              onDelete={() => discard(entryId)}
            />
          ) : (
            <AppText variant="caption">{formatTime(createdAt)}</AppText>
          )}
        </View>
        {sendState === 'refused' && (
          <AppText variant="caption" align="right" style={styles.status}>
            This person couldn’t receive your message.
          </AppText>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  dateDivider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  rule: { flex: 1 },
  message: { alignItems: 'flex-start', gap: spacing.xs, paddingVertical: spacing.xs },
  ownMessage: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  status: { paddingHorizontal: spacing.xs },
});
