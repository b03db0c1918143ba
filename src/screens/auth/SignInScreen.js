import { signInSchema } from '../../../functions/domain/users.js';
import { Button } from '../../components/common/Button.js';
import { PasswordField } from '../../components/common/PasswordField.js';
import { useAuthForm } from '../../hooks/users/useAuthForm.js';
import { useServices } from '../../hooks/useServices.js';
import { AuthLayout } from './AuthLayout.js';
import { EmailField } from './EmailField.js';

export function SignInScreen({ navigation, route }) {
  const { authentication } = useServices();
  const { control, getValues, setFocus, submitForm, isSubmitting, formError } = useAuthForm({
    schema: signInSchema,
    defaultValues: { email: route.params?.email ?? '', password: '' },
    onSubmit: authentication.signIn,
  });

  return (
    <AuthLayout
      title="Sign in"
      subtitle="Your viewings and reports are waiting."
      error={formError}
      alternative={{
        prompt: 'First time here?',
        label: 'Create account',
        onPress: () => navigation.replace('SignUp', { email: getValues('email') }),
      }}
    >
      <EmailField control={control} onSubmitEditing={() => setFocus('password')} />
      <PasswordField control={control} name="password" onSubmitEditing={submitForm} />
      <Button label="Sign in" isBusy={isSubmitting} onPress={submitForm} />
      <Button
        label="Reset your password"
        variant="text"
        isCompact
        onPress={() => navigation.navigate('ResetPassword', { email: getValues('email') })}
      />
    </AuthLayout>
  );
}
