import { useWatch } from 'react-hook-form';
import {
  deletionConfirmationSchema,
  deletionFormSchema,
} from '../../../functions/domain/account.js';
import { showToast } from '../../utils/toast.js';
import { useAuthForm } from '../users/useAuthForm.js';
import { useServices } from '../useServices.js';

/** As `useAuthForm`, plus `isConfirmed`: whether the confirmation word has been typed. */
export function useDeletionForm() {
  const { account, session } = useServices();

  async function deleteMyData(values) {
    const { userServices } = session.getState();
    await account.deleteMyData(values);
    // The session normally signs out sooner, on seeing the profile marked as deleted.
    if (session.getState().userServices === userServices) await session.signOut();
    showToast('Your account is closed and your data is being deleted.');
  }

  const form = useAuthForm({
    schema: deletionFormSchema,
    defaultValues: { confirmation: '', password: '' },
    onSubmit: deleteMyData,
  });
  const confirmation = useWatch({ control: form.control, name: 'confirmation' });

  return { ...form, isConfirmed: deletionConfirmationSchema.safeParse(confirmation).success };
}
