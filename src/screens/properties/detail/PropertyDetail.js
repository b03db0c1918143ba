import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/common/Button.js';
import { Card } from '../../../components/common/Card.js';
import { IconButton } from '../../../components/common/IconButton.js';
import { LightStatusBar } from '../../../components/common/LightStatusBar.js';
import { OfflineBanner } from '../../../components/common/OfflineBanner.js';
import { Screen } from '../../../components/common/Screen.js';
import { NextViewingLink } from '../../../components/properties/NextViewingLink.js';
import { useUnsavedDraft } from '../../../hooks/properties/useUnsavedDraft.js';
import { useConnectivity } from '../../../hooks/useConnectivity.js';
import { useSession } from '../../../hooks/useSession.js';
import { useUpcomingViewings } from '../../../hooks/viewings/useUpcomingViewings.js';
import { colors, spacing } from '../../../theme/index.js';
import { DraftStatusLink } from '../DraftStatusLink.js';
import { Description } from './Description.js';
import { OwnerActionBar } from './OwnerActionBar.js';
import { OwnerMenu } from './OwnerMenu.js';
import { PhotoPager } from './PhotoPager.js';
import { PropertyFacts } from './PropertyFacts.js';
import { ResourceRows } from './ResourceRows.js';

/** The property as its owner or an accepted tenant sees it. */
export function PropertyDetail({ property, mediaQuery }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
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
    <View style={styles.container}>
      <LightStatusBar />
      <Screen isEdgeToEdge footer={footer} contentStyle={styles.scrollContent}>
        <View>
          <PhotoPager photos={photos} onOpenPhoto={openGallery} />
          <View style={[styles.controls, { top: insets.top + spacing.sm }]}>
            <IconButton
              variant="overlay"
              icon="arrow-left"
              label="Back"
              onPress={() => navigation.goBack()}
            />
            {isOwner && <OwnerMenu property={property} upcomingViewingCount={viewings.length} />}
          </View>
          <OfflineBanner {...connectivity} />
        </View>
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
      </Screen>
      <View style={[styles.statusBarScrim, { height: insets.top }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  scrollContent: { paddingHorizontal: 0, paddingTop: 0 },
  controls: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  sections: { gap: spacing.lg, paddingHorizontal: spacing.gutter },
  statusBarScrim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.scrim,
  },
});
