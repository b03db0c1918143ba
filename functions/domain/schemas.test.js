import { expect, test } from '@jest/globals';
import { createTextSchema, emailSchema } from './schemas.js';

test.each([
  [' Ana@Example.com ', 'ana@example.com'],
  ["o'brien+flat@example.co.uk", "o'brien+flat@example.co.uk"],
])('normalises the address %p', (input, expected) => {
  expect(emailSchema.parse(input)).toBe(expected);
});

test.each(['', 'ana', 'ana@example', 'ana@example.com\nBcc: ben@example.com'])(
  'refuses the address %p',
  (input) => {
    expect(emailSchema.safeParse(input).success).toBe(false);
  },
);

test('counts an emoji as two units, as the rules do', () => {
  expect(createTextSchema({ maxLength: 3 }).safeParse('🏠🏠').success).toBe(false);
});
