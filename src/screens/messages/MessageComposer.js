import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MESSAGE_MAX_LENGTH } from '../../../functions/domain/messages.js';
import { getFirstName } from '../../../functions/domain/users.js';
import { IconButton } from '../../components/common/IconButton.js';
import { ComposerInput, LengthCounter } from '../../components/messages/ComposerInput.js';
import { useMessageComposer } from '../../hooks/messages/useMessages.js';
import { colors, radii, spacing } from '../../theme/index.js';

export function MessageComposer({ threadId, member, onSend }) {
  const { draft, updateDraft, canSend, sendDraft } = useMessageComposer(threadId);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <>
      <LengthCounter text={draft.text} maxLength={MESSAGE_MAX_LENGTH} />
      <View style={styles.row}>
        <ComposerInput
          aria-label="Your message"
          placeholder={`Message ${getFirstName(member.displayName)}`}
          value={draft.text}
          onChangeText={(text) => updateDraft({ text })}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, isFocused && styles.focusedInput]}
        />
        <IconButton
          icon="send-outline"
          label="Send message"
          variant="primary"
          disabled={!canSend}
          onPress={() => sendDraft().then(onSend)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    flex: 1,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  focusedInput: { borderColor: colors.primary },
});
