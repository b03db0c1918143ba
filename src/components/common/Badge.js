import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../../theme/index.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';

/** `tone` is a key of the theme's `tones`; `overlay` is for use over a photo. */
export function Badge({ label, tone = 'grey', icon, style }) {
  const { text, fill } = tones[tone];

  return (
    <View style={[styles.badge, { backgroundColor: fill }, style]}>
      {icon ? <Icon name={icon} size={15} color={text} /> : null}
      <AppText variant="caption" weight="semibold" color={text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
