import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';
import { dismissToast } from '@/components/ui';
import type { MapViewProps } from '@/services';
import {
  createErrorResponse,
  createPage,
  type FakeRequest,
  type FakeRoutes,
} from '@/testing/fakeApi';
import type { ServiceOverrides } from '@/testing/fakeServices';
import { TEST_PLACE } from '@/testing/mapFixtures';
import { TEST_SUMMIT } from '@/testing/outingFixtures';
import { buildPosition } from '@/testing/positionFixtures';
import { renderApp, TEST_USER } from '@/testing/renderApp';

const ALPS = { west: 5, south: 44, east: 10, north: 48 };
const CATALOG_CENTER = { lat: 46, lng: 7.8 };
const BERN_USER = { ...TEST_USER, homeName: 'Bern', homeLat: 46.95, homeLng: 7.45 };
const DENALI = { ...TEST_SUMMIT, id: 'denali', name: 'Denali', lat: 63.07, lng: -151.01 };
const EMPTY_CATALOG = {
  'GET /map/center': { center: null },
  'GET /map/summits': { items: [], isTruncated: false },
};

const View = jest.fn((_props: MapViewProps) => null);

function getMapProps(): MapViewProps {
  return View.mock.calls.at(-1)?.[0] as MapViewProps;
}

async function openMap({
  routes,
  services,
  user,
}: { routes?: FakeRoutes; services?: ServiceOverrides; user?: Schemas['User'] } = {}) {
  const app = await renderApp({
    path: '',
    user,
    services: { map: { View }, ...services },
    routes: {
      'GET /map/center': { center: CATALOG_CENTER },
      'GET /map/summits': { items: [TEST_SUMMIT], isTruncated: false },
      'GET /summits': createPage([]),
      'GET /geocode': createPage([TEST_PLACE]),
      ...routes,
    },
  });
  await waitFor(() => {
    expect(View).toHaveBeenCalled();
  });
  act(() => getMapProps().onBoundsChange?.(ALPS));
  return app;
}

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

