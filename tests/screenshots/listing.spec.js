import {
  getSampleFloorplanImage,
  getSampleFloorplanPdf,
  getSamplePhoto,
} from '../../dev/seed/artwork/sampleMedia.js';
import { normalizeQuestions, SUGGESTED_QUESTIONS } from '../../functions/domain/questionnaires.js';
import { ROOM_LABELS } from '../../functions/domain/rooms.js';
import { DAY_MS } from '../../functions/domain/time.js';
import { createActiveProperty } from '../fixtures/properties.js';
import { createEditorPage } from '../fixtures/propertyEditorPage.js';
import { createViewing } from '../fixtures/viewings.js';
import { getButton, pressButton } from '../support/browser/buttons.js';
import { captureScreen, captureWithText, scrollTo } from '../support/browser/captureScreen.js';
import { test } from '../support/browser/test.js';
import { createTestUser } from '../support/users.js';

const MEWS_ROOMS = ['livingRoom', 'kitchen', 'mainBedroom', 'bathroom', 'outside'];
const MEWS_TITLE = 'Mews house with courtyard';
const LONGEST_DETAILS = {
  title: 'Exceptionally spacious Victorian townhouse with a walled garden and a coachhouse',
  addressText: 'Flat 14B, The Old Biscuit Works, 128 Great Northumberland Street, '.repeat(3),
  description: 'High ceilings, sash windows and original floors throughout the house. '.repeat(28),
  rentAmount: 999_999_998.5,
  currencyCode: 'IDR',
  bedrooms: 20,
  bathrooms: 20,
};

function getMewsPhotos() {
  return Promise.all(
    MEWS_ROOMS.map(async (roomTag) => ({
      name: `${roomTag}.jpg`,
      roomTag,
      bytes: await getSamplePhoto({ home: 'mews', roomTag }),
    })),
  );
}

async function createMewsHouse(server, { landlord, tenantIds = [] }) {
  const ownerId = landlord.userId;
  const property = await createActiveProperty(server, {
    ownerId,
    photos: (await getMewsPhotos()).map(({ bytes, roomTag }) => ({
      bytes,
      roomTag,
    })),
    floorplans: [{ name: 'Tallow Mews.pdf', bytes: await getSampleFloorplanPdf() }],
  });
  const questions = normalizeQuestions(
    SUGGESTED_QUESTIONS.slice(0, 5).map((question, index) => ({ ...question, id: `q${index}` })),
  );
  await server.firestore
    .doc(`questionnaires/${property.id}`)
    .set({ ownerId, propertyId: property.id, questions, updatedAt: new Date() });
  const startsAt = new Date(Date.now() + 4 * DAY_MS).setUTCHours(12, 30, 0, 0);
  await createViewing(server, { hostId: ownerId, property, startsAt, tenantIds });
  return property;
}

async function createOtherProperties(server, ownerId) {
  const getPhotos = async (home, roomTag) => [{ bytes: await getSamplePhoto({ home, roomTag }) }];
  await createActiveProperty(server, {
    ownerId,
    ...LONGEST_DETAILS,
    status: 'archived',
    photos: await getPhotos('townhouse', 'outside'),
    floorplans: [{ name: LONGEST_DETAILS.title, bytes: await getSampleFloorplanImage() }],
  });
  const studio = { title: 'Studio above the bakery', addressText: '', description: '' };
  await createActiveProperty(server, { ownerId, ...studio, bedrooms: 0, photos: [] });
  await createActiveProperty(server, {
    ownerId,
    title: 'Garden cottage',
    addressText: '2 Orchard Lane, Little Wenlow',
    rentAmount: 320,
    rentPeriod: 'week',
    photos: await getPhotos('cottage', 'outside'),
  });
}

