import { describe, expect, test } from '@jest/globals';
import { buildAnswer, buildReport } from '../../../tests/fixtures/reportContent.js';
import { createComparisonRows } from './comparison.js';

function getCells(rowId, reportFields, feedback = []) {
  const rows = createComparisonRows(reportFields.map(buildReport), feedback);
  return rows.find((row) => row.id === rowId).cells;
}

function getBestFlags(cells) {
  return cells.map((cell) => cell.isBest === true);
}

function getAnswerTable(...answerLists) {
  const reports = answerLists.map((answers) =>
    buildReport({ summary: { answers: answers.map(buildAnswer) } }),
  );
  return createComparisonRows(reports, [])
    .filter((row) => row.id.startsWith('question'))
    .map((row) => [row.label, ...row.cells.map((cell) => cell.text)]);
}

describe('rent', () => {
  const weeklyPounds = { property: { rentAmount: 300, rentPeriod: 'week' } };
  const monthlyPounds = { property: { rentAmount: 1250 } };
  const monthlyEuros = { property: { rentAmount: 1400, currencyCode: 'EUR' } };

  test('shows the monthly equivalent beside a weekly rent', () => {
    const [cell] = getCells('rent', [weeklyPounds, monthlyPounds]);

    expect(cell).toMatchObject({ text: '£1,300', detail: '£300 / week' });
  });

  test('marks the lowest monthly equivalent', () => {
    expect(getBestFlags(getCells('rent', [weeklyPounds, monthlyPounds]))).toEqual([false, true]);
  });

  test('marks nothing across currencies', () => {
    const cells = getCells('rent', [weeklyPounds, monthlyPounds, monthlyEuros]);

    expect(getBestFlags(cells)).toEqual([false, false, false]);
  });
});

describe('average rating', () => {
  test('is the same for each of three viewings of one property', () => {
    const feedback = [4, 5, 4].map((rating) => ({ propertyId: 'mews', rating }));
    const reportFields = [4, 4.5, 4.3].map((avgRating) => ({ summary: { avgRating } }));

    const cells = getCells('rating', reportFields, feedback);

    expect(cells.map((cell) => cell.text)).toEqual(['4.3', '4.3', '4.3']);
  });

  test('does not rank a rated property above one without a rating', () => {
    const cells = getCells('rating', [{}, { id: 'loft' }], [{ propertyId: 'mews', rating: 1 }]);

    expect(cells.map((cell) => cell.text)).toEqual(['1.0', 'Not rated']);
    expect(getBestFlags(cells)).toEqual([false, false]);
  });
});

test.each([
  ['concerns', [2, 0, 3], [false, true, false]],
  ['positives', [2, 0, 3], [false, false, true]],
  ['positives', [3, 1, 3], [true, false, true]],
  ['concerns', [2, 2], [false, false]],
])('marks the best of the %s %j', (rowId, counts, expectedFlags) => {
  const reportFields = counts.map((count) => ({ summary: { [rowId]: count } }));

  expect(getBestFlags(getCells(rowId, reportFields))).toEqual(expectedFlags);
});

describe('yes/no answers', () => {
  test('tells a question that was not asked from one that was not answered', () => {
    const table = getAnswerTable([{ text: 'Pets?' }], [{ text: 'Pets?', value: null }], []);

    expect(table).toEqual([['Pets?', 'Yes', 'Not answered', 'Not asked']]);
  });

  test('lines up wording that differs in case, spacing or its question mark', () => {
    const table = getAnswerTable([{ text: 'Any pets?' }], [{ text: 'any  pets', value: 'no' }]);

    expect(table).toEqual([['Any pets?', 'Yes', 'No']]);
  });

  test('lines up questions that share a key', () => {
    const table = getAnswerTable([{ key: 'pets', text: 'Pets?' }], [{ key: 'pets', text: 'Dog?' }]);

    expect(table).toEqual([['Pets?', 'Yes', 'Yes']]);
  });

  test('keeps both answers when one questionnaire repeats a question', () => {
    const table = getAnswerTable([{ text: 'Pets?' }, { text: 'Pets?', value: 'no' }], []);

    expect(table.map((row) => row[1])).toEqual(['Yes', 'No']);
  });

  test("leaves out questions whose text went with their landlord's account", () => {
    expect(getAnswerTable([{ text: 'Deleted question' }], [])).toEqual([]);
  });

  test('leaves out other question types', () => {
    expect(getAnswerTable([{ type: 'scale', value: '4' }], [])).toEqual([]);
  });
});
