import { describe, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { AppError } from '../../../functions/domain/errors.js';
import { buildPropertyRecord, buildStoredPhotos } from '../../../tests/fixtures/propertyDrafts.js';
import { createFakePropertyServices } from '../../../tests/fixtures/propertyServices.js';
import { renderScreen } from '../../../tests/support/renderScreen.js';
import { findAndPressButton } from '../../../tests/support/screenSteps.js';
import { PropertyDetailScreen } from './PropertyDetailScreen.js';

const TENANT = { userId: 'tenant-1', role: 'tenant' };

async function renderDetail({ user, status = 'active', propertyActions, ...options } = {}) {
  const media = buildStoredPhotos(['a', 'b']);
  const properties = [buildPropertyRecord({ photos: media, status })];
  const { services } = await createFakePropertyServices({ properties, media, ...options });
  Object.assign(services.properties, propertyActions);
  const routeNames = ['ScheduleViewing', 'Gallery', 'Thread'];
  const params = { propertyId: 'home' };
  return renderScreen(PropertyDetailScreen, { params, services, user, routeNames });
}

describe('for the owner', () => {
  test('schedules a viewing of an active property', async () => {
    const { navigation } = await renderDetail();

    await findAndPressButton('Schedule viewing');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'ScheduleViewing',
      params: { propertyId: 'home' },
    });
  });

  test('offers Relist instead of Schedule viewing for an archived property', async () => {
    const setStatus = jest.fn(async () => {});
    await renderDetail({ status: 'archived', propertyActions: { setStatus } });

    await findAndPressButton('Relist');

    expect(setStatus).toHaveBeenCalledWith('home', 'active');
    expect(screen.queryByRole('button', { name: 'Schedule viewing' })).toBeNull();
  });

  test('says which viewings a deletion cancels', async () => {
    const viewings = [{ id: 'viewing-1', propertyId: 'home', status: 'scheduled', startsAt: 0 }];
    await renderDetail({ viewings });

    await findAndPressButton('More actions');
    await findAndPressButton(/Delete/);

    expect(await screen.findByText(/We’ll cancel 1 upcoming viewing/)).toBeOnTheScreen();
  });

  test('stays and names the cause when a deletion fails', async () => {
    const deleteProperty = () => Promise.reject(new AppError('network', 'Offline'));
    const { navigation } = await renderDetail({ propertyActions: { deleteProperty } });
    await findAndPressButton('More actions');
    await findAndPressButton(/Delete/);

    await findAndPressButton('Delete property');

    expect(await screen.findByText(/We couldn’t reach Porchlight/)).toBeOnTheScreen();
    expect(navigation.getCurrentRoute().name).toBe('ScreenUnderTest');
  });
});

describe('for a tenant', () => {
  test('has none of the owner’s actions', async () => {
    await renderDetail({ user: TENANT });

    expect(screen.getByRole('button', { name: 'Message landlord' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Edit|More actions|Schedule/ })).toBeNull();
  });

  test('opens the thread with the landlord', async () => {
    const { navigation } = await renderDetail({ user: TENANT });

    await findAndPressButton('Message landlord');

    expect(navigation.getCurrentRoute().params).toEqual({
      propertyId: 'home',
      landlordId: 'user-1',
      tenantId: 'tenant-1',
    });
  });

  test('says that the property is unavailable once access ends', async () => {
    const error = new AppError('permission-denied', 'No propertyAccess document');

    await renderDetail({ user: TENANT, queryState: { status: 'error', data: undefined, error } });

    expect(screen.getByText('This property isn’t available')).toBeOnTheScreen();
  });
});
