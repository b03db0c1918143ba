import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { PressableArea } from '../../components/common/PressableArea.js';
import { StoredImage } from '../../components/media/StoredImage.js';
import { colors, opacities, radii, spacing } from '../../theme/index.js';

const ITEM_SIZE = 60;

export function ThumbnailStrip({ photos, selectedIndex, onSelect }) {
  const scrollRef = useRef(null);
  const { width } = useWindowDimensions();

  useEffect(() => {
    const itemCenter = spacing.md + (selectedIndex + 0.5) * ITEM_SIZE;
    scrollRef.current.scrollTo({ x: Math.max(0, itemCenter - width / 2) });
  }, [selectedIndex, width]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
    >
      {photos.map((photo, index) => (
        <PressableArea
          key={photo.storageKey}
          role="radio"
          aria-label={`Show photo ${index + 1}`}
          aria-checked={index === selectedIndex}
          onPress={() => onSelect(index)}
          style={[styles.item, index === selectedIndex && styles.selected]}
        >
          <StoredImage storageKey={photo.storageKey} style={styles.thumbnail} />
        </PressableArea>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: spacing.md },
  item: {
    width: ITEM_SIZE,
    height: ITEM_SIZE,
    padding: 2,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.transparent,
    opacity: opacities.pressed,
  },
  selected: { borderColor: colors.onDark, opacity: 1 },
  thumbnail: { flex: 1, borderRadius: radii.small, backgroundColor: colors.navyRaised },
});
