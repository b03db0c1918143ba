import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/common/Button.js';
import { PropertyRow } from '../../components/properties/PropertyRow.js';
import { useReports } from '../../hooks/reports/useReports.js';
import { useSession } from '../../hooks/useSession.js';
import { formatTimeRange } from '../../utils/dates.js';
import { UnavailableInvite } from './UnavailableInvite.js';

const STATES = {
  attended: {
    illustration: 'reports',
    title: 'This viewing has ended',
    message: 'Your comments, screenshots and answers are in your report.',
  },
  expired: {
    illustration: 'expired',
    title: 'This invitation has expired',
    message: 'The viewing is over. To see the home, ask the landlord for another.',
  },
  cancelled: {
    illustration: 'cancelled',
    title: 'This viewing was cancelled',
    message: 'If the landlord picks a new time, you’ll get another invitation.',
  },
  revoked: {
    illustration: 'locked',
    title: 'This invitation was withdrawn',
    message: 'The landlord has taken you off this viewing, so you can no longer join it.',
  },
  invalid: {
    illustration: 'error',
    title: 'This link doesn’t work',
    message: 'Part of it may be missing. Go back to the e-mail and tap its button.',
  },
};

const CANCEL_MESSAGES = {
  hostAbsent: 'The landlord didn’t start it in time. We’re sorry if you were waiting.',
  propertyDeleted: 'The home is no longer listed.',
  accountDeleted: 'The home is no longer listed.',
};

/** For a link holder who cannot read the invite, and so learns only its `availability`. */
export function ClosedInviteLink({ availability }) {
  const navigation = useNavigation();
  return (
    <UnavailableInvite
      {...STATES[availability]}
      footer={<Button label="Done" onPress={navigation.goBack} />}
    />
  );
}

export function ClosedInvite({ availability, invite }) {
  const navigation = useNavigation();
  const { userId } = useSession();
  const { viewingId, propertyId, hostId, host } = invite;
  const hasReport = useReports().data?.some((report) => report.viewingId === viewingId);
  const state = STATES[hasReport ? 'attended' : availability];

  function getAction() {
    if (hasReport) {
      const onPress = () => navigation.navigate('Report', { viewingId, tenantId: userId });
      return { label: 'View your report', icon: 'file-document-outline', onPress };
    }
    if (host.isDeleted) return { label: 'Done', onPress: navigation.goBack };
    const onPress = () =>
      navigation.navigate('Thread', { propertyId, landlordId: hostId, tenantId: userId });
    return { label: 'Message the landlord', icon: 'message-text-outline', onPress };
  }

  return (
    <UnavailableInvite
      {...state}
      message={CANCEL_MESSAGES[invite.cancelReason] ?? state.message}
      row={
        <PropertyRow
          property={invite.property}
          details={[formatTimeRange(invite.startsAt, invite.endsAt), `With ${host.displayName}`]}
        />
      }
      footer={<Button {...getAction()} />}
    />
  );
}
