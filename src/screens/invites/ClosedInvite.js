import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/common/Button.js';
import { Card } from '../../components/common/Card.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { PropertyRow } from '../../components/properties/PropertyRow.js';
import { useReports } from '../../hooks/reports/useReports.js';
import { useSession } from '../../hooks/useSession.js';
import { formatTimeRange } from '../../utils/dates.js';
import { InviteFrame } from './InviteFrame.js';

const STATES = {
  expired: {
    illustration: 'expired',
    title: 'This invitation has expired',
    message: 'The viewing is over. Ask the landlord for a new one if you’d like to see the home.',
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

function InviteeActions({ invite: { viewingId, propertyId, hostId, host } }) {
  const navigation = useNavigation();
  const { userId } = useSession();
  const hasReport = useReports().data?.some((report) => report.viewingId === viewingId);

  if (hasReport) {
    return (
      <Button
        label="View your report"
        icon="file-document-outline"
        onPress={() => navigation.navigate('Report', { viewingId })}
      />
    );
  }
  if (host.isDeleted) return <Button label="Done" onPress={navigation.goBack} />;
  return (
    <Button
      label="Message the landlord"
      icon="message-text-outline"
      onPress={() =>
        navigation.navigate('Thread', { propertyId, landlordId: hostId, tenantId: userId })
      }
    />
  );
}

/** `invite` is given only when the user can read it. */
export function ClosedInvite({ availability, invite }) {
  const navigation = useNavigation();
  const state = STATES[availability];

  return (
    <InviteFrame
      footer={
        invite ? (
          <InviteeActions invite={invite} />
        ) : (
          <Button label="Done" onPress={navigation.goBack} />
        )
      }
    >
      <EmptyState {...state} message={CANCEL_MESSAGES[invite?.cancelReason] ?? state.message} />
      {invite && (
        <Card isPadded={false}>
          <PropertyRow
            property={invite.property}
            details={[
              formatTimeRange(invite.startsAt, invite.endsAt),
              `With ${invite.host.displayName}`,
            ]}
          />
        </Card>
      )}
    </InviteFrame>
  );
}
