import { StyleSheet, View } from 'react-native';
import {
  filterUnusedQuestions,
  QUESTION_TYPE_LABELS,
  SUGGESTED_QUESTIONS,
} from '../../../functions/domain/questionnaires.js';
import { AppText } from '../../components/common/AppText.js';
import { ListCard } from '../../components/common/Card.js';
import { IconCircle } from '../../components/common/IconCircle.js';
import { ListRow } from '../../components/common/ListRow.js';
import { SectionHeader } from '../../components/common/SectionHeader.js';
import { spacing } from '../../theme/index.js';

export function QuestionSuggestions({ questions, onAdd }) {
  const suggestions = filterUnusedQuestions(SUGGESTED_QUESTIONS, questions);
  if (suggestions.length === 0) return null;

  return (
    <View style={styles.section}>
      <SectionHeader isOverline title="Suggested questions" />
      <ListCard>
        {suggestions.map((suggestion) => (
          <ListRow
            key={suggestion.key}
            aria-label={`Add: ${suggestion.text}`}
            title={suggestion.text}
            subtitle={QUESTION_TYPE_LABELS[suggestion.type]}
            trailing={<IconCircle name="plus" size={36} />}
            onPress={() => onAdd(suggestion)}
          />
        ))}
      </ListCard>
      <AppText variant="caption">
        Tenants can compare their answers to these across every home they view.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.lg },
});
