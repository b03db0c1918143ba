import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { profileSchema } from '../../../functions/domain/account.js';
import { DISPLAY_NAME_MAX_LENGTH } from '../../../functions/domain/users.js';
import { Badge } from '../../components/common/Badge.js';
import { Button } from '../../components/common/Button.js';
import { Card, ListCard } from '../../components/common/Card.js';
import { Dialog } from '../../components/common/Dialog.js';
import { FormTextField } from '../../components/common/FormTextField.js';
import { ListRow } from '../../components/common/ListRow.js';
import { Notice } from '../../components/common/Notice.js';
import { OfflineBanner } from '../../components/common/OfflineBanner.js';
import { Screen } from '../../components/common/Screen.js';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';
import { useAvatarDraft } from '../../hooks/account/useAvatarDraft.js';
import { useConnectivity } from '../../hooks/useConnectivity.js';
import { useAuthForm } from '../../hooks/users/useAuthForm.js';
import { useServices } from '../../hooks/useServices.js';
import { useSession } from '../../hooks/useSession.js';
import { showToast } from '../../utils/toast.js';
import { AvatarEditor } from './AvatarEditor.js';

export function EditProfileScreen({ navigation }) {
  const { account } = useServices();
  const { profile, email, isEmailVerified } = useSession();
  const connectivity = useConnectivity();
  const avatarDraft = useAvatarDraft();
  const [isSaved, setIsSaved] = useState(false);
  const [blockedAction, setBlockedAction] = useState(null);

  const { control, submitForm, isSubmitting, formError } = useAuthForm({
    schema: profileSchema,
    defaultValues: { displayName: profile.displayName },
    async onSubmit({ displayName }) {
      await account.saveProfile({ displayName, avatarFile: avatarDraft.avatarFile });
      showToast('Profile saved');
      setIsSaved(true);
    },
  });
  const displayName = useWatch({ control, name: 'displayName' });
  const hasChanges = displayName !== profile.displayName || avatarDraft.avatarFile !== undefined;

  usePreventRemove(hasChanges && !isSaved, ({ data }) => {
    if (!isSubmitting) setBlockedAction(data.action);
  });
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  const footer = (
    <>
      {formError ? <Notice tone="red" icon="alert-circle-outline" message={formError} /> : null}
      <Button
        label="Save"
        disabled={!hasChanges && !isSubmitting}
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
      <ListCard>
        <ListRow
          title="E-mail"
          subtitle={email}
          trailing={
            isEmailVerified ? (
              <Badge tone="green" label="Verified" />
            ) : (
              <Badge tone="amber" label="Not verified" />
            )
          }
        />
      </ListCard>
      <Dialog
        isVisible={blockedAction !== null}
        title="Discard your changes?"
        message="Your new name or photo hasn’t been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={() => navigation.dispatch(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    </Screen>
  );
}
