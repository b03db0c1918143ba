import { StyleSheet, View } from 'react-native';
import { ANSWER_MAX_LENGTH } from '../../../functions/domain/questionnaires.js';
import { spacing } from '../../theme/index.js';
import { AppText } from '../common/AppText.js';
import { Chip } from '../common/Chip.js';
import { TextField } from '../common/TextField.js';

const FIXED_OPTIONS = {
  yesno: [
    { value: 'yes', label: 'Yes' },
    { value: 'no', label: 'No' },
  ],
  scale: ['1', '2', '3', '4', '5'].map((value) => ({ value, label: value })),
};

function getOptions({ type, options }) {
  return FIXED_OPTIONS[type] ?? options.map((option) => ({ value: option, label: option }));
}

/** The control for one question. `value` is '' without an answer; a second tap clears a choice. */
export function AnswerInput({ question, value = '', onChange, onBlur, disabled = false }) {
  if (question.type === 'text') {
    return (
      <TextField
        aria-label={question.text}
        placeholder="Your answer"
        multiline
        maxLength={ANSWER_MAX_LENGTH}
        readOnly={disabled}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        inputStyle={styles.text}
      />
    );
  }

  return (
    <View style={styles.container}>
      <View role="radiogroup" aria-label={question.text} style={styles.options}>
        {getOptions(question).map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === value}
            disabled={disabled}
            onPress={() => onChange(option.value === value ? '' : option.value)}
            style={question.type !== 'choice' && styles.evenOption}
          />
        ))}
      </View>
      {question.type === 'scale' && (
        <View style={styles.scaleLabels}>
          <AppText variant="caption">Lowest</AppText>
          <AppText variant="caption">Highest</AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  text: { minHeight: 72 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  evenOption: { flex: 1 },
  scaleLabels: { flexDirection: 'row', justifyContent: 'space-between' },
});
