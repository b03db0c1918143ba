import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { formatRent } from '../../../functions/domain/rent.js';
import { AppText } from '../../components/common/AppText.js';
import { ListRow } from '../../components/common/ListRow.js';
import { StoredImage } from '../../components/media/StoredImage.js';
import { useProperty } from '../../hooks/properties/useProperty.js';
import { colors, radii, spacing } from '../../theme/index.js';

/** The thread's property. It opens while the user can read it, and is the thread's copy otherwise. */
export function PropertyStrip({ thread, onOpen }) {
  const { data: currentProperty } = useProperty(thread.propertyId);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  // A small phone needs this height for the messages while the keyboard is open.
  if (isKeyboardVisible) return null;

  const property = currentProperty ?? thread.property;
  const details = [property.rentAmount && formatRent(property), property.addressText];

  return (
    <ListRow
      leading={<StoredImage storageKey={property.coverKey} style={styles.thumbnail} />}
      onPress={currentProperty ? onOpen : undefined}
      style={styles.strip}
    >
      <AppText variant="label" weight="semibold" color={colors.heading} numberOfLines={1}>
        {property.title}
      </AppText>
      <AppText variant="caption" numberOfLines={1}>
        {details.filter(Boolean).join(' · ') || 'No longer listed'}
      </AppText>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  strip: {
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.tint,
  },
  thumbnail: { width: 44, height: 40, borderRadius: radii.small },
});
