import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { AppError } from '../../../functions/domain/errors.js';
import { renderScreen } from '../../../tests/support/renderScreen.js';
import { findAndPressButton } from '../../../tests/support/screenSteps.js';
import { PhotoCropScreen } from './PhotoCropScreen.js';

const STORED_PHOTO = { id: 'photo', storageKey: 'photo-key', localFile: null };
const SOURCE_FILE = { id: 'source', mimeType: 'image/jpeg', width: 1600, height: 1200 };
const CROPPED_FILE = { ...SOURCE_FILE, id: 'cropped' };

function renderCropScreen({
  photo = STORED_PHOTO,
  getFileUri = jest.fn(async () => 'file:///photo.jpg'),
  cropImage = async () => CROPPED_FILE,
} = {}) {
  return renderScreen(PhotoCropScreen, {
    params: { propertyId: 'home', photo },
    services: {
      documentCache: { getFileUri },
      mediaImporter: { importImage: async () => SOURCE_FILE, cropImage },
      localFiles: { remove: jest.fn() },
      propertyDrafts: { replacePhoto: jest.fn(async () => {}) },
    },
  });
}

/** The crop frame mounts only once the stage has a size. */
async function layOutStage() {
  const layout = { width: 360, height: 400 };
  await fireEventAsync(await screen.findByTestId('crop-stage'), 'layout', {
    nativeEvent: { layout },
  });
}

test('downloads a stored photo as a JPEG', async () => {
  const { services } = await renderCropScreen();

  expect(services.documentCache.getFileUri).toHaveBeenCalledWith('photo-key', 'image/jpeg');
});

test('opens the photo on Retry after a failed download', async () => {
  const getFileUri = jest.fn(async () => 'file:///photo.jpg');
  getFileUri.mockRejectedValueOnce(new AppError('network', 'The device is offline'));
  await renderCropScreen({ getFileUri });

  await findAndPressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Done' })).toBeOnTheScreen();
});

test('replaces the photo with the cropped file', async () => {
  const { services } = await renderCropScreen();
  await layOutStage();

  await findAndPressButton('Done');

  expect(services.propertyDrafts.replacePhoto).toHaveBeenCalledWith(
    'home',
    STORED_PHOTO,
    CROPPED_FILE,
  );
});

test('removes the downloaded copy on Cancel', async () => {
  const { services } = await renderCropScreen();

  await findAndPressButton('Cancel');

  expect(services.localFiles.remove).toHaveBeenCalledWith(SOURCE_FILE);
});

test('keeps the file of an unsaved photo on Cancel', async () => {
  const { services } = await renderCropScreen({
    photo: { ...STORED_PHOTO, localFile: SOURCE_FILE },
  });

  await findAndPressButton('Cancel');

  expect(services.localFiles.remove).not.toHaveBeenCalled();
});

test('discards a crop that finishes after Cancel', async () => {
  let finishCrop;
  const cropImage = () => new Promise((resolve) => (finishCrop = resolve));
  const { services } = await renderCropScreen({ cropImage });
  await layOutStage();
  // `fireEventAsync` would wait for the pending crop.
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  await findAndPressButton('Cancel');

  await act(async () => finishCrop(CROPPED_FILE));

  expect(services.propertyDrafts.replacePhoto).not.toHaveBeenCalled();
  expect(services.localFiles.remove).toHaveBeenCalledWith(CROPPED_FILE);
});
