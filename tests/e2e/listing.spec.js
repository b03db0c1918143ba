import { listRecords } from '../../functions/src/core/documents.js';
import { createPdfBytes } from '../fixtures/media.js';
import { createActiveProperty } from '../fixtures/properties.js';
import { createPhotoFiles, readListing } from '../fixtures/propertyEditor.js';
import { createEditorPage } from '../fixtures/propertyEditorPage.js';
import { getButton, pressButton } from '../support/browser/buttons.js';
import { expect, test } from '../support/browser/test.js';
import { createTestUser } from '../support/users.js';

const UPLOAD_URL = /uploadMedia/;
const TITLE = 'Mews house with courtyard';

async function openLandlordPhone({ server, openPhone, hasProperty = false }) {
  const landlord = await createTestUser(server);
  const ownerId = landlord.userId;
  const property = hasProperty ? await createActiveProperty(server, { ownerId }) : null;
  const phone = await openPhone(landlord);
  const listProperties = () =>
    listRecords(server.firestore.collection('properties').where('ownerId', '==', ownerId));
  const { page } = phone;
  return { phone, page, editor: createEditorPage(page), ownerId, property, listProperties };
}

async function fillNewProperty(page, photoCount) {
  const editor = createEditorPage(page);
  await editor.open();
  await editor.addPhotos(await createPhotoFiles(photoCount));
  await getButton(page, `Options for photo ${photoCount}`).waitFor();
  await editor.fillDetails();
}

const getCard = (page) => page.getByRole('button', { name: new RegExp(TITLE) });

test(
  'a new landlord publishes a property with two photos and a floorplan PDF',
  { tag: '@acceptance-1' },
  async ({ server, openPhone }) => {
    const { page, editor, listProperties } = await openLandlordPhone({ server, openPhone });
    await expect(page.getByText('Add your first property')).toBeVisible();
    await fillNewProperty(page, 2);
    const bytes = await createPdfBytes({ pageCount: 2 });
    await editor.addFloorplanPdf({ name: 'Plan été #2.PDF', bytes });

    await getButton(page, 'Save as active').dblclick();

    await expect(getButton(page, 'Schedule viewing')).toBeVisible();
    expect(await listProperties()).toMatchObject([
      { status: 'active', rentAmount: 1850, photoCount: 2 },
    ]);
    await pressButton(page, 'Open photo 1 of 2');
    await expect(page.getByRole('heading', { name: 'Photos' })).toBeVisible();
    await expect(page.getByText('1 of 2').filter({ visible: true })).toBeVisible();
    await pressButton(page, 'Close');
    await page.getByRole('button', { name: 'Plan été #2.PDF' }).click();
    await expect(page.getByText('Page 1 of 2')).toBeVisible();
  },
);

test(
  'Save as active is blocked without a photo',
  { tag: '@acceptance-2' },
  async ({ server, openPhone }) => {
    const { page, editor, listProperties } = await openLandlordPhone({ server, openPhone });
    await editor.open();
    await editor.fillDetails();
    await editor.getField('Description').fill('Sunny');

    await pressButton(page, 'Save as active');

    await expect(page.getByText('Add at least one photo')).toBeInViewport();
    expect(await listProperties()).toEqual([]);
  },
);

test('a failed Save scrolls to the invalid field', async ({ server, openPhone }) => {
  const { page, editor } = await openLandlordPhone({ server, openPhone });
  await fillNewProperty(page, 6);
  await editor.getField('Rent').fill('12.34.56');
  await page.getByText('Cover photo').scrollIntoViewIfNeeded();

  await pressButton(page, 'Save as active');

  await expect(page.getByText('Check the digits and separators')).toBeInViewport();
});

test('typed values and photos return after the app is killed', async ({ server, openPhone }) => {
  const { phone, page, editor } = await openLandlordPhone({ server, openPhone });
  await fillNewProperty(page, 2);

  await phone.restart();
  await editor.open();
  await page.getByRole('button', { name: 'Continue where you left off' }).click();

  await expect(editor.getField('Title')).toHaveValue(TITLE);
  await expect(editor.getField('Rent')).toHaveValue('1,850');
  await expect(page.getByText('2 of 20')).toBeVisible();
});

