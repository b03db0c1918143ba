import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { listRoomCounts } from '../../../functions/domain/properties.js';
import { formatRent } from '../../../functions/domain/rent.js';
import { ROOM_LABELS } from '../../../functions/domain/rooms.js';
import { AppText } from '../../components/common/AppText.js';
import { SectionHeader } from '../../components/common/SectionHeader.js';
import { FloorplanPreview } from '../../components/media/FloorplanPreview.js';
import { StoredImage } from '../../components/media/StoredImage.js';
import { usePropertyMedia } from '../../hooks/properties/usePropertyMedia.js';
import { colors, spacing } from '../../theme/index.js';
import { PanelQueryState } from './PanelState.js';
import { PanelTile, TILE_PADDING } from './PanelTile.js';

function PropertyFacts({ property }) {
  return (
    <View>
      <AppText variant="h4">{formatRent(property)}</AppText>
      <AppText variant="label" color={colors.secondary}>
        {[listRoomCounts(property).join(' · '), property.addressText].filter(Boolean).join('\n')}
      </AppText>
    </View>
  );
}

function TileSection({ title, children }) {
  if (children.length === 0) return null;

  return (
    <View>
      <SectionHeader isOverline title={title} />
      <View style={styles.grid}>{children}</View>
    </View>
  );
}

export function PropertyTab({ viewing: { propertyId, property } }) {
  const navigation = useNavigation();
  const query = usePropertyMedia(propertyId);

  function openGallery(initialIndex) {
    const { photos } = query.data;
    navigation.navigate('Gallery', { title: property.title, photos, initialIndex });
  }

  function renderPhoto({ id, storageKey, roomTag }, index) {
    return (
      <PanelTile
        key={id}
        label={[`Photo ${index + 1}`, ROOM_LABELS[roomTag]].filter(Boolean).join(', ')}
        title={ROOM_LABELS[roomTag]}
        onPress={() => openGallery(index)}
      >
        <StoredImage storageKey={storageKey} style={StyleSheet.absoluteFill} />
      </PanelTile>
    );
  }

  function renderFloorplan(floorplan) {
    return (
      <PanelTile
        key={floorplan.id}
        label={`Floorplan ${floorplan.name}`}
        title={floorplan.name}
        onPress={() =>
          navigation.navigate('DocumentViewer', { title: property.title, file: floorplan })
        }
      >
        <FloorplanPreview storageKey={floorplan.storageKey} style={StyleSheet.absoluteFill} />
      </PanelTile>
    );
  }

  return (
    <PanelQueryState query={query}>
      {({ photos, floorplans }) => (
        <ScrollView contentContainerStyle={styles.content}>
          <PropertyFacts property={property} />
          <TileSection title="Photos">{photos.map(renderPhoto)}</TileSection>
          <TileSection title="Floorplans">{floorplans.map(renderFloorplan)}</TileSection>
        </ScrollView>
      )}
    </PanelQueryState>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -TILE_PADDING },
});
