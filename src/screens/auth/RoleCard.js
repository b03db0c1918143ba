import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText.js';
import { Icon } from '../../components/common/Icon.js';
import { IconCircle } from '../../components/common/IconCircle.js';
import { Illustration } from '../../components/common/Illustration.js';
import { PressableArea } from '../../components/common/PressableArea.js';
import { colors, radii, spacing } from '../../theme/index.js';

export function RoleCard({ title, description, icon, illustration, isSelected, onPress }) {
  return (
    <PressableArea
      role="radio"
      aria-label={`${title}. ${description}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <View style={styles.artwork}>
        <Illustration
          name={illustration}
          width="100%"
          height="100%"
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View style={styles.summary}>
        <IconCircle name={icon} size={44} fill={isSelected ? colors.card : colors.tint} />
        <View style={styles.text}>
          <AppText variant="h4">{title}</AppText>
          <AppText variant="label">{description}</AppText>
        </View>
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          size={28}
          color={isSelected ? colors.primary : colors.inputBorder}
        />
      </View>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.tint },
  artwork: { flexGrow: 1, minHeight: 72 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  text: { flex: 1 },
});
