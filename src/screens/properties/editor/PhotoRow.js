import { memo } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { ROOM_LABELS } from '../../../../functions/domain/rooms.js';
import { Icon } from '../../../components/common/Icon.js';
import { PressableArea } from '../../../components/common/PressableArea.js';
import { StoredImage } from '../../../components/media/StoredImage.js';
import { useItemUpload } from '../../../hooks/properties/useItemUpload.js';
import { colors, radii, sizes, spacing } from '../../../theme/index.js';
import { MediaRow } from './MediaRow.js';

export const DRAG_DELAY_MS = 120;

/**
 * Each callback receives `(photo, index)`. Memoised, because an import adds up to 20 rows one by one.
 * Screen readers skip the drag handle: the menu has Make cover, Move up and Move down.
 */
export const PhotoRow = memo(function PhotoRow({
  photo,
  index,
  onChooseRoom,
  onOpenMenu,
  onRemove,
}) {
  const startDrag = useReorderableDrag();
  const upload = useItemUpload(photo);
  const label = `photo ${index + 1}`;
  const roomLabel = ROOM_LABELS[photo.roomTag];
  const openMenu = () => onOpenMenu(photo, index);

  const leading = (
    <>
      <Pressable
        testID={`photo-drag-handle-${index + 1}`}
        aria-hidden
        tabIndex={-1}
        delayLongPress={DRAG_DELAY_MS}
        onLongPress={startDrag}
        style={styles.handle}
      >
        <Icon name="drag-vertical" size={22} />
      </Pressable>
      <PressableArea aria-label={`Edit ${label}`} onPress={openMenu} style={styles.preview}>
        <StoredImage
          storageKey={photo.storageKey}
          localFile={photo.localFile}
          style={styles.thumbnail}
        />
      </PressableArea>
    </>
  );

  return (
    <MediaRow
      label={label}
      leading={leading}
      title={{
        text: roomLabel ?? 'Choose room',
        label: `Room of ${label}: ${roomLabel ?? 'none'}`,
        icon: 'chevron-down',
        color: roomLabel ? undefined : colors.primary,
        onPress: () => onChooseRoom(photo, index),
      }}
      upload={upload}
      onOpenMenu={openMenu}
      onRemove={() => onRemove(photo, index)}
      style={styles.row}
    />
  );
});

const styles = StyleSheet.create({
  row: { borderTopWidth: 1, borderTopColor: colors.cardBorder },
  handle: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
  preview: { marginVertical: spacing.xs },
  thumbnail: { width: 60, height: 46, borderRadius: radii.small },
});
