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
import { captureScreen, scrollTo } from '../support/browser/captureScreen.js';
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

function listPhotos(home, roomTags) {
  return Promise.all(
    roomTags.map(async (roomTag) => ({
      name: `${roomTag}.jpg`,
      roomTag,
      bytes: await getSamplePhoto({ home, roomTag }),
    })),
  );
}

async function createMewsHouse(server, { landlord, tenantIds = [] }) {
  const ownerId = landlord.userId;
  const property = await createActiveProperty(server, {
    ownerId,
    photos: (await listPhotos('mews', MEWS_ROOMS)).map(({ bytes, roomTag }) => ({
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
  const { getButton } = createEditorPage(page);
  const openCard = (title) => page.getByRole('button', { name: title }).click();
  const chooseFilter = (label) => page.getByRole('radio', { name: label }).click();

  await page.getByText('Next viewing').waitFor();
  await captureScreen(page, 'listing-tab');
  await openCard(MEWS_TITLE);
  await page.getByText('5 questions for tenants').waitFor();
  await captureScreen(page, 'listing-detail');
  await getButton('More actions').click();
  await captureScreen(page, 'listing-detail-menu');
  await page.getByRole('button', { name: /^Delete/ }).click();
  await getButton('Delete property').waitFor();
  await captureScreen(page, 'listing-detail-delete');
  await getButton('Cancel').click();
  await getButton('Edit').click();
  await captureScreen(page, 'listing-editor-stored');
  await getButton('More bedrooms').click();
  await getButton('Close').click();
  await phone.setOnline(false);
  await captureScreen(page, 'listing-detail-offline-unsaved');
  await getButton('Back').click();
  await captureScreen(page, 'listing-tab-offline');
  await phone.setOnline(true);

  await chooseFilter('Archived');
  await captureScreen(page, 'listing-tab-longest');
  await openCard(LONGEST_DETAILS.title);
  await captureScreen(page, 'listing-detail-longest');
  await getButton('Back').click();
  await chooseFilter('Drafts');
  await captureScreen(page, 'listing-tab-drafts');
  await openCard('Studio above the bakery');
  await captureScreen(page, 'listing-detail-draft');
  await getButton('Back').click();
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
  await page.getByText('5 questions for your viewing').waitFor();
  await captureScreen(page, 'listing-detail-tenant');
  await page.getByRole('button', { name: 'Questionnaire' }).click();
  await captureScreen(page, 'listing-detail-tenant-questions');
  await server.firestore.doc(`properties/${property.id}`).delete();
  await page.getByText('This property isn’t available').waitFor();
  await captureScreen(page, 'listing-detail-unavailable');
});

/** Runs in the page. The fourth upload fails, and three others pause until `finishUploads()`. */
function installPausingUplink() {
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
    preparePage: (page) => page.addInitScript(installPausingUplink),
  });
  const { page } = phone;
  const editor = createEditorPage(page);

  await page.getByText('Add your first property').waitFor();
  await captureScreen(page, 'listing-tab-empty');
  await editor.open();
  await captureScreen(page, 'listing-editor-empty');
  await editor.getButton('Save as active').click();
  await captureScreen(page, 'listing-editor-invalid');

  const emptyFile = { name: 'IMG_0412.jpg', bytes: Buffer.alloc(0) };
  await editor.addPhotos([...(await listPhotos('mews', MEWS_ROOMS)), emptyFile]);
  await editor.getButton('Dismiss').waitFor();
  await captureScreen(page, 'listing-editor-import-error');
  await editor.getButton('Dismiss').click();
  for (const [index, roomTag] of MEWS_ROOMS.entries()) {
    await editor.chooseRoom(index + 1, ROOM_LABELS[roomTag]);
  }
  await editor.getButton('Room of photo 2: Kitchen').click();
  await captureScreen(page, 'listing-editor-room');
  await page.getByRole('radio', { name: 'Kitchen' }).click();
  await editor.getButton('Options for photo 2').click();
  await captureScreen(page, 'listing-editor-photo-menu');
  await editor.getButton('Remove photo').click();
  await editor.getButton('Undo').click();
  await editor.addFloorplanPdf({ name: 'Tallow Mews.pdf', bytes: await getSampleFloorplanPdf() });
  await editor.getButton('Rename Tallow Mews.pdf').click();
  await captureScreen(page, 'listing-editor-rename');
  await editor.getButton('Rename').click();
  await editor.fillDetails();
  await captureScreen(page, 'listing-editor-details', scrollTo(editor.getField('Rent')));
  await editor.getButton('Discard property').click();
  await captureScreen(page, 'listing-editor-discard');
  await editor.getButton('Keep editing').click();

  const atCover = scrollTo(page.getByText('Cover photo'));
  await editor.getButton('Save as active').click();
  await editor.getButton('2 of 6 uploaded').waitFor();
  await captureScreen(page, 'listing-editor-uploading', atCover);
  await editor.getButton('Close').click();
  await captureScreen(page, 'listing-tab-uploading');
  await page.evaluate(() => window.finishUploads());
  await editor.getButton('1 upload failed · Review').click();
  await captureScreen(page, 'listing-editor-failed');

  await phone.setOnline(false);
  await captureScreen(page, 'listing-editor-offline');
  await editor.getButton('Stop saving').click();
  await editor.getButton('Close').click();
  await editor.open();
  await captureScreen(page, 'listing-tab-resume');
});

test('the Properties tab while loading', async ({ server, openPhone }) => {
  const landlord = await createTestUser(server);
  const phone = await openPhone(landlord, {
    preparePage: (page) =>
      page.addInitScript(() => {
        window.customizePorchlightAdapters = (adapters) => {
          adapters.asyncStorage = {
            ...adapters.asyncStorage,
            getAllKeys: () => new Promise(() => {}),
          };
        };
      }),
  });

  await phone.page.getByRole('heading', { name: 'Properties' }).waitFor();
  await captureScreen(phone.page, 'listing-tab-loading');
});
