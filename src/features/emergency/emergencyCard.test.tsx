import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { PositionResult } from '@/services';
import { buildPosition } from '@/testing/positionFixtures';
import { renderApp } from '@/testing/renderApp';

function renderWithPosition(result: PositionResult, hasPermission = true) {
  const location = {
    hasPermission: async () => hasPermission,
    requestPosition: async () => result,
  };
  return renderApp({ path: 'emergency', services: { location } });
}

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

test('opens in two taps from a tab', async () => {
  await renderApp({ path: 'feed' });

  await pressButton('Your profile');
  await pressButton(/^Emergency card/);

  expect(await screen.findByText('What happened?')).toBeOnTheScreen();
});

test('dials 112 while the country is unknown', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp({ path: 'emergency' });

  await pressButton('Call 112');

  expect(openUrl).toHaveBeenCalledWith('tel:112');
});

test('dials the number of another country', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp({ path: 'emergency' });

  await pressButton('Numbers by country');
  await pressButton(/^Switzerland: call 1414/);

  expect(openUrl).toHaveBeenCalledWith('tel:1414');
});

test('shows the steps of the chosen situation', async () => {
  await renderApp({ path: 'emergency' });

  await pressButton('Choking');

  expect(await screen.findByText(/blows between the shoulder blades/)).toBeOnTheScreen();
});

test('shows the accuracy without a tap if location is allowed', async () => {
  await renderWithPosition(buildPosition());

  expect(await screen.findByText('± 8 m')).toBeOnTheScreen();
});

test('shows the age of an old position', async () => {
  await renderWithPosition(buildPosition({ timestamp: Date.now() - 20.5 * 60_000 }));

  expect(await screen.findByText('Measured 20 minutes ago')).toBeOnTheScreen();
});

test('offers Settings for an approximate position', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderWithPosition(buildPosition({ isApproximate: true, accuracyM: 2000 }));
  await screen.findByText(/can be kilometres off/);

  await pressButton('Settings');

  expect(openSettings).toHaveBeenCalled();
});

test('offers Settings after location is refused', async () => {
  await renderWithPosition({ status: 'denied' }, false);

  await pressButton('Show my position');

  expect(await screen.findByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});
