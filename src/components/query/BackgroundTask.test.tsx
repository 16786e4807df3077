import { focusManager } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { BackgroundTask } from './BackgroundTask';

function renderFailingTask() {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const useTask = jest.fn(() => {
    throw new RangeError('Invalid time value');
  });
  render(
    <>
      <BackgroundTask useTask={useTask} />
      <Text>Checklist</Text>
    </>,
  );
  return useTask;
}

test('a task that throws leaves the screen in place', () => {
  renderFailingTask();

  expect(screen.getByText('Checklist')).toBeTruthy();
});

test('a stopped task runs again when the app returns to the foreground', () => {
  const useTask = renderFailingTask().mockReset();

  act(() => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });

  expect(useTask).toHaveBeenCalled();
});
