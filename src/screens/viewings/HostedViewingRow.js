import { useNavigation } from '@react-navigation/native';
import { OPEN_VIEWING_STATUSES } from '../../../functions/domain/viewings.js';
import { Badge } from '../../components/common/Badge.js';
import { PropertyRow } from '../../components/properties/PropertyRow.js';
import { formatDay, formatTimeRange } from '../../utils/dates.js';
import { formatAttendance } from '../../utils/viewingLabels.js';

export function HostedViewingRow({ viewing, now }) {
  const navigation = useNavigation();
  const { startsAt, endsAt, status } = viewing;
  const details = OPEN_VIEWING_STATUSES.includes(status)
    ? [formatTimeRange(startsAt, endsAt, now), formatAttendance(viewing)]
    : [`${formatDay(startsAt, now)} · ${formatAttendance(viewing)}`];

  return (
    <PropertyRow
      property={viewing.property}
      details={details}
      trailing={status === 'live' ? <Badge label="Live" tone="red" /> : undefined}
      onPress={() => navigation.navigate('ViewingDetail', { viewingId: viewing.id })}
    />
  );
}
