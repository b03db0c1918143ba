import { expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { renderScreen } from '../../tests/support/renderScreen.js';
import { pressButton } from '../../tests/support/screenSteps.js';
import { Button } from '../components/common/Button.js';
import { Dialog } from '../components/common/Dialog.js';
import { useDiscardGuard } from './useDiscardGuard.js';

function FormScreen({ route }) {
  const { allowExit, discardDialog } = useDiscardGuard(route.params);
  return (
    <>
      <Button label="Allow exit" onPress={allowExit} />
      <Dialog title="Discard your changes?" confirmLabel="Discard" {...discardDialog} />
    </>
  );
}

async function renderForm({ isDirty = false, isSaving = false } = {}) {
  const { navigation } = await renderScreen(FormScreen, { params: { isDirty, isSaving } });
  return {
    goBack: () => act(async () => navigation.goBack()),
    getRouteName: () => navigation.getCurrentRoute().name,
  };
}

test('closes an unchanged form without confirmation', async () => {
  const { goBack, getRouteName } = await renderForm();

  await goBack();

  expect(getRouteName()).toBe('Home');
});

test.each([
  ['Discard', 'Home'],
  ['Cancel', 'ScreenUnderTest'],
])('%s on leaving a changed form ends on %s', async (label, expectedRouteName) => {
  const { goBack, getRouteName } = await renderForm({ isDirty: true });
  await goBack();

  await pressButton(label);

  expect(getRouteName()).toBe(expectedRouteName);
});

test('ignores Back while saving', async () => {
  const { goBack, getRouteName } = await renderForm({ isDirty: true, isSaving: true });

  await goBack();

  expect(getRouteName()).toBe('ScreenUnderTest');
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});

test('closes a saving form after allowExit', async () => {
  const { goBack, getRouteName } = await renderForm({ isDirty: true, isSaving: true });
  await pressButton('Allow exit');

  await goBack();

  expect(getRouteName()).toBe('Home');
});
