import { StyleSheet, View } from 'react-native';
import { IMAGE_MAX_BYTES, MEGABYTE, PDF_MAX_BYTES } from '../../../../functions/domain/media.js';
import { AppText } from '../../../components/common/AppText.js';
import { IconCircle } from '../../../components/common/IconCircle.js';
import { PressableArea } from '../../../components/common/PressableArea.js';
import { colors, opacities, radii, spacing } from '../../../theme/index.js';

const PROMPTS = {
  photo: {
    icon: 'camera-plus-outline',
    hint: `The first one is the cover. Up to ${IMAGE_MAX_BYTES / MEGABYTE}\u00a0MB each.`,
    isLarge: true,
  },
  floorplan: {
    icon: 'floor-plan',
    hint: `An image, or a PDF up to ${PDF_MAX_BYTES / MEGABYTE}\u00a0MB`,
    isLarge: false,
  },
};

export function AddMediaPrompt({ kind, label, isInvalid, disabled, onPress }) {
  const { icon, hint, isLarge } = PROMPTS[kind];
  const align = isLarge ? 'center' : 'left';

  return (
    <PressableArea
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.prompt,
        isLarge ? styles.large : styles.small,
        isInvalid && styles.invalid,
        disabled && styles.disabled,
      ]}
    >
      <IconCircle name={icon} size={isLarge ? 56 : 44} />
      <View style={styles.text}>
        <AppText weight="semibold" color={colors.primary} align={align}>
          {label}
        </AppText>
        <AppText variant="caption" align={align}>
          {hint}
        </AppText>
      </View>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  prompt: {
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  large: { padding: spacing.xl },
  small: { flexDirection: 'row', padding: spacing.md },
  invalid: { borderColor: colors.danger, borderStyle: 'solid' },
  disabled: { opacity: opacities.disabled },
  text: { flexShrink: 1 },
});
