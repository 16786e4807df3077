import { screen, userEvent } from '@testing-library/react-native';

import { createPage } from '@/testing/fakeApi';
import { TEST_PARTNER } from '@/testing/outingFixtures';
import { renderApp, TEST_USER } from '@/testing/renderApp';

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

const reportCase = {
  id: 'case-1',
  targetType: 'comment',
  targetId: 'comment-1',
  user: TEST_PARTNER,
  text: 'Hardly a mountain.',
  photoUrls: [],
  hidden: false,
  reportCount: 1,
  reasons: [{ reason: 'Harassment or hate', count: 1 }],
  createdAt: '2026-07-17T08:00:00Z',
};

test('unblocking takes a climber off the list before the server answers', async () => {
  await renderApp({
    path: 'settings/blocked',
    routes: { 'GET /blocks': createPage([TEST_PARTNER]) },
  });
  await pressButton('Unblock Jonas Berger');

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});

test('the report queue is closed to a climber', async () => {
  await renderApp({ path: 'moderation/reports' });

  expect(await screen.findByText('Moderators only')).toBeOnTheScreen();
});

test('a moderator removes a reported comment after confirming', async () => {
  const resolveCase = jest.fn();
  await renderApp({
    path: 'moderation/reports',
    user: { ...TEST_USER, role: 'moderator' },
    routes: {
      'GET /moderation/reports': () =>
        createPage(resolveCase.mock.calls.length ? [] : [reportCase]),
      'POST /moderation/reports/case-1/resolution': ({ body }) => resolveCase(body),
    },
  });
  await pressButton('Remove: Comment by Jonas Berger');
  await pressButton('Remove comment');
  await screen.findByText('All clear');

  expect(resolveCase).toHaveBeenCalledWith({ action: 'remove' });
});
