import { getMonthlyRent } from '../../../functions/domain/rent.js';

function compareDates(first, second) {
  return second.viewedAt - first.viewedAt;
}

function compareRatings(first, second) {
  return (second.summaryJson?.rating ?? 0) - (first.summaryJson?.rating ?? 0);
}

/** Nothing converts currencies, so each currency is ordered on its own. */
function compareRents({ property: first }, { property: second }) {
  return (
    first.currencyCode.localeCompare(second.currencyCode) ||
    getMonthlyRent(first) - getMonthlyRent(second)
  );
}

const COMPARATORS = { date: compareDates, rating: compareRatings, rent: compareRents };

/** Newest, best rated or cheapest first, for a `sortKey` of `date`, `rating` or `rent`. */
export function sortReports(reports, sortKey) {
  return [...reports].sort(
    (first, second) => COMPARATORS[sortKey](first, second) || compareDates(first, second),
  );
}
