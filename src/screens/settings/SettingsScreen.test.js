import { describe, expect, jest, test } from '@jest/globals';
import { screen, userEvent } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';
import { AppError } from '../../../functions/domain/errors.js';
import { renderScreen } from '../../../tests/support/renderScreen.js';
import { pressButton } from '../../../tests/support/screenSteps.js';
import { SettingsScreen } from './SettingsScreen.js';

function renderSettings({ account, unsentCount = 0, permission = null, adapters } = {}) {
  return renderScreen(SettingsScreen, {
    adapters,
    services: {
      account,
      reminders: createStore(() => ({ permission, error: null })),
      unsentStores: [createStore(() => ({ count: unsentCount }))],
    },
  });
}

describe('a notification switch', () => {
  test('toggles before the server has responded', async () => {
    await renderSettings({ account: { setNotificationSetting: () => new Promise(() => {}) } });

    await userEvent.press(screen.getByRole('switch', { name: /Report ready/ }));

    expect(screen.getByRole('switch', { name: /Report ready/ })).not.toBeChecked();
  });

  test('reverts and shows the error when it cannot be saved', async () => {
    const setNotificationSetting = () => Promise.reject(new AppError('network', 'Offline'));
    await renderSettings({ account: { setNotificationSetting } });

    await userEvent.press(screen.getByRole('switch', { name: /Report ready/ }));

    expect(await screen.findByText(/We couldn’t reach Porchlight/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: /Report ready/ })).toBeChecked();
  });
});

test('offers the phone’s settings when notifications are permanently denied', async () => {
  const openSystemSettings = jest.fn();
  const permission = { isGranted: false, canAskAgain: false };
  await renderSettings({ permission, adapters: { openSystemSettings } });

  await pressButton('Open phone settings');

  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

describe('Sign out', () => {
  async function pressSignOut(unsentCount) {
    const { services } = await renderSettings({ unsentCount });
    const signOut = jest.spyOn(services.session, 'signOut').mockResolvedValue();
    await pressButton('Sign out');
    return signOut;
  }

  test('asks for confirmation when something is unsent', async () => {
    const signOut = await pressSignOut(2);

    expect(screen.getByText(/2 items haven’t been sent/)).toBeOnTheScreen();
    expect(signOut).not.toHaveBeenCalled();
  });

  test('signs out once confirmed', async () => {
    const signOut = await pressSignOut(2);

    await pressButton('Sign out anyway');

    expect(signOut).toHaveBeenCalledTimes(1);
  });
});

describe('Delete my data', () => {
  async function openSheetAndType(confirmation, account) {
    await renderSettings({ account });
    await pressButton('Delete my data');
    await userEvent.paste(screen.getByLabelText('Type DELETE to confirm'), confirmation);
  }

  test.each(['', 'DELET', 'delete'])('stays disabled after typing "%s"', async (confirmation) => {
    await openSheetAndType(confirmation);

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  test('asks for the password before deleting', async () => {
    const deleteMyData = jest.fn();
    await openSheetAndType('DELETE', { deleteMyData });

    await pressButton('Delete everything');

    expect(await screen.findByText('Enter your password')).toBeOnTheScreen();
    expect(deleteMyData).not.toHaveBeenCalled();
  });

  test('resets its fields once it is closed', async () => {
    await openSheetAndType('DELETE');

    await pressButton('Close');
    await pressButton('Delete my data');

    expect(screen.getByLabelText('Type DELETE to confirm')).toHaveDisplayValue('');
  });
});
