import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';

import { createPage } from '@/testing/fakeApi';
import { createFakeServices } from '@/testing/fakeServices';
import { buildOuting, TEST_PARTNER, TEST_SUMMIT } from '@/testing/outingFixtures';
import { renderApp } from '@/testing/renderApp';

const BEN_NEVIS = {
  ...TEST_SUMMIT,
  name: 'Ben Nevis',
  lat: 56.7969,
  lng: -5.0036,
  altitudeM: 1344,
  difficulty: 'F',
  routeType: 'hike',
  timeZone: 'Europe/London',
  countryCode: 'GB',
};

const winterHike = buildOuting({
  summit: BEN_NEVIS,
  activityType: 'hiking',
  startAt: '2100-01-16T07:30:00Z',
});

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));
const findCheckbox = (name) => screen.findByRole('checkbox', { name });

function renderOuting(path, outing, services) {
  return renderApp({
    path: path.replace(':id', outing.id),
    services,
    routes: {
      'GET /gear': createPage([]),
      'GET /outings/*': outing,
      'GET /outings/*/gear': createPage([]),
    },
  });
}

async function expectPatch(fakeApi, expectedBody) {
  const findPatch = () => fakeApi.requests.find(({ route }) => route.startsWith('PATCH'));
  await waitFor(() => expect(findPatch()?.body).toEqual(expectedBody));
}

describe('the editor', () => {
  const EDITOR_PATH = 'outing-editor?outingId=:id';

  test('saves only the condition that was tapped', async () => {
    const { fakeApi } = await renderOuting(EDITOR_PATH, winterHike);

    await userEvent.press(await findCheckbox('Avalanche terrain'));
    await pressButton('Save outing');

    await expectPatch(fakeApi, { hasAvalancheTerrain: false });
  });

  test('assumes snow again when a snow-free outing moves to another month', async () => {
    const services = createFakeServices({ datePicker: { pickDate: async () => '2100-02-20' } });
    await renderOuting(EDITOR_PATH, { ...winterHike, hasSnow: false }, services);

    await pressButton(/^Date,/);

    expect(await findCheckbox('Snow and ice')).toBeChecked();
  });

  test('saves the summit’s grade as no grade of its own', async () => {
    const { fakeApi } = await renderOuting(EDITOR_PATH, { ...winterHike, difficulty: 'PD' });

    await userEvent.press(await screen.findByRole('radio', { name: 'F' }));
    await pressButton('Save outing');

    await expectPatch(fakeApi, { difficulty: null });
  });
});

describe('the suggestions', () => {
  const CHECKLIST_PATH = 'outings/:id/checklist';

  test('drop the winter gear when the organizer rules out snow', async () => {
    await renderOuting(CHECKLIST_PATH, winterHike);
    await pressButton(/suggestions$/);
    await screen.findByText('Crampons');

    await userEvent.press(await findCheckbox('Snow and ice'));

    await waitFor(() => expect(screen.queryByText('Crampons')).toBeNull());
  });

  test('show a partner the conditions without controls', async () => {
    await renderOuting(CHECKLIST_PATH, { ...winterHike, organizer: TEST_PARTNER });

    await pressButton(/suggestions$/);

    expect(await screen.findByText(/The organizer can change/)).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox', { name: 'Snow and ice' })).toBeNull();
  });

  describe('on a narrow screen', () => {
    const window = Dimensions.get('window');
    beforeEach(() => Dimensions.set({ window: { ...window, width: 360, fontScale: 1 } }));
    afterEach(() => act(() => Dimensions.set({ window })));

    test('open the conditions from a row that says they are assumed', async () => {
      await renderOuting(CHECKLIST_PATH, winterHike);
      await pressButton(/suggestions$/);

      await pressButton('Assumed conditions, Snow and ice, avalanche terrain, day trip');

      expect(await findCheckbox('Snow and ice')).toBeChecked();
    });
  });
});

describe('Outing detail', () => {
  const DETAIL_PATH = 'outings/:id';

  test('notes an expected return after dark', async () => {
    await renderOuting(DETAIL_PATH, { ...winterHike, expectedReturnTime: '17:30' });

    expect(
      await screen.findByText('You expect to be down at 17:30, after dark.'),
    ).toBeOnTheScreen();
  });

  test('opens the avalanche bulletin of the summit’s country', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderOuting(DETAIL_PATH, winterHike);

    await pressButton(/^Forecast and avalanche bulletin/);
    await pressButton(/^Avalanche bulletin/);

    await waitFor(() => expect(openUrl).toHaveBeenCalledWith('https://www.sais.gov.uk'));
  });

  test('offers the world forecast for a summit without a country', async () => {
    await renderOuting(DETAIL_PATH, { ...winterHike, summit: TEST_SUMMIT });

    expect(await screen.findByText('World Meteorological Organization')).toBeOnTheScreen();
  });

  test('puts the saved return time in the trip plan', async () => {
    const outing = { ...winterHike, expectedReturnTime: '15:45' };
    const { services } = await renderOuting(DETAIL_PATH, outing);
    await pressButton('More actions');
    await pressButton(/^Share trip plan/);

    await pressButton('Share');

    expect(services.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('15:45'));
  });
});
