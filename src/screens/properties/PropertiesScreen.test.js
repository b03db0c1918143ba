import { expect, jest, test } from '@jest/globals';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { buildPropertyRecord } from '../../../tests/fixtures/propertyDrafts.js';
import { createFakePropertyServices } from '../../../tests/fixtures/propertyServices.js';
import { renderScreen } from '../../../tests/support/renderScreen.js';
import { pressButton } from '../../../tests/support/screenSteps.js';
import { PropertiesScreen } from './PropertiesScreen.js';

// FlatList updates its window on a timer, which would otherwise fire outside `act`.
jest.useFakeTimers();

const PROPERTIES = [
  buildPropertyRecord({ id: 'mews', title: 'Mews house', status: 'active' }),
  buildPropertyRecord({ id: 'loft', title: 'Loft', addressText: 'Rue de l’Été', status: 'active' }),
  buildPropertyRecord({ id: 'barn', title: 'Barn', status: 'archived' }),
];

async function renderTab(options) {
  const { services } = await createFakePropertyServices({ properties: PROPERTIES, ...options });
  const routeNames = ['PropertyEditor', 'PropertyDetail', 'ViewingDetail'];
  return renderScreen(PropertiesScreen, { services, routeNames });
}

test('invites a new landlord to add their first property', async () => {
  const { navigation } = await renderTab({ properties: [] });

  await pressButton('Add property');

  expect(navigation.getCurrentRoute().name).toBe('PropertyEditor');
});

test('filters by status', async () => {
  await renderTab();

  await fireEventAsync.press(screen.getByRole('radio', { name: 'Archived 1' }));

  expect(screen.getByText('Barn')).toBeOnTheScreen();
  expect(screen.queryByText('Mews house')).toBeNull();
});

test('searches addresses without regard to accents, and counts the matches', async () => {
  await renderTab();

  await fireEventAsync.changeText(screen.getByLabelText('Search by title or address'), 'ete');

  expect(screen.getByText('Loft')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'All 1' })).toBeOnTheScreen();
});

test('links a card to its live viewing', async () => {
  const viewings = [{ id: 'viewing-1', propertyId: 'mews', status: 'live' }];
  const { navigation } = await renderTab({ viewings });

  await pressButton('Viewing live now');

  expect(navigation.getCurrentRoute().params).toEqual({ viewingId: 'viewing-1' });
});

test('mounts only the first 3 cards of 300', async () => {
  const properties = Array.from({ length: 300 }, (_, index) =>
    buildPropertyRecord({ id: `home-${index}`, title: `Home ${index}` }),
  );

  await renderTab({ properties });

  expect(screen.getAllByText(/^Home \d+$/)).toHaveLength(3);
});

test('shows the cached list under a banner while offline', async () => {
  await renderTab({ isOnline: false, queryState: { isFromCache: true } });

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByText('Mews house')).toBeOnTheScreen();
});

test('does not show the empty state while offline without a cache', async () => {
  await renderTab({ isOnline: false, queryState: { status: 'offline', data: undefined } });

  expect(screen.getByText('Nothing saved here yet')).toBeOnTheScreen();
  expect(screen.queryByText('Add your first property')).toBeNull();
});
