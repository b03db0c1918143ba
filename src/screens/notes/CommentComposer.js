import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  COMMENT_CATEGORY_LABELS,
  COMMENT_MAX_LENGTH,
  SENTIMENT_LABELS,
  SENTIMENTS,
} from '../../../functions/domain/notes.js';
import { Chip } from '../../components/common/Chip.js';
import { IconButton } from '../../components/common/IconButton.js';
import { PickerField } from '../../components/common/PickerField.js';
import { ComposerInput, LengthCounter } from '../../components/messages/ComposerInput.js';
import { SENTIMENT_STYLES } from '../../components/notes/sentiments.js';
import { useCommentComposer } from '../../hooks/notes/useComments.js';
import { colors, radii, spacing, tones } from '../../theme/index.js';

const CATEGORY_OPTIONS = Object.entries(COMMENT_CATEGORY_LABELS).map(([value, label]) => ({
  value,
  label,
}));

export function CommentComposer({ viewing, onSend }) {
  const { draft, updateDraft, canSend, sendDraft } = useCommentComposer(viewing);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.composer}>
      <View role="radiogroup" aria-label="Sentiment" style={styles.sentiments}>
        {SENTIMENTS.map((sentiment) => (
          <Chip
            key={sentiment}
            label={SENTIMENT_LABELS[sentiment]}
            icon={SENTIMENT_STYLES[sentiment].icon}
            tone={tones[SENTIMENT_STYLES[sentiment].tone]}
            isSelected={draft.sentiment === sentiment}
            onPress={() => updateDraft({ sentiment })}
            style={styles.sentiment}
          />
        ))}
      </View>
      <View style={[styles.box, isFocused && styles.focusedBox]}>
        <ComposerInput
          aria-label="Your comment"
          placeholder="Add a comment for everyone"
          value={draft.text}
          onChangeText={(text) => updateDraft({ text })}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
        <View style={styles.actions}>
          <PickerField
            isCompact
            label="Category"
            options={CATEGORY_OPTIONS}
            value={draft.category}
            onChange={(category) => updateDraft({ category })}
          />
          <View style={styles.counter}>
            <LengthCounter text={draft.text} maxLength={COMMENT_MAX_LENGTH} />
          </View>
          <IconButton
            icon="send-outline"
            label="Post comment"
            variant="primary"
            disabled={!canSend}
            onPress={() => sendDraft().then(onSend)}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
  sentiments: { flexDirection: 'row', gap: 6 },
  sentiment: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: spacing.xs },
  box: {
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  focusedBox: { borderColor: colors.primary },
  input: { maxHeight: 66, marginVertical: 2, paddingHorizontal: spacing.md },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 6,
    paddingTop: 0,
  },
  counter: { flex: 1 },
});
