import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../theme/index.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';
import { PressableArea } from '../common/PressableArea.js';

export const SEND_STATE_LABELS = { sending: 'Sending…', failed: 'Not sent', refused: 'Not sent' };

function StatusLabel({ icon, label, color = colors.secondary }) {
  return (
    <View style={styles.item}>
      <Icon name={icon} size={15} color={color} />
      <AppText variant="caption" color={color}>
        {label}
      </AppText>
    </View>
  );
}

function StatusAction({ icon, label, onPress }) {
  return (
    <PressableArea aria-label={label} onPress={onPress} style={[styles.item, styles.action]}>
      <Icon name={icon} size={17} color={colors.primary} />
      <AppText variant="caption" weight="semibold" color={colors.primary}>
        {label}
      </AppText>
    </PressableArea>
  );
}

/** The state of a queued write. A sent one shows `sentLabel`, or nothing without it. */
export function SendStatus({ sendState = 'sent', sentLabel, onRetry, onDelete }) {
  if (sendState === 'sending') {
    return <StatusLabel icon="clock-outline" label={SEND_STATE_LABELS.sending} />;
  }
  if (sendState === 'sent') {
    return sentLabel ? <StatusLabel icon="check" label={sentLabel} /> : null;
  }

  return (
    <View aria-live="polite" style={styles.row}>
      <StatusLabel
        icon="alert-circle-outline"
        label={SEND_STATE_LABELS[sendState]}
        color={colors.danger}
      />
      {sendState === 'failed' && onRetry && (
        <StatusAction icon="refresh" label="Retry" onPress={onRetry} />
      )}
      {onDelete && <StatusAction icon="trash-can-outline" label="Delete" onPress={onDelete} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  action: { minHeight: sizes.touchTarget, marginVertical: -spacing.sm },
});
