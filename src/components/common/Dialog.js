import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing, tones } from '../../theme/index.js';
import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { IconCircle } from './IconCircle.js';
import { Overlay } from './Overlay.js';

/** Asks for confirmation. A destructive dialog's `message` names the consequence. */
export function Dialog({
  isVisible,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isBusy = false,
  onConfirm,
  onCancel,
  onDismissed,
}) {
  const insets = useSafeAreaInsets();
  const iconColors = isDestructive ? { color: colors.danger, fill: tones.red.fill } : {};

  return (
    <Overlay
      isVisible={isVisible}
      label={title}
      onClose={onCancel}
      onDismissed={onDismissed}
      style={styles.overlay}
    >
      <View style={[styles.dialog, { marginBottom: insets.bottom + spacing.lg }]}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {icon ? <IconCircle name={icon} size={52} {...iconColors} /> : null}
          <AppText role="heading" variant="h4">
            {title}
          </AppText>
          <AppText variant="bodySmall">{message}</AppText>
        </ScrollView>
        <View style={styles.actions}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="outline" disabled={isBusy} onPress={onCancel} />
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'center', paddingHorizontal: spacing.xl },
  dialog: {
    flexShrink: 1,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.sm },
  actions: { gap: spacing.sm, marginTop: spacing.lg },
});
