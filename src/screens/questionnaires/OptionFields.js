import { useController } from 'react-hook-form';
import {
  OPTION_MAX_COUNT,
  OPTION_MAX_LENGTH,
  OPTION_MIN_COUNT,
} from '../../../functions/domain/questionnaires.js';
import { Button } from '../../components/common/Button.js';
import { Field } from '../../components/common/Field.js';
import { IconButton } from '../../components/common/IconButton.js';
import { TextField } from '../../components/common/TextField.js';

export function OptionFields({ control }) {
  const {
    field: { value: options, onChange, ref },
    fieldState: { error },
  } = useController({ control, name: 'options' });
  // A failed submit focuses the input that has `ref`, which brings its error into view.
  const blankIndex = options.findIndex((option) => option.trim() === '');
  const errorIndex = blankIndex === -1 ? options.length - 1 : blankIndex;

  return (
    <Field label="Options" counter={`${options.length} of ${OPTION_MAX_COUNT}`}>
      {options.map((option, index) => (
        <TextField
          key={index}
          {...(index === errorIndex && { ref, error: error?.message })}
          aria-label={`Option ${index + 1}`}
          placeholder={`Option ${index + 1}`}
          maxLength={OPTION_MAX_LENGTH}
          value={option}
          onChangeText={(text) => onChange(options.map((item, i) => (i === index ? text : item)))}
          trailing={
            options.length > OPTION_MIN_COUNT && (
              <IconButton
                variant="plain"
                icon="close"
                label={`Remove option ${index + 1}`}
                onPress={() => onChange(options.filter((_, i) => i !== index))}
              />
            )
          }
        />
      ))}
      {options.length < OPTION_MAX_COUNT && (
        <Button
          label="Add option"
          icon="plus"
          variant="tint"
          isCompact
          onPress={() => onChange([...options, ''])}
        />
      )}
    </Field>
  );
}
