import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { getErrorMessage } from '../../utils/errorMessages/index.js';

const FIELD_BY_ERROR_CODE = {
  'auth/email-already-in-use': 'email',
  'auth/invalid-email': 'email',
  'auth/invalid-credential': 'password',
  'auth/user-not-found': 'password',
  'auth/wrong-password': 'password',
  'incorrect-password': 'password',
  'auth/weak-password': 'password',
  'auth/password-does-not-meet-requirements': 'password',
};

/** A form whose refused submission shows beside its field, or as `formError`, and keeps the values. */
export function useAuthForm({ schema, defaultValues, onSubmit }) {
  const { control, formState, getValues, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(schema),
    defaultValues,
  });

  const submitForm = handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      const fieldName = FIELD_BY_ERROR_CODE[error.code];
      // On a small phone, the keyboard would hide `formError`.
      if (!fieldName) Keyboard.dismiss();
      setError(fieldName ?? 'root', { message: getErrorMessage(error) }, { shouldFocus: true });
    }
  });

  return {
    control,
    getValues,
    setFocus,
    submitForm,
    isSubmitting: formState.isSubmitting,
    formError: formState.errors.root?.message,
  };
}
