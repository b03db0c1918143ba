import { useStore } from 'zustand';
import { Notice } from '../../components/common/Notice.js';
import { useAction } from '../../hooks/useAction.js';
import { useServices } from '../../hooks/useServices.js';

/** Says why the phone cannot show reminders, and offers the remedy. Renders nothing when it can. */
export function ReminderNotice() {
  const { reminders, adapters } = useServices();
  const { permission, error } = useStore(reminders);
  const enableAction = useAction(reminders.enableReminders);
  const settingsAction = useAction(adapters.openSystemSettings);

  if (error) {
    return (
      <Notice
        tone="amber"
        icon="bell-alert-outline"
        message="We couldn’t set your reminders on this phone."
        action={{ label: 'Try again', onPress: () => enableAction.run() }}
      />
    );
  }
  if (!permission || permission.isGranted) return null;

  return (
    <Notice
      tone="amber"
      icon="bell-off-outline"
      message="To get viewing reminders, let Porchlight show notifications on this phone."
      action={
        permission.canAskAgain
          ? { label: 'Allow notifications', onPress: () => enableAction.run() }
          : { label: 'Open phone settings', onPress: () => settingsAction.run() }
      }
    />
  );
}
