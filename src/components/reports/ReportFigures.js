import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../../functions/domain/text.js';
import { colors, spacing } from '../../theme/index.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';
import { ReportStatusBadge } from './ReportStatusBadge.js';

function Figure({ icon, color, text, label }) {
  return (
    <View accessible role="img" aria-label={label} style={styles.figure}>
      <Icon name={icon} size={17} color={color} />
      <AppText variant="label" weight="semibold" color={colors.heading}>
        {text}
      </AppText>
    </View>
  );
}

/** One line for a list row: the rating and counts once known, and any state other than ready. */
export function ReportFigures({ report }) {
  const { rating, positives, concerns } = report.summaryJson ?? {};

  return (
    <View style={styles.row}>
      {report.summaryJson && (
        <>
          <Figure
            icon={rating === null ? 'star-outline' : 'star'}
            color={rating === null ? colors.secondary : colors.warning}
            text={rating === null ? 'Not rated' : rating.toFixed(1)}
            label={rating === null ? 'Not rated' : `Rated ${rating} out of 5`}
          />
          <Figure
            icon="emoticon-happy-outline"
            color={colors.success}
            text={positives}
            label={formatCount(positives, 'positive')}
          />
          <Figure
            icon="alert-outline"
            color={colors.warning}
            text={concerns}
            label={formatCount(concerns, 'concern')}
          />
        </>
      )}
      {report.state !== 'ready' && <ReportStatusBadge report={report} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    marginTop: spacing.xs,
  },
  figure: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
