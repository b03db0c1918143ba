import { useState } from 'react';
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

function QuestionField({ question, number, answer, isEditable, onSave }) {
  const { retry } = useOutboxActions();
  // The saved value is trimmed and arrives a moment later, so the input keeps its own while focused.
  const [typedText, setTypedText] = useState(null);

  function handleChange(value) {
    if (question.type === 'text') setTypedText(value);
    onSave(question, value);
  }

  return (
    <View style={styles.question}>
      <AppText variant="bodySmall" weight="semibold" color={colors.heading}>
        {number}. {question.text}
      </AppText>
      <AnswerInput
        question={question}
        value={typedText ?? answer?.value ?? ''}
        disabled={!isEditable}
        onChange={handleChange}
        onBlur={() => setTypedText(null)}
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

/** The tenant's answers, saved as they are given. The parent scrolls it. */
export function QuestionnaireForm({ viewing }) {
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
            />
          ))}
        </View>
      )}
    </PanelQueryState>
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: spacing.md },
  question: { gap: 6 },
  status: { alignItems: 'flex-end', minHeight: textStyles.caption.lineHeight },
});
