import { StyleSheet, View } from 'react-native';
import { ROOM_LABELS, ROOM_TAGS } from '../../../../functions/domain/rooms.js';
import { Chip } from '../../../components/common/Chip.js';
import { Sheet } from '../../../components/common/Sheet.js';
import { StoredImage } from '../../../components/media/StoredImage.js';
import { radii, spacing } from '../../../theme/index.js';

export function RoomSheet({ isVisible, photo, onChoose, onClose }) {
  function chooseRoom(roomTag) {
    onChoose(roomTag);
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} title="Which room is this?" onClose={onClose}>
      <StoredImage
        storageKey={photo?.storageKey}
        localFile={photo?.localFile}
        style={styles.photo}
      />
      <View role="radiogroup" aria-label="Room" style={styles.rooms}>
        {[...ROOM_TAGS, null].map((roomTag) => (
          <Chip
            key={String(roomTag)}
            label={ROOM_LABELS[roomTag] ?? 'No room'}
            isSelected={roomTag === photo?.roomTag}
            onPress={() => chooseRoom(roomTag)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 2.2, borderRadius: radii.control },
  rooms: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
