import { ActivityIndicator, StyleSheet } from 'react-native';
import { Screen } from '../../components/common/Screen.js';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';
import { useCropSource } from '../../hooks/media/useCropSource.js';
import { useServices } from '../../hooks/useServices.js';
import { colors } from '../../theme/index.js';
import { showErrorToast } from '../../utils/toast.js';
import { CropEditor } from './CropEditor.js';
import { LoadFailure } from './LoadFailure.js';

/** Replaces `photo`, an item of the draft of `propertyId`, with a cropped copy. */
export function PhotoCropScreen({ navigation, route }) {
  const { propertyId, photo } = route.params;
  const { propertyDrafts } = useServices();
  const { sourceFile, error, retry } = useCropSource(photo);

  function replacePhoto(croppedFile) {
    propertyDrafts.replacePhoto(propertyId, photo, croppedFile).catch(showErrorToast);
    navigation.goBack();
  }

  if (sourceFile) return <CropEditor localFile={sourceFile} onDone={replacePhoto} />;
  return (
    <Screen
      isDark
      isScrollable={false}
      header={<ScreenHeader isDark title="Crop photo" onClose={navigation.goBack} />}
    >
      {error ? (
        <LoadFailure isDark title="This photo didn’t load" error={error} onRetry={retry} />
      ) : (
        <ActivityIndicator
          aria-label="Loading"
          size="large"
          color={colors.onDark}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Screen>
  );
}
