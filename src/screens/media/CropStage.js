import { StyleSheet, View } from 'react-native';
import { CropZoom, fitContainer } from 'react-native-zoom-toolkit';
import { StoredImage } from '../../components/media/StoredImage.js';
import { colors, spacing } from '../../theme/index.js';
import { getRotatedSize } from '../../utils/cropGeometry.js';

const MAX_SCALE = 5;
const THIRDS = ['33.33%', '66.66%'];

function CropFrame({ cropSize, stageSize }) {
  const mask = {
    ...stageSize,
    borderLeftWidth: (stageSize.width - cropSize.width) / 2,
    borderRightWidth: (stageSize.width - cropSize.width) / 2,
    borderTopWidth: (stageSize.height - cropSize.height) / 2,
    borderBottomWidth: (stageSize.height - cropSize.height) / 2,
  };

  return (
    <View style={[styles.mask, mask]}>
      <View style={styles.frame}>
        {THIRDS.map((offset) => (
          <View key={offset} style={StyleSheet.absoluteFill}>
            <View style={[styles.guide, { left: offset, width: 1, height: '100%' }]} />
            <View style={[styles.guide, { top: offset, height: 1, width: '100%' }]} />
          </View>
        ))}
      </View>
    </View>
  );
}

/**
 * The photo, turned by `rotation`, under a frame of `aspectRatio`. CropZoom is given the photo
 * already turned, so the rectangle from `cropRef.current.crop()` is in the turned photo's pixels.
 */
export function CropStage({ cropRef, localFile, rotation, aspectRatio, stageSize }) {
  const resolution = getRotatedSize(localFile, rotation);
  const cropSize = fitContainer(aspectRatio, {
    width: stageSize.width - 2 * spacing.xl,
    height: stageSize.height - 2 * spacing.xl,
  });
  // The view has the turned photo's shape, and the photo is laid out before it is turned.
  const imageSize = {
    width: `${(localFile.width / resolution.width) * 100}%`,
    height: `${(localFile.height / resolution.height) * 100}%`,
  };

  return (
    <CropZoom
      key={`${rotation}:${aspectRatio}`}
      ref={cropRef}
      cropSize={cropSize}
      resolution={resolution}
      maxScale={MAX_SCALE}
      panMode="clamp"
      OverlayComponent={() => <CropFrame cropSize={cropSize} stageSize={stageSize} />}
    >
      <View style={styles.imageContainer}>
        <StoredImage
          localFile={localFile}
          variant="display"
          aria-label="Photo being cropped"
          style={[imageSize, { transform: [{ rotate: `${rotation}deg` }] }]}
        />
      </View>
    </CropZoom>
  );
}

const styles = StyleSheet.create({
  mask: { borderColor: colors.scrim },
  frame: { flex: 1, borderWidth: 2, borderColor: colors.onDark },
  guide: { position: 'absolute', backgroundColor: colors.onDark, opacity: 0.5 },
  imageContainer: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
