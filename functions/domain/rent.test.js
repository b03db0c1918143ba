import { describe, expect, test } from '@jest/globals';
import fc from 'fast-check';
import {
  formatRent,
  formatRentAmount,
  formatRentInput,
  getMonthlyRent,
  MAX_RENT_AMOUNT,
  parseRentAmount,
} from './rent.js';

const SEPARATOR_MESSAGE = 'Check the digits and separators. Use a form like 1250 or 1,250.50';

const amountArbitrary = fc
  .integer({ min: 1, max: MAX_RENT_AMOUNT * 100 })
  .map((minorUnits) => minorUnits / 100);

describe('parseRentAmount', () => {
  test.each([
    ['1250', 1250],
    ['1,250', 1250],
    ['1.250', 1250],
    ['1 250', 1250],
    ['£1,250', 1250],
    [' 1250 ', 1250],
    ['1,250.50', 1250.5],
    ['1.250,50', 1250.5],
    ['1250,5', 1250.5],
    ['1250.', 1250],
    ['1’250.50', 1250.5],
    ['1 250,50 zł', 1250.5],
    ['CA$ 1,250', 1250],
    ['₹1,25,000', 125000],
    ['12.500.000', 12500000],
    ['١٬٢٥٠٫٥', 1250.5],
    ['999999999', 999999999],
  ])('reads %j as %d', (input, expectedAmount) => {
    expect(parseRentAmount(input)).toEqual({ amount: expectedAmount });
  });

  test.each([
    ['', 'Enter the rent'],
    ['   ', 'Enter the rent'],
    ['0', 'The rent must be more than 0'],
    ['0.00', 'The rent must be more than 0'],
    ['-5', 'The rent can’t be negative'],
    ['£-5', 'The rent can’t be negative'],
    ['abc', 'Enter the rent in numbers, like 1250'],
    ['12.34.56', SEPARATOR_MESSAGE],
    ['1,250,50', SEPARATOR_MESSAGE],
    ['1250.505', SEPARATOR_MESSAGE],
    ['0.500', SEPARATOR_MESSAGE],
    ['1.2k', SEPARATOR_MESSAGE],
    ['1e3', SEPARATOR_MESSAGE],
    ['1200-1300', SEPARATOR_MESSAGE],
    ['1000000000', 'That rent is too high. Check the digits'],
  ])('rejects %j and names the cause', (input, expectedMessage) => {
    expect(parseRentAmount(input)).toEqual({ message: expectedMessage });
  });

  test.each(['en-GB', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'ar-EG'])(
    'reads back any amount written for %s',
    (locale) => {
      fc.assert(
        fc.property(amountArbitrary, (amount) => {
          expect(parseRentAmount(amount.toLocaleString(locale))).toEqual({ amount });
        }),
      );
    },
  );

  test('reads back any amount that the editor shows', () => {
    fc.assert(
      fc.property(amountArbitrary, (amount) => {
        expect(parseRentAmount(formatRentInput(amount))).toEqual({ amount });
      }),
    );
  });
});

describe('formatRentAmount', () => {
  test.each([
    [1850, 'GBP', '£1,850'],
    [1250.5, 'EUR', '€1,250.50'],
    [45000, 'INR', '₹45,000'],
  ])('formats %d %s as %s', (rentAmount, currencyCode, expectedText) => {
    expect(formatRentAmount({ rentAmount, currencyCode })).toBe(expectedText);
  });
});

test('formatRent names the period', () => {
  expect(formatRent({ rentAmount: 300, currencyCode: 'GBP', rentPeriod: 'week' })).toBe(
    '£300 / week',
  );
});

test.each([
  [300, 'week', 1300],
  [1250.5, 'month', 1250.5],
])('getMonthlyRent converts %d a %s to %d', (rentAmount, rentPeriod, expectedAmount) => {
  expect(getMonthlyRent({ rentAmount, rentPeriod })).toBe(expectedAmount);
});
