import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createPage } from '@/testing/fakeApi';
import { createGearItem } from '@/testing/gearFixtures';
import { pressControl } from '@/testing/gearScreens';
import { renderApp } from '@/testing/renderApp';

/** It bears no load, so it gets no inspection reminder. */
function createAidKit(overrides = {}) {
  return createGearItem({ name: 'First-aid kit', category: 'other', ...overrides });
}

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
  const notifications = await renderGear(createAidKit(), 'undetermined');
  await pressControl(/^First-aid kit/);
  await pressControl('Edit');
  await pressControl('Expiry date, None');
  await pressControl('Save');
  expect(notifications.requestPermission).not.toHaveBeenCalled();
  await pressControl('Remind me');

  await waitForSchedule(notifications, [
    expect.objectContaining({ triggerAt: new Date(2099, 7, 1, 9) }),
  ]);
});

test('clearing the expiry date cancels the reminder', async () => {
  const notifications = await renderGear(createAidKit({ expiresOn: '2099-08-31' }), 'granted');
  await waitForSchedule(notifications, [expect.anything()]);
  await pressControl(/^First-aid kit/);
  await pressControl('Edit');
  await pressControl('Clear expiry date');
  await pressControl('Save');

  await waitForSchedule(notifications, []);
});

test('switching Gear expiry off in Settings cancels the reminder', async () => {
  const item = createAidKit({ expiresOn: '2099-08-31' });
  const notifications = await renderGear(item, 'granted', 'settings');
  await waitForSchedule(notifications, [expect.anything()]);

  await userEvent.press(await screen.findByRole('switch', { name: /^Gear expiry/ }));

  await waitForSchedule(notifications, []);
});

test('Settings says so when the system blocks notifications', async () => {
  await renderGear(createAidKit(), 'denied', 'settings');

  expect(await screen.findByText('Notifications are off for Firnline')).toBeOnTheScreen();
});

test('load-bearing gear gets a yearly inspection reminder', async () => {
  const notifications = await renderGear(createGearItem({ gearType: 'harness' }), 'granted');

  await waitForSchedule(notifications, [
    expect.objectContaining({ url: 'firnline://gear-inspection' }),
  ]);
});
