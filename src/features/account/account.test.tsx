import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '@/testing/fakeApi';
import { renderApp, TEST_USER } from '@/testing/renderApp';

import { SESSION_KEY } from './SessionManager';

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

async function submitSignIn() {
  fireEvent.changeText(screen.getByLabelText('Email'), ' anna@example.com ');
  fireEvent.changeText(screen.getByLabelText('Password'), 'correct horse');
  await pressButton('Sign in');
}

test('sign-in stores the token in secure storage', async () => {
  const { services } = await renderApp({
    user: null,
    routes: { 'POST /auth/login': { token: 'new-token', user: TEST_USER } },
  });
  await submitSignIn();
  await screen.findByRole('tab', { name: 'Gear' });

  expect(await services.secureStorage.getItem(SESSION_KEY)).toContain('new-token');
});

test("a refused sign-in shows the server's message", async () => {
  await renderApp({
    user: null,
    routes: { 'POST /auth/login': createErrorResponse(401, 'Wrong email or password.') },
  });
  await submitSignIn();

  expect(await screen.findByText('Wrong email or password.')).toBeOnTheScreen();
});

test('sign-in offers Retry when the server is unreachable', async () => {
  await renderApp({ user: null });
  await submitSignIn();

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('sign-up requires a level', async () => {
  await renderApp({ user: null });
  await pressButton('Create an account');
  await pressButton('Create account');

  expect(await screen.findByText('Choose your level.')).toBeOnTheScreen();
});

test('a 401 returns to Sign-in with the email filled in', async () => {
  await renderApp({ routes: { 'GET /gear': createErrorResponse(401, 'Sign in again.') } });

  expect(await screen.findByDisplayValue(TEST_USER.email)).toBeOnTheScreen();
});

test("sign-out erases the user's stored data", async () => {
  await renderApp({ path: 'settings', routes: { 'POST /auth/logout': undefined } });
  const getUserKeys = async () =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.includes(TEST_USER.id));
  await waitFor(async () => expect(await getUserKeys()).not.toEqual([]));
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await userEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));

  await waitFor(async () => expect(await getUserKeys()).toEqual([]));
});
