import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme/index.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';
import { PressableArea } from '../common/PressableArea.js';
import { StoredImage } from '../media/StoredImage.js';

const THUMBNAIL_SIZE = 56;

/**
 * A property record or summary as a row: its cover, its title and up to two `details`, of
 * which empty ones are skipped. With `onPress` it is a button, and ends in a chevron unless
 * `trailing` is given (null for nothing).
 */
export function PropertyRow({
  property,
  details = [property.addressText],
  trailing,
  isDark = false,
  onPress,
  style,
  ...containerProps
}) {
  const Container = onPress ? PressableArea : View;
  const detailColor = isDark ? colors.secondaryOnDark : colors.secondary;
  const chevron = onPress && <Icon name="chevron-right" size={22} color={detailColor} />;

  return (
    <Container {...(onPress && { onPress })} style={[styles.row, style]} {...containerProps}>
      <StoredImage storageKey={property.coverKey} style={styles.thumbnail} />
      <View style={styles.text}>
        <AppText
          weight="semibold"
          color={isDark ? colors.onDark : colors.heading}
          numberOfLines={2}
        >
          {property.title}
        </AppText>
        {details.filter(Boolean).map((detail, index) => (
          <AppText key={index} variant="label" color={detailColor} numberOfLines={2}>
            {detail}
          </AppText>
        ))}
      </View>
      {trailing === undefined ? chevron : trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.control },
  text: { flex: 1 },
});
