import { formatCount } from '../../functions/domain/text.js';
import { getJoinWindow } from '../../functions/domain/viewings.js';

const INVITE_BADGES = {
  sent: { label: 'Invited', tone: 'blue' },
  accepted: { label: 'Accepted', tone: 'green' },
  declined: { label: 'Declined', tone: 'grey' },
  revoked: { label: 'Withdrawn', tone: 'grey' },
};

/** The host's Badge props for an invitee. */
export function getInviteeBadge({ status, deliveryState, tenantId }, viewing) {
  if (viewing.status === 'cancelled') return { label: 'Cancelled', tone: 'grey' };
  if (viewing.joinedTenantIds.includes(tenantId) && status === 'accepted') {
    return { label: viewing.status === 'live' ? 'Joined' : 'Attended', tone: 'green' };
  }
  if (viewing.status === 'ended') {
    if (status === 'accepted') return { label: 'Missed', tone: 'amber' };
    if (status === 'sent') return { label: 'No reply', tone: 'grey' };
  }
  if (status === 'sent' && deliveryState === 'pending') return { label: 'Sending', tone: 'grey' };
  if (status === 'sent' && deliveryState === 'failed') return null;
  return INVITE_BADGES[status];
}

/** `2 of 3 accepted`, `2 tenants attended` or `Cancelled`, for the host. */
export function formatAttendance({ status, inviteCount, participantIds, joinedTenantIds }) {
  if (status === 'cancelled') return 'Cancelled';
  if (status === 'ended') {
    const count = joinedTenantIds.length;
    return count > 0 ? `${formatCount(count, 'tenant')} attended` : 'Nobody joined';
  }
  return inviteCount > 0
    ? `${participantIds.length - 1} of ${inviteCount} accepted`
    : 'Nobody invited';
}

const REPORT_LABELS = {
  preparing: 'Preparing report',
  ready: 'Report ready',
  updating: 'Report ready',
  failed: 'Report failed',
};

/** What became of a tenant's past viewing. `reportStatus` is undefined without a report. */
export function formatPastInviteResult({ status, viewingStatus }, reportStatus) {
  if (reportStatus) return REPORT_LABELS[reportStatus];
  if (viewingStatus === 'cancelled') return 'Cancelled';
  return status === 'accepted' ? 'Ended' : INVITE_BADGES[status].label;
}

/** The label of the host's button that leads to the lobby. */
export function getHostJoinLabel(viewing, now) {
  if (viewing.status === 'live') return 'Rejoin viewing';
  return getJoinWindow(viewing, now) === 'early' ? 'Open lobby' : 'Start viewing';
}
