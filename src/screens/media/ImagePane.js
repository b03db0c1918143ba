import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { MAX_DOCUMENT_SCALE } from '../../components/media/PdfDocument.js';
import { useLayoutSize } from '../../hooks/useLayoutSize.js';
import { FittedImage } from './FittedImage.js';

export function ImagePane({ file, scale, onScaleChange, onError }) {
  const zoomRef = useRef(null);
  const [containerSize, onLayout] = useLayoutSize();

  useEffect(() => {
    const zoomView = zoomRef.current;
    if (zoomView && zoomView.getState().scale !== scale) zoomView.zoom(scale);
  }, [scale]);

  return (
    <View style={styles.stage} onLayout={onLayout}>
      {containerSize && (
        <ResumableZoom
          ref={zoomRef}
          maxScale={MAX_DOCUMENT_SCALE}
          extendGestures
          onGestureEnd={() => onScaleChange(zoomRef.current?.getState().scale ?? scale)}
        >
          <FittedImage
            storageKey={file.storageKey}
            localFile={file.localFile}
            label={`Floorplan: ${file.name}`}
            containerSize={containerSize}
            onError={onError}
          />
        </ResumableZoom>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
});
