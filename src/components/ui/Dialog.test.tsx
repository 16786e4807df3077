import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderApp } from '@/testing/renderApp';

test('a dialog moves the screen reader’s focus to its title', async () => {
  const setFocus = jest.spyOn(AccessibilityInfo, 'setAccessibilityFocus');
  await renderApp({ path: 'settings' });
  await userEvent.press(await screen.findByRole('button', { name: 'Sign out' }));

  const title = await screen.findByRole('heading', { name: 'Sign out?' });
  await fireEvent(title, 'layout', { nativeEvent: { target: 42 } });

  expect(setFocus).toHaveBeenCalledWith(42);
});
