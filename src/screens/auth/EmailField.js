import { FormTextField } from '../../components/common/FormTextField.js';

export function EmailField(fieldProps) {
  return (
    <FormTextField
      name="email"
      label="E-mail"
      icon="email-outline"
      placeholder="name@example.com"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      enterKeyHint="next"
      {...fieldProps}
    />
  );
}
