import { expect, test } from '@jest/globals';
import { searchItems } from './search.js';

test('lists a match of the whole phrase before matches of its separate words', () => {
  const addresses = ['Flat 2, 14 Tallow Mews', 'Flat 3, 9 Mill Lane', 'Flat 14, 14 Tallow Mews'];

  expect(searchItems(addresses, 'flat 14', (address) => address)).toEqual([
    'Flat 14, 14 Tallow Mews',
    'Flat 2, 14 Tallow Mews',
  ]);
});
