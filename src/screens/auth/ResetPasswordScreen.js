import { useState } from 'react';
import { passwordResetSchema } from '../../../functions/domain/users.js';
import { Button } from '../../components/common/Button.js';
import { useAuthForm } from '../../hooks/users/useAuthForm.js';
import { useServices } from '../../hooks/useServices.js';
import { AuthLayout } from './AuthLayout.js';
import { EmailField } from './EmailField.js';
import { MailConfirmation } from './MailConfirmation.js';

export function ResetPasswordScreen({ navigation, route }) {
  const { authentication } = useServices();
  const [recipient, setRecipient] = useState(null);
  const { control, submitForm, isSubmitting, formError } = useAuthForm({
    schema: passwordResetSchema,
    defaultValues: { email: route.params?.email ?? '' },
    async onSubmit({ email }) {
      await authentication.sendPasswordReset(email);
      setRecipient(email);
    },
  });

  if (recipient) {
    return (
      <AuthLayout title="Check your inbox" subtitle="Follow the link to choose a new password.">
        <MailConfirmation
          introduction="If it has an account, we’ve sent a link to"
          email={recipient}
          onResend={() => authentication.sendPasswordReset(recipient)}
        >
          <Button label="Back to sign in" onPress={navigation.goBack} />
        </MailConfirmation>
      </AuthLayout>
    );
  }

  return (
    <AuthLayout
      title="Reset your password"
      subtitle="We’ll e-mail you a link to choose a new one."
      error={formError}
    >
      <EmailField control={control} enterKeyHint="send" onSubmitEditing={submitForm} />
      <Button label="Send reset link" isBusy={isSubmitting} onPress={submitForm} />
    </AuthLayout>
  );
}
