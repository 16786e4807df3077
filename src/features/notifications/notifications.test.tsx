import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createPage } from '@/testing/fakeApi';
import { getLatestWebSocket } from '@/testing/FakeWebSocket';
import { renderApp } from '@/testing/renderApp';

const notification = {
  id: 'notification-1',
  kind: 'join_requested',
  category: 'join_requests',
  text: 'Jonas asked to join Mönch',
  detail: '',
  subjectType: 'outing',
  subjectId: 'outing-1',
  isRead: false,
  createdAt: '2026-07-01T12:00:00Z',
};

const routes = {
  'GET /notifications': { ...createPage([notification]), unreadCount: 1 },
  'GET /me/mail-settings': { disabledCategories: ['comments'] },
};

const waitForRequest = (fakeApi, request) =>
  waitFor(() => expect(fakeApi.requests).toContainEqual(expect.objectContaining(request)));

test('a row opens its subject', async () => {
  const { fakeApi } = await renderApp({ path: 'activity', routes });
  await userEvent.press(await screen.findByRole('button', { name: /^New, Jonas/ }));

  await waitForRequest(fakeApi, { route: 'GET /outings/outing-1' });
});

test('leaving Activity marks what it showed as read', async () => {
  const { fakeApi } = await renderApp({ path: 'activity', routes });
  await screen.findByText(notification.text);
  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  await waitForRequest(fakeApi, {
    route: 'POST /notifications/read',
    body: { throughId: notification.id },
  });
});

test('a toggle changes before the server answers', async () => {
  const { fakeApi } = await renderApp({ path: 'settings/notifications', routes });
  await userEvent.press(await screen.findByRole('switch', { name: /^Comments/, checked: false }));

  expect(screen.getByRole('switch', { name: /^Comments/ })).toBeChecked();
  await waitForRequest(fakeApi, {
    route: 'PUT /me/mail-settings/comments',
    body: { isEnabled: true },
  });
});

test('only an enabled category shows an alert', async () => {
  const { services } = await renderApp({ path: 'settings/notifications', routes });
  await screen.findByRole('switch', { name: /^Comments/ });
  await act(async () => {
    getLatestWebSocket().receiveFrame('notification', { ...notification, category: 'comments' });
    getLatestWebSocket().receiveFrame('notification', notification);
  });

  expect(services.notifications.showNotification.mock.calls).toEqual([
    [{ title: notification.text, body: '', url: 'firnline://activity' }],
  ]);
});

test('a push message is shown as a local notification', async () => {
  const { services } = await renderApp({ path: 'activity', routes });
  const message = { title: 'Outing cancelled', body: 'Mönch', url: 'firnline://activity' };
  const [[listener]] = services.push.onMessage.mock.calls;
  listener(message);

  expect(services.push.register).toHaveBeenCalledTimes(1);
  expect(services.notifications.showNotification).toHaveBeenCalledWith(message);
});
