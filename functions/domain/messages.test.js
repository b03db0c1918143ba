import { expect, test } from '@jest/globals';
import { createMessagePreview } from './messages.js';

test('previews a message on one line', () => {
  expect(createMessagePreview('Hello,\n\n\tAnya')).toBe('Hello, Anya');
});

test('cuts a preview without splitting an emoji', () => {
  expect(createMessagePreview(`${'a'.repeat(139)}👍👍`)).toBe(`${'a'.repeat(139)}👍`);
});
