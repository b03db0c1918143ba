import { EmptyState } from '../../components/common/EmptyState.js';
import { Screen } from '../../components/common/Screen.js';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';

const CLOSED_STATES = {
  inviteOnly: {
    icon: 'lock-outline',
    title: 'This viewing is invite-only',
    message: 'Accept your invitation first, or ask the landlord for one.',
  },
  removed: {
    icon: 'account-remove-outline',
    title: 'You’re no longer in this viewing',
    message: 'The landlord withdrew your invitation. Your camera and microphone are off.',
  },
  replaced: {
    icon: 'cellphone-link',
    title: 'You joined on another device',
    message: 'The viewing carries on there. This phone’s camera and microphone are off.',
  },
  ended: {
    icon: 'flag-checkered',
    title: 'This viewing has ended',
    message: 'Everyone who joined gets a report.',
  },
  cancelled: {
    icon: 'calendar-remove-outline',
    title: 'This viewing was cancelled',
    message: 'It won’t go ahead. New invitations appear under Viewings.',
  },
};

/** Explains why there is no call. `reason` is a key of CLOSED_STATES. */
export function CallClosed({ reason, action, onBack }) {
  const backAction = { label: 'Done', onPress: onBack };

  return (
    <Screen
      isDark
      header={
        <ScreenHeader isDark onClose={onBack}>
          {false}
        </ScreenHeader>
      }
    >
      <EmptyState isDark {...CLOSED_STATES[reason]} action={action ?? backAction} />
    </Screen>
  );
}
