import { useWatch } from 'react-hook-form';
import { profileSchema } from '../../../functions/domain/account.js';
import { DISPLAY_NAME_MAX_LENGTH } from '../../../functions/domain/users.js';
import { AppText } from '../../components/common/AppText.js';
import { Badge } from '../../components/common/Badge.js';
import { Button } from '../../components/common/Button.js';
import { Card } from '../../components/common/Card.js';
import { Dialog } from '../../components/common/Dialog.js';
import { FormTextField } from '../../components/common/FormTextField.js';
import { Notice } from '../../components/common/Notice.js';
import { OfflineBanner } from '../../components/common/OfflineBanner.js';
import { Screen } from '../../components/common/Screen.js';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';
import { SectionHeader } from '../../components/common/SectionHeader.js';
import { useAvatarDraft } from '../../hooks/account/useAvatarDraft.js';
import { useConnectivity } from '../../hooks/useConnectivity.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useAuthForm } from '../../hooks/users/useAuthForm.js';
import { useServices } from '../../hooks/useServices.js';
import { useSession } from '../../hooks/useSession.js';
import { colors } from '../../theme/index.js';
import { showToast } from '../../utils/toast.js';
import { AvatarEditor } from './AvatarEditor.js';

export function EditProfileScreen({ navigation }) {
  const { account } = useServices();
  const { profile, email, isEmailVerified } = useSession();
  const connectivity = useConnectivity();
  const avatarDraft = useAvatarDraft();

  const { control, submitForm, isSubmitting, formError } = useAuthForm({
    schema: profileSchema,
    defaultValues: { displayName: profile.displayName },
    onSubmit: saveProfile,
  });
  const displayName = useWatch({ control, name: 'displayName' });
  const isDirty = displayName !== profile.displayName || avatarDraft.avatarFile !== undefined;
  const { allowExit, discardDialog } = useDiscardGuard({ isDirty, isSaving: isSubmitting });

  async function saveProfile(values) {
    await account.saveProfile({ ...values, avatarFile: avatarDraft.avatarFile });
    showToast('Profile saved');
    allowExit();
    navigation.goBack();
  }

  const footer = (
    <>
      {formError ? <Notice tone="red" icon="alert-circle-outline" message={formError} /> : null}
      <Button
        label="Save"
        disabled={!isDirty && !isSubmitting}
        isBusy={isSubmitting}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title="Edit profile" onBack={navigation.goBack} />}
      banner={<OfflineBanner {...connectivity} />}
      footer={footer}
    >
      <Card>
        <AvatarEditor profile={profile} draft={avatarDraft} disabled={isSubmitting} />
      </Card>
      <FormTextField
        control={control}
        name="displayName"
        label="Name"
        hint="Shown on your invitations, messages and reports."
        icon="account-outline"
        characterLimit={DISPLAY_NAME_MAX_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
      />
      <Card>
        <SectionHeader
          title="E-mail"
          trailing={
            isEmailVerified ? (
              <Badge tone="green" label="Verified" />
            ) : (
              <Badge tone="amber" label="Not verified" />
            )
          }
        />
        <AppText variant="label" color={colors.secondary}>
          {email}
        </AppText>
      </Card>
      <Dialog
        title="Discard your changes?"
        message="Your new name or photo hasn’t been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        {...discardDialog}
      />
    </Screen>
  );
}
