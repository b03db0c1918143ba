import { expect, test } from '@jest/globals';
import {
  getValidQuestions,
  normalizeQuestions,
  QUESTION_TEXT_MAX_LENGTH,
  questionContentSchema,
} from './questionnaires.js';

const STORAGE_QUESTION = {
  id: 'question-1',
  type: 'yesno',
  text: 'Is there enough storage for you?',
  options: null,
};

test.each([
  ['blank text', { type: 'text', text: '  ' }],
  ['text over the limit', { type: 'text', text: 'a'.repeat(QUESTION_TEXT_MAX_LENGTH + 1) }],
  ['a choice with one option', { type: 'choice', text: 'Pets?', options: ['Cat', ' '] }],
  [
    'a choice whose options are the same',
    { type: 'choice', text: 'Pets?', options: ['Cat', 'Cat '] },
  ],
])('refuses a question with %s', (_, content) => {
  expect(questionContentSchema.safeParse({ options: null, ...content }).success).toBe(false);
});

test('drops blank options from a choice', () => {
  const content = { type: 'choice', text: 'Pets?', options: [' Cat', '', 'Dog'] };
  expect(questionContentSchema.parse(content).options).toEqual(['Cat', 'Dog']);
});

test('drops the options of a question that is no longer a choice', () => {
  const content = { type: 'yesno', text: 'Pets?', options: ['Cat', 'Dog'] };
  expect(questionContentSchema.parse(content).options).toBeNull();
});

test('gives a suggested question its stable key', () => {
  expect(normalizeQuestions([STORAGE_QUESTION])[0].key).toBe('enoughStorage');
});

test('removes the key from a suggested question that was reworded', () => {
  const question = {
    ...STORAGE_QUESTION,
    key: 'enoughStorage',
    text: 'Is there too much storage?',
  };
  expect(normalizeQuestions([question])[0].key).toBeNull();
});

test('skips malformed items of a stored questionnaire', () => {
  const questions = [null, { id: 'question-2', type: 'choice', text: 7 }, STORAGE_QUESTION];
  expect(getValidQuestions({ questions })).toEqual([
    { ...STORAGE_QUESTION, key: 'enoughStorage', order: 0 },
  ]);
});
