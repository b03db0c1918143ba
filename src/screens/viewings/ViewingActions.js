import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ListCard } from '../../components/common/Card.js';
import { Dialog } from '../../components/common/Dialog.js';
import { ListRow } from '../../components/common/ListRow.js';
import { useAction } from '../../hooks/useAction.js';
import { useServices } from '../../hooks/useServices.js';
import { showToast } from '../../utils/toast.js';

const CONFIRMATIONS = {
  cancel: {
    icon: 'calendar-remove-outline',
    title: 'Cancel this viewing?',
    message: 'Everyone you invited gets an e-mail, and their invitations stop working.',
    confirmLabel: 'Cancel viewing',
    cancelLabel: 'Keep viewing',
  },
  end: {
    icon: 'phone-hangup-outline',
    title: 'End this viewing?',
    message: 'The call ends for everyone, and each tenant who joined gets their report.',
    confirmLabel: 'End viewing',
    cancelLabel: 'Keep it live',
  },
};

/** What the host can do with the viewing as a whole, by its status. */
export function ViewingActions({ viewing }) {
  const navigation = useNavigation();
  const { viewings } = useServices();
  const [dialog, setDialog] = useState({ isVisible: false, kind: 'cancel' });
  const closeDialog = () => setDialog({ ...dialog, isVisible: false });
  const openSchedule = (params) => navigation.navigate('ScheduleViewing', params);

  const confirmation = useAction(async () => {
    if (dialog.kind === 'end') await viewings.endViewing(viewing.id);
    else await viewings.cancelViewing(viewing.id);
    closeDialog();
    showToast(dialog.kind === 'end' ? 'Viewing ended' : 'Viewing cancelled');
  });

  const createDestructiveRow = (kind) => ({
    title: CONFIRMATIONS[kind].confirmLabel,
    icon: CONFIRMATIONS[kind].icon,
    isDestructive: true,
    trailing: null,
    onPress: () => setDialog({ isVisible: true, kind }),
  });
  const rescheduleRow = {
    title: 'Reschedule',
    icon: 'calendar-edit-outline',
    onPress: () => openSchedule({ viewingId: viewing.id }),
  };
  const repeatRow = {
    title: 'Schedule another viewing',
    icon: 'calendar-plus-outline',
    onPress: () => openSchedule({ propertyId: viewing.propertyId }),
  };
  const rowsByStatus = {
    scheduled: [rescheduleRow, createDestructiveRow('cancel')],
    live: [createDestructiveRow('end')],
    ended: [repeatRow],
    cancelled: [repeatRow],
  };

  return (
    <>
      <ListCard>
        {rowsByStatus[viewing.status].map((row) => (
          <ListRow key={row.title} {...row} />
        ))}
      </ListCard>
      <Dialog
        {...CONFIRMATIONS[dialog.kind]}
        isVisible={dialog.isVisible}
        isDestructive
        isBusy={confirmation.isPending}
        onConfirm={confirmation.run}
        onCancel={closeDialog}
      />
    </>
  );
}
