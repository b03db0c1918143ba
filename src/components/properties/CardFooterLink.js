import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../theme/index.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';
import { PressableArea } from '../common/PressableArea.js';

/** A one-line link at the foot of a card. `children` go below the label. */
export function CardFooterLink({ icon, label, color = colors.primary, onPress, children }) {
  return (
    <PressableArea aria-label={label} onPress={onPress} style={styles.link}>
      <Icon name={icon} color={color} />
      <View style={styles.content}>
        <AppText variant="label" weight="semibold" color={color}>
          {label}
        </AppText>
        {children}
      </View>
      <Icon name="chevron-right" color={color} />
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.md,
  },
  content: { flex: 1, gap: 6 },
});
