import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../../../functions/domain/text.js';
import { AppText } from '../../../components/common/AppText.js';
import { FieldError } from '../../../components/common/Field.js';
import { Notice } from '../../../components/common/Notice.js';
import { ButtonPair } from '../../../components/properties/ButtonPair.js';
import { UploadProgressBar } from '../../../components/properties/UploadProgressBar.js';
import { useSaveState } from '../../../hooks/properties/useSaveState.js';
import { spacing } from '../../../theme/index.js';
import { getErrorMessage } from '../../../utils/errorMessages/index.js';

function getFailureMessage(draft, { failedCount, canRetry }) {
  if (draft.save.error) return getErrorMessage(draft.save.error);
  const files = formatCount(failedCount, 'file');
  const pronoun = failedCount === 1 ? 'it' : 'them';
  return canRetry
    ? `${files} didn’t upload. Retry or remove ${pronoun}.`
    : `${files} can’t be used. Remove ${pronoun} to finish.`;
}

export function SaveBar({ draft, isImporting, onSave, onStop, onClose }) {
  const saveState = useSaveState(draft);
  const { phase, uploadedCount, totalCount, progress } = saveState;
  const stopButton = { label: 'Stop', 'aria-label': 'Stop saving', onPress: onStop };

  if (phase === 'unsaved') {
    const isListed = draft.storedStatus === 'active' || draft.storedStatus === 'archived';
    return isListed ? (
      <ButtonPair primary={{ label: 'Save changes', onPress: () => onSave(draft.storedStatus) }} />
    ) : (
      <ButtonPair
        secondary={{ label: 'Save as draft', onPress: () => onSave('draft') }}
        primary={{ label: 'Save as active', onPress: () => onSave('active') }}
      />
    );
  }

  if (phase === 'offline') {
    return (
      <>
        <Notice
          tone="amber"
          icon="cloud-off-outline"
          title="You’re offline"
          message="It’s kept on this phone, and saved when you’re back online."
        />
        <ButtonPair secondary={stopButton} primary={{ label: 'Done', onPress: onClose }} />
      </>
    );
  }

  if (phase === 'failed') {
    const retryButton = {
      label: 'Try again',
      icon: 'refresh',
      disabled: !saveState.canRetry,
      onPress: () => onSave(draft.save.status),
    };
    return (
      <>
        <FieldError message={getFailureMessage(draft, saveState)} />
        <ButtonPair secondary={stopButton} primary={retryButton} />
      </>
    );
  }

  const isUploading = phase === 'uploading' || isImporting;
  const busyLabel = isUploading ? `${uploadedCount} of ${totalCount} uploaded` : 'Saving…';
  return (
    <>
      {totalCount > 0 && (
        <>
          <View style={styles.progressText}>
            <AppText variant="caption" style={styles.hint}>
              Uploads continue if you leave.
            </AppText>
            <AppText variant="caption" weight="medium">
              {Math.floor(progress * 100)}%
            </AppText>
          </View>
          <UploadProgressBar label="Overall upload progress" progress={progress} />
        </>
      )}
      <ButtonPair secondary={stopButton} primary={{ isBusy: true, busyLabel }} />
    </>
  );
}

const styles = StyleSheet.create({
  hint: { flex: 1 },
  progressText: { flexDirection: 'row', gap: spacing.sm },
});
