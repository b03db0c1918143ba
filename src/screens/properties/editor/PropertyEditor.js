import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollViewContainer } from 'react-native-reorderable-list';
import { Screen } from '../../../components/common/Screen.js';
import { useOpenDraft } from '../../../hooks/properties/useOpenDraft.js';
import { usePropertyForm } from '../../../hooks/properties/usePropertyForm.js';
import { useSaveListener } from '../../../hooks/properties/useSaveListener.js';
import { spacing } from '../../../theme/index.js';
import { DetailFields } from './DetailFields.js';
import { EditorHeader } from './EditorHeader.js';
import { FloorplanSection } from './FloorplanSection.js';
import { PhotoSection } from './PhotoSection.js';
import { SaveBar } from './SaveBar.js';
import { useScrollToField } from './useScrollToField.js';

/** Leaves for Property detail after the save, but not from under a screen that is on top. */
function useDetailAfterSave(propertyId) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [isSaved, setIsSaved] = useState(false);

  useSaveListener((save) => {
    if (save.propertyId === propertyId) setIsSaved(true);
  });
  useEffect(() => {
    // popTo replaces the editor when the stack has no such screen.
    if (isSaved && isFocused) navigation.popTo('PropertyDetail', { propertyId });
  }, [isSaved, isFocused, navigation, propertyId]);
}

export function PropertyEditor({ initialDraft }) {
  const navigation = useNavigation();
  const { draft, importState, storageError, discardDraft } = useOpenDraft(initialDraft);
  const { scrollRef, contentRef, registerField, scrollToFirstField } = useScrollToField();
  const form = usePropertyForm(draft, scrollToFirstField);
  const closeEditor = () => navigation.goBack();
  useDetailAfterSave(draft.propertyId);

  return (
    <Screen
      scrollRef={scrollRef}
      ScrollViewComponent={ScrollViewContainer}
      header={
        <EditorHeader
          draft={draft}
          storageError={storageError}
          onClose={closeEditor}
          onDiscard={discardDraft}
        />
      }
      footer={
        <SaveBar
          draft={draft}
          isImporting={importState?.isRunning ?? false}
          onSave={form.saveProperty}
          onStop={form.stopSave}
          onClose={closeEditor}
        />
      }
      contentStyle={styles.scrollContent}
    >
      <View ref={contentRef} collapsable={false} style={styles.sections}>
        <View ref={registerField('photos')}>
          <PhotoSection
            propertyId={draft.propertyId}
            items={draft.items}
            isSaving={draft.save !== null}
            importState={importState}
            error={form.photoError}
          />
        </View>
        <FloorplanSection draft={draft} importState={importState} />
        <DetailFields
          control={form.control}
          currencyOptions={form.currencyOptions}
          registerField={registerField}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollContent: { paddingTop: 0 },
  sections: { gap: spacing.lg },
});