test('the Properties tab and Property detail', async ({ server, openPhone }) => {
  const landlord = await createTestUser(server);
  await createOtherProperties(server, landlord.userId);
  await createMewsHouse(server, { landlord });
  const phone = await openPhone(landlord);
  const { page } = phone;
  const openCard = (title) => page.getByRole('button', { name: title }).click();
  const chooseFilter = (label) => page.getByRole('radio', { name: label }).click();

  await captureWithText(page, 'Next viewing', 'listing-tab');
  await openCard(MEWS_TITLE);
  await captureWithText(page, '5 questions for tenants', 'listing-detail');
  await captureScreen(page, 'listing-detail-end', scrollTo(getButton(page, /^Next viewing/)));
  await pressButton(page, 'More actions');
  await captureScreen(page, 'listing-detail-menu');
  await pressButton(page, /^Delete/);
  await getButton(page, 'Delete property').waitFor();
  await captureScreen(page, 'listing-detail-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'listing-editor-stored');
  await pressButton(page, 'More bedrooms');
  await pressButton(page, 'Close');
  await phone.setOnline(false);
  await captureScreen(page, 'listing-detail-offline-unsaved');
  await pressButton(page, 'Back');
  await captureScreen(page, 'listing-tab-offline');
  await phone.setOnline(true);

  await chooseFilter('Archived');
  await captureScreen(page, 'listing-tab-longest');
  await openCard(LONGEST_DETAILS.title);
  await captureScreen(page, 'listing-detail-longest');
  await pressButton(page, 'Back');
  await chooseFilter('Drafts');
  await captureScreen(page, 'listing-tab-drafts');
  await openCard('Studio above the bakery');
  await captureScreen(page, 'listing-detail-draft');
  await pressButton(page, 'Back');
  await page.getByPlaceholder('Search by title or address').fill('castle');
  await captureScreen(page, 'listing-tab-no-match');
});

test('Property detail for a tenant', async ({ server, openPhone }) => {
  const landlord = await createTestUser(server);
  const tenant = await createTestUser(server, { role: 'tenant' });
  const property = await createMewsHouse(server, { landlord, tenantIds: [tenant.userId] });
  const { page } = await openPhone(tenant);

  await page.getByRole('button', { name: MEWS_TITLE }).first().click();
  await page.getByRole('button', { name: 'Photos and floorplans' }).click();
  await captureWithText(page, '5 questions for your viewing', 'listing-detail-tenant');
  await page.getByRole('button', { name: 'Questionnaire' }).click();
  await captureScreen(page, 'listing-detail-tenant-questions');
  await server.firestore.doc(`properties/${property.id}`).delete();
  await captureWithText(page, 'This property isn’t available', 'listing-detail-unavailable');
});

/** Runs in the page. The fourth upload fails, and three others pause until `finishUploads()`. */
function installPausingUploadAdapter() {
  const PAUSE_FRACTIONS = { 3: 0.72, 5: 0.28, 6: 0.54 };
  const resumed = new Promise((resolve) => (window.finishUploads = resolve));
  let requestCount = 0;

  window.customizePorchlightAdapters = (adapters) => {
    const { uploadFile } = adapters;
    adapters.uploadFile = async (request) => {
      requestCount += 1;
      if (requestCount === 4) return { status: 500, body: '' };
      if (PAUSE_FRACTIONS[requestCount]) {
        const progress = { bytesSent: PAUSE_FRACTIONS[requestCount] * 100, totalBytes: 100 };
        const interval = setInterval(() => request.onProgress(progress), 1000);
        request.onProgress(progress);
        await resumed;
        clearInterval(interval);
      }
      return uploadFile(request);
    };
  };
}

test('the editor', async ({ server, openPhone }) => {
  const phone = await openPhone(await createTestUser(server), {
    preparePage: (page) => page.addInitScript(installPausingUploadAdapter),
  });
  const { page } = phone;
  const editor = createEditorPage(page);

  await captureWithText(page, 'Add your first property', 'listing-tab-empty');
  await editor.open();
  await captureScreen(page, 'listing-editor-empty');
  await pressButton(page, 'Save as active');
  await captureScreen(page, 'listing-editor-invalid');

  const emptyFile = { name: 'IMG_0412.jpg', bytes: Buffer.alloc(0) };
  await editor.addPhotos([...(await getMewsPhotos()), emptyFile]);
  await getButton(page, 'Dismiss').waitFor();
  await captureScreen(page, 'listing-editor-import-error');
  await pressButton(page, 'Dismiss');
  for (const [index, roomTag] of MEWS_ROOMS.entries()) {
    await editor.chooseRoom(index + 1, ROOM_LABELS[roomTag]);
  }
  await pressButton(page, 'Room of photo 2: Kitchen');
  await captureScreen(page, 'listing-editor-room');
  await page.getByRole('radio', { name: 'Kitchen' }).click();
  await pressButton(page, 'Options for photo 2');
  await captureScreen(page, 'listing-editor-photo-menu');
  await pressButton(page, 'Remove photo');
  await pressButton(page, 'Undo');
  await editor.addFloorplanPdf({ name: 'Tallow Mews.pdf', bytes: await getSampleFloorplanPdf() });
  await pressButton(page, 'Rename Tallow Mews.pdf');
  await captureScreen(page, 'listing-editor-rename');
  await pressButton(page, 'Rename');
  await editor.fillDetails();
  await captureScreen(page, 'listing-editor-details', scrollTo(editor.getField('Rent')));
  await pressButton(page, 'Discard property');
  await captureScreen(page, 'listing-editor-discard');
  await pressButton(page, 'Keep editing');

  await pressButton(page, 'Save as active');
  await getButton(page, '2 of 6 uploaded').waitFor();
  await captureScreen(page, 'listing-editor-uploading', scrollTo(page.getByText('Cover photo')));
  await pressButton(page, 'Close');
  await captureScreen(page, 'listing-tab-uploading');
  await page.evaluate(() => window.finishUploads());
  await pressButton(page, '1 upload failed · Review');
  await captureScreen(page, 'listing-editor-failed', scrollTo(getButton(page, /^Retry photo/)));

  await phone.setOnline(false);
  await captureScreen(page, 'listing-editor-offline');
  await pressButton(page, 'Stop saving');
  await pressButton(page, 'Close');
  await editor.open();
  await captureScreen(page, 'listing-tab-resume');
});

/** Runs in the page. The stored drafts never load, so the tab stays in its loading state. */
function installBlockingStorageAdapter() {
  window.customizePorchlightAdapters = (adapters) => {
    adapters.asyncStorage = { ...adapters.asyncStorage, getAllKeys: () => new Promise(() => {}) };
  };
}

test('the Properties tab while loading', async ({ server, openPhone }) => {
  const phone = await openPhone(await createTestUser(server), {
    preparePage: (page) => page.addInitScript(installBlockingStorageAdapter),
  });

  await phone.page.getByRole('heading', { name: 'Properties' }).waitFor();
  await captureScreen(phone.page, 'listing-tab-loading');
});
