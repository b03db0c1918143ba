import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText.js';
import { Button } from '../../components/common/Button.js';
import { Chip } from '../../components/common/Chip.js';
import { IconButton } from '../../components/common/IconButton.js';
import { Screen } from '../../components/common/Screen.js';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';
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

/** `onDone` receives a new LocalFile and closes the screen; `localFile` is untouched. */
export function CropEditor({ localFile, fixedAspectRatio, onDone }) {
  const navigation = useNavigation();
  const { mediaImporter, localFiles } = useServices();
  const cropRef = useRef(null);
  const [stageSize, onLayout] = useLayoutSize();
  const [rotation, setRotation] = useState(0);
  const [presetRatio, setPresetRatio] = useState(null);
  const rotatedSize = getRotatedSize(localFile, rotation);

  const cropAction = useAction(async () => {
    const cropRect = cropRef.current.crop().crop;
    const croppedFile = await mediaImporter.cropImage(localFile, { rotation, cropRect });
    // The user can cancel while the image is being converted.
    await (navigation.isFocused() ? onDone(croppedFile) : localFiles.remove(croppedFile));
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
          <Button
            label="Cancel"
            variant="onDark"
            onPress={navigation.goBack}
            style={styles.flexible}
          />
          <Button
            label="Done"
            isBusy={cropAction.isPending}
            onPress={cropAction.run}
            style={styles.flexible}
          />
        </View>
      }
    >
      <View testID="crop-stage" style={styles.stage} onLayout={onLayout}>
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
          <View role="radiogroup" aria-label="Shape" style={styles.presets}>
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

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  stage: { flex: 1, overflow: 'hidden' },
  options: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  row: { flexDirection: 'row', gap: spacing.sm },
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  preset: { flexGrow: 1 },
});
