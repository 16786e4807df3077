import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import * as inventoryListModule from '@/features/gear/inventoryList';
import { buildStoredEntry } from '@/testing/checklistFixtures';
import { createPage } from '@/testing/fakeApi';
import { createGearItem, createNewGearItem } from '@/testing/gearFixtures';
import { pressControl } from '@/testing/gearScreens';
import { buildOuting } from '@/testing/outingFixtures';
import { renderApp, TEST_USER } from '@/testing/renderApp';

import { getAreaPrefix } from './storageKeys';

const STORAGE_MESSAGE = /^Couldn’t save on this phone/;
const harness = createGearItem({ name: 'Harness' });
const outing = buildOuting();

const ROUTES = {
  'GET /gear': createPage([harness]),
  'GET /outings/*': outing,
  'GET /outings/*/gear': createPage([buildStoredEntry(harness)]),
};
const UNSENT_ROPE = createStoredRecord('queue', 'write-1', {
  id: 'write-1',
  sequence: 0,
  type: 'gear.create',
  payload: createNewGearItem({ name: 'Unsent rope' }),
  createdAt: 0,
  serverErrorCount: 0,
});
const MALFORMED_INVENTORY = createStoredRecord('cache', '["gear","inventory"]', {
  queryKey: ['gear', 'inventory'],
  retention: 'always',
  updatedAt: 1,
  data: { items: 'not an array' },
});

const storePairs = jest.mocked(AsyncStorage.multiSet).getMockImplementation();

function createStoredRecord(area, name, value) {
  return { [`${getAreaPrefix(TEST_USER.id, area)}record:${name}`]: JSON.stringify({ value }) };
}

function failStorageWrites(area) {
  jest.mocked(AsyncStorage.multiSet).mockImplementation(async (pairs) => {
    if (pairs.some(([key]) => key.includes(`:${area}:`))) throw new Error('disk is full');
    await storePairs(pairs);
  });
}

function renderGearTab(storedValues = {}) {
  return renderApp({ path: 'gear', routes: ROUTES, storedValues });
}

async function openGearTab() {
  await pressControl(/^Gear/, 'tab');
}

afterEach(() => jest.mocked(AsyncStorage.multiSet).mockImplementation(storePairs));

describe('a failed storage write', () => {
  test('of a tick is reported, and the tick is taken back', async () => {
    failStorageWrites('queue');
    await renderApp({ path: `outings/${outing.id}/checklist`, routes: ROUTES });

    await pressControl(/^Harness,/, 'checkbox');

    expect(await screen.findByText(STORAGE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /^Harness,/ })).not.toBeChecked();
  });

  test('of downloaded data is reported', async () => {
    failStorageWrites('cache');

    await renderGearTab();

    expect(await screen.findByText(STORAGE_MESSAGE)).toBeOnTheScreen();
  });
});

describe('the recovery screen', () => {
  let consoleError;

  // React logs each error that a boundary catches.
  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  });

  afterEach(() => consoleError.mockRestore());

  test('follows a render error, and "Try again" keeps the queue', async () => {
    const groupByCategory = jest.spyOn(inventoryListModule, 'groupByCategory');
    groupByCategory.mockImplementation(() => {
      throw new Error('render failed');
    });
    await renderGearTab(UNSENT_ROPE);
    await screen.findByText('Something went wrong');
    groupByCategory.mockRestore();

    await pressControl('Try again');
    await openGearTab();

    expect(await screen.findByText('Unsent rope')).toBeOnTheScreen();
  });

  test('follows a malformed cache entry, and a new download keeps the queue', async () => {
    await renderGearTab({ ...MALFORMED_INVENTORY, ...UNSENT_ROPE });

    await pressControl('Download my data again');
    await openGearTab();

    expect(await screen.findByText('Harness')).toBeOnTheScreen();
    expect(screen.getByText('Unsent rope')).toBeOnTheScreen();
  });

  test('follows a failed storage read at start, and "Try again" keeps the queue', async () => {
    jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('database is locked'));
    await renderGearTab(UNSENT_ROPE);

    await pressControl('Try again');
    await openGearTab();

    expect(await screen.findByText('Unsent rope')).toBeOnTheScreen();
  });
});
