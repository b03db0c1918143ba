import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { NestedReorderableList } from 'react-native-reorderable-list';
import { PHOTO_MAX_COUNT } from '../../../../functions/domain/media.js';
import { ROOM_LABELS } from '../../../../functions/domain/rooms.js';
import { ActionSheet } from '../../../components/common/ActionSheet.js';
import { Badge } from '../../../components/common/Badge.js';
import { Card } from '../../../components/common/Card.js';
import { StoredImage } from '../../../components/media/StoredImage.js';
import { useMediaUrlPrefetch } from '../../../hooks/media/useMediaUrlPrefetch.js';
import { useDraftItems } from '../../../hooks/properties/useDraftItems.js';
import { sizes, spacing } from '../../../theme/index.js';
import { listMoveActions, useItemSheet } from './itemSheets.js';
import { MediaSection } from './MediaSection.js';
import { DRAG_DELAY_MS, PhotoRow } from './PhotoRow.js';
import { RoomSheet } from './RoomSheet.js';

// Limited to the handles, and later than their long press, so that the form still scrolls.
function createDragGesture() {
  return Gesture.Pan()
    .hitSlop({ left: 0, width: sizes.touchTarget })
    .activateAfterLongPress(DRAG_DELAY_MS + 20);
}

/** Memoised, because the editor renders on every keystroke and the list has up to 20 rows. */
export const PhotoSection = memo(function PhotoSection({
  propertyId,
  items,
  isSaving,
  importState,
  error,
}) {
  const navigation = useNavigation();
  const editor = useDraftItems({ propertyId, items }, 'photo');
  const menu = useItemSheet();
  const roomSheet = useItemSheet();
  const [dragGesture] = useState(createDragGesture);
  const photos = editor.items;
  useMediaUrlPrefetch(photos.map((photo) => (photo.localFile ? null : photo.storageKey)));

  function handleReorder({ from, to }) {
    editor.moveItem(photos[from], to);
    editor.playHaptic();
  }

  const menuActions = [
    menu.index > 0 && {
      label: 'Make cover',
      icon: 'star-outline',
      onPress: () => editor.moveItem(menu.item, 0),
    },
    ...listMoveActions(editor, menu),
    // A pending save could commit, and end the draft, in the middle of the crop.
    !isSaving && {
      label: 'Crop or rotate',
      icon: 'crop',
      onPress: () => navigation.navigate('PhotoCrop', { propertyId, photo: menu.item }),
    },
    {
      label: 'Remove photo',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => editor.removeItem(menu.item, menu.index),
    },
  ];

  return (
    <>
      <MediaSection kind="photo" editor={editor} importState={importState} error={error}>
        <Card isPadded={false}>
          <View>
            <StoredImage
              storageKey={photos[0]?.storageKey}
              localFile={photos[0]?.localFile}
              style={styles.cover}
            />
            <Badge tone="overlay" label="Cover photo" style={styles.coverBadge} />
          </View>
          <NestedReorderableList
            data={photos}
            keyExtractor={(photo) => photo.id}
            renderItem={({ item, index }) => (
              <PhotoRow
                photo={item}
                index={index}
                onChooseRoom={roomSheet.open}
                onOpenMenu={menu.open}
                onRemove={editor.removeItem}
              />
            )}
            onReorder={handleReorder}
            panGesture={dragGesture}
            initialNumToRender={PHOTO_MAX_COUNT}
            scrollEnabled={false}
            keyboardShouldPersistTaps="handled"
          />
        </Card>
      </MediaSection>
      <ActionSheet
        isVisible={menu.isVisible}
        title={`Photo ${menu.index + 1}`}
        subtitle={ROOM_LABELS[menu.item?.roomTag]}
        actions={menuActions}
        onClose={menu.close}
      />
      <RoomSheet
        isVisible={roomSheet.isVisible}
        photo={roomSheet.item}
        onChoose={(roomTag) => editor.changeItem(roomSheet.item, { roomTag })}
        onClose={roomSheet.close}
      />
    </>
  );
});

const styles = StyleSheet.create({
  cover: { aspectRatio: 2.2 },
  coverBadge: { position: 'absolute', top: spacing.md, left: spacing.md },
});
