import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme/index.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { useAnnouncement } from './useAnnouncement.js';

export function FieldError({ message }) {
  useAnnouncement(message);

  return (
    <View role="alert" aria-live="polite" accessible style={styles.error}>
      <Icon name="alert-circle-outline" color={colors.danger} />
      <AppText variant="label" weight="medium" color={colors.danger} style={styles.flexible}>
        {message}
      </AppText>
    </View>
  );
}

/** The label, counter, hint and error around any form control. */
export function Field({ label, counter, hint, error, style, children, ...viewProps }) {
  return (
    <View style={[styles.field, style]} {...viewProps}>
      {label ? (
        <View style={styles.labelRow}>
          <AppText variant="label" weight="semibold" color={colors.heading} style={styles.flexible}>
            {label}
          </AppText>
          {counter ? <AppText variant="caption">{counter}</AppText> : null}
        </View>
      ) : null}
      {children}
      {error ? <FieldError message={error} /> : null}
      {!error && hint ? <AppText variant="caption">{hint}</AppText> : null}
    </View>
  );
}

/** The 52-high box that text fields and pickers share. */
export const fieldBoxStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.sm,
  minHeight: sizes.control,
  paddingHorizontal: spacing.md,
  borderRadius: radii.control,
  borderWidth: 1,
  borderColor: colors.inputBorder,
  backgroundColor: colors.card,
};

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  labelRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  error: { flexDirection: 'row', gap: spacing.sm },
  flexible: { flex: 1 },
});
