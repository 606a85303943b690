import { useSession } from '@Stores/session';
import { screen } from '@testing-library/react-native';

import { press, type } from '../../testing/press';
import { renderScreen } from '../../testing/renderScreen';
import ResetPasswordScreen from './ResetPasswordScreen';
import SignInScreen from './SignInScreen';
import SignUpScreen from './SignUpScreen';

const fetchMock = jest.spyOn(globalThis, 'fetch');

beforeEach(() => {
  fetchMock.mockReset().mockRejectedValue(new TypeError('Network request failed'));
  useSession.setState({ serverUrl: '' });
});

test('sign-in asks for a server, then calls the one that was typed', async () => {
  await renderScreen(SignInScreen, { account: null });
  type('Email', 'sample@example.com');
  type('Password', 'a sample password');
  press('Sign in');
  await screen.findByText('Set the server’s address first.');
  expect(fetchMock).not.toHaveBeenCalled();

  press(/^Server/);
  type('Server address', '127.0.0.1:3000/');
  press('Save');
  await screen.findByText('https://127.0.0.1:3000');
  press('Sign in');
  await screen.findByText('Needs a connection');
  expect(fetchMock.mock.calls[0][0]).toMatchObject({
    url: 'https://127.0.0.1:3000/api/auth/sign-in',
  });
});

test('sign-up starts from the device, and shows each error beside its field', async () => {
  await renderScreen(SignUpScreen, { account: null });
  expect(screen.getByRole('button', { name: 'Time zone, America / New York' })).toBeOnTheScreen();
  type('Password', 'short');
  press('Create account');
  for (const error of ['Enter a name.', 'Use at least 8 characters.', 'Enter a real date.']) {
    expect(await screen.findByText(error)).toBeOnTheScreen();
  }

  press('Español', 'tab');
  expect(await screen.findByText('Escribe un nombre.')).toBeOnTheScreen();
});

test('a reset asks for the code once it has been sent', async () => {
  useSession.setState({ serverUrl: 'http://127.0.0.1:3000' });
  fetchMock.mockResolvedValue(
    new Response('{}', { headers: { 'content-type': 'application/json' } }),
  );
  await renderScreen(ResetPasswordScreen, { account: null });
  type('Email', 'Sample@example.com');
  press('Send the code');
  expect(await screen.findByText(/If sample@example.com has an account/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Code')).toBeOnTheScreen();
});
