import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createErrorResponse, createPage, type FakeRoutes } from '@/testing/fakeApi';
import { TEST_PLACE } from '@/testing/mapFixtures';
import { TEST_SUMMIT } from '@/testing/outingFixtures';
import { renderApp, TEST_USER } from '@/testing/renderApp';

const SUMMIT_PATH = `summits/${TEST_SUMMIT.id}`;
const NEW_SUMMIT_PATH = 'moderation/summits/edit';
const EDITOR_PATH = `${NEW_SUMMIT_PATH}?summitId=${TEST_SUMMIT.id}`;

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function openAsModerator(path: string, routes: FakeRoutes = {}) {
  const { fakeApi } = await renderApp({
    path,
    user: { ...TEST_USER, role: 'moderator' },
    routes: {
      'GET /summits': createPage([TEST_SUMMIT]),
      'GET /summits/*': TEST_SUMMIT,
      'GET /map/surroundings': { nearestPlace: TEST_PLACE, summits: [TEST_SUMMIT] },
      ...routes,
    },
  });
  return (route: string) =>
    fakeApi.requests.find((request) => request.route.startsWith(route))?.body;
}

async function fillFields(values: Record<string, string>) {
  for (const [label, text] of Object.entries(values)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}

describe('Summit detail', () => {
  test('shows the altitude, position and meaning of the grade', async () => {
    await renderApp({
      path: SUMMIT_PATH,
      routes: { 'GET /summits/*': { ...TEST_SUMMIT, difficulty: 'F' } },
    });
    expect(await screen.findByText('4,013 m')).toBeTruthy();
    expect(screen.getByText('46.128 N 8.012 E')).toBeTruthy();
    expect(screen.getByText(/It can still cross a glacier/)).toBeTruthy();
  });

  test('says that an ungraded summit is not graded', async () => {
    await renderApp({
      path: SUMMIT_PATH,
      routes: { 'GET /summits/*': { ...TEST_SUMMIT, difficulty: null, routeType: null } },
    });
    expect(await screen.findByText(/That doesn’t mean easy/)).toBeTruthy();
  });

  test('offers no outing on an archived summit', async () => {
    await renderApp({
      path: SUMMIT_PATH,
      routes: { 'GET /summits/*': { ...TEST_SUMMIT, isArchived: true } },
    });
    await screen.findByText(/no longer listed/);
    expect(screen.queryByRole('button', { name: 'Plan outing here' })).toBeNull();
  });

  test('says when the summit does not exist', async () => {
    await renderApp({
      path: SUMMIT_PATH,
      routes: { 'GET /summits/*': createErrorResponse(404, 'No such summit.') },
    });
    expect(await screen.findByText('No such summit.')).toBeTruthy();
  });
});

describe('Summit catalog', () => {
  test('is closed to a climber', async () => {
    await renderApp({ path: 'moderation/summits' });
    expect(await screen.findByText('For moderators')).toBeTruthy();
  });

  test('opens a summit in the editor', async () => {
    await openAsModerator('moderation/summits');
    await pressButton(/^Weissmies/);
    expect(await screen.findByDisplayValue('4013')).toBeTruthy();
  });
});

describe('Summit editor', () => {
  test('shows each missing value under its field', async () => {
    await openAsModerator(NEW_SUMMIT_PATH);
    await pressButton('Save summit');
    for (const message of ['Enter the summit’s name.', 'Enter degrees from -90 to 90.']) {
      expect(await screen.findByText(message)).toBeTruthy();
    }
  });

  test('takes the time zone from the nearest place', async () => {
    await openAsModerator(NEW_SUMMIT_PATH);
    await fillFields({ Latitude: '46.1', Longitude: '8' });
    expect(await screen.findByPlaceholderText('Europe/Zurich')).toBeTruthy();
  });

  test('warns of another summit within 200 m', async () => {
    await openAsModerator(NEW_SUMMIT_PATH);
    await fillFields({ Latitude: '46.128', Longitude: '8.012' });
    expect(await screen.findByText(/^Weissmies, 4,013 m, is already on the map/)).toBeTruthy();
  });

  test('does not warn a summit of itself', async () => {
    await openAsModerator(EDITOR_PATH);
    await screen.findByText(/^The nearest place is Zermatt, Switzerland/);
    expect(screen.queryByText('Another summit is within 200 m')).toBeNull();
  });

  test('sends only the changed fields', async () => {
    const getBody = await openAsModerator(EDITOR_PATH, { 'PATCH /summits/*': TEST_SUMMIT });
    await fillFields({ 'Altitude in meters': '4,017' });
    await pressButton('Save summit');
    await waitFor(() => {
      expect(getBody('PATCH /summits')).toEqual({ altitudeM: 4017 });
    });
  });

  test('takes newer values, and restores a summit archived since its row loaded', async () => {
    const getBody = await openAsModerator('moderation/summits', {
      'GET /summits/*': { ...TEST_SUMMIT, altitudeM: 4017, isArchived: true },
      'PATCH /summits/*': TEST_SUMMIT,
    });
    await pressButton(/^Weissmies/);
    await screen.findByDisplayValue('4017');
    await pressButton('Save and restore');
    await waitFor(() => {
      expect(getBody('PATCH /summits')).toEqual({ isArchived: false });
    });
  });

  test('does not list a deleted summit as archived', async () => {
    await openAsModerator('moderation/summits', {
      'GET /summits': ({ query }) => createPage(query.isArchived ? [] : [TEST_SUMMIT]),
      'DELETE /summits/*': { isArchived: false },
    });
    await pressButton(/^Weissmies/);
    await pressButton('Remove summit');
    await pressButton('Remove');
    await screen.findByText('Weissmies deleted');
    await userEvent.press(await screen.findByText('Archived'));
    expect(await screen.findByText('Nothing archived')).toBeTruthy();
  });

  test('says when a removed summit was archived', async () => {
    await openAsModerator(EDITOR_PATH, { 'DELETE /summits/*': { isArchived: true } });
    await pressButton('Remove summit');
    await pressButton('Remove');
    expect(await screen.findByText('Weissmies is in use, so it was archived')).toBeTruthy();
  });
});
