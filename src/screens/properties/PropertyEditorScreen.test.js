import { describe, expect, jest, test } from '@jest/globals';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { AppError } from '../../../functions/domain/errors.js';
import {
  buildLocalItem,
  buildPropertyRecord,
  buildStoredPhotos,
} from '../../../tests/fixtures/propertyDrafts.js';
import { createFakePropertyServices } from '../../../tests/fixtures/propertyServices.js';
import { renderScreen } from '../../../tests/support/renderScreen.js';
import { findAndPressButton } from '../../../tests/support/screenSteps.js';
import { PropertyEditorScreen } from './PropertyEditorScreen.js';

// The library's own mock ignores `ScrollViewComponent`, which provides the photo list's context.
jest.mock('react-native-keyboard-controller', () => ({
  ...require('react-native-keyboard-controller/jest'),
  KeyboardAwareScrollView: ({
    ScrollViewComponent = require('react-native').ScrollView,
    ...props
  }) => <ScrollViewComponent {...props} />,
}));

const typeText = (label, text) => fireEventAsync.changeText(screen.getByLabelText(label), text);

async function renderEditor({ params, adapters, ...options } = {}) {
  const { services, committedPlans } = await createFakePropertyServices(options);
  const routeNames = ['PropertyDetail', 'Lobby'];
  const rendered = await renderScreen(PropertyEditorScreen, {
    params,
    adapters,
    services,
    routeNames,
  });
  const waitForDetail = () =>
    waitFor(() => expect(rendered.navigation.getCurrentRoute().name).toBe('PropertyDetail'));
  return { services, committedPlans, waitForDetail, navigation: rendered.navigation };
}

function renderStoredProperty(photoIds) {
  const media = buildStoredPhotos(photoIds);
  const properties = [buildPropertyRecord({ photos: media })];
  return renderEditor({ params: { propertyId: 'home' }, properties, media });
}

async function fillDetails() {
  await typeText('Title', 'Mews house');
  await typeText('Rent', '1.250,50');
}

describe('a new property', () => {
  test('is saved as a draft in the device’s currency, and leads to its detail', async () => {
    const adapters = { getDeviceCurrencyCode: () => 'EUR' };
    const { committedPlans, waitForDetail } = await renderEditor({ adapters });
    await fillDetails();

    await findAndPressButton('Save as draft');

    await waitForDetail();
    expect(committedPlans).toMatchObject([
      { propertyFields: { status: 'draft', rentAmount: 1250.5, currencyCode: 'EUR' } },
    ]);
  });

  test('does not close a screen that is on top when its save commits', async () => {
    const { services, navigation } = await renderEditor({ isOnline: false });
    await fillDetails();
    await findAndPressButton('Save as draft');
    await act(async () => navigation.navigate('Lobby'));

    await act(async () => services.network.setState({ isOnline: true }));

    await waitFor(() => expect(services.propertyDrafts.getState().lastSave).not.toBeNull());
    expect(navigation.getCurrentRoute().name).toBe('Lobby');
  });

  test('needs a photo to be active', async () => {
    const { committedPlans } = await renderEditor();
    await fillDetails();

    await findAndPressButton('Save as active');

    expect(screen.getByText('Add at least one photo')).toBeOnTheScreen();
    expect(committedPlans).toEqual([]);
  });

  test('names an invalid rent and keeps the other fields', async () => {
    await renderEditor();
    await fillDetails();
    await typeText('Rent', '-5');

    await findAndPressButton('Save as draft');

    expect(screen.getByText('The rent can’t be negative')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Mews house');
  });

  test('is discarded only after a confirmation', async () => {
    const { services } = await renderEditor();
    await fillDetails();
    await findAndPressButton('Discard property');
    expect(services.propertyDrafts.unsent.getState().count).toBe(1);

    await findAndPressButton('Discard');

    expect(services.propertyDrafts.getState().drafts).toEqual({});
  });
});

describe('an upload', () => {
  async function saveOnePhoto(put) {
    const pickedFiles = [buildLocalItem('new').localFile];
    await renderEditor({ pickedFiles, mediaStore: { put, remove: async () => {} } });
    await fillDetails();
    await findAndPressButton('Add photos');
    await findAndPressButton(/Choose from library/);
    await screen.findByText('Ready to upload');
    await findAndPressButton('Save as active');
  }

  test('stops its bar at 100% when more bytes than the total are reported', async () => {
    await saveOnePhoto((storageKey, file, onProgress) => {
      onProgress({ bytesSent: 712_704, totalBytes: 400_155 });
      return new Promise(() => {});
    });

    const bar = await screen.findByRole('progressbar', { name: 'Uploading photo 1' });
    expect(bar).toHaveAccessibilityValue({ now: 100 });
  });

  test('offers Retry after a server error', async () => {
    await saveOnePhoto(() => Promise.reject(new AppError('unavailable', 'HTTP 500')));

    expect(await screen.findByRole('button', { name: 'Retry photo 1' })).toBeOnTheScreen();
  });

  test('names the cause of a refusal and offers no Retry', async () => {
    await saveOnePhoto(() => Promise.reject(new AppError('file-unreadable', 'Truncated JPEG')));

    expect(await screen.findByText(/is damaged or incomplete/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry photo 1' })).toBeNull();
  });
});

describe('an active property', () => {
  test('gets a new cover through Make cover', async () => {
    const { committedPlans, waitForDetail } = await renderStoredProperty(['a', 'b', 'c']);
    await findAndPressButton('Options for photo 3');
    await findAndPressButton(/Make cover/);

    await findAndPressButton('Save changes');

    await waitForDetail();
    expect(committedPlans[0].mediaRecords.map((record) => record.id)).toEqual(['c', 'a', 'b']);
  });

  test('gets a removed photo back through Undo', async () => {
    await renderStoredProperty(['a', 'b']);
    await findAndPressButton('Options for photo 1');
    await findAndPressButton(/Remove photo/);
    expect(screen.getByText('1 of 20')).toBeOnTheScreen();

    await findAndPressButton('Undo');

    expect(screen.getByText('2 of 20')).toBeOnTheScreen();
  });

  test('cannot be saved without its last photo', async () => {
    const { committedPlans } = await renderStoredProperty(['a']);
    await findAndPressButton('Options for photo 1');
    await findAndPressButton(/Remove photo/);

    await findAndPressButton('Save changes');

    expect(screen.getByText('Add at least one photo')).toBeOnTheScreen();
    expect(committedPlans).toEqual([]);
  });
});
