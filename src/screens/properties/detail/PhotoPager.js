import { useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ROOM_LABELS } from '../../../../functions/domain/rooms.js';
import { AppText } from '../../../components/common/AppText.js';
import { Badge } from '../../../components/common/Badge.js';
import { Icon } from '../../../components/common/Icon.js';
import { PressableArea } from '../../../components/common/PressableArea.js';
import { StoredImage } from '../../../components/media/StoredImage.js';
import { useMediaUrlPrefetch } from '../../../hooks/media/useMediaUrlPrefetch.js';
import { colors, spacing } from '../../../theme/index.js';

const HEIGHT_TO_WIDTH_RATIO = 0.8;

export function PhotoPager({ photos, onOpenPhoto }) {
  const { width } = useWindowDimensions();
  const pageSize = { width, height: width * HEIGHT_TO_WIDTH_RATIO };
  const [scrolledIndex, setScrolledIndex] = useState(0);
  useMediaUrlPrefetch(photos.map((photo) => photo.storageKey));

  if (photos.length === 0) {
    return (
      <View style={styles.placeholder}>
        <Icon name="image-outline" size={40} color={colors.secondaryOnDark} />
        <AppText color={colors.secondaryOnDark}>No photos yet</AppText>
      </View>
    );
  }

  const currentIndex = Math.max(0, Math.min(scrolledIndex, photos.length - 1));
  const roomLabel = ROOM_LABELS[photos[currentIndex].roomTag];

  return (
    <View style={pageSize}>
      <FlatList
        horizontal
        pagingEnabled
        data={photos}
        keyExtractor={(photo) => photo.storageKey}
        getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
        renderItem={({ item, index }) => (
          <PressableArea
            aria-label={`Open photo ${index + 1} of ${photos.length}`}
            onPress={() => onOpenPhoto(index)}
          >
            {/* The thumbnail is usually cached, so it shows first, and also offline. */}
            <StoredImage storageKey={item.storageKey} style={pageSize} />
            <StoredImage storageKey={item.storageKey} variant="display" style={styles.display} />
          </PressableArea>
        )}
        onScroll={({ nativeEvent }) =>
          setScrolledIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        scrollEventThrottle={50}
        initialNumToRender={1}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
      />
      <View style={styles.captions}>
        <Badge
          tone="overlay"
          icon="image-outline"
          label={`${currentIndex + 1} of ${photos.length}`}
        />
        {roomLabel ? <Badge tone="overlay" label={roomLabel} /> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  display: { position: 'absolute', inset: 0, backgroundColor: colors.transparent },
  placeholder: {
    height: 220,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xxl,
    backgroundColor: colors.navyRaised,
  },
  captions: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    bottom: spacing.md,
    flexDirection: 'row-reverse',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
});
