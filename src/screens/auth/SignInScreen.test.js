import { expect, jest, test } from '@jest/globals';
import { screen, userEvent } from '@testing-library/react-native';
import { AppError } from '../../../functions/domain/errors.js';
import { renderScreen } from '../../../tests/support/renderScreen.js';
import { SignInScreen } from './SignInScreen.js';

async function submitSignIn({ email, signIn }) {
  await renderScreen(SignInScreen, { user: null, services: { authentication: { signIn } } });
  await userEvent.paste(screen.getByLabelText('E-mail'), email);
  await userEvent.paste(screen.getByLabelText('Password'), 'correct horse');
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

test('signs in with the address trimmed and lower-cased', async () => {
  const signIn = jest.fn();

  await submitSignIn({ email: ' Ana@Example.com ', signIn });

  expect(signIn).toHaveBeenCalledWith({ email: 'ana@example.com', password: 'correct horse' });
});

test('explains a malformed address beside its field', async () => {
  await submitSignIn({ email: 'ana@example', signIn: jest.fn() });

  expect(await screen.findByText('Enter an address like name@example.com')).toBeOnTheScreen();
});

test('keeps the fields when the server is unreachable', async () => {
  const signIn = jest.fn().mockRejectedValue(new AppError('network', 'offline'));

  await submitSignIn({ email: 'ana@example.com', signIn });

  expect(await screen.findByText(/We couldn’t reach Porchlight/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('ana@example.com');
});
