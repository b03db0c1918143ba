import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { canEditAnswers } from '../../../functions/domain/notes.js';
import { MINUTE_MS } from '../../../functions/domain/time.js';
import { AppText } from '../../components/common/AppText.js';
import { SendStatus } from '../../components/messages/SendStatus.js';
import { AnswerInput } from '../../components/questionnaires/AnswerInput.js';
import { useAnswers } from '../../hooks/notes/useAnswers.js';
import { useOutboxActions } from '../../hooks/outbox/useOutboxActions.js';
import { useNow } from '../../hooks/useNow.js';
import { colors, spacing, textStyles } from '../../theme/index.js';
import { PanelQueryState } from './PanelState.js';

function QuestionField({ question, number, answer, isEditable, onSave, onTextFocusChange }) {
  const { retry } = useOutboxActions();
  // The saved value is trimmed and arrives a moment later, so the input keeps its own while focused.
  const [typedText, setTypedText] = useState(null);
  const offsetRef = useRef(0);
  const isText = question.type === 'text';

  function handleChange(value) {
    if (isText) setTypedText(value);
    onSave(question, value);
  }

  function handleBlur() {
    setTypedText(null);
    onTextFocusChange?.(null);
  }

  return (
    <View
      onLayout={(event) => (offsetRef.current = event.nativeEvent.layout.y)}
      onFocus={() => isText && onTextFocusChange?.(offsetRef.current)}
      style={styles.question}
    >
      <AppText variant="bodySmall" weight="semibold" color={colors.heading}>
        {number}. {question.text}
      </AppText>
      <AnswerInput
        question={question}
        value={typedText ?? answer?.value ?? ''}
        disabled={!isEditable}
        onChange={handleChange}
        onBlur={handleBlur}
      />
      <View style={styles.status}>
        {answer && (
          <SendStatus
            sendState={answer.sendState}
            sentLabel="Saved"
            onRetry={() => retry(answer.entryId)}
          />
        )}
      </View>
    </View>
  );
}

/**
 * The tenant's answers, saved as they are given. The parent scrolls it.
 * @param {(offset: number|null) => void} [props.onTextFocusChange] Receives the vertical offset of
 *   the question whose text input has focus, and null when it loses it.
 */
export function QuestionnaireForm({ viewing, onTextFocusChange }) {
  const { query, answersByQuestionId, saveAnswer } = useAnswers(viewing.id);
  const isEditable = canEditAnswers(viewing, useNow(MINUTE_MS));
  const { questions } = viewing;
  const answeredCount = questions.filter(({ id }) => answersByQuestionId[id]).length;

  return (
    <PanelQueryState query={query}>
      {() => (
        <View>
          <AppText variant="caption" style={styles.summary}>
            {answeredCount} of {questions.length} answered · Only the landlord sees these
          </AppText>
          {questions.map((question, index) => (
            <QuestionField
              key={question.id}
              question={question}
              number={index + 1}
              answer={answersByQuestionId[question.id]}
              isEditable={isEditable}
              onSave={saveAnswer}
              onTextFocusChange={onTextFocusChange}
            />
          ))}
        </View>
      )}
    </PanelQueryState>
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: spacing.md },
  question: { gap: 6, marginBottom: spacing.xs },
  status: { alignItems: 'flex-end', minHeight: textStyles.caption.lineHeight },
});
