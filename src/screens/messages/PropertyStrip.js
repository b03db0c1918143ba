import { StyleSheet, View } from 'react-native';
import { formatRent } from '../../../functions/domain/rent.js';
import { AppText } from '../../components/common/AppText.js';
import { Icon } from '../../components/common/Icon.js';
import { PressableArea } from '../../components/common/PressableArea.js';
import { StoredImage } from '../../components/media/StoredImage.js';
import { useProperty } from '../../hooks/properties/useProperty.js';
import { colors, radii, spacing } from '../../theme/index.js';

/** The thread's property. It opens while the user can read it, and is the thread's copy otherwise. */
export function PropertyStrip({ thread, onOpen }) {
  const { data: currentProperty } = useProperty(thread.propertyId);
  const property = currentProperty ?? thread.property;
  const details = [property.rentAmount && formatRent(property), property.addressText];
  const Container = currentProperty ? PressableArea : View;

  return (
    <Container {...(currentProperty && { onPress: onOpen })} style={styles.strip}>
      <StoredImage storageKey={property.coverKey} style={styles.thumbnail} />
      <View style={styles.text}>
        <AppText variant="label" weight="semibold" color={colors.heading} numberOfLines={1}>
          {property.title}
        </AppText>
        <AppText variant="caption" numberOfLines={1}>
          {details.filter(Boolean).join(' · ') || 'No longer listed'}
        </AppText>
      </View>
      {currentProperty && <Icon name="chevron-right" size={22} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.tint,
  },
  thumbnail: { width: 44, height: 40, borderRadius: radii.small },
  text: { flex: 1 },
});
