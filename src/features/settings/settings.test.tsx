import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { usePreferences } from '@/lib/preferences';
import { FakeResponse } from '@/testing/fakeApi';
import { renderApp, TEST_USER } from '@/testing/renderApp';

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));
const typeInto = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
const createFieldError = (fields) =>
  new FakeResponse(422, { code: 'invalid', message: 'Invalid', fields });

async function queueProfileEdit(routes = {}) {
  const app = await renderApp({ path: 'settings', routes });
  await pressButton('Edit profile');
  await typeInto('Name', 'Anna K.');
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Unsent changes, 1 change' });
  return app;
}

test('the unit choice is stored as a preference', async () => {
  await renderApp({ path: 'settings' });
  await userEvent.press(await screen.findByRole('radio', { name: 'Imperial' }));

  expect(usePreferences.getState().unitSystem).toBe('imperial');
});

test('Privacy and about credits the place data', async () => {
  await renderApp({ path: 'settings/about' });

  expect(await screen.findByText(/GeoNames/)).toBeOnTheScreen();
});

test('Unsent changes lists a write that could not be sent', async () => {
  await queueProfileEdit();
  await pressButton('Unsent changes, 1 change');

  expect(await screen.findByText('Edit your profile')).toBeOnTheScreen();
});

test('sign-out warns of unsent changes', async () => {
  await queueProfileEdit();
  await pressButton('Sign out');

  expect(
    within(await screen.findByLabelText('Sign out?')).getByText(/1 unsent change/),
  ).toBeOnTheScreen();
});

test('a wrong current password is shown under its field', async () => {
  await renderApp({
    path: 'settings/password',
    routes: {
      'PUT /me/password': createFieldError({ currentPassword: 'That isn’t your password.' }),
    },
  });
  await typeInto('Current password', 'wrong');
  await typeInto('New password', 'a new password');
  await pressButton('Change password');

  expect(await screen.findByText('That isn’t your password.')).toBeOnTheScreen();
});

test('deleting the account erases its data from the phone', async () => {
  const { services } = await renderApp({
    path: 'settings/delete',
    routes: { 'DELETE /me': undefined },
  });
  await typeInto('Password', 'correct horse');
  await pressButton('Delete my account');
  await pressButton('Delete for good');
  await waitFor(() => expect(services.files.deleteUserFiles).toHaveBeenCalledWith(TEST_USER.id));

  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes(TEST_USER.id))).toEqual([]);
});

test('the guide row shows the status of a sent application', async () => {
  await renderApp({
    path: 'settings',
    routes: { 'GET /me/guide-application': { application: { status: 'pending' } } },
  });

  expect(
    await screen.findByRole('button', { name: 'Guide application, In review' }),
  ).toBeOnTheScreen();
});
