import { expect, test } from '@jest/globals';
import { buildReport } from '../../../tests/fixtures/reportContent.js';
import { createReportFileName, getUnusedFileName } from './fileNames.js';

const viewedAt = new Date(2027, 0, 14, 12).getTime();

test.each([
  ['Mews house', 'Viewing report - Mews house - 2027-01-14.pdf'],
  ['Été 厨房 🏠', 'Viewing report - Été 厨房 🏠 - 2027-01-14.pdf'],
  ['../Flat 2/3: "top"\n', 'Viewing report - .. Flat 2 3 top - 2027-01-14.pdf'],
  ['???', 'Viewing report - 2027-01-14.pdf'],
])('names the report of %j', (title, expectedName) => {
  const report = buildReport({ viewedAt, property: { title } });

  expect(createReportFileName(report, { isHost: false })).toBe(expectedName);
});

test("names the tenant in the host's copy", () => {
  const report = buildReport({ viewedAt, property: { title: 'Loft' } });

  expect(createReportFileName(report, { isHost: true })).toBe(
    'Viewing report - Loft - Anya Brandt - 2027-01-14.pdf',
  );
});

test('leaves room for a copy number within 255 bytes', () => {
  const report = buildReport({
    property: { title: '🏠'.repeat(40) },
    tenant: { displayName: '🙂'.repeat(30) },
  });

  const fileName = createReportFileName(report, { isHost: true });

  expect(Buffer.byteLength(getUnusedFileName(fileName, [fileName]))).toBeLessThanOrEqual(255);
});

test('numbers a copy after the names in use', () => {
  expect(getUnusedFileName('Loft.pdf', ['Loft.pdf', 'Loft (2).pdf'])).toBe('Loft (3).pdf');
});