test('a save continues outside the editor and after a restart', async ({ server, openPhone }) => {
  const { phone, page, listProperties } = await openLandlordPhone({ server, openPhone });
  // A request that the handler leaves unanswered stays pending.
  await page.route(UPLOAD_URL, () => {}, { times: 2 });
  await fillNewProperty(page, 2);
  await pressButton(page, 'Save as active');
  await expect(getButton(page, 'Cancel upload of photo 2')).toBeVisible();
  await pressButton(page, 'Close');
  await expect(getButton(page, '0 of 2 uploaded')).toBeVisible();
  await expect(getCard(page)).toContainText('Publishing');

  await phone.restart();

  await expect(getCard(page)).toContainText('Active');
  expect(await listProperties()).toMatchObject([{ status: 'active', photoCount: 2 }]);
});

test('a failed upload is retried', async ({ server, openPhone, allowFailedRequests }) => {
  allowFailedRequests(UPLOAD_URL);
  const { page } = await openLandlordPhone({ server, openPhone });
  await page.route(UPLOAD_URL, (route) => route.fulfill({ status: 500 }), { times: 1 });
  await fillNewProperty(page, 2);
  await pressButton(page, 'Save as active');
  await expect(page.getByText('Upload failed', { exact: true })).toBeVisible();

  await page.getByRole('button', { name: /^Retry photo/ }).click();

  await expect(getButton(page, 'Open photo 1 of 2')).toBeVisible();
});

test('a save made offline is published on reconnection', async ({ server, openPhone }) => {
  const { phone, page } = await openLandlordPhone({ server, openPhone });
  await fillNewProperty(page, 1);
  await phone.setOnline(false);
  await pressButton(page, 'Save as active');
  await pressButton(page, 'Done');
  await phone.restart();
  await expect(page.getByText('You’re offline')).toBeVisible();
  await expect(getButton(page, 'Saves when you’re online')).toBeVisible();

  await phone.setOnline(true);

  await expect(getCard(page)).toContainText('Active');
});

test('a dragged and cropped photo becomes the cover', async ({ server, openPhone }) => {
  const { page, editor, ownerId, property } = await openLandlordPhone({
    server,
    openPhone,
    hasProperty: true,
  });
  await getCard(page).click();
  await pressButton(page, 'Edit');

  const handle = page.getByTestId('photo-drag-handle-2');
  await handle.hover();
  const { x, y, height } = await handle.boundingBox();
  await page.mouse.down();
  await expect(async () => {
    await page.mouse.move(x + 20, y + height / 2 + 2);
    expect((await handle.boundingBox()).y).not.toBe(y);
  }).toPass();
  await page.mouse.move(x + 20, y - height * 0.7, { steps: 10 });
  await page.mouse.up();
  await expect(getButton(page, 'Room of photo 1: Kitchen')).toBeVisible();
  await editor.choosePhotoAction(1, 'Crop or rotate');
  await page.getByRole('radio', { name: 'Square' }).click();
  await pressButton(page, 'Done');
  await expect(page.getByText('Ready to upload')).toBeVisible();
  await pressButton(page, 'Save changes');

  await expect(getButton(page, 'Schedule viewing')).toBeVisible();
  const { photos } = await readListing(server, { ownerId, propertyId: property.id });
  const upload = await server.firestore.doc(`uploads/${photos[0].id}`).get();
  expect(photos.map((photo) => photo.roomTag)).toEqual(['kitchen', 'livingRoom']);
  expect(upload.data()).toMatchObject({ width: 480, height: 480 });
});

test('an archived property is relisted', async ({ server, openPhone }) => {
  const { page } = await openLandlordPhone({ server, openPhone, hasProperty: true });
  await getCard(page).click();
  await pressButton(page, 'More actions');
  await page.getByRole('button', { name: /^Archive/ }).click();

  await pressButton(page, 'Relist');

  await expect(getButton(page, 'Schedule viewing')).toBeVisible();
});

test('deleting the only property leaves the empty list', async ({ server, openPhone }) => {
  const { page, listProperties } = await openLandlordPhone({
    server,
    openPhone,
    hasProperty: true,
  });
  await getCard(page).click();

  await pressButton(page, 'More actions');
  await page.getByRole('button', { name: /^Delete/ }).click();
  await pressButton(page, 'Delete property');

  await expect(page.getByText('Add your first property')).toBeVisible();
  expect(await listProperties()).toEqual([]);
});
