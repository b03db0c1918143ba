import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../../theme/index.js';
import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { useAnnouncement } from './useAnnouncement.js';

/** An inline message. `tone` is a key of the theme's `tones`; `action` holds Button props. */
export function Notice({
  tone = 'blue',
  icon = 'information-outline',
  title,
  message,
  action,
  style,
}) {
  const { text, fill } = tones[tone];
  useAnnouncement(tone === 'red' ? (message ?? title) : null);

  return (
    <View
      role={tone === 'red' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: fill }, style]}
    >
      <Icon name={icon} color={text} />
      <View style={styles.text}>
        {title ? (
          <AppText variant="label" weight="semibold" color={text}>
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText variant="label" color={text}>
            {message}
          </AppText>
        ) : null}
        {action && <Button variant="outline" isCompact style={styles.action} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  text: { flex: 1 },
  action: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
