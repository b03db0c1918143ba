import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { ROOM_LABELS } from '../../../functions/domain/rooms.js';
import { formatVideoOffset } from '../../../functions/domain/time.js';
import { AppText } from '../../components/common/AppText.js';
import { StoredImage } from '../../components/media/StoredImage.js';
import { SEND_STATE_LABELS, SendStatus } from '../../components/messages/SendStatus.js';
import { useScreenshots } from '../../hooks/notes/useScreenshots.js';
import { spacing } from '../../theme/index.js';
import { PanelMessage, PanelQueryState } from './PanelState.js';
import { PanelTile, TILE_COLUMN_COUNT, TILE_PADDING } from './PanelTile.js';
import { ScreenshotViewer } from './ScreenshotViewer.js';

function CaptureTile({ screenshot: { storageKey, roomTag, videoOffsetSec, sendState }, onPress }) {
  const title = ROOM_LABELS[roomTag] ?? 'No room';
  const time = formatVideoOffset(videoOffsetSec);
  const stateLabel = SEND_STATE_LABELS[sendState];

  return (
    <PanelTile
      label={[`Screenshot at ${time}`, title, stateLabel].filter(Boolean).join(', ')}
      title={title}
      detail={
        stateLabel ? (
          <SendStatus sendState={sendState} />
        ) : (
          <AppText variant="caption">{time}</AppText>
        )
      }
      onPress={onPress}
    >
      <StoredImage storageKey={storageKey} style={StyleSheet.absoluteFill} />
    </PanelTile>
  );
}

export function CapturesTab({ viewing }) {
  const query = useScreenshots(viewing.id);
  const [openId, setOpenId] = useState(null);
  const openScreenshot = query.data.find(({ id }) => id === openId);

  return (
    <>
      <PanelQueryState query={query}>
        {(screenshots) =>
          screenshots.length === 0 ? (
            <PanelMessage
              icon="camera-outline"
              title="No screenshots yet"
              message="Tap the camera button to keep what you see for the report."
            />
          ) : (
            <FlatList
              aria-label="Your screenshots"
              data={screenshots}
              numColumns={TILE_COLUMN_COUNT}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => (
                <CaptureTile screenshot={item} onPress={() => setOpenId(item.id)} />
              )}
              contentContainerStyle={styles.grid}
            />
          )
        }
      </PanelQueryState>
      {openScreenshot && (
        <ScreenshotViewer screenshot={openScreenshot} onClose={() => setOpenId(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { padding: spacing.gutter - TILE_PADDING },
});
