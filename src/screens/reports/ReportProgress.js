import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText.js';
import { Card } from '../../components/common/Card.js';
import { IconCircle } from '../../components/common/IconCircle.js';
import { Illustration } from '../../components/common/Illustration.js';
import { colors, radii, spacing, tones } from '../../theme/index.js';

const STEP_LABELS = ['Gathering the notes', 'Making the PDF', 'Ready to read and share'];
const MARK_SIZE = 32;

function StepMark({ status }) {
  if (status === 'done') {
    return (
      <IconCircle name="check" size={MARK_SIZE} color={tones.green.text} fill={tones.green.fill} />
    );
  }
  return (
    <View style={[styles.mark, status === 'active' ? styles.activeMark : styles.waitingMark]}>
      {status === 'active' && <ActivityIndicator aria-hidden color={colors.primary} />}
    </View>
  );
}

function getStepStatus(index, activeIndex) {
  if (index === activeIndex) return 'active';
  return index < activeIndex ? 'done' : 'waiting';
}

/** The three steps of a report's first generation. */
export function ReportProgress({ report: { attemptCount, state } }) {
  const activeIndex = attemptCount === 0 ? 0 : 1;
  const isRetrying = attemptCount > (state === 'generating' ? 1 : 0);

  return (
    <Card style={styles.card}>
      <Illustration name="reports" width={200} height={126} />
      <AppText role="heading" variant="h4" align="center">
        Preparing the report
      </AppText>
      <AppText variant="label" align="center" color={colors.secondary}>
        {isRetrying
          ? 'This is taking longer than usual, so we’re trying again.'
          : 'It carries on if you leave.'}
      </AppText>
      <View
        accessible
        role="progressbar"
        aria-label={`Step ${activeIndex + 1} of ${STEP_LABELS.length}: ${STEP_LABELS[activeIndex]}`}
        style={styles.steps}
      >
        {STEP_LABELS.map((label, index) => (
          <View key={label}>
            {index > 0 && <View style={styles.connector} />}
            <View style={styles.step}>
              <StepMark status={getStepStatus(index, activeIndex)} />
              <AppText
                weight={index === activeIndex ? 'semibold' : 'regular'}
                color={index > activeIndex ? colors.secondary : colors.heading}
                style={styles.stepLabel}
              >
                {label}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.xl },
  steps: { marginTop: spacing.lg, maxWidth: '100%' },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stepLabel: { flexShrink: 1 },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  activeMark: { backgroundColor: colors.tint },
  waitingMark: { borderWidth: 2, borderColor: colors.cardBorder },
  connector: {
    width: 2,
    height: spacing.md,
    marginLeft: MARK_SIZE / 2 - 1,
    backgroundColor: colors.cardBorder,
  },
});
