import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { renderApp, TEST_USER } from '@/testing/renderApp';

const user = { ...TEST_USER, needsEmailVerification: true };

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

test('a verified code removes the prompt', async () => {
  const routes = { 'POST /me/email-verification/confirm': TEST_USER };
  await renderApp({ path: 'settings', user, routes });
  await pressButton(/^Verify your email/);
  fireEvent.changeText(screen.getByLabelText('Code'), '1234 5678');
  await pressButton('Verify');
  await screen.findByText('Email verified');

  expect(screen.queryByRole('button', { name: /^Verify your email/ })).toBeNull();
});

test('a corrected address is asked for its code', async () => {
  const routes = { 'PUT /me/email': ({ body }) => ({ ...user, email: body.email }) };
  await renderApp({ path: 'settings/email/verify', user, routes });
  await pressButton('Wrong address? Change it');
  fireEvent.changeText(screen.getByLabelText('Email'), 'anna@example.org');
  fireEvent.changeText(screen.getByLabelText('Password'), 'correct horse');
  await pressButton('Change email');

  expect(await screen.findByText(/we sent to anna@example\.org/)).toBeOnTheScreen();
});
