import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { ActionSheet } from '../../components/common/ActionSheet.js';
import { Dialog } from '../../components/common/Dialog.js';
import { DeliveryFailure, InviteeSummary } from '../../components/viewings/InviteeSummary.js';
import { useAction } from '../../hooks/useAction.js';
import { useServices } from '../../hooks/useServices.js';
import { showToast } from '../../utils/toast.js';
import { getInviteeBadge } from '../../utils/viewingLabels.js';

export function InviteeRow({ invite, viewing, isOpen }) {
  const navigation = useNavigation();
  const { invites } = useServices();
  const [overlay, setOverlay] = useState(null);
  const closeOverlay = () => setOverlay(null);
  const { id, email, tenant, tenantId, status, propertyId, hostId } = invite;
  const name = tenant?.displayName ?? email;
  const isActive = isOpen && status !== 'revoked';
  const hasFailed = invite.deliveryState === 'failed' && (isOpen || status === 'revoked');

  const resend = useAction(async () => {
    await invites.resendInvite(id);
    showToast(`Resending to ${email}`);
  });
  const reinvite = useAction(async () => {
    await invites.sendInvites(viewing.id, [email]);
    showToast(`Inviting ${email} again`);
  });
  const revoke = useAction(async () => {
    await invites.revokeInvite(id);
    closeOverlay();
    showToast('Invitation withdrawn');
  });

  const actions = [
    tenantId && {
      label: 'Message',
      icon: 'message-text-outline',
      onPress: () => navigation.navigate('Thread', { propertyId, landlordId: hostId, tenantId }),
    },
    isActive && { label: 'Resend invitation', icon: 'email-sync-outline', onPress: resend.run },
    isOpen &&
      !isActive && { label: 'Invite again', icon: 'email-plus-outline', onPress: reinvite.run },
    isActive && {
      label: 'Withdraw invitation',
      icon: 'account-remove-outline',
      isDestructive: true,
      onPress: () => setOverlay('revoke'),
    },
  ];
  const hasActions = Boolean(email) && !tenant?.isDeleted && actions.some(Boolean);

  return (
    <View>
      <InviteeSummary
        invite={invite}
        badge={getInviteeBadge(invite, viewing)}
        onPress={hasActions ? () => setOverlay('actions') : null}
      />
      {hasFailed && (
        <DeliveryFailure email={email} isBusy={resend.isPending} onResend={resend.run} />
      )}
      <ActionSheet
        isVisible={overlay === 'actions'}
        title={name}
        subtitle={tenant && email}
        actions={actions}
        onClose={closeOverlay}
      />
      <Dialog
        isVisible={overlay === 'revoke'}
        icon="account-remove-outline"
        title="Withdraw this invitation?"
        message={`${name} won’t be able to join this viewing. We’ll tell them by e-mail.`}
        confirmLabel="Withdraw"
        cancelLabel="Keep invitation"
        isDestructive
        isBusy={revoke.isPending}
        onConfirm={revoke.run}
        onCancel={closeOverlay}
      />
    </View>
  );
}
