import { Image } from 'expo-image';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppError } from '../../../functions/domain/errors.js';
import { useImageSource } from '../../hooks/media/useImageSource.js';
import { colors } from '../../theme/index.js';
import { Icon } from '../common/Icon.js';

const FADE_DURATION_MS = 150;
const PLACEHOLDER_ICON_SIZE = 24;

/**
 * An image from the media store (`storageKey`), from this device (`localFile`, preferred while it
 * exists) or from a signed `url`. `style` must size it. `onLoad` receives `{ width, height }`.
 */
export function StoredImage({
  storageKey,
  localFile,
  url,
  variant = 'thumbnail',
  contentFit = 'cover',
  style,
  onLoad,
  onError,
  'aria-label': label,
}) {
  const { source, error, reportError } = useImageSource({ storageKey, localFile, url, variant });
  const [loadedUri, setLoadedUri] = useState(null);
  const isLoaded = source !== null && source.uri === loadedUri;
  const isUnavailable = error !== null || !(storageKey || localFile || url);

  const notifyError = useEffectEvent(() => onError?.(error));
  useEffect(() => {
    if (error) notifyError();
  }, [error]);

  function handleLoad({ source: { width, height } }) {
    setLoadedUri(source.uri);
    onLoad?.({ width, height });
  }

  return (
    <View
      style={[styles.frame, !isLoaded && styles.placeholder, style]}
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
    >
      {isUnavailable && (
        <Icon
          name={error ? 'image-off-outline' : 'image-outline'}
          size={PLACEHOLDER_ICON_SIZE}
          color={colors.inputBorder}
        />
      )}
      {source && (
        <Image
          source={source}
          accessibilityLabel=""
          cachePolicy={source.cacheKey ? 'memory-disk' : 'memory'}
          contentFit={contentFit}
          draggable={false}
          transition={FADE_DURATION_MS}
          style={StyleSheet.absoluteFill}
          onLoad={handleLoad}
          onError={(event) => reportError(new AppError('image-unavailable', event.error))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  placeholder: { backgroundColor: colors.skeleton },
});
