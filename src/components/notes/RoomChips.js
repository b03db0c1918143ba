import { StyleSheet, View } from 'react-native';
import { ROOM_LABELS, ROOM_TAGS } from '../../../functions/domain/rooms.js';
import { spacing } from '../../theme/index.js';
import { Chip } from '../common/Chip.js';

export function RoomChips({ value, onChoose, isDark = false }) {
  return (
    <View role="radiogroup" aria-label="Room" style={styles.rooms}>
      {ROOM_TAGS.map((roomTag) => (
        <Chip
          key={roomTag}
          label={ROOM_LABELS[roomTag]}
          isSelected={roomTag === value}
          isDark={isDark}
          onPress={() => onChoose(roomTag)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rooms: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
