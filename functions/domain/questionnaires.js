import { z } from 'zod';
import { createTextSchema, idSchema } from './schemas.js';

export const QUESTION_MAX_COUNT = 30;
export const QUESTION_TEXT_MAX_LENGTH = 200;
export const ANSWER_MAX_LENGTH = 500;
export const OPTION_MIN_COUNT = 2;
export const OPTION_MAX_COUNT = 6;
export const OPTION_MAX_LENGTH = 60;

export const QUESTION_TYPE_LABELS = {
  yesno: 'Yes or no',
  choice: 'Single choice',
  scale: 'Scale 1–5',
  text: 'Text',
};

export function getDistinctOptions(options) {
  return [...new Set(options.map((option) => option.trim()).filter((option) => option !== ''))];
}

const optionsSchema = z
  .array(createTextSchema({ maxLength: OPTION_MAX_LENGTH }))
  .transform(getDistinctOptions)
  .refine(
    (options) => options.length >= OPTION_MIN_COUNT,
    `Add at least ${OPTION_MIN_COUNT} different options`,
  )
  .refine(
    (options) => options.length <= OPTION_MAX_COUNT,
    `Use ${OPTION_MAX_COUNT} options or fewer`,
  );

const textSchema = createTextSchema({
  minLength: 1,
  maxLength: QUESTION_TEXT_MAX_LENGTH,
  tooShortMessage: 'Enter your question',
});

/** What a landlord enters for one question. Blank and repeated options are dropped. */
export const questionContentSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('choice'), text: textSchema, options: optionsSchema }),
  z.object({
    type: z.enum(['yesno', 'scale', 'text']),
    text: textSchema,
    options: z.unknown().transform(() => null),
  }),
]);

/** A suggestion's `key` is stored, and lines its answers up across landlords: never change one. */
export const SUGGESTED_QUESTIONS = [
  { key: 'enoughStorage', type: 'yesno', text: 'Is there enough storage for you?' },
  { key: 'enoughLight', type: 'yesno', text: 'Is there enough natural light?' },
  { key: 'withinBudget', type: 'yesno', text: 'Is the rent within your budget?' },
  { key: 'suitableLocation', type: 'yesno', text: 'Does the location suit your daily travel?' },
  { key: 'wouldApply', type: 'yesno', text: 'Would you like to apply for this home?' },
  {
    key: 'moveInTime',
    type: 'choice',
    text: 'When would you like to move in?',
    options: ['Right away', 'Within a month', 'In 1–3 months', 'Later'],
  },
  { key: 'overallCondition', type: 'scale', text: 'How would you rate the overall condition?' },
  { key: 'requestedChanges', type: 'text', text: 'Is there anything you would like changed?' },
].map((suggestion) => ({ options: null, ...suggestion }));

/** A question has a suggestion's key only while it asks exactly what the suggestion asks. */
function getQuestionKey({ text, type }) {
  const suggestion = SUGGESTED_QUESTIONS.find((item) => item.text === text && item.type === type);
  return suggestion?.key ?? null;
}

/** The stored form of `questions`: numbered in order, and keyed. */
export function normalizeQuestions(questions) {
  return questions.map(({ id, text, type, options }, order) => ({
    id,
    key: getQuestionKey({ text, type }),
    text,
    type,
    options,
    order,
  }));
}

/** The `candidates` whose text no question in `questions` has yet. */
export function filterUnusedQuestions(candidates, questions) {
  const usedTexts = new Set(questions.map((question) => question.text.toLowerCase()));
  return candidates.filter((candidate) => !usedTexts.has(candidate.text.toLowerCase()));
}

/**
 * The well-formed questions of a stored questionnaire. Rules cannot inspect 30 list items within
 * their expression limit, so whatever shows questions to others reads them through this function.
 */
export function getValidQuestions(questionnaire) {
  const questions = (questionnaire?.questions ?? []).flatMap((question) => {
    const content = questionContentSchema.safeParse(question);
    const hasValidId = idSchema.safeParse(question?.id).success;
    return content.success && hasValidId ? [{ id: question.id, ...content.data }] : [];
  });
  return normalizeQuestions(questions);
}
