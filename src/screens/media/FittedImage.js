import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { StoredImage } from '../../components/media/StoredImage.js';
import { colors } from '../../theme/index.js';

const DEFAULT_ASPECT_RATIO = 4 / 3;

/**
 * An image at its own aspect ratio inside `containerSize`, so that zooming stops at its edges.
 * The thumbnail, which is usually cached, stands in until the display image has loaded.
 */
export function FittedImage({ storageKey, localFile, label, containerSize, onLoad, onError }) {
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  const [isLoaded, setIsLoaded] = useState(false);
  const imageProps = { storageKey, localFile, contentFit: 'contain', style: styles.layer };
  const updateAspectRatio = ({ width, height }) => setAspectRatio(width / height);

  function handleDisplayImageLoad(size) {
    updateAspectRatio(size);
    setIsLoaded(true);
    onLoad?.();
  }

  return (
    <View style={fitContainer(aspectRatio, containerSize)}>
      <StoredImage {...imageProps} variant="thumbnail" onLoad={updateAspectRatio} />
      <StoredImage
        {...imageProps}
        variant="display"
        aria-label={label}
        onLoad={handleDisplayImageLoad}
        onError={onError}
      />
      {!isLoaded && (
        <ActivityIndicator
          aria-label="Loading"
          color={colors.inputBorder}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, backgroundColor: colors.transparent },
});
