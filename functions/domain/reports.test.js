import { expect, test } from '@jest/globals';
import { getAverageRating, getReportStatus } from './reports.js';

test.each([
  [[4, 5, 4], 4.3],
  [[4, 4, 4, 5], 4.3],
  [[2], 2],
  [[], null],
])('averages the ratings %j as %p', (ratings, expectedAverage) => {
  expect(getAverageRating(ratings)).toBe(expectedAverage);
});

test.each([
  ['pending', null, 'preparing'],
  ['generating', 'previous', 'updating'],
  ['ready', 'current', 'ready'],
  ['failed', 'previous', 'failed'],
])('shows a %s report with the pdfKey %p as %s', (state, pdfKey, expectedStatus) => {
  expect(getReportStatus({ state, pdfKey })).toBe(expectedStatus);
});
