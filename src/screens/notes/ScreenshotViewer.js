import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { ROOM_LABELS } from '../../../functions/domain/rooms.js';
import { formatVideoOffset } from '../../../functions/domain/time.js';
import { Button } from '../../components/common/Button.js';
import { Dialog } from '../../components/common/Dialog.js';
import { IconButton } from '../../components/common/IconButton.js';
import { Notice } from '../../components/common/Notice.js';
import { Overlay } from '../../components/common/Overlay.js';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';
import { useScreenshotActions } from '../../hooks/notes/useScreenshots.js';
import { useLayoutSize } from '../../hooks/useLayoutSize.js';
import { colors, spacing } from '../../theme/index.js';
import { isUndelivered } from '../../utils/outboxRecords.js';
import { FittedImage } from '../media/FittedImage.js';
import { RoomTagSheet } from './RoomTagSheet.js';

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
  const { saveToPhotos, retryScreenshot, deleteScreenshot } = useScreenshotActions();
  const insets = useSafeAreaInsets();
  const [openOverlay, setOpenOverlay] = useState(null);
  const closeOverlay = () => setOpenOverlay(null);
  const retryAction = { label: 'Retry', onPress: () => retryScreenshot(screenshot) };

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
            onPress={() => setOpenOverlay('delete')}
          />
        }
      />
      <ZoomableScreenshot storageKey={screenshot.storageKey} />
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
        {isUndelivered(screenshot) && (
          <Notice
            tone="red"
            icon="alert-circle-outline"
            title="Not sent"
            message="It’s only on this phone, so it isn’t in the report."
            action={screenshot.sendState === 'failed' ? retryAction : null}
          />
        )}
        <View style={styles.actions}>
          <Button
            label="Change room"
            icon="tag-outline"
            variant="onDark"
            isCompact
            onPress={() => setOpenOverlay('tag')}
            style={styles.action}
          />
          <Button
            label="Save to Photos"
            icon="tray-arrow-down"
            isCompact
            isBusy={saveToPhotos.isPending}
            onPress={() => saveToPhotos.run(screenshot)}
            style={styles.action}
          />
        </View>
      </View>
      <RoomTagSheet
        isVisible={openOverlay === 'tag'}
        screenshot={screenshot}
        onClose={closeOverlay}
      />
      <Dialog
        isVisible={openOverlay === 'delete'}
        icon="trash-can-outline"
        title="Delete this screenshot?"
        message="It won’t be in the report. This can’t be undone."
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => deleteScreenshot(screenshot)}
        onCancel={closeOverlay}
      />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { backgroundColor: colors.callBackground, pointerEvents: 'auto' },
  stage: { flex: 1, overflow: 'hidden' },
  footer: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
