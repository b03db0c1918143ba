import { describe, expect, test } from '@jest/globals';
import { groupMedia, propertyDetailsSchema } from './properties.js';

const VALID_VALUES = {
  title: 'Mews house',
  addressText: '14 Tallow Mews',
  rentAmount: '1,850',
  currencyCode: 'GBP',
  rentPeriod: 'month',
  bedrooms: 2,
  bathrooms: 1,
  description: 'Sunny.\nQuiet.',
};

function parseDetails(overrides) {
  return propertyDetailsSchema.safeParse({ ...VALID_VALUES, ...overrides });
}

describe('propertyDetailsSchema', () => {
  test('converts the rent to a number and keeps the other values', () => {
    expect(parseDetails({}).data).toEqual({ ...VALID_VALUES, rentAmount: 1850 });
  });

  test('joins a pasted multi-line address into one line', () => {
    expect(parseDetails({ addressText: ' 14 Tallow Mews,\nEastwold ' }).data.addressText).toBe(
      '14 Tallow Mews, Eastwold',
    );
  });

  test.each([
    ['a title of 3 characters', { title: 'Den' }],
    ['a title of 80 UTF-16 units with emoji', { title: '🏠'.repeat(40) }],
    ['an empty address', { addressText: '' }],
    ['an address of 200 characters', { addressText: 'a'.repeat(200) }],
    ['a description of 2000 characters', { description: 'a'.repeat(2000) }],
    ['0 bedrooms', { bedrooms: 0 }],
    ['20 bathrooms', { bathrooms: 20 }],
  ])('accepts %s', (_, overrides) => {
    expect(parseDetails(overrides).success).toBe(true);
  });

  test.each([
    ['a title of 3 spaces', { title: '   ' }],
    ['a title of 81 characters', { title: 'a'.repeat(81) }],
    ['a title of 82 UTF-16 units with emoji', { title: '🏠'.repeat(41) }],
    ['an address of 201 characters', { addressText: 'a'.repeat(201) }],
    ['a description of 2001 characters', { description: 'a'.repeat(2001) }],
    ['21 bedrooms', { bedrooms: 21 }],
    ['1.5 bathrooms', { bathrooms: 1.5 }],
    ['a rent of 0', { rentAmount: '0' }],
  ])('rejects %s on that field only', (_, overrides) => {
    const invalidFields = parseDetails(overrides).error.issues.map((issue) => issue.path[0]);

    expect(invalidFields).toEqual(Object.keys(overrides));
  });
});

test('groupMedia splits records by kind and sorts them by order', () => {
  const secondPhoto = { kind: 'photo', order: 1 };
  const floorplan = { kind: 'floorplan', order: 0 };
  const firstPhoto = { kind: 'photo', order: 0 };

  expect(groupMedia([secondPhoto, floorplan, firstPhoto])).toEqual({
    photos: [firstPhoto, secondPhoto],
    floorplans: [floorplan],
  });
});
