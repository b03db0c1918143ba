import { formatCount } from '../../../functions/domain/text.js';
import { Dialog } from '../common/Dialog.js';

function describeUnsentItems(unsentCount) {
  if (unsentCount === 0) return 'Everything has now been sent, so nothing will be lost.';
  const subject = formatCount(unsentCount, 'item hasn’t', 'items haven’t');
  return `${subject} been sent yet. Signing out deletes unsent messages, notes, uploads and property changes from this phone.`;
}

export function SignOutDialog({ unsentCount, ...dialogProps }) {
  return (
    <Dialog
      icon="cloud-alert-outline"
      title="Sign out now?"
      message={describeUnsentItems(unsentCount)}
      confirmLabel="Sign out anyway"
      cancelLabel="Stay signed in"
      isDestructive
      {...dialogProps}
    />
  );
}
