import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';
import { QUESTION_MAX_COUNT } from '../../../functions/domain/questionnaires.js';
import { ActionSheet } from '../../components/common/ActionSheet.js';
import { Button } from '../../components/common/Button.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { Notice } from '../../components/common/Notice.js';
import { SectionHeader } from '../../components/common/SectionHeader.js';
import { useServices } from '../../hooks/useServices.js';
import { spacing } from '../../theme/index.js';
import { showToast } from '../../utils/toast.js';
import { CopyQuestions } from './CopyQuestions.js';
import { QuestionCard } from './QuestionCard.js';
import { QuestionSheet } from './QuestionSheet.js';
import { QuestionSuggestions } from './QuestionSuggestions.js';

export function QuestionList({ propertyId, editor }) {
  const { adapters } = useServices();
  const { questions, isFull } = editor;
  const [editedQuestion, setEditedQuestion] = useState(null);
  const [menu, setMenu] = useState({ isOpen: false, index: 0 });

  function moveQuestion({ from, to }) {
    adapters.playHaptic();
    editor.setQuestions(reorderItems(questions, from, to));
  }

  function deleteQuestion(index) {
    const question = questions[index];
    editor.removeQuestion(question.id);
    showToast('Question deleted', {
      label: 'Undo',
      onPress: () => editor.restoreQuestion(question, index),
    });
  }

  function submitQuestion(content) {
    if (editedQuestion.id) editor.updateQuestion(editedQuestion.id, content);
    else editor.addQuestions([content]);
    setEditedQuestion(null);
  }

  function getActions(index) {
    const moveTo = (to) => () => moveQuestion({ from: index, to });
    return [
      { label: 'Edit', icon: 'pencil-outline', onPress: () => setEditedQuestion(questions[index]) },
      index > 0 && { label: 'Move up', icon: 'arrow-up', onPress: moveTo(index - 1) },
      index < questions.length - 1 && {
        label: 'Move down',
        icon: 'arrow-down',
        onPress: moveTo(index + 1),
      },
      {
        label: 'Delete',
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: () => deleteQuestion(index),
      },
    ];
  }

  const header =
    questions.length === 0 ? (
      <EmptyState
        illustration="questions"
        title="Ask what matters to you"
        message="Tenants answer during the viewing, and you read their answers in each report."
      />
    ) : (
      <SectionHeader
        title="Questions"
        detail={`${questions.length} of ${QUESTION_MAX_COUNT}`}
        style={styles.header}
      />
    );

  const footer = (
    <View style={styles.footer}>
      {isFull ? (
        <Notice message={`That’s the limit of ${QUESTION_MAX_COUNT}. Delete one to add another.`} />
      ) : (
        <>
          <Button
            label="Add question"
            icon="plus"
            variant="tint"
            onPress={() => setEditedQuestion({})}
          />
          <CopyQuestions propertyId={propertyId} editor={editor} />
          <QuestionSuggestions
            questions={questions}
            onAdd={(suggestion) => editor.addQuestions([suggestion])}
          />
        </>
      )}
    </View>
  );

  return (
    <>
      <ReorderableList
        data={questions}
        keyExtractor={(question) => question.id}
        onReorder={moveQuestion}
        shouldUpdateActiveItem
        renderItem={({ item, index }) => (
          <QuestionCard
            question={item}
            number={index + 1}
            onEdit={() => setEditedQuestion(item)}
            onOpenActions={() => setMenu({ isOpen: true, index })}
          />
        )}
        initialNumToRender={QUESTION_MAX_COUNT}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        contentContainerStyle={styles.content}
      />
      <ActionSheet
        isVisible={menu.isOpen}
        title={`Question ${menu.index + 1}`}
        actions={getActions(menu.index)}
        onClose={() => setMenu({ ...menu, isOpen: false })}
      />
      {editedQuestion && (
        <QuestionSheet
          question={editedQuestion}
          onSubmit={submitQuestion}
          onClose={() => setEditedQuestion(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  header: { paddingVertical: spacing.sm },
  footer: { gap: spacing.xs, marginTop: spacing.sm },
});
