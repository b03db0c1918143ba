import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme/index.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';
import { PressableArea } from '../common/PressableArea.js';
import { Avatar } from '../users/Avatar.js';
import { ReportFigures } from './ReportFigures.js';

/** One tenant's report, as the host sees it in a ListCard. */
export function TenantReportRow({ report, onPress }) {
  return (
    <PressableArea onPress={onPress} style={styles.row}>
      <Avatar person={report.tenant} />
      <View style={styles.text}>
        <AppText weight="semibold" color={colors.heading} numberOfLines={2}>
          {report.tenant.displayName}
        </AppText>
        <ReportFigures report={report} />
      </View>
      <Icon name="chevron-right" size={22} />
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
