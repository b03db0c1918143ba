import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { Dialog } from '../../components/common/Dialog.js';
import { OfflineBanner } from '../../components/common/OfflineBanner.js';
import { QueryState } from '../../components/common/QueryState.js';
import { Screen } from '../../components/common/Screen.js';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';
import { useProperty } from '../../hooks/properties/useProperty.js';
import { useQuestionnaireEditor } from '../../hooks/questionnaires/useQuestionnaireEditor.js';
import { useAction } from '../../hooks/useAction.js';
import { useConnectivity } from '../../hooks/useConnectivity.js';
import { spacing } from '../../theme/index.js';
import { showToast } from '../../utils/toast.js';
import { QuestionList } from './QuestionList.js';

export function QuestionnaireBuilderScreen({ navigation, route }) {
  const { propertyId } = route.params;
  const { data: property } = useProperty(propertyId);
  const editor = useQuestionnaireEditor(propertyId);
  const connectivity = useConnectivity();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const save = useAction(async () => {
    await editor.saveQuestions();
    showToast('Questionnaire saved');
    navigation.goBack();
  });
  const discard = useAction(async () => {
    setIsConfirmingDiscard(false);
    await editor.discardChanges();
    navigation.goBack();
  });

  function closeBuilder() {
    if (editor.hasChanges) setIsConfirmingDiscard(true);
    else navigation.goBack();
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title="Questionnaire"
          subtitle={editor.hasChanges ? 'Unsaved changes' : property?.title}
          onClose={closeBuilder}
        />
      }
      banner={<OfflineBanner {...connectivity} />}
      footer={
        <Button
          label="Save questionnaire"
          disabled={!editor.hasChanges}
          isBusy={save.isPending}
          onPress={save.run}
        />
      }
    >
      <QueryState query={editor.query} style={styles.skeleton}>
        {() => <QuestionList propertyId={propertyId} editor={editor} />}
      </QueryState>
      <Dialog
        isVisible={isConfirmingDiscard}
        isDestructive
        title="Discard your changes?"
        message="The questionnaire will stay as it was last saved."
        confirmLabel="Discard changes"
        cancelLabel="Keep editing"
        onConfirm={discard.run}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { padding: spacing.gutter },
});
