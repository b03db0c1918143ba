import {
  QUESTION_MAX_COUNT,
  QUESTION_TEXT_MAX_LENGTH,
  SUGGESTED_QUESTIONS,
} from '../../functions/domain/questionnaires.js';
import { createActiveProperty } from '../fixtures/properties.js';
import { openOwnPropertyDetail } from '../fixtures/propertyDetail.js';
import { createQuestionnaire } from '../fixtures/questionnaires.js';
import { pressButton } from '../support/browser/buttons.js';
import { captureScreen, captureWithText, scrollTo } from '../support/browser/captureScreen.js';
import { expect, test } from '../support/browser/test.js';

const LONGEST_TEXT = 'Would you be happy to look after the garden? '
  .repeat(5)
  .slice(0, QUESTION_TEXT_MAX_LENGTH);

test('builder', async ({ server, openPhone }) => {
  const { page, landlord } = await openOwnPropertyDetail({ server, openPhone });
  const source = await createActiveProperty(server, {
    ownerId: landlord.userId,
    title: 'Garden cottage',
  });
  await createQuestionnaire(server, source, SUGGESTED_QUESTIONS.slice(4));
  await pressButton(page, /Questionnaire/);
  await captureWithText(page, 'Ask what matters to you', 'questionnaire-empty');

  await pressButton(page, 'Copy from another property');
  await captureScreen(page, 'questionnaire-copy');
  await pressButton(page, /Garden cottage/);
  await expect(page.getByText('4 questions copied')).toBeVisible();
  await expect(page.getByText('4 questions copied')).toBeHidden();
  await captureScreen(page, 'questionnaire-list');

  await pressButton(page, 'Options for question 2');
  await captureScreen(page, 'questionnaire-actions');
  await pressButton(page, 'Edit');
  await captureWithText(page, 'What tenants see', 'questionnaire-edit-choice');
  await pressButton(page, 'Remove option 4');
  await pressButton(page, 'Remove option 3');
  const secondOption = page.getByRole('textbox', { name: 'Option 2' });
  await secondOption.fill('');
  await pressButton(page, 'Done');
  await captureScreen(page, 'questionnaire-edit-option-missing', scrollTo(secondOption));
  await page.getByRole('combobox', { name: 'Answer type' }).selectOption('scale');
  await page.getByRole('textbox', { name: 'Question', exact: true }).fill('');
  await pressButton(page, 'Done');
  await captureScreen(page, 'questionnaire-edit-invalid');

  await pressButton(page.getByRole('dialog'), 'Close');
  await captureScreen(page, 'questionnaire-discard');
});

test('full questionnaire with the longest text', async ({ server, openPhone }) => {
  const { page, property } = await openOwnPropertyDetail({ server, openPhone });
  const contents = Array.from({ length: QUESTION_MAX_COUNT }, () => ({ text: LONGEST_TEXT }));
  await createQuestionnaire(server, property, contents);
  await pressButton(page, /Questionnaire/);

  await captureScreen(page, 'questionnaire-full', scrollTo(page.getByText('That’s the limit')));
});
