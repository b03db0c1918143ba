import { z } from 'zod';

export const RENT_PERIODS = ['week', 'month'];
export const MAX_RENT_AMOUNT = 999_999_999;

const WEEKS_PER_MONTH = 52 / 12;

// Arabic-Indic, Persian, Devanagari and full-width keypads type their own digits.
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0xff10];
const LOCAL_SEPARATORS = { '٫': '.', '٬': ',' };

// A currency sign or code may stand on either side: `£1,250`, `CA$1250`, `1 250 zł`. A `k` or `m`
// after the number is a multiplier, and dropping it would store the wrong rent.
const CURRENCY_PREFIX_PATTERN = /^[^\d.,\s-]{1,4}\s*/;
const CURRENCY_SUFFIX_PATTERN = /\s*(?![km]$)[^\d.,\s-]{1,3}$/i;

// Groups have three digits, or two before the last group in India (`1,25,000`). The decimal
// separator differs from the group separator and has at most two digits after it.
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,\s'’])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d{0,2}))?$/;
const UNGROUPED_PATTERN = /^(\d+)(?:[.,](\d{0,2}))?$/;

function toAsciiCharacter(character) {
  const codePoint = character.codePointAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero ? String(codePoint - zero) : (LOCAL_SEPARATORS[character] ?? character);
}

function parseNumber(text) {
  const grouped = GROUPED_PATTERN.exec(text);
  if (grouped) return Number(`${grouped[1].replace(/\D/g, '')}.${grouped[3] ?? ''}`);
  const ungrouped = UNGROUPED_PATTERN.exec(text);
  return ungrouped ? Number(`${ungrouped[1]}.${ungrouped[2] ?? ''}`) : null;
}

/** Reads a rent as typed in any common locale. Returns `{ amount }` or `{ message }`. */
export function parseRentAmount(input) {
  const text = [...input.trim()].map(toAsciiCharacter).join('');
  if (text === '') return { message: 'Enter the rent' };
  if (!/\d/.test(text)) return { message: 'Enter the rent in numbers, like 1250' };
  if (/^\D*[-−–]/.test(text)) return { message: 'The rent can’t be negative' };

  const amount = parseNumber(
    text.replace(CURRENCY_PREFIX_PATTERN, '').replace(CURRENCY_SUFFIX_PATTERN, ''),
  );
  if (amount === null) {
    return { message: 'Check the digits and separators. Use a form like 1250 or 1,250.50' };
  }
  if (amount === 0) return { message: 'The rent must be more than 0' };
  if (amount > MAX_RENT_AMOUNT) return { message: 'That rent is too high. Check the digits' };
  return { amount };
}

export const rentAmountSchema = z.string().transform((input, context) => {
  const { amount, message } = parseRentAmount(input);
  if (!message) return amount;
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
});

/** The text that the editor shows for a stored amount: `1850` or `1250.50`. */
export function formatRentInput(rentAmount) {
  return rentAmount.toFixed(Number.isInteger(rentAmount) ? 0 : 2);
}

/** `£1,850`, or `£1,250.50` when there is a fraction. */
export function formatRentAmount({ rentAmount, currencyCode }) {
  const fractionDigits = Number.isInteger(rentAmount) ? 0 : 2;
  return rentAmount.toLocaleString('en', {
    style: 'currency',
    currency: currencyCode,
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
}

/** `£1,850 / month`. */
export function formatRent(property) {
  return `${formatRentAmount(property)} / ${property.rentPeriod}`;
}

/** The rent per calendar month, in the property's currency. A converted rent is rounded. */
export function getMonthlyRent({ rentAmount, rentPeriod }) {
  return rentPeriod === 'week' ? Math.round(rentAmount * WEEKS_PER_MONTH) : rentAmount;
}
