import { useRef, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AppText } from '../../components/common/AppText.js';
import { Button } from '../../components/common/Button.js';
import { Chip } from '../../components/common/Chip.js';
import { IconButton } from '../../components/common/IconButton.js';
import { Screen } from '../../components/common/Screen.js';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';
import { ToastHost } from '../../components/common/ToastHost.js';
import { useAction } from '../../hooks/useAction.js';
import { useLayoutSize } from '../../hooks/useLayoutSize.js';
import { useServices } from '../../hooks/useServices.js';
import { colors, spacing } from '../../theme/index.js';
import { getRotatedSize } from '../../utils/cropGeometry.js';
import { CropStage } from './CropStage.js';

const ASPECT_PRESETS = [
  { label: 'Original', ratio: null },
  { label: 'Square', ratio: 1 },
  { label: '4:3', ratio: 4 / 3 },
  { label: '16:9', ratio: 16 / 9 },
];
const SELECTED_PRESET_TONE = { fill: colors.card, text: colors.navy };

function CropEditor({ localFile, fixedAspectRatio, onCancel, onDone }) {
  const { mediaImporter } = useServices();
  const cropRef = useRef(null);
  const [stageSize, onLayout] = useLayoutSize();
  const [rotation, setRotation] = useState(0);
  const [presetRatio, setPresetRatio] = useState(null);
  const rotatedSize = getRotatedSize(localFile, rotation);

  const cropAction = useAction(async () => {
    const cropRect = cropRef.current.crop().crop;
    await onDone(await mediaImporter.cropImage(localFile, { rotation, cropRect }));
  });

  const rotateButton = (
    <IconButton
      variant="onDark"
      icon="rotate-right"
      label="Rotate"
      onPress={() => setRotation((rotation + 90) % 360)}
    />
  );

  return (
    <Screen
      isDark
      isScrollable={false}
      header={<ScreenHeader isDark title="Crop photo" trailing={rotateButton} />}
      footer={
        <View style={styles.row}>
          <Button label="Cancel" variant="onDark" onPress={onCancel} style={styles.flexible} />
          <Button
            label="Done"
            isBusy={cropAction.isPending}
            onPress={cropAction.run}
            style={styles.flexible}
          />
        </View>
      }
    >
      <View style={styles.stage} onLayout={onLayout}>
        {stageSize && (
          <CropStage
            cropRef={cropRef}
            localFile={localFile}
            rotation={rotation}
            aspectRatio={fixedAspectRatio ?? presetRatio ?? rotatedSize.width / rotatedSize.height}
            stageSize={stageSize}
          />
        )}
      </View>
      <View style={styles.options}>
        <AppText variant="caption" color={colors.secondaryOnDark} align="center">
          Pinch to zoom, drag to position
        </AppText>
        {!fixedAspectRatio && (
          <View role="radiogroup" aria-label="Shape" style={styles.row}>
            {ASPECT_PRESETS.map(({ label, ratio }) => (
              <Chip
                key={label}
                label={label}
                isDark
                isSelected={ratio === presetRatio}
                tone={SELECTED_PRESET_TONE}
                onPress={() => setPresetRatio(ratio)}
                style={styles.preset}
              />
            ))}
          </View>
        )}
      </View>
    </Screen>
  );
}

/** Open while `localFile` is set. `onDone` receives a new LocalFile; the original is untouched. */
export function CropModal({ localFile, aspectRatio, onCancel, onDone }) {
  if (!localFile) return null;

  return (
    <Modal
      aria-label="Crop photo"
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onCancel}
    >
      <GestureHandlerRootView style={styles.flexible}>
        <CropEditor
          localFile={localFile}
          fixedAspectRatio={aspectRatio}
          onCancel={onCancel}
          onDone={onDone}
        />
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  stage: { flex: 1, overflow: 'hidden' },
  options: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  row: { flexDirection: 'row', gap: spacing.sm },
  preset: { flexGrow: 1 },
});
