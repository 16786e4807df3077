import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { FakeResponse } from '@/testing/fakeApi';
import { renderApp, TEST_USER } from '@/testing/renderApp';

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

async function submitReset(code, confirmResponse) {
  const { fakeApi } = await renderApp({
    user: null,
    routes: {
      'POST /auth/password-reset': undefined,
      'POST /auth/password-reset/confirm': confirmResponse,
    },
  });
  fireEvent.changeText(screen.getByLabelText('Email'), TEST_USER.email);
  await userEvent.press(screen.getByText('Forgot password?'));
  await pressButton('Email me a code');
  fireEvent.changeText(await screen.findByLabelText('Code'), code);
  fireEvent.changeText(screen.getByLabelText('New password'), 'a brand new password');
  await pressButton('Change password');
  return fakeApi;
}

test('a code pasted with spaces signs in', async () => {
  const fakeApi = await submitReset(' 1234 5678 ', { token: 'new-token', user: TEST_USER });
  await screen.findByRole('tab', { name: 'Gear' });

  expect(fakeApi.requests[1].body).toMatchObject({ email: TEST_USER.email, code: '12345678' });
});

test('a refused code shows the reason and keeps the new password', async () => {
  const refusal = { code: 'invalid', message: 'Wrong code.', fields: { code: 'Wrong code.' } };
  await submitReset('12345678', new FakeResponse(422, refusal));

  expect(await screen.findByText('Wrong code.')).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('a brand new password');
});
