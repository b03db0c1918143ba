import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText.js';
import { Card } from '../../../components/common/Card.js';
import { Icon } from '../../../components/common/Icon.js';
import { PropertyStatusBadge } from '../../../components/properties/PropertyStatusBadge.js';
import { RentText } from '../../../components/properties/RentText.js';
import { colors, spacing } from '../../../theme/index.js';

function CountFact({ icon, count, noun, style }) {
  return (
    <View accessible style={[styles.fact, style]}>
      <View style={styles.count}>
        <Icon name={icon} size={22} color={colors.primary} />
        <AppText variant="title">{count}</AppText>
      </View>
      <AppText variant="label" color={colors.secondary}>
        {count === 1 ? noun : `${noun}s`}
      </AppText>
    </View>
  );
}

export function PropertyFacts({ property, viewingCount, isOwner }) {
  return (
    <>
      <View style={styles.summary}>
        <View style={styles.rentRow}>
          <RentText property={property} variant="h2" style={styles.rent} />
          {(isOwner || property.status === 'archived') && (
            <PropertyStatusBadge status={property.status} />
          )}
        </View>
        <AppText role="heading" variant="h4">
          {property.title}
        </AppText>
        {property.addressText ? (
          <View style={styles.address}>
            <Icon name="map-marker-outline" />
            <AppText selectable variant="label" color={colors.secondary} style={styles.flexible}>
              {property.addressText}
            </AppText>
          </View>
        ) : null}
      </View>
      <Card isPadded={false} style={styles.facts}>
        <CountFact icon="bed-outline" count={property.bedrooms} noun="Bedroom" />
        <CountFact
          icon="bathtub-outline"
          count={property.bathrooms}
          noun="Bathroom"
          style={styles.divided}
        />
        <CountFact
          icon="video-outline"
          count={viewingCount}
          noun="Viewing"
          style={styles.divided}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  rentRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  rent: { flexGrow: 1, flexShrink: 1 },
  address: { flexDirection: 'row', gap: spacing.xs },
  flexible: { flex: 1 },
  facts: { flexDirection: 'row', paddingVertical: spacing.md },
  fact: { flex: 1, alignItems: 'center' },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.cardBorder },
  count: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
