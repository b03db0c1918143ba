import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { ROOM_LABELS } from '../../../functions/domain/rooms.js';
import { formatVideoOffset } from '../../../functions/domain/time.js';
import { IconButton } from '../../components/common/IconButton.js';
import { Overlay } from '../../components/common/Overlay.js';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';
import { useLayoutSize } from '../../hooks/useLayoutSize.js';
import { colors, spacing } from '../../theme/index.js';
import { FittedImage } from '../media/FittedImage.js';
import { DeleteConfirmation, ScreenshotActions } from './ScreenshotActions.js';

const MAX_SCALE = 4;

function ZoomableScreenshot({ storageKey }) {
  const [containerSize, onLayout] = useLayoutSize();

  return (
    <GestureHandlerRootView style={styles.stage} onLayout={onLayout}>
      {containerSize && (
        <ResumableZoom maxScale={MAX_SCALE}>
          <FittedImage storageKey={storageKey} label="Screenshot" containerSize={containerSize} />
        </ResumableZoom>
      )}
    </GestureHandlerRootView>
  );
}

/** One screenshot, enlarged, with its actions. */
export function ScreenshotViewer({ screenshot, onClose }) {
  const insets = useSafeAreaInsets();
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <Overlay isVisible label="Screenshot" onClose={onClose} style={styles.overlay}>
      <ScreenHeader
        isDark
        title={ROOM_LABELS[screenshot.roomTag] ?? 'Screenshot'}
        subtitle={`Captured at ${formatVideoOffset(screenshot.videoOffsetSec)}`}
        onClose={onClose}
        trailing={
          <IconButton
            variant="onDark"
            icon="trash-can-outline"
            label="Delete screenshot"
            onPress={() => setIsDeleting(true)}
          />
        }
      />
      <ZoomableScreenshot storageKey={screenshot.storageKey} />
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
        {isDeleting ? (
          <DeleteConfirmation screenshot={screenshot} onCancel={() => setIsDeleting(false)} />
        ) : (
          <ScreenshotActions screenshot={screenshot} />
        )}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { backgroundColor: colors.callBackground, pointerEvents: 'auto' },
  stage: { flex: 1, overflow: 'hidden' },
  footer: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
