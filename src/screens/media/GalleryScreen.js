import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gallery } from 'react-native-zoom-toolkit';
import { ROOM_LABELS } from '../../../functions/domain/rooms.js';
import { AppText } from '../../components/common/AppText.js';
import { Screen } from '../../components/common/Screen.js';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';
import { useMediaUrlPrefetch } from '../../hooks/media/useMediaUrlPrefetch.js';
import { useLayoutSize } from '../../hooks/useLayoutSize.js';
import { colors, spacing } from '../../theme/index.js';
import { FittedImage } from './FittedImage.js';
import { LoadFailure } from './LoadFailure.js';
import { ThumbnailStrip } from './ThumbnailStrip.js';

const MAX_SCALE = 4;
const MOUNTED_PHOTO_COUNT = 3;

export function GalleryScreen({ navigation, route }) {
  const { title, photos, initialIndex = 0 } = route.params;
  const galleryRef = useRef(null);
  const [containerSize, onLayout] = useLayoutSize();
  const [index, setIndex] = useState(initialIndex);
  const [errorsByKey, setErrorsByKey] = useState({});
  const [retryCount, setRetryCount] = useState(0);
  useMediaUrlPrefetch(photos.map((photo) => photo.storageKey));

  const error = errorsByKey[photos[index].storageKey];

  function setPhotoError({ storageKey }, photoError) {
    setErrorsByKey((errors) => ({ ...errors, [storageKey]: photoError }));
  }

  function retryLoading() {
    setErrorsByKey({});
    setRetryCount(retryCount + 1);
  }

  function renderPhoto(photo, photoIndex) {
    return (
      <FittedImage
        key={retryCount}
        storageKey={photo.storageKey}
        label={ROOM_LABELS[photo.roomTag] ?? `Photo ${photoIndex + 1}`}
        containerSize={containerSize}
        onLoad={() => setPhotoError(photo, null)}
        onError={(photoError) => setPhotoError(photo, photoError)}
      />
    );
  }

  return (
    <Screen
      isDark
      isScrollable={false}
      header={<ScreenHeader isDark title="Photos" subtitle={title} onClose={navigation.goBack} />}
    >
      <View style={styles.stage} onLayout={onLayout}>
        {containerSize && (
          <View style={styles.stage}>
            <Gallery
              ref={galleryRef}
              data={photos}
              initialIndex={initialIndex}
              keyExtractor={(photo) => photo.storageKey}
              renderItem={renderPhoto}
              windowSize={MOUNTED_PHOTO_COUNT}
              maxScale={MAX_SCALE}
              gap={spacing.lg}
              onIndexChange={setIndex}
            />
          </View>
        )}
        {error && (
          <LoadFailure isDark title="This photo didn’t load" error={error} onRetry={retryLoading} />
        )}
      </View>
      <View style={styles.caption}>
        <AppText variant="h4" color={colors.onDark} numberOfLines={1} style={styles.room}>
          {ROOM_LABELS[photos[index].roomTag]}
        </AppText>
        <AppText aria-live="polite" variant="label" weight="medium" color={colors.secondaryOnDark}>
          {index + 1} of {photos.length}
        </AppText>
      </View>
      <View style={styles.strip}>
        <ThumbnailStrip
          photos={photos}
          selectedIndex={index}
          onSelect={(photoIndex) => galleryRef.current.setIndex(photoIndex)}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, zIndex: 0 },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.gutter,
  },
  room: { flex: 1 },
  strip: { paddingBottom: spacing.lg },
});
