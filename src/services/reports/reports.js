import { collection, query, where } from 'firebase/firestore';

export function createReportService({ firestore, queryCache, callFunction, userId }) {
  const reports = collection(firestore, 'reports');

  return {
    /** The reports of the viewings that the user joined as a tenant, in no particular order. */
    observeReports() {
      return queryCache.observeQuery('reports', query(reports, where('tenantId', '==', userId)));
    },

    /** Each tenant's report of a viewing that the user hosted. */
    observeViewingReports(viewingId) {
      return queryCache.observeQuery(
        `viewingReports:${viewingId}`,
        query(reports, where('hostId', '==', userId), where('viewingId', '==', viewingId)),
      );
    },

    /** The user's rating of every viewing, from which Compare computes current averages. */
    observeRatings() {
      return queryCache.observeQuery(
        'ratings',
        query(collection(firestore, 'feedback'), where('tenantId', '==', userId)),
      );
    },

    retryReport: (reportId) => callFunction('retryReport', { reportId }),
  };
}
