import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme/index.js';
import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { IconCircle } from './IconCircle.js';
import { Illustration } from './Illustration.js';

/** A centred `illustration` (by name) or `icon`, a title, a sentence and Button props. */
export function EmptyState({ illustration, icon, title, message, action, isDark = false, style }) {
  return (
    <View style={[styles.container, style]}>
      {illustration ? (
        <Illustration name={illustration} style={styles.illustration} />
      ) : (
        <IconCircle name={icon} size={72} />
      )}
      <AppText
        role="heading"
        variant="h3"
        align="center"
        color={isDark ? colors.onDark : colors.heading}
        style={styles.title}
      >
        {title}
      </AppText>
      {message ? (
        <AppText
          align="center"
          color={isDark ? colors.secondaryOnDark : colors.body}
          style={styles.message}
        >
          {message}
        </AppText>
      ) : null}
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  // On a screen that does not scroll, the drawing shrinks so that the action stays visible.
  illustration: { flexShrink: 1 },
  title: { marginTop: spacing.sm, maxWidth: '100%' },
  message: { maxWidth: 300 },
  action: { marginTop: spacing.sm, minWidth: 170 },
});
