import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { MAX_COUNT_BY_KIND } from '../../../../functions/domain/propertyDrafts.js';
import { ActionSheet } from '../../../components/common/ActionSheet.js';
import { AppText } from '../../../components/common/AppText.js';
import { FieldError } from '../../../components/common/Field.js';
import { Notice } from '../../../components/common/Notice.js';
import { SectionHeader } from '../../../components/common/SectionHeader.js';
import { colors, sizes, spacing } from '../../../theme/index.js';
import { getErrorMessage } from '../../../utils/errorMessages/index.js';
import { AddMediaPrompt } from './AddMediaPrompt.js';

const LIBRARY_SOURCE = { source: 'library', label: 'Choose from library', icon: 'image-outline' };
const CAMERA_SOURCE = { source: 'camera', label: 'Take a photo', icon: 'camera-outline' };
const DOCUMENTS_SOURCE = { source: 'documents', label: 'Choose a file', icon: 'file-outline' };

const SECTIONS = {
  photo: { title: 'Photos', addLabel: 'Add photos', sources: [LIBRARY_SOURCE, CAMERA_SOURCE] },
  floorplan: {
    title: 'Floorplans',
    addLabel: 'Add floorplan',
    sources: [DOCUMENTS_SOURCE, LIBRARY_SOURCE, CAMERA_SOURCE],
  },
};

function ImportErrors({ errors, editor }) {
  const needsSettings = errors.some(
    ({ code, details }) => code === 'camera-permission-denied' && !details.canAskAgain,
  );

  return (
    <Notice
      tone="red"
      icon="alert-circle-outline"
      message={errors.map(getErrorMessage).join('\n')}
      action={
        needsSettings
          ? { label: 'Open settings', onPress: () => editor.openSystemSettings() }
          : { label: 'Dismiss', onPress: editor.dismissImportErrors }
      }
    />
  );
}

/**
 * What the photo and floorplan sections share: the header, picking, the import's progress and
 * errors, and the empty prompt. `editor` is the result of `useDraftItems`.
 */
export function MediaSection({ kind, editor, importState, error, children }) {
  const { title, addLabel, sources } = SECTIONS[kind];
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const openSheet = () => setIsSheetVisible(true);
  const isImporting = importState?.isRunning ?? false;
  const ownImport = importState?.kind === kind ? importState : null;
  const isEmpty = editor.items.length === 0;

  return (
    <View style={styles.section}>
      <SectionHeader
        title={title}
        detail={`${editor.items.length} of ${MAX_COUNT_BY_KIND[kind]}`}
        action={
          !isEmpty &&
          !editor.isFull && {
            label: addLabel,
            icon: 'plus',
            disabled: isImporting,
            onPress: openSheet,
          }
        }
        style={styles.header}
      />
      {ownImport?.errors.length > 0 && <ImportErrors errors={ownImport.errors} editor={editor} />}
      {ownImport?.isRunning && ownImport.totalCount > 0 && (
        <View role="status" aria-live="polite" style={styles.importProgress}>
          <ActivityIndicator aria-hidden color={colors.primary} />
          <AppText variant="label">
            Preparing {Math.min(ownImport.doneCount + 1, ownImport.totalCount)} of{' '}
            {ownImport.totalCount}…
          </AppText>
        </View>
      )}
      {isEmpty ? (
        <AddMediaPrompt
          kind={kind}
          label={addLabel}
          isInvalid={Boolean(error)}
          disabled={isImporting}
          onPress={openSheet}
        />
      ) : (
        children
      )}
      {error ? <FieldError message={error} /> : null}
      <ActionSheet
        isVisible={isSheetVisible}
        title={addLabel}
        onClose={() => setIsSheetVisible(false)}
        actions={sources.map(({ source, ...action }) => ({
          ...action,
          onPress: () => editor.pickFiles(source),
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: { minHeight: sizes.touchTarget, marginBottom: -spacing.xs },
  importProgress: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
