import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { getReportStatus } from '../../../functions/domain/reports.js';
import { Icon } from '../../components/common/Icon.js';
import { RatingValue } from '../../components/common/StarRating.js';
import { PropertyRow } from '../../components/properties/PropertyRow.js';
import { useReports } from '../../hooks/reports/useReports.js';
import { spacing } from '../../theme/index.js';
import { formatDay } from '../../utils/dates.js';
import { formatPastInviteResult } from '../../utils/viewingLabels.js';

export function PastInviteRow({ invite, now }) {
  const navigation = useNavigation();
  const { viewingId, tenantId } = invite;
  const report = useReports().data?.find((item) => item.viewingId === viewingId);
  const rating = report?.summaryJson?.rating;
  const result = formatPastInviteResult(invite, report && getReportStatus(report));

  function openViewing() {
    if (report) navigation.navigate('Report', { viewingId, tenantId });
    else navigation.navigate('Invite', { inviteId: invite.id });
  }

  return (
    <PropertyRow
      property={invite.property}
      details={[`${formatDay(invite.startsAt, now)} · ${result}`]}
      trailing={
        <View style={styles.trailing}>
          {rating ? <RatingValue value={rating} /> : null}
          <Icon name="chevron-right" size={22} />
        </View>
      }
      onPress={openViewing}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
