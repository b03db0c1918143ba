import { useState } from 'react';
import { COMPARE_MAX_COUNT, COMPARE_MIN_COUNT } from '../../../functions/domain/reports.js';
import { canCompareReport } from '../../utils/reports/comparison.js';

/** The reports picked for Compare, in the order picked. */
export function useReportSelection() {
  const [selectedIds, setSelectedIds] = useState([]);

  /** The `selection` prop of a ReportRow. */
  function getRowSelection(report) {
    const isSelected = selectedIds.includes(report.id);
    const isFull = selectedIds.length === COMPARE_MAX_COUNT;
    return {
      isSelected,
      isDisabled: !isSelected && (isFull || !canCompareReport(report)),
      toggle: () =>
        setSelectedIds(
          isSelected ? selectedIds.filter((id) => id !== report.id) : [...selectedIds, report.id],
        ),
    };
  }

  const canCompare = selectedIds.length >= COMPARE_MIN_COUNT;
  return { selectedIds, setSelectedIds, getRowSelection, canCompare };
}
