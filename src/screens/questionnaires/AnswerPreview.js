import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { getDistinctOptions } from '../../../functions/domain/questionnaires.js';
import { AppText } from '../../components/common/AppText.js';
import { AnswerInput } from '../../components/questionnaires/AnswerInput.js';
import { colors, radii, spacing } from '../../theme/index.js';

/** The question being edited, as a tenant will see it. */
export function AnswerPreview({ control }) {
  const { text, type, options } = useWatch({ control });
  const [answersByType, setAnswersByType] = useState({});
  const question = {
    text: text.trim() || 'Your question',
    type,
    options: getDistinctOptions(options),
  };

  return (
    <View style={styles.preview}>
      <AppText variant="overline">What tenants see</AppText>
      <AppText variant="bodySmall" weight="semibold" color={colors.heading}>
        {question.text}
      </AppText>
      <AnswerInput
        question={question}
        value={answersByType[type]}
        onChange={(value) => setAnswersByType({ ...answersByType, [type]: value })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.page,
  },
});
