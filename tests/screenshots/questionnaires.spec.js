import {
  QUESTION_MAX_COUNT,
  QUESTION_TEXT_MAX_LENGTH,
  SUGGESTED_QUESTIONS,
} from '../../functions/domain/questionnaires.js';
import { createActiveProperty } from '../fixtures/properties.js';
import { openOwnPropertyDetail } from '../fixtures/propertyDetail.js';
import { createQuestionnaire } from '../fixtures/questionnaires.js';
import { captureScreen } from '../support/browser/captureScreen.js';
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
  await page.getByRole('button', { name: 'Questionnaire' }).click();
  await expect(page.getByText('Ask what matters to you')).toBeVisible();
  await captureScreen(page, 'questionnaire-empty');

  await page.getByRole('button', { name: 'Copy from another property' }).click();
  await captureScreen(page, 'questionnaire-copy');
  await page.getByRole('button', { name: 'Garden cottage' }).click();
  await expect(page.getByText('4 questions copied')).toBeVisible();
  await expect(page.getByText('4 questions copied')).toBeHidden();
  await captureScreen(page, 'questionnaire-list');

  await page.getByRole('button', { name: 'Options for question 2' }).click();
  await captureScreen(page, 'questionnaire-actions');
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await expect(page.getByText('What tenants see')).toBeVisible();
  await captureScreen(page, 'questionnaire-edit-choice');
  await page.getByRole('combobox', { name: 'Answer type' }).selectOption('scale');
  await page.getByRole('textbox', { name: 'Question', exact: true }).fill('');
  await page.getByRole('button', { name: 'Done' }).click();
  await captureScreen(page, 'questionnaire-edit-invalid');

  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await captureScreen(page, 'questionnaire-discard');
});

test('full questionnaire with the longest text', async ({ server, openPhone }) => {
  const { page, property } = await openOwnPropertyDetail({ server, openPhone });
  const contents = Array.from({ length: QUESTION_MAX_COUNT }, () => ({ text: LONGEST_TEXT }));
  await createQuestionnaire(server, property, contents);
  await page.getByRole('button', { name: 'Questionnaire' }).click();

  await captureScreen(page, 'questionnaire-full', {
    beforeCapture: () => page.getByText('That’s the limit').scrollIntoViewIfNeeded(),
  });
});
