import { formatAnswer } from '../../../../domain/reports.js';
import { CONTENT_WIDTH, textStyles } from '../theme.js';
import { createHeading, createTableRow } from './common.js';

const TITLE = 'Questionnaire';
const QUESTION_X = 22;
const ANSWER_X = 286;
const COLUMN_GAP = 20;

function createAnswerRow({ createText }, answer, index) {
  const answeredStyle = answer.type === 'text' ? textStyles.body : textStyles.strong;
  const answerStyle = answer.value === null ? textStyles.secondary : answeredStyle;
  return createTableRow([
    createText(String(index + 1), textStyles.secondary),
    createText(answer.text, textStyles.body, {
      x: QUESTION_X,
      maxWidth: ANSWER_X - QUESTION_X - COLUMN_GAP,
    }),
    createText(formatAnswer(answer), answerStyle, {
      x: ANSWER_X,
      maxWidth: CONTENT_WIDTH - ANSWER_X,
    }),
  ]);
}

export function createAnswersSection(typesetter, { answers }) {
  if (answers.length === 0) return [];
  const answeredCount = answers.filter(({ value }) => value !== null).length;
  const continuationHeading = createHeading(typesetter, TITLE, { detail: 'continued' });
  return [
    createHeading(typesetter, TITLE, { aside: `${answeredCount} of ${answers.length} answered` }),
    ...answers.map((answer, index) => ({
      ...createAnswerRow(typesetter, answer, index),
      continuationHeading,
    })),
  ];
}
