import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { FakeApi } from './fakeApi';

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Waits for request number `index` to `route`, and returns its body. */
export function waitForBody(fakeApi: FakeApi, route: string, index = 0): Promise<unknown> {
  return waitFor(() => {
    const request = fakeApi.requests.filter((other) => other.route === route)[index];
    if (!request) throw new Error(`no request to ${route} at index ${index}`);
    return request.body;
  });
}
