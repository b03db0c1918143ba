import { createActiveProperty } from '../fixtures/properties.js';
import { getCenter, openOwnPropertyDetail } from '../fixtures/propertyDetail.js';
import { createQuestionnaire } from '../fixtures/questionnaires.js';
import { expect, test } from '../support/browser/test.js';

async function openBuilder(fixtures, existingTexts = []) {
  const phone = await openOwnPropertyDetail(fixtures, { photoCount: 1 });
  await createQuestionnaire(
    fixtures.server,
    phone.property,
    existingTexts.map((text) => ({ text })),
  );
  await phone.page.getByRole('button', { name: 'Questionnaire' }).click();
  return phone;
}

async function saveAndReadQuestions(server, { page, property }) {
  await page.getByRole('button', { name: 'Save questionnaire' }).click();
  await expect(page.getByText('Questionnaire saved')).toBeVisible();
  return (await server.firestore.doc(`questionnaires/${property.id}`).get()).get('questions');
}

test('saves a choice question and a suggested question', async ({ server, openPhone }) => {
  const phone = await openBuilder({ server, openPhone });
  const { page } = phone;

  await page.getByRole('button', { name: 'Add question' }).click();
  await page.getByRole('textbox', { name: 'Question', exact: true }).fill('Any pets?');
  await page.getByRole('combobox', { name: 'Answer type' }).selectOption('choice');
  await page.getByRole('textbox', { name: 'Option 1' }).fill('Cat');
  await page.getByRole('textbox', { name: 'Option 2' }).fill('Dog');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Add: Is there enough storage for you?' }).click();

  expect(await saveAndReadQuestions(server, phone)).toMatchObject([
    { text: 'Any pets?', type: 'choice', options: ['Cat', 'Dog'], key: null, order: 0 },
    { type: 'yesno', key: 'enoughStorage', order: 1 },
  ]);
});

test('reorders questions by dragging', async ({ server, openPhone }) => {
  const phone = await openBuilder({ server, openPhone }, ['First?', 'Second?']);
  const { page } = phone;
  await expect(page.getByText('2. Second?')).toBeVisible();
  const handle = await getCenter(page.getByTestId('question-drag-handle-1'));

  await page.mouse.move(handle.x, handle.y);
  await page.mouse.down();
  await expect(page.getByText('Moving')).toBeVisible();
  await page.mouse.move(handle.x, handle.y + 100, { steps: 20 });
  await page.mouse.up();

  await expect(page.getByText('1. Second?')).toBeVisible();
});

test('copies only the missing questions of another property', async ({ server, openPhone }) => {
  const phone = await openBuilder({ server, openPhone }, ['Shared?']);
  const source = await createActiveProperty(server, {
    ownerId: phone.landlord.userId,
    title: 'Garden cottage',
    photoCount: 1,
  });
  await createQuestionnaire(server, source, [{ text: 'Shared?' }, { text: 'Keen gardener?' }]);

  await phone.page.getByRole('button', { name: 'Copy from another property' }).click();
  await phone.page.getByRole('button', { name: 'Garden cottage' }).click();

  expect(await saveAndReadQuestions(server, phone)).toMatchObject([
    { text: 'Shared?' },
    { text: 'Keen gardener?' },
  ]);
});

test('restores unsaved questions after a restart', async ({ server, openPhone }) => {
  const { page, property, restart } = await openBuilder({ server, openPhone });
  await page.getByRole('button', { name: 'Add: Is the rent within your budget?' }).click();
  await expect(page.getByText('Unsaved changes')).toBeVisible();

  await restart();
  await page.getByText(property.title).click();
  await page.getByRole('button', { name: 'Questionnaire' }).click();

  await expect(page.getByText('1. Is the rent within your budget?')).toBeVisible();
});
