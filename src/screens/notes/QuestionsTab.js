import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme/index.js';
import { PanelMessage } from './PanelState.js';
import { QuestionnaireForm } from './QuestionnaireForm.js';

export function QuestionsTab({ viewing }) {
  const scrollRef = useRef(null);
  const focusedOffsetRef = useRef(null);

  // The panel shrinks as the keyboard opens, so this also runs on each layout.
  function revealFocusedQuestion() {
    const y = focusedOffsetRef.current;
    if (y !== null) scrollRef.current.scrollTo({ y, animated: false });
  }

  function handleTextFocusChange(offset) {
    focusedOffsetRef.current = offset;
    revealFocusedQuestion();
  }

  if (viewing.questions.length === 0) {
    return (
      <PanelMessage
        icon="clipboard-text-outline"
        title="No questions for this home"
        message="You can still comment and give your rating."
      />
    );
  }
  return (
    <ScrollView
      ref={scrollRef}
      onLayout={revealFocusedQuestion}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <QuestionnaireForm viewing={viewing} onTextFocusChange={handleTextFocusChange} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
