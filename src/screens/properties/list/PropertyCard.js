import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { listItems } from '../../../../functions/domain/propertyDrafts.js';
import { formatCount } from '../../../../functions/domain/text.js';
import { AppText } from '../../../components/common/AppText.js';
import { Badge } from '../../../components/common/Badge.js';
import { Card, Divider } from '../../../components/common/Card.js';
import { Icon } from '../../../components/common/Icon.js';
import { PressableArea } from '../../../components/common/PressableArea.js';
import { StoredImage } from '../../../components/media/StoredImage.js';
import { NextViewingLink } from '../../../components/properties/NextViewingLink.js';
import { PropertyStatusBadge } from '../../../components/properties/PropertyStatusBadge.js';
import { RentText } from '../../../components/properties/RentText.js';
import { colors, spacing } from '../../../theme/index.js';
import { DraftStatusLink } from '../DraftStatusLink.js';

export const COVER_ASPECT_RATIO = 1.72;

function RoomFact({ icon, label }) {
  return (
    <View style={styles.roomFact}>
      <Icon name={icon} size={18} />
      <AppText variant="label" weight="medium">
        {label}
      </AppText>
    </View>
  );
}

function CardCover({ property, deviceDraft }) {
  const hasPhoto = property.photoCount > 0;

  return (
    <View>
      <StoredImage
        storageKey={property.coverKey}
        localFile={deviceDraft && listItems(deviceDraft, 'photo')[0]?.localFile}
        style={hasPhoto ? styles.cover : styles.emptyCover}
      />
      {deviceDraft?.save?.status === 'active' ? (
        <Badge tone="blue" label="Publishing" style={styles.statusBadge} />
      ) : (
        <PropertyStatusBadge status={property.status} style={styles.statusBadge} />
      )}
      <View
        aria-label={formatCount(property.photoCount, 'photo')}
        role="img"
        style={styles.photoCount}
      >
        <Badge
          tone="overlay"
          icon={hasPhoto ? 'image-outline' : null}
          label={hasPhoto ? String(property.photoCount) : 'No photos yet'}
        />
      </View>
    </View>
  );
}

/** Takes the fields of one entry from `createPropertyEntries`. */
export const PropertyCard = memo(function PropertyCard({ property, draft, isStored, nextViewing }) {
  const navigation = useNavigation();
  const params = { propertyId: property.id };

  return (
    <Card isPadded={false}>
      <PressableArea
        onPress={() => navigation.navigate(isStored ? 'PropertyDetail' : 'PropertyEditor', params)}
      >
        <CardCover property={property} deviceDraft={isStored ? null : draft} />
        <View style={styles.body}>
          <View style={styles.facts}>
            {property.rentAmount === null ? (
              <AppText color={colors.secondary} style={styles.rent}>
                No rent yet
              </AppText>
            ) : (
              <RentText property={property} variant="h4" style={styles.rent} />
            )}
            <View style={styles.roomFacts}>
              <RoomFact
                icon="bed-outline"
                label={property.bedrooms === 0 ? 'Studio' : `${property.bedrooms} bed`}
              />
              <RoomFact icon="bathtub-outline" label={`${property.bathrooms} bath`} />
            </View>
          </View>
          <AppText weight="semibold" color={colors.heading} numberOfLines={2}>
            {property.title}
          </AppText>
          {property.addressText ? (
            <AppText variant="label" color={colors.secondary} numberOfLines={1}>
              {property.addressText}
            </AppText>
          ) : null}
        </View>
      </PressableArea>
      {draft && (
        <>
          <Divider />
          <DraftStatusLink
            draft={draft}
            onPress={() => navigation.navigate('PropertyEditor', params)}
          />
        </>
      )}
      {nextViewing && (
        <>
          <Divider />
          <NextViewingLink
            viewing={nextViewing}
            onPress={() => navigation.navigate('ViewingDetail', { viewingId: nextViewing.id })}
          />
        </>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  cover: { aspectRatio: COVER_ASPECT_RATIO },
  emptyCover: { height: 120 },
  statusBadge: { position: 'absolute', top: spacing.md, left: spacing.md },
  photoCount: { position: 'absolute', right: spacing.md, bottom: spacing.md },
  body: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    marginBottom: spacing.xs,
  },
  rent: { flexGrow: 1 },
  roomFacts: { flexDirection: 'row', gap: spacing.md },
  roomFact: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
