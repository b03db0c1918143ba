import { StyleSheet, View } from 'react-native';
import { ROOM_LABELS, ROOM_TAGS } from '../../../functions/domain/rooms.js';
import { spacing } from '../../theme/index.js';
import { Chip } from '../common/Chip.js';

/** `isOptional` adds "No room", whose value is null. */
export function RoomChips({ value, onChoose, isOptional = false, isDark = false }) {
  return (
    <View role="radiogroup" aria-label="Room" style={styles.rooms}>
      {(isOptional ? [...ROOM_TAGS, null] : ROOM_TAGS).map((roomTag) => (
        <Chip
          key={String(roomTag)}
          label={ROOM_LABELS[roomTag] ?? 'No room'}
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
