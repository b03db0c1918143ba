import { expect, jest, test } from '@jest/globals';
import { createImageBytes } from '../fixtures/media.js';
import { createTestContext } from '../support/context.js';
import { waitUntil } from '../support/waitUntil.js';
import { startViewingDevice } from './startViewingDevice.js';

const context = createTestContext();

async function captureScreenshot({ device, viewing }) {
  const { adapters, screenshots, uploadQueue } = device.services;
  const uri = await adapters.fileSystem.writeTemporaryFile(await createImageBytes());
  const screenshot = await screenshots.addScreenshot(viewing, { uri, roomTag: null });
  return { ...screenshot, file: uploadQueue.getState().uploads[screenshot.storageKey].file };
}

function waitForLocalFileRemoval({ device }, { file }) {
  return waitUntil(async () => (await device.services.localFiles.getUri(file)) === null);
}

async function captureDeliveredScreenshot(fixture) {
  const screenshot = await captureScreenshot(fixture);
  await waitForLocalFileRemoval(fixture, screenshot);
  return screenshot;
}

test('delivers a screenshot that was taken and tagged offline, after a restart', async () => {
  const fixture = await startViewingDevice(context);
  await fixture.device.setOnline(false);
  const screenshot = await captureScreenshot(fixture);
  await fixture.device.services.screenshots.tagScreenshot(screenshot, 'kitchen');

  await fixture.device.restart({ isOnline: true });
  await waitForLocalFileRemoval(fixture, screenshot);

  expect(await fixture.listStored('screenshots')).toMatchObject([{ roomTag: 'kitchen' }]);
  expect(await context.objectStore.get(screenshot.storageKey)).not.toBeNull();
});

test('counts a queued screenshot as one unsent item', async () => {
  const fixture = await startViewingDevice(context);
  await fixture.device.setOnline(false);

  await captureScreenshot(fixture);

  const counts = fixture.device.services.unsentStores.map((store) => store.getState().count);
  expect(counts.filter((count) => count > 0)).toEqual([1]);
});

test('retags a delivered screenshot', async () => {
  const fixture = await startViewingDevice(context);
  const screenshot = await captureDeliveredScreenshot(fixture);

  await fixture.device.services.screenshots.tagScreenshot(screenshot, 'garden');
  await fixture.waitForOutbox();

  expect(await fixture.listStored('screenshots')).toMatchObject([{ roomTag: 'garden' }]);
});

test('deletes the stored file with its screenshot', async () => {
  const fixture = await startViewingDevice(context);
  const screenshot = await captureDeliveredScreenshot(fixture);

  await fixture.device.services.screenshots.deleteScreenshot(screenshot);
  await waitUntil(async () => (await context.objectStore.get(screenshot.storageKey)) === null);

  expect(await fixture.listStored('screenshots')).toEqual([]);
});

test('sends nothing of a screenshot that is deleted while queued', async () => {
  const fixture = await startViewingDevice(context);
  await fixture.device.setOnline(false);
  const screenshot = await captureScreenshot(fixture);

  await fixture.device.services.screenshots.deleteScreenshot(screenshot);
  await fixture.device.setOnline(true);

  expect(await fixture.waitForOutbox()).toEqual(['sent']);
  expect(await fixture.listStored('screenshots')).toEqual([]);
  expect(await context.objectStore.get(screenshot.storageKey)).toBeNull();
});

test('keeps a screenshot that arrives after the end, so it can be saved to Photos', async () => {
  const saveImageToPhotos = jest.fn();
  const fixture = await startViewingDevice(context, { adapters: { saveImageToPhotos } });
  await fixture.device.setOnline(false);
  const screenshot = await captureScreenshot(fixture);
  await fixture.endViewing();

  await fixture.device.restart({ isOnline: true });
  const statuses = await fixture.waitForOutbox();
  await fixture.device.services.screenshots.saveScreenshotToPhotos(screenshot);

  expect(statuses).toEqual(['refused']);
  expect(saveImageToPhotos).toHaveBeenCalledWith(expect.stringContaining(`${screenshot.id}.jpg`));
});

test('does not list a delivered screenshot as unsent when its retag is too late', async () => {
  const fixture = await startViewingDevice(context);
  const screenshot = await captureDeliveredScreenshot(fixture);
  await fixture.endViewing();

  await fixture.device.services.screenshots.tagScreenshot(screenshot, 'garden');
  await waitUntil(() => fixture.listEntries().length === 0);

  expect(await fixture.listStored('screenshots')).toMatchObject([{ roomTag: null }]);
});
