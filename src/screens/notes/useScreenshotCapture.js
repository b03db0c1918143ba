import { useState } from 'react';
import { useAction } from '../../hooks/useAction.js';
import { useServices } from '../../hooks/useServices.js';
import { RoomTagSheet } from './RoomTagSheet.js';

/**
 * Returns `{ capture, isCapturing, tagSheet }`; the screen renders `tagSheet`. A screenshot is
 * queued before its sheet opens, with the host's current room, so closing the sheet loses nothing.
 * @param {() => Promise<string>} options.captureFrame Resolves to a temporary image's URI.
 */
export function useScreenshotCapture({ viewing, captureFrame, currentRoomTag }) {
  const { screenshots, adapters } = useServices();
  const [screenshot, setScreenshot] = useState(null);
  const [isTagging, setIsTagging] = useState(false);

  const { run: capture, isPending: isCapturing } = useAction(async () => {
    const uri = await captureFrame();
    adapters.playHaptic();
    try {
      const roomTag = currentRoomTag ?? null;
      setScreenshot(await screenshots.addScreenshot(viewing, { uri, roomTag }));
      setIsTagging(true);
    } finally {
      adapters.releaseVideoFrame(uri);
    }
  });

  const tagSheet = screenshot && (
    <RoomTagSheet
      isVisible={isTagging}
      screenshot={screenshot}
      onClose={() => setIsTagging(false)}
    />
  );
  return { capture, isCapturing, tagSheet };
}
