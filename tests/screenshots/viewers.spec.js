import {
  getSampleFloorplanImage,
  getSampleFloorplanPdf,
  getSamplePhoto,
} from '../../dev/seed/artwork/sampleMedia.js';
import { SCENE_ROOM_TAGS } from '../../dev/seed/artwork/scenes.js';
import { openOwnPropertyDetail } from '../fixtures/propertyDetail.js';
import { captureScreen, captureWithText } from '../support/browser/captureScreen.js';
import { expect, test } from '../support/browser/test.js';

async function openFurnishedProperty(fixtures) {
  const photos = await Promise.all(
    SCENE_ROOM_TAGS.map(async (roomTag) => ({
      roomTag,
      bytes: await getSamplePhoto({ home: 'mews', roomTag }),
    })),
  );
  const floorplans = [
    { name: 'Tallow Mews.pdf', bytes: await getSampleFloorplanPdf() },
    { name: 'Third floor', bytes: await getSampleFloorplanImage() },
  ];
  return (await openOwnPropertyDetail(fixtures, { photos, floorplans })).page;
}

test('gallery', async ({ server, openPhone, allowFailedRequests }) => {
  allowFailedRequests(/getMedia/);
  const page = await openFurnishedProperty({ server, openPhone });
  await page.getByRole('button', { name: 'Open photo 1' }).click();
  await page.getByRole('radio', { name: 'Show photo 2' }).click();
  await captureScreen(page, 'viewer-gallery');

  await page.route('**/getMedia**', () => {});
  await page.getByRole('radio', { name: 'Show photo 5' }).click();
  await captureScreen(page, 'viewer-gallery-loading');

  await page.route('**/getMedia**', (route) => route.abort());
  await page.getByRole('radio', { name: 'Show photo 7' }).click();
  await expect(page.getByText('This photo didn’t load')).toBeVisible();
  await captureScreen(page, 'viewer-gallery-failed');
});

test('floorplans', async ({ server, openPhone, allowFailedRequests }) => {
  allowFailedRequests(/getMedia/);
  const page = await openFurnishedProperty({ server, openPhone });
  await page.getByRole('button', { name: 'Third floor' }).click();
  await captureScreen(page, 'viewer-floorplan-image');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.route('**/getMedia**', (route) => route.abort());
  await page.getByRole('button', { name: 'Tallow Mews.pdf' }).click();
  await expect(page.getByText('This file didn’t load')).toBeVisible();
  await captureScreen(page, 'viewer-floorplan-failed');

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText(/^Page 1 of/)).toBeVisible();
  await captureScreen(page, 'viewer-floorplan-pdf');
});

test('crop', async ({ server, openPhone, allowFailedRequests }) => {
  allowFailedRequests(/getMedia/);
  const page = await openFurnishedProperty({ server, openPhone });
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('button', { name: 'Options for photo 1' }).click();

  const heldRoutes = [];
  await page.route('**/getMedia**', (route) => heldRoutes.push(route));
  await page.getByRole('button', { name: 'Crop or rotate' }).click();
  await captureWithText(page, 'Crop photo', 'viewer-crop-loading');

  await page.route('**/getMedia**', (route) => route.abort());
  await Promise.all(heldRoutes.map((route) => route.abort()));
  await expect(page.getByText('This photo didn’t load')).toBeVisible();
  await captureScreen(page, 'viewer-crop-failed');

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByRole('radio', { name: 'Square' }).click();
  await captureScreen(page, 'viewer-crop');
  await page.getByRole('button', { name: 'Rotate', exact: true }).click();
  await captureScreen(page, 'viewer-crop-rotated');
});
