import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText.js';
import { Button } from '../../components/common/Button.js';
import { Notice } from '../../components/common/Notice.js';
import { RoomChips } from '../../components/notes/RoomChips.js';
import { useScreenshotActions } from '../../hooks/notes/useScreenshots.js';
import { colors, spacing } from '../../theme/index.js';
import { isUndelivered } from '../../utils/outboxRecords.js';

export const DELETE_PROMPT = {
  title: 'Delete this screenshot?',
  message: 'It won’t be in the report. This can’t be undone.',
};

function ButtonRow({ buttons }) {
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <Button key={button.label} isCompact style={styles.button} {...button} />
      ))}
    </View>
  );
}

/** Inline, not a Dialog: iOS cannot dismiss the viewer and a dialog above it together. */
export function DeleteConfirmation({ screenshot, onCancel }) {
  const { deleteScreenshot } = useScreenshotActions();

  return (
    <>
      <View role="alert" aria-live="polite" accessible>
        <AppText variant="title" color={colors.onDark}>
          {DELETE_PROMPT.title}
        </AppText>
        <AppText variant="label" color={colors.secondaryOnDark}>
          {DELETE_PROMPT.message}
        </AppText>
      </View>
      <ButtonRow
        buttons={[
          { label: 'Cancel', variant: 'onDark', onPress: onCancel },
          { label: 'Delete', variant: 'danger', onPress: () => deleteScreenshot(screenshot) },
        ]}
      />
    </>
  );
}

export function ScreenshotActions({ screenshot }) {
  const { saveToPhotos, retryScreenshot, tagScreenshot } = useScreenshotActions();
  const [isTagging, setIsTagging] = useState(false);
  const retryAction = { label: 'Retry', onPress: () => retryScreenshot(screenshot) };

  function chooseRoom(roomTag) {
    tagScreenshot(screenshot, roomTag);
    setIsTagging(false);
  }

  if (isTagging) {
    return (
      <>
        <RoomChips isDark value={screenshot.roomTag} onChoose={chooseRoom} />
        <Button label="Cancel" variant="onDark" isCompact onPress={() => setIsTagging(false)} />
      </>
    );
  }
  return (
    <>
      {isUndelivered(screenshot) && (
        <Notice
          tone="red"
          icon="alert-circle-outline"
          title="Not sent"
          message="It’s only on this phone, so it isn’t in the report."
          action={screenshot.sendState === 'failed' ? retryAction : null}
        />
      )}
      <ButtonRow
        buttons={[
          {
            label: 'Change room',
            icon: 'tag-outline',
            variant: 'onDark',
            onPress: () => setIsTagging(true),
          },
          {
            label: 'Save to Photos',
            icon: 'tray-arrow-down',
            isBusy: saveToPhotos.isPending,
            onPress: () => saveToPhotos.run(screenshot),
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
