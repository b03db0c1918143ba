import { PASSWORD_MIN_LENGTH, signUpSchema } from '../../../functions/domain/users.js';
import { Button } from '../../components/common/Button.js';
import { FormTextField } from '../../components/common/FormTextField.js';
import { PasswordField } from '../../components/common/PasswordField.js';
import { useAuthForm } from '../../hooks/users/useAuthForm.js';
import { useServices } from '../../hooks/useServices.js';
import { AuthLayout } from './AuthLayout.js';
import { EmailField } from './EmailField.js';

export function SignUpScreen({ navigation, route }) {
  const { authentication } = useServices();
  const { control, getValues, setFocus, submitForm, isSubmitting, formError } = useAuthForm({
    schema: signUpSchema,
    defaultValues: { displayName: '', email: route.params?.email ?? '', password: '' },
    onSubmit: authentication.signUp,
  });

  return (
    <AuthLayout
      title="Create your account"
      subtitle="Invited to a viewing? Use the address on your invitation."
      error={formError}
      alternative={{
        prompt: 'Already have an account?',
        label: 'Sign in',
        onPress: () => navigation.replace('SignIn', { email: getValues('email') }),
      }}
    >
      <FormTextField
        control={control}
        name="displayName"
        label="Full name"
        icon="account-outline"
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <EmailField control={control} onSubmitEditing={() => setFocus('password')} />
      <PasswordField
        control={control}
        name="password"
        isNewPassword
        hint={`At least ${PASSWORD_MIN_LENGTH} characters`}
        onSubmitEditing={submitForm}
      />
      <Button label="Create account" isBusy={isSubmitting} onPress={submitForm} />
    </AuthLayout>
  );
}
