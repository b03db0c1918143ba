import { useNavigation } from '@react-navigation/native';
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

export function PropertyEditor({ initialDraft }) {
  const navigation = useNavigation();
  const { draft, importState, storageError, discardDraft } = useOpenDraft(initialDraft);
  const { scrollRef, contentRef, registerField, scrollToFirstField } = useScrollToField();
  const form = usePropertyForm(draft, scrollToFirstField);
  const closeEditor = () => navigation.goBack();

  // popTo returns to the property's detail screen, or replaces the editor if there is none.
  useSaveListener(({ propertyId }) => {
    if (propertyId === draft.propertyId) navigation.popTo('PropertyDetail', { propertyId });
  });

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
          onSave={form.save}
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
