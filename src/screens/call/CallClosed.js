import { EmptyState } from '../../components/common/EmptyState.js';
import { Screen } from '../../components/common/Screen.js';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';

const CLOSED_STATES = {
  inviteOnly: {
    illustration: 'locked',
    title: 'This viewing is invite-only',
    message: 'Accept your invitation first, or ask the landlord for one.',
  },
  removed: {
    illustration: 'locked',
    title: 'You’re no longer in this viewing',
    message: 'The landlord withdrew your invitation. Your camera and microphone are off.',
  },
  replaced: {
    illustration: 'viewings',
    title: 'You joined on another device',
    message: 'The viewing carries on there. The camera and microphone here are off.',
  },
  ended: {
    illustration: 'reports',
    title: 'This viewing has ended',
    message: 'Everyone who joined gets a report.',
  },
  cancelled: {
    illustration: 'cancelled',
    title: 'This viewing was cancelled',
    message: 'It won’t go ahead, so there’s nothing to join.',
  },
};

/** Explains why there is no call. `reason` is a key of CLOSED_STATES. */
export function CallClosed({ reason, action, onBack }) {
  const backAction = { label: 'Done', onPress: onBack };

  return (
    <Screen header={<ScreenHeader onClose={onBack}>{false}</ScreenHeader>}>
      <EmptyState {...CLOSED_STATES[reason]} action={action ?? backAction} />
    </Screen>
  );
}
