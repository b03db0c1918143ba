import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../theme/index.js';
import { AppText } from './AppText.js';
import { IconButton } from './IconButton.js';

/** The large title of a tab, with an optional `trailing` control. */
export function TabHeader({ title, trailing }) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="h2" style={styles.flexible}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

/**
 * The header of a pushed screen: Back (`onBack`) or Close (`onClose`), then a centred title or any
 * `children`, then an optional `trailing` control.
 */
export function ScreenHeader({ title, subtitle, onBack, onClose, trailing, isDark, children }) {
  const buttonVariant = isDark ? 'onDark' : 'outline';

  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack && (
          <IconButton variant={buttonVariant} icon="arrow-left" label="Back" onPress={onBack} />
        )}
        {onClose && (
          <IconButton variant={buttonVariant} icon="close" label="Close" onPress={onClose} />
        )}
      </View>
      <View style={styles.flexible}>
        {children ?? (
          <AppText
            role="heading"
            variant="title"
            align="center"
            numberOfLines={1}
            color={isDark ? colors.onDark : colors.heading}
          >
            {title}
          </AppText>
        )}
        {subtitle ? (
          <AppText
            variant="caption"
            align="center"
            numberOfLines={1}
            color={isDark ? colors.secondaryOnDark : colors.secondary}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View style={styles.side}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  side: { minWidth: sizes.touchTarget },
  flexible: { flex: 1 },
});
