import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button.js';
import { Card } from '../../../components/common/Card.js';
import { LightStatusBar } from '../../../components/common/LightStatusBar.js';
import { OfflineBanner } from '../../../components/common/OfflineBanner.js';
import { Screen } from '../../../components/common/Screen.js';
import { NextViewingLink } from '../../../components/properties/NextViewingLink.js';
import { useUnsavedDraft } from '../../../hooks/properties/useUnsavedDraft.js';
import { useConnectivity } from '../../../hooks/useConnectivity.js';
import { useLayoutSize } from '../../../hooks/useLayoutSize.js';
import { useSession } from '../../../hooks/useSession.js';
import { useUpcomingViewings } from '../../../hooks/viewings/useUpcomingViewings.js';
import { spacing } from '../../../theme/index.js';
import { DraftStatusLink } from '../DraftStatusLink.js';
import { Description } from './Description.js';
import { DetailHeader } from './DetailHeader.js';
import { OwnerActionBar } from './OwnerActionBar.js';
import { OwnerMenu } from './OwnerMenu.js';
import { PhotoPager } from './PhotoPager.js';
import { PropertyFacts } from './PropertyFacts.js';
import { ResourceRows } from './ResourceRows.js';

/** The property as its owner or an accepted tenant sees it. */
export function PropertyDetail({ property, mediaQuery }) {
  const navigation = useNavigation();
  const [headerSize, handleHeaderLayout] = useLayoutSize();
  const [pagerSize, handlePagerLayout] = useLayoutSize();
  const [isPastPhotos, setIsPastPhotos] = useState(false);
  const connectivity = useConnectivity();
  const { userId } = useSession();
  const { id: propertyId, ownerId, title } = property;
  const isOwner = ownerId === userId;
  const draft = useUnsavedDraft(propertyId);
  const viewings = (useUpcomingViewings().data ?? []).filter(
    (viewing) => viewing.propertyId === propertyId,
  );
  // The cover stands for the photos until their records arrive, or offline if they never did.
  const coverPhotos = property.coverKey ? [{ storageKey: property.coverKey, roomTag: null }] : [];
  const photos = mediaQuery.data?.photos ?? coverPhotos;

  const openEditor = () => navigation.navigate('PropertyEditor', { propertyId });

  function openGallery(initialIndex) {
    navigation.navigate('Gallery', { title, photos, initialIndex });
  }

  function handleScroll({ nativeEvent: { contentOffset } }) {
    if (!headerSize || !pagerSize) return;
    setIsPastPhotos(contentOffset.y > pagerSize.height - headerSize.height);
  }

  const footer = isOwner ? (
    <OwnerActionBar property={property} onEdit={openEditor} />
  ) : (
    <Button
      label="Message landlord"
      icon="message-text-outline"
      onPress={() =>
        navigation.navigate('Thread', { propertyId, landlordId: ownerId, tenantId: userId })
      }
    />
  );

  return (
    <Screen isEdgeToEdge isScrollable={false} footer={footer}>
      <LightStatusBar />
      <DetailHeader
        title={title}
        isSolid={isPastPhotos}
        trailing={
          isOwner && <OwnerMenu property={property} upcomingViewingCount={viewings.length} />
        }
        onBack={() => navigation.goBack()}
        onLayout={handleHeaderLayout}
      />
      <ScrollView bounces={false} scrollEventThrottle={16} onScroll={handleScroll}>
        <View onLayout={handlePagerLayout}>
          <PhotoPager photos={photos} onOpenPhoto={openGallery} />
        </View>
        <OfflineBanner {...connectivity} />
        <View style={styles.sections}>
          {draft && (
            <Card isPadded={false}>
              <DraftStatusLink draft={draft} onPress={openEditor} />
            </Card>
          )}
          <PropertyFacts property={property} viewingCount={viewings.length} isOwner={isOwner} />
          {property.description ? <Description text={property.description} /> : null}
          <ResourceRows property={property} mediaQuery={mediaQuery} isOwner={isOwner} />
          {isOwner && viewings.length > 0 && (
            <Card isPadded={false}>
              <NextViewingLink
                viewing={viewings[0]}
                onPress={() => navigation.navigate('ViewingDetail', { viewingId: viewings[0].id })}
              />
            </Card>
          )}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.lg, padding: spacing.gutter, paddingBottom: spacing.xl },
});
