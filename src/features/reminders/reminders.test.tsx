import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createPage } from '@/testing/fakeApi';
import { createGearItem } from '@/testing/gearFixtures';
import { pressControl } from '@/testing/gearScreens';
import { renderApp } from '@/testing/renderApp';

async function renderGear(item, permission, path = 'gear') {
  const { services } = await renderApp({
    path,
    routes: {
      'GET /gear': createPage([item]),
      'PATCH /gear/*': ({ body }) => ({ ...item, ...body }),
    },
    services: {
      datePicker: { pickDate: async () => '2099-08-31' },
      notifications: { getPermission: async () => permission },
    },
  });
  return services.notifications;
}

function waitForSchedule(notifications, expectedSchedule) {
  return waitFor(() =>
    expect(notifications.replaceScheduled).toHaveBeenLastCalledWith(expectedSchedule),
  );
}

test('saving an expiry date offers a reminder, and accepting schedules it', async () => {
  const notifications = await renderGear(createGearItem(), 'undetermined');
  await pressControl(/^Harness/);
  await pressControl('Expiry date, None');
  await pressControl('Save');
  expect(notifications.requestPermission).not.toHaveBeenCalled();
  await pressControl('Remind me');

  await waitForSchedule(notifications, [
    expect.objectContaining({ triggerAt: new Date(2099, 7, 1, 9) }),
  ]);
});

test('clearing the expiry date cancels the reminder', async () => {
  const notifications = await renderGear(createGearItem({ expiresOn: '2099-08-31' }), 'granted');
  await waitForSchedule(notifications, [expect.anything()]);
  await pressControl(/^Harness/);
  await pressControl('Clear expiry date');
  await pressControl('Save');

  await waitForSchedule(notifications, []);
});

test('switching Gear expiry off in Settings cancels the reminder', async () => {
  const item = createGearItem({ expiresOn: '2099-08-31' });
  const notifications = await renderGear(item, 'granted', 'settings');
  await waitForSchedule(notifications, [expect.anything()]);

  await userEvent.press(await screen.findByRole('switch', { name: /^Gear expiry/ }));

  await waitForSchedule(notifications, []);
});

test('Settings says so when the system blocks notifications', async () => {
  await renderGear(createGearItem(), 'denied', 'settings');

  expect(await screen.findByText('Notifications are off for Firnline')).toBeOnTheScreen();
});
