import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme/index.js';
import { AppText } from './AppText.js';
import { Button } from './Button.js';

/** `action` holds Button props, such as `{ label, icon, onPress }`. */
export function SectionHeader({ title, detail, action, trailing, isOverline = false, style }) {
  return (
    <View style={[styles.row, style]}>
      <View style={styles.titles}>
        <AppText role="heading" variant={isOverline ? 'overline' : 'title'} style={styles.title}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="label" color={colors.secondary}>
            {detail}
          </AppText>
        ) : null}
      </View>
      {action && <Button variant="text" isCompact style={styles.action} {...action} />}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
  action: { paddingHorizontal: 0 },
});
