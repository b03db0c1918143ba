import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme/index.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { PressableArea } from './PressableArea.js';

/**
 * A row that starts with `icon` or any `leading` element, then has `title` and `subtitle` or any
 * `children`. With `onPress` it is a button, and ends in a chevron unless `trailing` is given (null
 * for nothing).
 */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  isDestructive = false,
  onPress,
  style,
  children,
  ...containerProps
}) {
  const Container = onPress ? PressableArea : View;

  return (
    <Container onPress={onPress} style={[styles.row, style]} {...containerProps}>
      {icon ? (
        <Icon name={icon} size={22} color={isDestructive ? colors.danger : colors.primary} />
      ) : (
        leading
      )}
      <View style={styles.text}>
        {children ?? (
          <AppText
            weight={subtitle ? 'semibold' : 'medium'}
            color={isDestructive ? colors.danger : colors.heading}
          >
            {title}
          </AppText>
        )}
        {subtitle ? (
          <AppText variant="label" color={colors.secondary}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing === undefined && onPress ? <Icon name="chevron-right" size={22} /> : trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
