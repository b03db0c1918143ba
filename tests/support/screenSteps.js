import { fireEventAsync, screen } from '@testing-library/react-native';

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function pressButton(name) {
  return fireEventAsync.press(getButton(name));
}

/** Like `pressButton`, but first waits for the button to render. */
export async function findAndPressButton(name) {
  return fireEventAsync.press(await screen.findByRole('button', { name }));
}
