import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { TEST_THREAD_ID } from '@/testing/chatFixtures';
import { pressControl } from '@/testing/gearScreens';
import { buildOuting } from '@/testing/outingFixtures';
import { renderApp } from '@/testing/renderApp';

import formatV1 from './fixtures/formatV1.json';

function renderStoredApp(path: string) {
  return renderApp({
    path,
    storedValues: formatV1.asyncStorage,
    services: { secureStorage: { getItem: async (key) => formatV1.secureStorage[key] } },
  });
}

beforeAll(() => onlineManager.setOnline(false));

test('shows the stored inventory with its unsent writes', async () => {
  await renderStoredApp('gear');

  expect(await screen.findByText('5 items · 2.24 kg')).toBeOnTheScreen();
});

test('shows the stored kits with their unsent writes', async () => {
  await renderStoredApp('gear');

  await pressControl('Kits', 'tab');

  expect(await screen.findByText('Crag day')).toBeOnTheScreen();
});

test('shows the stored checklist with its unsent writes', async () => {
  await renderStoredApp(`outings/${buildOuting().id}/checklist`);

  expect(
    await screen.findByRole('button', { name: /^Total weight 2\.20? kg, 1 of 4 packed/ }),
  ).toBeOnTheScreen();
});

test('keeps the stored dismissal of a suggestion', async () => {
  await renderStoredApp(`outings/${buildOuting().id}/checklist`);

  await pressControl(/suggestions$/);

  expect(await screen.findByRole('button', { name: 'Restore Headlamp' })).toBeOnTheScreen();
});

test('shows the stored and the unsent outings', async () => {
  await renderStoredApp('outings');

  expect(await screen.findAllByText(/Weissmies/)).not.toHaveLength(0);
  expect(await screen.findAllByText(/Mönch/)).not.toHaveLength(0);
});

test('shows the stored thread with its unsent message and its draft', async () => {
  await renderStoredApp(`messages/${TEST_THREAD_ID}`);

  expect(await screen.findByText(/^Message 1/)).toBeOnTheScreen();
  expect(screen.getByText(/^Leaving the hut at four/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Bring the long rope')).toBeOnTheScreen();
});

test('shows the stored feed', async () => {
  await renderStoredApp('feed');

  expect(await screen.findByText(/Firm snow all the way/)).toBeOnTheScreen();
});

test('lists every stored write under Unsent changes', async () => {
  await renderStoredApp('settings/unsent');

  // The stored dismissal of a suggestion becomes one more write.
  const writeCount = Object.keys(formatV1.requestsByWriteType).length + 1;
  expect(await screen.findByText(String(writeCount))).toBeOnTheScreen();
});
