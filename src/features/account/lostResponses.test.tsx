import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { FakeResponse } from '@/testing/fakeApi';
import { renderApp, TEST_USER } from '@/testing/renderApp';

const deletedResponse = new FakeResponse(401, { code: 'account_deleted', message: 'Deleted.' });

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

const listUserKeys = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.includes(TEST_USER.id));

function dropResponse() {
  throw new Error('The response was lost');
}

async function submitDeletion() {
  fireEvent.changeText(screen.getByLabelText('Password'), 'correct horse');
  await pressButton('Delete my account');
  await pressButton('Delete for good');
}

async function submitPasswordChange() {
  fireEvent.changeText(screen.getByLabelText('Current password'), 'correct horse');
  fireEvent.changeText(screen.getByLabelText('New password'), 'another password');
  await pressButton('Change password');
}

test('a deletion whose response is lost erases the data and says so', async () => {
  const { fakeApi } = await renderApp({ path: 'settings/delete' });
  await waitFor(async () => expect(await listUserKeys()).not.toEqual([]));
  fakeApi.routes['DELETE /me'] = () => {
    fakeApi.routes['GET /me'] = deletedResponse;
    dropResponse();
  };
  await submitDeletion();

  expect(await screen.findByText('Your account is deleted')).toBeOnTheScreen();
  await waitFor(async () => expect(await listUserKeys()).toEqual([]));
});

test('a deletion with no answer at all says that its outcome is unknown', async () => {
  const { fakeApi } = await renderApp({ path: 'settings/delete' });
  fakeApi.routes['GET /me'] = dropResponse;
  await submitDeletion();

  expect(await screen.findByText(/can’t tell whether your account/)).toBeOnTheScreen();
});

test('a launch after a deletion that the phone missed says so', async () => {
  await renderApp({ routes: { 'GET /me': deletedResponse } });

  expect(await screen.findByText('Your account is deleted')).toBeOnTheScreen();
});

test('a password change whose response is lost is confirmed by a repeat', async () => {
  const routes = { 'PUT /me/password': jest.fn().mockImplementationOnce(dropResponse) };
  await renderApp({ path: 'settings/password', routes });
  await submitPasswordChange();

  expect(await screen.findByText('Password changed')).toBeOnTheScreen();
});

test('a password change with no answer at all says that its outcome is unknown', async () => {
  await renderApp({ path: 'settings/password' });
  await submitPasswordChange();

  expect(await screen.findByText(/can’t tell whether your password/)).toBeOnTheScreen();
});

test('a sign-up whose response is lost signs in', async () => {
  await renderApp({
    user: null,
    routes: { 'POST /auth/login': { token: 'new', user: TEST_USER } },
  });
  await pressButton('Create an account');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Anna');
  fireEvent.changeText(screen.getByLabelText('Email'), TEST_USER.email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'correct horse');
  await userEvent.press(screen.getByRole('radio', { name: /Beginner/ }));
  await pressButton('Create account');

  expect(await screen.findByRole('tab', { name: 'Gear' })).toBeOnTheScreen();
});
