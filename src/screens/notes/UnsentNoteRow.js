import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText.js';
import { Button } from '../../components/common/Button.js';
import { IconButton } from '../../components/common/IconButton.js';
import { colors, spacing } from '../../theme/index.js';

/** `actions` holds Button props; falsy entries are skipped. */
export function UnsentNoteRow({ leading, caption, text, actions = [], onDelete }) {
  const buttons = actions.filter(Boolean);

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        {leading}
        <View style={styles.text}>
          <AppText variant="caption">{caption}</AppText>
          <AppText selectable variant="bodySmall" color={colors.heading}>
            {text}
          </AppText>
        </View>
        <IconButton variant="plain" icon="trash-can-outline" label="Delete" onPress={onDelete} />
      </View>
      {buttons.length > 0 && (
        <View style={styles.buttons}>
          {buttons.map((button) => (
            <Button key={button.label} variant="tint" isCompact style={styles.button} {...button} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, padding: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
