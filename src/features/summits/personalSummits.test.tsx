import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { API_LIMITS } from '@/api/limits.gen';
import { createErrorResponse, createPage, type FakeRoutes } from '@/testing/fakeApi';
import { TEST_PLACE } from '@/testing/mapFixtures';
import { TEST_SUMMIT } from '@/testing/outingFixtures';
import { renderApp, TEST_USER } from '@/testing/renderApp';

const PILATUS = { ...TEST_SUMMIT, id: 'pilatus', name: 'Pilatus', isPersonal: true };

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function openApp(path: string, routes: FakeRoutes, user = TEST_USER) {
  const { fakeApi } = await renderApp({
    path,
    user,
    routes: { 'GET /me/summits': createPage([]), ...routes },
  });
  return (route: string) => fakeApi.requests.find((request) => request.route === route)?.body;
}

async function fillNewPeak(coordinates = '46.9789, 8.2525') {
  await pressButton('Add a peak');
  const values = { Name: 'Pilatus', Coordinates: coordinates, 'Altitude in meters': '2128' };
  for (const [label, text] of Object.entries(values)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}

describe('Adding a peak', () => {
  test('opens it as pending while the server is unreachable', async () => {
    await openApp('profile/peaks', {});
    await fillNewPeak();
    await pressButton('Save peak');
    expect(await screen.findByRole('heading', { name: 'Pilatus' })).toBeTruthy();
    expect(screen.getByText('Pending')).toBeTruthy();
  });

  test('sends the time zone that the phone finds', async () => {
    const getBody = await openApp('profile/peaks', { 'POST /summits': PILATUS });
    await fillNewPeak('40.099, -105.616');
    await pressButton('Save peak');
    await waitFor(() => {
      expect(getBody('POST /summits')).toMatchObject({ timeZone: 'America/Denver' });
    });
  });

  test('prefers the server’s time zone once it has loaded', async () => {
    const getBody = await openApp('profile/peaks', {
      'GET /map/surroundings': {
        nearestPlace: { ...TEST_PLACE, timeZone: 'Europe/Vaduz' },
        summits: [TEST_SUMMIT],
      },
      'POST /summits': PILATUS,
    });
    await fillNewPeak('46.13, 8.01');
    await screen.findByText('Weissmies');
    await pressButton('Save peak');
    await waitFor(() => {
      expect(getBody('POST /summits')).toMatchObject({ timeZone: 'Europe/Vaduz' });
    });
  });

  test('shows a refusal in the sheet', async () => {
    await openApp('profile/peaks', { 'POST /summits': createErrorResponse(409, 'Too many.') });
    await fillNewPeak();
    await pressButton('Save peak');
    expect(await screen.findByText('Too many.')).toBeTruthy();
  });

  test('offers a nearby summit instead', async () => {
    await openApp('profile/peaks', {
      'GET /map/surroundings': { nearestPlace: TEST_PLACE, summits: [TEST_SUMMIT] },
    });
    await fillNewPeak('46.13, 8.01');
    await pressButton('Use this: Weissmies');
    expect(await screen.findByRole('heading', { name: 'Weissmies' })).toBeTruthy();
  });

  test('is disabled at the limit', async () => {
    const summits = Array.from({ length: API_LIMITS.maxPersonalSummitCount }, (_, index) => ({
      ...PILATUS,
      id: String(index),
    }));
    await openApp('profile/peaks', { 'GET /me/summits': createPage(summits) });
    await pressButton('Add a peak');
    await screen.findByText(/which is the limit/);
    expect(screen.getByRole('button', { name: 'Save peak' })).toBeDisabled();
  });
});

describe('A personal summit', () => {
  const ownRoutes = { 'GET /me/summits': createPage([PILATUS]), 'GET /summits/*': PILATUS };

  test('sends only the edited field', async () => {
    const getBody = await openApp('summits/pilatus', ownRoutes);
    await pressButton('Edit peak');
    await userEvent.press(await screen.findByRole('radio', { name: 'Not graded' }));
    await pressButton('Save peak');
    await waitFor(() => {
      expect(getBody('PATCH /summits/pilatus')).toEqual({ difficulty: null });
    });
  });

  test('keeps the typed name after a refusal', async () => {
    const refusal = createErrorResponse(409, 'It is under review.');
    await openApp('summits/pilatus', { ...ownRoutes, 'PATCH /summits/*': refusal });
    await pressButton('Edit peak');
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Tomlishorn');
    await pressButton('Save peak');
    await screen.findByText('It is under review.');
    expect(screen.getByDisplayValue('Tomlishorn')).toBeTruthy();
  });

  test('leaves the list before the server has removed it', async () => {
    await openApp('profile/peaks', ownRoutes);
    await pressButton(/^Pilatus/);
    await pressButton('Remove peak');
    await pressButton('Remove');
    expect(await screen.findByText('No peaks of your own')).toBeTruthy();
  });

  test('of another climber is marked as unchecked, and cannot be edited', async () => {
    await openApp('summits/pilatus', { 'GET /summits/*': PILATUS });
    await screen.findByText(/No moderator has checked/);
    expect(screen.queryByRole('button', { name: /^Edit/ })).toBeNull();
  });

  test('opens the summit that it was merged into', async () => {
    await openApp('summits/pilatus', { ...ownRoutes, 'GET /summits/*': TEST_SUMMIT });
    expect(await screen.findByRole('heading', { name: 'Weissmies' })).toBeTruthy();
  });
});

test('a moderator adopts a proposed peak', async () => {
  const getBody = await openApp(
    'moderation/proposals/pilatus',
    {
      'GET /moderation/summit-proposals': createPage([PILATUS]),
      'PUT /moderation/summit-proposals/*/decision': undefined,
    },
    { ...TEST_USER, role: 'moderator' },
  );
  await pressButton('Adopt');
  await pressButton('Add to the catalog');
  await screen.findByText('Pilatus is now in the catalog');
  expect(getBody('PUT /moderation/summit-proposals/pilatus/decision')).toEqual({ action: 'adopt' });
});
