import { StyleSheet, View } from 'react-native';
import { MINUTE_MS } from '../../../functions/domain/time.js';
import { AppText } from '../../components/common/AppText.js';
import { Card } from '../../components/common/Card.js';
import { Icon } from '../../components/common/Icon.js';
import { ReportStatusBadge } from '../../components/reports/ReportStatusBadge.js';
import { colors, spacing } from '../../theme/index.js';
import { formatDate } from '../../utils/dates.js';

function listFigures({ rating, positives, concerns, screenshotCount }) {
  return [
    rating === null
      ? { label: 'Not rated', icon: 'star-outline', color: colors.secondaryOnDark }
      : { label: 'Rating', value: rating.toFixed(1), icon: 'star', color: colors.gold },
    {
      label: 'Positives',
      value: positives,
      icon: 'emoticon-happy-outline',
      color: colors.successOnDark,
    },
    { label: 'Concerns', value: concerns, icon: 'alert-outline', color: colors.warningOnDark },
    {
      label: 'Captures',
      value: screenshotCount,
      icon: 'camera-outline',
      color: colors.secondaryOnDark,
    },
  ];
}

function Figure({ label, value, icon, color, hasDivider }) {
  return (
    <View
      accessible
      role="group"
      aria-label={value === undefined ? label : `${label}: ${value}`}
      style={[styles.figure, hasDivider && styles.divider]}
    >
      <View style={styles.value}>
        <Icon name={icon} size={18} color={color} />
        <AppText variant="h3" color={colors.onDark}>
          {value ?? '–'}
        </AppText>
      </View>
      <AppText variant="caption" color={colors.secondaryOnDark}>
        {label}
      </AppText>
    </View>
  );
}

/** When and what was viewed, the report's state and, once known, its summary. */
export function ReportHero({ report }) {
  const durationMin = Math.max(1, Math.round((report.endedAt - report.viewedAt) / MINUTE_MS));

  return (
    <Card isDark style={styles.card}>
      <View style={styles.topLine}>
        <AppText variant="overline" color={colors.gold} style={styles.date}>
          {formatDate(report.viewedAt)} · {durationMin}&nbsp;min
        </AppText>
        <View aria-live="polite">
          <ReportStatusBadge report={report} />
        </View>
      </View>
      <AppText role="heading" variant="h4" color={colors.onDark}>
        {report.property.title}
      </AppText>
      {report.summaryJson && (
        <View style={styles.figures}>
          {listFigures(report.summaryJson).map((figure, index) => (
            <Figure key={figure.label} {...figure} hasDivider={index > 0} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  topLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  date: { flex: 1 },
  figures: { flexDirection: 'row', marginTop: spacing.sm, marginHorizontal: -spacing.md },
  figure: { flexGrow: 1, alignItems: 'center' },
  divider: { borderLeftWidth: 1, borderLeftColor: colors.controlOnDark },
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
