export const COMPARE_MIN_COUNT = 2;
export const COMPARE_MAX_COUNT = 4;

export function getReportId(viewingId, tenantId) {
  return `${viewingId}_${tenantId}`;
}

/** The mean of `ratings` rounded to one decimal, or null when there is none. */
export function getAverageRating(ratings) {
  if (ratings.length === 0) return null;
  const total = ratings.reduce((sum, rating) => sum + rating, 0);
  return Math.round((total * 10) / ratings.length) / 10;
}

/**
 * What a list shows for a report: `preparing`, `ready`, `updating` or `failed`.
 * `updating` means that the previous PDF is readable while its successor is generated.
 */
export function getReportStatus({ state, pdfKey }) {
  if (state === 'ready' || state === 'failed') return state;
  return pdfKey ? 'updating' : 'preparing';
}

export function countSentiments(comments) {
  return {
    positives: comments.filter(({ sentiment }) => sentiment === 'positive').length,
    concerns: comments.filter(({ sentiment }) => sentiment === 'concern').length,
  };
}

/** The display text of an entry of `summaryJson.answers`. */
export function formatAnswer({ type, value }) {
  if (value === null) return 'Not answered';
  if (type === 'yesno') return value === 'yes' ? 'Yes' : 'No';
  return type === 'scale' ? `${value} out of 5` : value;
}
