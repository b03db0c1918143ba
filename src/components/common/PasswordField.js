import { useState } from 'react';
import { FormTextField } from './FormTextField.js';
import { IconButton } from './IconButton.js';

/** A FormTextField for a password, with a control that reveals it. */
export function PasswordField({ isNewPassword = false, ...fieldProps }) {
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <FormTextField
      label="Password"
      icon="lock-outline"
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNewPassword ? 'new-password' : 'current-password'}
      enterKeyHint="go"
      trailing={
        <IconButton
          variant="plain"
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? 'Hide password' : 'Show password'}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}
