import { StyleSheet } from 'react-native';
import { Sheet } from '../../../components/common/Sheet.js';
import { StoredImage } from '../../../components/media/StoredImage.js';
import { RoomChips } from '../../../components/notes/RoomChips.js';
import { radii } from '../../../theme/index.js';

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
      <RoomChips isOptional value={photo?.roomTag} onChoose={chooseRoom} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 2.2, borderRadius: radii.control },
});
