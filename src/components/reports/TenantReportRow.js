import { colors } from '../../theme/index.js';
import { AppText } from '../common/AppText.js';
import { ListRow } from '../common/ListRow.js';
import { Avatar } from '../users/Avatar.js';
import { ReportFigures } from './ReportFigures.js';

/** One tenant's report, as the host sees it in a ListCard. */
export function TenantReportRow({ report, onPress }) {
  return (
    <ListRow leading={<Avatar person={report.tenant} />} onPress={onPress}>
      <AppText weight="semibold" color={colors.heading} numberOfLines={2}>
        {report.tenant.displayName}
      </AppText>
      <ReportFigures report={report} />
    </ListRow>
  );
}
