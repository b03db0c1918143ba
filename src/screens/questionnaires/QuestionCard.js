import { Pressable, StyleSheet, View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import { QUESTION_TYPE_LABELS } from '../../../functions/domain/questionnaires.js';
import { AppText } from '../../components/common/AppText.js';
import { Badge } from '../../components/common/Badge.js';
import { Card } from '../../components/common/Card.js';
import { Icon } from '../../components/common/Icon.js';
import { IconButton } from '../../components/common/IconButton.js';
import { PressableArea } from '../../components/common/PressableArea.js';
import { colors, sizes, spacing } from '../../theme/index.js';

const TYPE_ICONS = {
  yesno: 'check-circle-outline',
  choice: 'radiobox-marked',
  scale: 'numeric',
  text: 'text',
};

export function QuestionCard({ question, number, onEdit, onOpenActions }) {
  const startDrag = useReorderableDrag();
  const isDragging = useIsActive();

  return (
    <Card isPadded={false} style={[styles.card, isDragging && styles.dragging]}>
      <Pressable
        testID={`question-drag-handle-${number}`}
        accessible={false}
        tabIndex={-1}
        onPressIn={startDrag}
        style={styles.handle}
      >
        <Icon name="drag-vertical" size={24} />
      </Pressable>
      <PressableArea
        aria-label={`Edit question ${number}: ${question.text}`}
        onPress={onEdit}
        style={styles.summary}
      >
        <AppText variant="bodySmall" weight="semibold" color={colors.heading}>
          {number}. {question.text}
        </AppText>
        {question.options && <AppText variant="caption">{question.options.join(' · ')}</AppText>}
        <View style={styles.badgeRow}>
          <Badge
            tone="blue"
            icon={TYPE_ICONS[question.type]}
            label={QUESTION_TYPE_LABELS[question.type]}
          />
          {isDragging && <Badge label="Moving" icon="swap-vertical" />}
        </View>
      </PressableArea>
      <IconButton
        variant="plain"
        icon="dots-horizontal"
        label={`Options for question ${number}`}
        onPress={onOpenActions}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm,
    paddingRight: spacing.xs,
  },
  dragging: { borderColor: colors.primary },
  handle: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
  summary: { flex: 1, gap: 6, paddingVertical: spacing.md },
  badgeRow: { flexDirection: 'row', gap: spacing.sm },
});
