import sharp from 'sharp';
import { createImageBytes } from '../fixtures/media.js';
import { createQuadrantImage, readCornerColors } from '../fixtures/mediaFormats.js';
import { dragPointer, openOwnPropertyDetail } from '../fixtures/propertyDetail.js';
import { readListing } from '../fixtures/propertyEditor.js';
import { expect, test } from '../support/browser/test.js';
import { waitUntil } from '../support/waitUntil.js';

const getWidth = async (locator) => (await locator.boundingBox()).width;

async function openGallery(fixtures) {
  const { page } = await openOwnPropertyDetail(fixtures, { photoCount: 3 });
  await page.getByRole('button', { name: 'Open photo 1 of 3' }).click();
  await expect(page.getByRole('img', { name: 'Living room' })).toBeVisible();
  return page;
}

test('moves through the gallery by swipe and by thumbnail', async ({ server, openPhone }) => {
  const page = await openGallery({ server, openPhone });

  await dragPointer(page, { x: 350, y: 400 }, { x: 30, y: 400 });
  await expect(page.getByRole('radio', { name: 'Show photo 2' })).toBeChecked();
  await page.getByRole('radio', { name: 'Show photo 3' }).click();

  await expect(page.getByText('3 of 3')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Dining room' })).toBeInViewport();
});

test('zooms a photo on a double tap', async ({ server, openPhone }) => {
  const page = await openGallery({ server, openPhone });

  const photo = page.getByRole('img', { name: 'Living room' });

  // The recogniser allows 250 ms a tap, which a busy machine can exceed.
  await expect(async () => {
    await page.mouse.dblclick(195, 400, { delay: 30 });
    await expect.poll(() => getWidth(photo), { timeout: 4000 }).toBe(1560);
  }).toPass();
});

test('turns the pages of a PDF floorplan', async ({ server, openPhone }) => {
  const floorplans = [{ name: 'Plan été #2.PDF' }];
  const { page } = await openOwnPropertyDetail({ server, openPhone }, { floorplans });
  await page.getByRole('button', { name: 'Plan été #2.PDF' }).click();
  await expect(page.getByText('Page 1 of 2')).toBeVisible();

  await page.getByRole('button', { name: 'Next page' }).click();

  await expect(page.getByText('Page 2 of 2')).toBeVisible();
  await expect(page.getByRole('img', { name: 'PDF page 2' })).toBeVisible();
});

test('zooms an image floorplan with the buttons', async ({ server, openPhone }) => {
  const floorplans = [{ name: 'Ground floor', bytes: await createImageBytes() }];
  const { page } = await openOwnPropertyDetail({ server, openPhone }, { floorplans });
  await page.getByRole('button', { name: 'Ground floor' }).click();
  const image = page.getByRole('img', { name: 'Floorplan: Ground floor' });
  const initialWidth = await getWidth(image);

  await page.getByRole('button', { name: 'Zoom in' }).click();

  await expect.poll(() => getWidth(image)).toBe(initialWidth * 2);
});

test('loads a floorplan on Retry after a failure', async ({
  server,
  openPhone,
  allowFailedRequests,
}) => {
  allowFailedRequests(/getMedia/);
  const floorplans = [{ name: 'Ground floor' }];
  const { page } = await openOwnPropertyDetail({ server, openPhone }, { floorplans });
  await page.route('**/getMedia**', (route) => route.abort());
  await page.getByRole('button', { name: 'Ground floor' }).click();
  await expect(page.getByText('This file didn’t load')).toBeVisible();

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText('Page 1 of 2')).toBeVisible();
});

test('stores a photo as it was turned and cropped', async ({ server, openPhone }) => {
  const bytes = await createQuadrantImage({ width: 1800, height: 1200 }).jpeg().toBuffer();
  const { page, property } = await openOwnPropertyDetail(
    { server, openPhone },
    { photos: [{ bytes }] },
  );
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('button', { name: 'Options for photo 1' }).click();
  await page.getByRole('button', { name: 'Crop or rotate' }).click();

  await page.getByRole('button', { name: 'Rotate', exact: true }).click();
  await page.getByRole('radio', { name: 'Square' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Save changes' }).click();

  const { coverKey } = await waitUntil(async () => {
    const listing = await readListing(server, {
      ownerId: property.ownerId,
      propertyId: property.id,
    });
    return listing.property.coverKey !== property.coverKey && listing.property;
  });
  const storedBytes = await server.objectStore.get(coverKey);
  expect(await sharp(storedBytes).metadata()).toMatchObject({ width: 1200, height: 1200 });
  expect(await readCornerColors(storedBytes)).toEqual(['blue', 'red', 'yellow', 'green']);
});
