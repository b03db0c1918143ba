import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { MAX_ROOM_COUNT } from '../../../../functions/domain/properties.js';
import { AppText } from '../../../components/common/AppText.js';
import { Field, fieldBoxStyle } from '../../../components/common/Field.js';
import { IconButton } from '../../../components/common/IconButton.js';
import { radii, spacing } from '../../../theme/index.js';

export function RoomCountField({ control, name, label }) {
  const { value, onChange } = useController({ control, name }).field;

  return (
    <Field label={label} style={styles.field}>
      <View style={[fieldBoxStyle, styles.box]}>
        <IconButton
          variant="tint"
          icon="minus"
          label={`Fewer ${name}`}
          disabled={value === 0}
          onPress={() => onChange(value - 1)}
          style={styles.button}
        />
        <AppText variant="title" accessibilityLabel={`${label}: ${value}`} aria-live="polite">
          {value}
        </AppText>
        <IconButton
          variant="tint"
          icon="plus"
          label={`More ${name}`}
          disabled={value === MAX_ROOM_COUNT}
          onPress={() => onChange(value + 1)}
          style={styles.button}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  box: { justifyContent: 'space-between', paddingHorizontal: spacing.xs - 1 },
  button: { borderRadius: radii.control - spacing.xs },
});
