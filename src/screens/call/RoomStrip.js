import { ScrollView, StyleSheet } from 'react-native';
import { ROOM_LABELS, ROOM_TAGS } from '../../../functions/domain/rooms.js';
import { Chip } from '../../components/common/Chip.js';
import { colors, spacing } from '../../theme/index.js';

const CURRENT_ROOM_TONE = { fill: colors.gold, text: colors.navy, border: colors.gold };

/** The rooms that the listing has photos of come first, as those are known to exist. */
function listRoomTags(listingPhotos) {
  const isListed = (roomTag) => listingPhotos.some((photo) => photo.roomTag === roomTag);
  return [...ROOM_TAGS.filter(isListed), ...ROOM_TAGS.filter((roomTag) => !isListed(roomTag))];
}

function RoomChip({ roomTag, isCurrent, isShown, onPress }) {
  const label = ROOM_LABELS[roomTag];
  const shownIcon = isShown ? 'check' : null;

  return (
    <Chip
      isDark
      label={label}
      aria-label={isShown && !isCurrent ? `${label}, shown` : label}
      icon={isCurrent ? 'map-marker' : shownIcon}
      isSelected={isCurrent}
      tone={CURRENT_ROOM_TONE}
      onPress={onPress}
    />
  );
}

/** The host taps the room they are in. */
export function RoomStrip({ listingPhotos, currentRoomTag, shownRooms, onSelect }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      role="radiogroup"
      aria-label="The room you’re in"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {listRoomTags(listingPhotos).map((roomTag) => (
        <RoomChip
          key={roomTag}
          roomTag={roomTag}
          isCurrent={roomTag === currentRoomTag}
          isShown={shownRooms.includes(roomTag)}
          onPress={() => onSelect(roomTag)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1 },
  content: { gap: spacing.sm, paddingLeft: spacing.gutter, paddingRight: spacing.sm },
});
