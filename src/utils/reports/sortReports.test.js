import { expect, test } from '@jest/globals';
import { buildReport } from '../../../tests/fixtures/reportContent.js';
import { sortReports } from './sortReports.js';

const REPORTS = [
  { id: 'weekly', viewedAt: 1, property: { rentAmount: 300, rentPeriod: 'week' } },
  { id: 'pending', viewedAt: 4, property: { rentAmount: 1250 }, summaryJson: null },
  { id: 'euros', viewedAt: 2, property: { rentAmount: 1280, currencyCode: 'EUR' } },
  { id: 'best', viewedAt: 3, property: { rentAmount: 1850 }, summary: { rating: 5 } },
].map(buildReport);

test.each([
  ['date', 'newest first', ['pending', 'best', 'euros', 'weekly']],
  ['rating', 'ties by date and unrated last', ['best', 'euros', 'weekly', 'pending']],
  ['rent', 'per month within each currency', ['euros', 'pending', 'weekly', 'best']],
])('sorts by %s, %s', (sortKey, _, expectedIds) => {
  expect(sortReports(REPORTS, sortKey).map((report) => report.id)).toEqual(expectedIds);
});
