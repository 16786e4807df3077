import { screen, userEvent } from '@testing-library/react-native';

import { buildApplication } from '@/testing/bookingFixtures';
import { createPage } from '@/testing/fakeApi';
import { renderApp, TEST_USER } from '@/testing/renderApp';

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

test('a climber sees no moderation tools', async () => {
  await renderApp({ path: 'moderation' });

  expect(await screen.findByText('For moderators only')).toBeOnTheScreen();
});

test('a rejection needs a reason', async () => {
  await renderApp({
    path: 'moderation',
    user: { ...TEST_USER, role: 'moderator' },
    routes: {
      'GET /moderation/reports': createPage([]),
      'GET /guide-applications': createPage([buildApplication()]),
      'GET /guide-applications/*': buildApplication(),
    },
  });

  await pressButton(/^Marc Perrin/);
  await pressButton('Reject');
  await pressButton('Reject application');

  expect(await screen.findByText('Give a reason.')).toBeOnTheScreen();
});
