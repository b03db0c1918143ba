import { expect, test } from '@jest/globals';
import { listCurrencyOptions, resolveCurrencyCode } from './currencies.js';

test.each([
  ['EUR', 'EUR'],
  ['ISK', 'ISK'],
  [null, 'GBP'],
])('resolves the device currency %s to %s', (deviceCurrencyCode, expectedCode) => {
  expect(resolveCurrencyCode(deviceCurrencyCode)).toBe(expectedCode);
});

test('offers a preferred currency first even when it has no name', () => {
  expect(listCurrencyOptions(['ISK'])[0]).toEqual({ value: 'ISK', label: 'ISK' });
});

test('offers a preferred currency once', () => {
  const options = listCurrencyOptions(['EUR', 'EUR']);

  expect(options.filter((option) => option.value === 'EUR')).toHaveLength(1);
});
