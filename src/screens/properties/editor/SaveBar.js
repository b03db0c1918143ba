import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../../../functions/domain/text.js';
import { AppText } from '../../../components/common/AppText.js';
import { Button } from '../../../components/common/Button.js';
import { FieldError } from '../../../components/common/Field.js';
import { Notice } from '../../../components/common/Notice.js';
import { UploadProgressBar } from '../../../components/properties/UploadProgressBar.js';
import { useSaveState } from '../../../hooks/properties/useSaveState.js';
import { spacing } from '../../../theme/index.js';
import { getErrorMessage } from '../../../utils/errorMessages/index.js';

/** `secondary` and `primary` hold Button props; `children` go above the buttons. */
function ButtonBar({ secondary, primary, children }) {
  return (
    <>
      {children}
      <View style={styles.buttons}>
        {secondary && <Button variant="outline" {...secondary} />}
        <Button style={styles.primary} {...primary} />
      </View>
    </>
  );
}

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
      <ButtonBar primary={{ label: 'Save changes', onPress: () => onSave(draft.storedStatus) }} />
    ) : (
      <ButtonBar
        secondary={{ label: 'Save as draft', onPress: () => onSave('draft') }}
        primary={{ label: 'Save as active', onPress: () => onSave('active') }}
      />
    );
  }

  if (phase === 'offline') {
    return (
      <ButtonBar secondary={stopButton} primary={{ label: 'Done', onPress: onClose }}>
        <Notice
          tone="amber"
          icon="cloud-off-outline"
          title="You’re offline"
          message="Everything is kept on this phone, and will be saved when you’re back online."
        />
      </ButtonBar>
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
      <ButtonBar secondary={stopButton} primary={retryButton}>
        <FieldError message={getFailureMessage(draft, saveState)} />
      </ButtonBar>
    );
  }

  const isUploading = phase === 'uploading' || isImporting;
  const busyLabel = isUploading ? `${uploadedCount} of ${totalCount} uploaded` : 'Saving…';
  return (
    <ButtonBar secondary={stopButton} primary={{ isBusy: true, busyLabel }}>
      {totalCount > 0 && (
        <>
          <View style={styles.progressText}>
            <AppText variant="caption" style={styles.primary}>
              Uploads continue if you close this screen.
            </AppText>
            <AppText variant="caption" weight="medium">
              {Math.floor(progress * 100)}%
            </AppText>
          </View>
          <UploadProgressBar label="Overall upload progress" progress={progress} />
        </>
      )}
    </ButtonBar>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.md },
  primary: { flex: 1 },
  progressText: { flexDirection: 'row', gap: spacing.sm },
});
