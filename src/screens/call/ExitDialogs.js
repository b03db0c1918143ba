import { Dialog } from '../../components/common/Dialog.js';

/** `openDialog` is `leave`, `end` or null. */
export function ExitDialogs({ openDialog, isHost, isEnding, onLeave, onEnd, onCancel }) {
  return (
    <>
      <Dialog
        isVisible={openDialog === 'leave'}
        icon="exit-to-app"
        title={isHost ? 'Leave without ending?' : 'Leave this viewing?'}
        message={
          isHost
            ? 'The viewing stays live and your tenants wait for you. To finish it, use End.'
            : 'Your notes are kept, and you can rejoin while it’s live.'
        }
        confirmLabel="Leave viewing"
        cancelLabel="Stay"
        onConfirm={onLeave}
        onCancel={onCancel}
      />
      <Dialog
        isVisible={openDialog === 'end'}
        isDestructive
        icon="phone-hangup-outline"
        title="End the viewing for everyone?"
        message="The call closes and each tenant’s report is prepared. It can’t be restarted."
        confirmLabel="End viewing"
        cancelLabel="Keep going"
        isBusy={isEnding}
        onConfirm={onEnd}
        onCancel={onCancel}
      />
    </>
  );
}
