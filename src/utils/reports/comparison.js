import { listRoomCounts } from '../../../functions/domain/properties.js';
import { DELETED_QUESTION_TEXT } from '../../../functions/domain/account.js';
import { formatRent, formatRentAmount, getMonthlyRent } from '../../../functions/domain/rent.js';
import { formatAnswer, getAverageRating } from '../../../functions/domain/reports.js';
import { formatCount } from '../../../functions/domain/text.js';

/**
 * @typedef {object} ComparisonCell
 * @property {string} text
 * @property {string} [detail] A second line.
 * @property {number|null} [value] What the row's best cell is chosen by.
 * @property {boolean} [isBest]
 * @property {boolean} [isMissing] `text` explains why there is no value.
 */

/** A report can be compared once it has been ready, even while it is regenerated. */
export function canCompareReport(report) {
  return report.summaryJson !== null;
}

/** Marks the cells whose value `selectBest` picks, unless no cell is worse. */
function markBestCells(cells, selectBest) {
  const values = cells.map((cell) => cell.value).filter((value) => value !== null);
  if (new Set(values).size < 2) return cells;
  const bestValue = selectBest(...values);
  return cells.map((cell) => (cell.value === bestValue ? { ...cell, isBest: true } : cell));
}

function createRentCells(reports) {
  const cells = reports.map(({ property }) => {
    const value = getMonthlyRent(property);
    const text = formatRentAmount({ ...property, rentAmount: value });
    return { value, text, ...(property.rentPeriod === 'week' && { detail: formatRent(property) }) };
  });
  const currencyCodes = new Set(reports.map(({ property }) => property.currencyCode));
  return currencyCodes.size === 1 ? markBestCells(cells, Math.min) : cells;
}

function createRoomCell({ property: { bedrooms, bathrooms } }) {
  const text = listRoomCounts({ bedrooms, bathrooms }).join(', ');
  return { text, bedrooms, bathrooms };
}

function createRatingCell(report, feedback) {
  const ratings = feedback
    .filter(({ propertyId }) => propertyId === report.propertyId)
    .map(({ rating }) => rating);
  const value = getAverageRating(ratings);
  if (value === null) return { value, text: 'Not rated', isMissing: true };
  const detail = ratings.length > 1 ? formatCount(ratings.length, 'viewing') : undefined;
  return { value, text: value.toFixed(1), detail };
}

function createCountCells(reports, field) {
  return reports.map(({ summaryJson }) => ({
    value: summaryJson[field],
    text: String(summaryJson[field]),
  }));
}

function normalizeQuestion(text) {
  return text
    .toLowerCase()
    .replace(/[\s?]+/g, ' ')
    .trim();
}

/** Suggested questions share a `key` across properties. Others match by their wording. */
function isSameQuestion(first, second) {
  if (first.key !== null && first.key === second.key) return true;
  return normalizeQuestion(first.text) === normalizeQuestion(second.text);
}

function isComparableAnswer({ type, text }) {
  return type === 'yesno' && text !== DELETED_QUESTION_TEXT;
}

function createAnswerRows(reports) {
  const groups = [];
  reports.forEach(({ summaryJson }, columnIndex) => {
    for (const answer of summaryJson.answers.filter(isComparableAnswer)) {
      const group = groups.find(
        ({ question, answers }) => !answers.has(columnIndex) && isSameQuestion(question, answer),
      );
      if (group) group.answers.set(columnIndex, answer);
      else groups.push({ question: answer, answers: new Map([[columnIndex, answer]]) });
    }
  });

  return groups.map(({ question, answers }, groupIndex) => ({
    id: `question${groupIndex}`,
    label: question.text,
    cells: reports.map((_, columnIndex) => {
      const answer = answers.get(columnIndex);
      if (!answer) return { text: 'Not asked', isMissing: true };
      return { text: formatAnswer(answer), isMissing: answer.value === null };
    }),
  }));
}

/**
 * The rows of the Compare table, each with one cell for each of `reports`.
 * @param {object[]} feedback All of the tenant's feedback records. Averages come from these, since
 *   a report's own average dates from its last generation.
 * @returns {{id: string, label: string, cells: ComparisonCell[]}[]}
 */
export function createComparisonRows(reports, feedback) {
  const ratingCells = reports.map((report) => createRatingCell(report, feedback));
  const positiveCells = createCountCells(reports, 'positives');
  const concernCells = createCountCells(reports, 'concerns');
  return [
    { id: 'rent', label: 'Rent per month', cells: createRentCells(reports) },
    { id: 'rooms', label: 'Rooms', cells: reports.map(createRoomCell) },
    { id: 'rating', label: 'Your average rating', cells: markBestCells(ratingCells, Math.max) },
    { id: 'positives', label: 'Positives', cells: markBestCells(positiveCells, Math.max) },
    { id: 'concerns', label: 'Concerns', cells: markBestCells(concernCells, Math.min) },
    ...createAnswerRows(reports),
  ];
}
