import { canCompareReport, createComparisonRows } from '../../utils/reports/comparison.js';
import { sortReports } from '../../utils/reports/sortReports.js';
import { useLiveQuery } from '../useLiveQuery.js';
import { useServices } from '../useServices.js';
import { useReports } from './useReports.js';

/**
 * A live query whose `data` is `{ reports, rows, candidates }`: the reports of `reportIds` in that
 * order, their comparison, and every report that could be compared.
 */
export function useComparison(reportIds) {
  const reportsQuery = useReports();
  const ratingsQuery = useLiveQuery(useServices().reports.observeRatings());
  if (reportsQuery.status !== 'ready') return reportsQuery;
  if (ratingsQuery.status === 'loading') return ratingsQuery;

  const candidates = sortReports(reportsQuery.data.filter(canCompareReport), 'date');
  const reports = reportIds.flatMap((id) => candidates.filter((report) => report.id === id));
  // Offline without cached ratings, the reports' own ratings give the averages.
  const feedback =
    ratingsQuery.data ??
    candidates
      .map(({ propertyId, summaryJson }) => ({ propertyId, rating: summaryJson.rating }))
      .filter(({ rating }) => rating !== null);
  const rows = createComparisonRows(reports, feedback);
  return { ...reportsQuery, data: { reports, rows, candidates } };
}