function createPendingAnswer() {
  let resolve: (body: object) => void = jest.fn();
  const promise = new Promise<object>((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}

async function submitSearch(text: string) {
  await userEvent.type(screen.getByLabelText('Search a summit or place'), text, {
    submitEditing: true,
  });
}

afterEach(() => {
  act(dismissToast);
});

describe('Map', () => {
  test('opens on the densest part of the catalog without asking for location', async () => {
    const { services } = await openMap();
    expect(getMapProps().camera).toMatchObject(CATALOG_CENTER);
    expect(services.location.requestPosition).not.toHaveBeenCalled();
  });

  test('opens on the home area', async () => {
    await openMap({ user: BERN_USER });
    expect(getMapProps().camera).toMatchObject({ lat: 46.95, lng: 7.45 });
  });

  test('opens the summit of a tapped pin', async () => {
    await openMap();
    await screen.findByText('1 summit here');
    act(() => getMapProps().onSummitPress?.(TEST_SUMMIT.id));
    expect(await screen.findByRole('button', { name: 'Plan outing here' })).toBeTruthy();
  });

  test('hides the summit pins with their toggle', async () => {
    await openMap();
    await screen.findByText('1 summit here');
    expect(getMapProps().summits).toHaveLength(1);
    await userEvent.press(screen.getByRole('checkbox', { name: 'Summits' }));
    expect(getMapProps().summits).toBeUndefined();
  });

  test('shows guide pins until their toggle is turned off', async () => {
    const pin = { id: 'guide', displayName: 'Marc Perrin', photoUrl: null, lat: 46, lng: 7 };
    await openMap({ routes: { 'GET /guide-pins': { items: [pin] } } });
    await waitFor(() => {
      expect(getMapProps().guides).toMatchObject([{ label: 'Marc Perrin' }]);
    });
    await userEvent.press(screen.getByRole('checkbox', { name: 'Guides' }));
    expect(getMapProps().guides).toEqual([]);
  });

  test('shows the guides of a town as one pin with their number', async () => {
    const pin = {
      displayName: 'Marc Perrin',
      photoUrl: null,
      areaName: 'Zermatt',
      lat: 46,
      lng: 7,
    };
    const items = ['first', 'second'].map((id) => ({ ...pin, id }));
    await openMap({ routes: { 'GET /guide-pins': { items } } });
    await waitFor(() => {
      expect(getMapProps().guides).toMatchObject([{ label: '2 guides', guideCount: 2 }]);
    });
  });

  test('sends the chosen grade with the viewport', async () => {
    const { fakeApi } = await openMap();
    await pressButton('Filter summits');
    await userEvent.press(await screen.findByRole('checkbox', { name: 'TD' }));
    await screen.findByText('Nothing matches your filters');
    expect(
      fakeApi.requests.findLast(({ route }) => route === 'GET /map/summits')?.query,
    ).toMatchObject({ ...ALPS, difficulty: ['TD'] });
  });

  test('centers on the phone after Near me', async () => {
    await openMap({
      services: {
        location: { requestPosition: async () => buildPosition({ lat: 47, lng: 11 }) },
      },
    });
    await pressButton('Near me');
    expect(getMapProps().camera).toMatchObject({ lat: 47, lng: 11 });
  });

  test('centers on the searched place when location is denied', async () => {
    await openMap({ user: BERN_USER });
    await userEvent.type(screen.getByLabelText('Search a summit or place'), 'zer');
    await pressButton('Zermatt, Valais, Switzerland');
    await pressButton('Near me');
    expect(await screen.findByText('Location is off for Firnline. Showing Zermatt.')).toBeTruthy();
    expect(getMapProps().camera).toMatchObject({ lat: 46.02, lng: 7.749 });
  });

  test('searches near the center of the map', async () => {
    const listSummits = jest.fn((_request: FakeRequest) => createPage([TEST_SUMMIT]));
    await openMap({ routes: { 'GET /summits': listSummits } });
    await screen.findByText(TEST_SUMMIT.name);
    await userEvent.type(screen.getByLabelText('Search a summit or place'), 'horn');
    await waitFor(() => {
      expect(listSummits.mock.lastCall?.[0].query).toMatchObject({ q: 'horn', lat: 46, lng: 7.5 });
    });
  });

  test('the Search key waits for summits that answer after places', async () => {
    const answer = createPendingAnswer();
    await openMap({
      routes: {
        'GET /geocode': { ...createPage([TEST_PLACE]), matchQuality: 'exact' },
        'GET /summits': () => answer.promise,
      },
    });
    await submitSearch('Denali');
    await screen.findByRole('button', { name: 'Zermatt, Valais, Switzerland' });
    answer.resolve({ ...createPage([DENALI]), matchQuality: 'exact' });
    await waitFor(() => {
      expect(getMapProps().camera).toMatchObject({ lat: DENALI.lat, lng: DENALI.lng });
    });
  });

  test('the Search key is forgotten when the search is cancelled', async () => {
    const answer = createPendingAnswer();
    await openMap({ routes: { 'GET /summits': () => answer.promise } });
    await submitSearch('Denali');
    await pressButton('Cancel');
    await act(async () => {
      answer.resolve({ ...createPage([DENALI]), matchQuality: 'exact' });
      await answer.promise;
    });
    expect(getMapProps().camera).toMatchObject(CATALOG_CENTER);
  });

  test('the Search key goes to pasted coordinates', async () => {
    await openMap();
    await submitSearch('63.069 N 151.006 W');
    await waitFor(() => {
      expect(getMapProps().place).toMatchObject({ lat: 63.069, lng: -151.006 });
    });
  });

  test('reports denied location only once', async () => {
    await openMap();
    await pressButton('Near me');
    await screen.findByText(/^Location is off/);
    act(dismissToast);
    await pressButton('Near me');
    expect(screen.queryByText(/^Location is off/)).toBeNull();
  });

  test('says when the map background fails', async () => {
    await openMap();
    act(() => getMapProps().onBasemapChange?.(false));
    expect(screen.getByText(/^The map background didn’t load/)).toBeTruthy();
  });

  test('shows the cause of a failed load', async () => {
    await openMap({
      routes: { 'GET /map/summits': createErrorResponse(500, 'The server failed.') },
    });
    expect(await screen.findByText('The server failed.')).toBeTruthy();
  });

  test('leads a moderator from an empty map to the ways to fill it', async () => {
    await openMap({ user: { ...TEST_USER, role: 'moderator' }, routes: EMPTY_CATALOG });
    await pressButton('Open the summit catalog');
    expect(await screen.findByText(/can also import a whole spreadsheet/)).toBeTruthy();
  });
});

describe('Home area', () => {
  async function openHomeArea(user: Schemas['User']) {
    const { fakeApi } = await renderApp({
      path: 'settings/home-area',
      user,
      routes: { 'GET /geocode': createPage([TEST_PLACE]) },
    });
    return () => fakeApi.requests.find(({ route }) => route === 'PATCH /me')?.body;
  }

  test('saves a chosen place to 2 decimals', async () => {
    const getPatch = await openHomeArea(TEST_USER);
    await pressButton('Choose a place');
    await userEvent.type(await screen.findByLabelText('Search a town or village'), 'zer');
    await pressButton('Zermatt, Valais, Switzerland');
    await waitFor(() => {
      expect(getPatch()).toEqual({ homeName: 'Zermatt', homeLat: 46.02, homeLng: 7.75 });
    });
  });

  test('removes the home area', async () => {
    const getPatch = await openHomeArea(BERN_USER);
    await pressButton('Remove home area');
    await waitFor(() => {
      expect(getPatch()).toEqual({ homeName: null, homeLat: null, homeLng: null });
    });
  });
});
