import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { AppError } from '../../../functions/domain/errors.js';
import { renderScreen } from '../../../tests/support/renderScreen.js';
import { StoredImage } from './StoredImage.js';

const storageKey = 'users/u/avatar/f';
const SOURCE = { uri: 'https://media.invalid/f', cacheKey: storageKey };
const OFFLINE_ERROR = new AppError('network', 'The device is offline');

function renderImage(props, { getSource = async () => SOURCE, ...options } = {}) {
  return renderScreen(() => <StoredImage aria-label="Kitchen" {...props} />, {
    services: { imageCache: { getSource } },
    ...options,
  });
}

const findImage = () => waitFor(() => screen.UNSAFE_getByType(Image));

test('shows a stored image from the disk cache or the server', async () => {
  await renderImage({ storageKey });

  expect((await findImage()).props).toMatchObject({ source: SOURCE, cachePolicy: 'memory-disk' });
});

test('shows a signed URL while signed out, without keeping it on disk', async () => {
  await renderImage({ url: SOURCE.uri }, { user: null, services: {} });

  expect((await findImage()).props).toMatchObject({
    source: { uri: SOURCE.uri },
    cachePolicy: 'memory',
  });
});

test('keeps its label and asks for nothing without a key', async () => {
  const getSource = jest.fn();

  await renderImage({ storageKey: null }, { getSource });

  expect(screen.getByRole('img', { name: 'Kitchen' })).toBeOnTheScreen();
  expect(getSource).not.toHaveBeenCalled();
});

test('reports a failed download', async () => {
  const onError = jest.fn();
  await renderImage({ storageKey, onError });

  fireEvent(await findImage(), 'error', { error: 'HTTP 404' });

  expect(onError.mock.lastCall[0].code).toBe('image-unavailable');
});

test('loads an image that failed offline when the device reconnects', async () => {
  let isOnline = false;
  const getSource = async () => (isOnline ? SOURCE : Promise.reject(OFFLINE_ERROR));
  const onError = jest.fn();
  const { services } = await renderImage({ storageKey, onError }, { getSource, isOnline });
  await waitFor(() => expect(onError).toHaveBeenCalledWith(OFFLINE_ERROR));

  isOnline = true;
  await act(async () => services.network.setState({ isOnline }));

  expect(screen.UNSAFE_getByType(Image).props.source).toEqual(SOURCE);
});
