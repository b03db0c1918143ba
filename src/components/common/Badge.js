import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../../theme/index.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';

/** `tone` is a key of the theme's `tones`; `overlay` is for use over a photo. */
export function Badge({ label, tone = 'grey', icon, style }) {
  const { text, fill, border = 'transparent' } = tones[tone];

  return (
    <View style={[styles.badge, { backgroundColor: fill, borderColor: border }, style]}>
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
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
