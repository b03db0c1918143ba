import { COMPARE_MAX_COUNT, COMPARE_MIN_COUNT } from '../../../functions/domain/reports.js';
import { AppText } from '../../components/common/AppText.js';
import { Button } from '../../components/common/Button.js';

/** The footer of a selection from `useReportSelection`. */
export function CompareButton({ selection: { selectedIds, canCompare }, onPress }) {
  const hint =
    selectedIds.length === COMPARE_MAX_COUNT
      ? `${COMPARE_MAX_COUNT} is the most you can compare at once`
      : `Pick ${COMPARE_MIN_COUNT} to ${COMPARE_MAX_COUNT} reports`;

  return (
    <>
      <AppText variant="caption" align="center" aria-live="polite">
        {hint}
      </AppText>
      <Button
        label={canCompare ? `Compare ${selectedIds.length} reports` : 'Compare reports'}
        disabled={!canCompare}
        onPress={onPress}
      />
    </>
  );
}
