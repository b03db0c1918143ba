import { StyleSheet, View } from 'react-native';
import { ROOM_LABELS } from '../../../functions/domain/rooms.js';
import { formatVideoOffset } from '../../../functions/domain/time.js';
import { AppText } from '../../components/common/AppText.js';
import { Button } from '../../components/common/Button.js';
import { Sheet } from '../../components/common/Sheet.js';
import { StoredImage } from '../../components/media/StoredImage.js';
import { RoomChips } from '../../components/notes/RoomChips.js';
import { useScreenshotActions } from '../../hooks/notes/useScreenshots.js';
import { colors, radii, spacing } from '../../theme/index.js';

/** One tap on a room tags `screenshot` and closes the sheet. */
export function RoomTagSheet({ isVisible, screenshot, onClose }) {
  const { tagScreenshot } = useScreenshotActions();
  const { roomTag, storageKey, videoOffsetSec } = screenshot;

  function chooseRoom(chosenRoomTag) {
    tagScreenshot(screenshot, chosenRoomTag);
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title="Which room is this?"
      onClose={onClose}
      footer={
        <Button
          label={roomTag ? `Keep “${ROOM_LABELS[roomTag]}”` : 'Skip'}
          variant={roomTag ? 'primary' : 'outline'}
          onPress={onClose}
        />
      }
    >
      <View style={styles.preview}>
        <StoredImage storageKey={storageKey} aria-label="Your screenshot" style={styles.image} />
        <View style={styles.text}>
          <AppText weight="semibold" color={colors.heading}>
            Captured at {formatVideoOffset(videoOffsetSec)}
          </AppText>
          <AppText variant="label" color={colors.secondary}>
            Reports group these by room.
          </AppText>
        </View>
      </View>
      <RoomChips value={roomTag} onChoose={chooseRoom} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  image: { width: 96, height: 72, borderRadius: radii.control },
  text: { flex: 1 },
});
