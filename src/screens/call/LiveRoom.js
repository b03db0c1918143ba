import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/common/Screen.js';
import { useLiveCall } from '../../hooks/call/useLiveCall.js';
import { useMediaControls } from '../../hooks/call/useMediaControls.js';
import { useSession } from '../../hooks/useSession.js';
import { CommentOverlay } from '../notes/CommentOverlay.js';
import { NotesPanel } from '../notes/NotesPanel.js';
import { useScreenshotCapture } from '../notes/useScreenshotCapture.js';
import { ControlBar, HostControls } from './ControlBar.js';
import { ExitDialogs } from './ExitDialogs.js';
import { LiveHeader } from './LiveHeader.js';
import { LiveStage } from './LiveStage.js';
import { PermissionSheet } from './PermissionSteps.js';
import { PanelShortcuts, SlideUpPanel } from './SlideUpPanel.js';
import { useBackInterception } from './useBackInterception.js';

/** The live screen while the user is in the call. */
export function LiveRoom({ viewing, onLeave }) {
  const isHost = useSession().userId === viewing.hostId;
  const liveCall = useLiveCall(viewing);
  const media = useMediaControls();
  const { captureFrame, currentRoomTag } = liveCall;
  const screenshot = useScreenshotCapture({ viewing, captureFrame, currentRoomTag });
  const [panelTab, setPanelTab] = useState(null);
  const [openDialog, setOpenDialog] = useState(null);
  const isPanelOpen = panelTab !== null;
  const closePanel = () => setPanelTab(null);

  useBackInterception(() => (isPanelOpen ? closePanel() : setOpenDialog('leave')));

  const header = (
    <LiveHeader
      viewing={viewing}
      isHost={isHost}
      tenantCount={liveCall.tenants.filter((tenant) => tenant.linkStatus === 'connected').length}
      isReconnecting={liveCall.status === 'reconnecting'}
      onLeave={() => setOpenDialog('leave')}
    />
  );

  return (
    <Screen isDark isEdgeToEdge isScrollable={false} contentStyle={styles.content}>
      <LiveStage
        viewing={viewing}
        isHost={isHost}
        liveCall={liveCall}
        media={media}
        isCompact={isPanelOpen}
        header={header}
      >
        {isPanelOpen ? (
          <PanelShortcuts media={media} screenshot={screenshot} onClose={closePanel} />
        ) : (
          <CommentOverlay viewing={viewing} isHost={isHost} />
        )}
      </LiveStage>
      {isPanelOpen ? (
        <SlideUpPanel onClose={closePanel}>
          <NotesPanel viewing={viewing} activeTab={panelTab} onTabChange={setPanelTab} />
        </SlideUpPanel>
      ) : (
        <ControlBar
          media={media}
          screenshot={screenshot}
          onOpenPanel={() => setPanelTab('comments')}
        >
          {isHost && (
            <HostControls
              viewing={viewing}
              liveCall={liveCall}
              onEnd={() => setOpenDialog('end')}
            />
          )}
        </ControlBar>
      )}
      {screenshot.tagSheet}
      <PermissionSheet media={media} />
      <ExitDialogs
        openDialog={openDialog}
        isHost={isHost}
        isEnding={liveCall.isEnding}
        onLeave={onLeave}
        onEnd={() => liveCall.endViewing()}
        onCancel={() => setOpenDialog(null)}
      />
    </Screen>
  );
}

// The bar and the panel pad the bottom inset themselves, in their own colour.
const styles = StyleSheet.create({ content: { paddingBottom: 0 } });
