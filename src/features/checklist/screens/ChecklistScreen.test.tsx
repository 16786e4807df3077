import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';
import * as listRowModule from '@/components/ui/ListRow';
import type { GearItem } from '@/features/gear';
import { usePreferences } from '@/lib/preferences';
import { buildPartnerGear, buildStoredEntry, WITH_PARTNER } from '@/testing/checklistFixtures';
import { createErrorResponse, createPage, type FakeRoutes } from '@/testing/fakeApi';
import { getLatestWebSocket } from '@/testing/FakeWebSocket';
import { createGearItem } from '@/testing/gearFixtures';
import { buildOuting, TEST_CLIMBER } from '@/testing/outingFixtures';
import { renderApp } from '@/testing/renderApp';

import * as planModule from '../plan';

const harness = createGearItem({ name: 'Harness', gearType: 'harness', weightG: 600 });
const carabiner = createGearItem({ name: 'Carabiner', weightG: 60, quantity: 4 });
const rope = createGearItem({
  name: 'New rope',
  gearType: 'rope',
  category: 'rope',
  weightG: 2400,
});
const expiredRope = createGearItem({
  ...rope,
  id: 'expired-rope',
  name: 'Old rope',
  expiresOn: '2020-05-02',
});

interface Scenario {
  listedItems?: GearItem[];
  spareItems?: GearItem[];
  outing?: Schemas['Outing'];
  routes?: FakeRoutes;
}

/** Writes have no route by default, so they stay queued, as they do offline. */
function renderChecklist({
  listedItems = [harness, carabiner],
  spareItems = [],
  outing = buildOuting(),
  routes,
}: Scenario = {}) {
  return renderApp({
    path: `outings/${outing.id}/checklist`,
    routes: {
      'GET /gear': createPage([...listedItems, ...spareItems]),
      'GET /outings': createPage([]),
      'GET /outings/*': outing,
      'GET /outings/*/gear': createPage(listedItems.map((item) => buildStoredEntry(item))),
      ...routes,
    },
  });
}

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

function findEntry(name: string) {
  return screen.findByRole('checkbox', { name: new RegExp(`^${name},`) });
}

function findTotal(text: string) {
  return screen.findByRole('button', { name: new RegExp(`^Total weight ${text}`) });
}

beforeEach(() => usePreferences.setState({ unitSystem: 'metric' }));
afterEach(() => jest.restoreAllMocks());

test('a tick updates the progress and not the total', async () => {
  await renderChecklist();

  await userEvent.press(await findEntry('Harness'));

  expect(await findTotal('840 g, 1 of 2 packed')).toBeOnTheScreen();
});

test('the to-pack filter hides packed entries', async () => {
  await renderChecklist();
  await userEvent.press(await findEntry('Harness'));

  await userEvent.press(screen.getByRole('radio', { name: 'To pack 1' }));

  expect(screen.getAllByRole('checkbox')).toEqual([await findEntry('Carabiner')]);
});

test('planning more than is owned says how many are owned', async () => {
  await renderChecklist();
  await pressButton('Options for Carabiner');

  await pressButton('Increase quantity');
  await pressButton('Save');

  expect(await findEntry('Carabiner, ×5')).toHaveTextContent(/You own 4/);
});

test('Undo restores a removed entry with its tick', async () => {
  await renderChecklist();
  await userEvent.press(await findEntry('Harness'));
  await pressButton('Options for Harness');
  await pressButton('Remove');
  await findTotal('240 g');

  await pressButton('Undo');

  expect(await findEntry('Harness')).toBeChecked();
});

test('Replace swaps an expired rope for one without a warning', async () => {
  await renderChecklist({ listedItems: [expiredRope], spareItems: [rope] });
  await pressButton('Old rope: expired');

  await pressButton('Replace with New rope');

  expect(screen.getAllByRole('checkbox')).toEqual([await findEntry('New rope')]);
});

test('a dismissed suggestion is not offered', async () => {
  await renderChecklist({ listedItems: [], spareItems: [harness, rope] });
  await pressButton(/suggestions$/);

  await pressButton('Dismiss Harness');

  expect(await screen.findByRole('button', { name: 'Add 1 item · 2.40 kg' })).toBeOnTheScreen();
});

test('a completed outing’s list cannot be edited', async () => {
  await renderChecklist({ outing: buildOuting({ status: 'completed' }) });

  await findTotal('840 g');

  expect(screen.queryByRole('checkbox')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Add gear' })).toBeNull();
});

test('a failed load shows its cause', async () => {
  await renderChecklist({
    routes: { 'GET /outings/*/gear': createErrorResponse(500, 'Try later.') },
  });

  expect(await screen.findByText('Try later.')).toBeOnTheScreen();
});

test('carrying a partner’s rope adds to the load and not to the total', async () => {
  const teamGear = buildPartnerGear(rope, { carrierId: TEST_CLIMBER.id });

  await renderChecklist({
    outing: buildOuting(WITH_PARTNER),
    routes: { 'GET /outings/*/team-gear': teamGear },
  });

  expect(await findTotal('840 g, 0 of 2 packed, my load 3.24 kg')).toBeOnTheScreen();
});

test('“I’ll bring it” lists an owned rope for the team', async () => {
  await renderChecklist({ spareItems: [rope] });
  await userEvent.press(await screen.findByRole('tab', { name: 'Team' }));

  await pressButton('I’ll bring it: Rope');

  expect(
    await screen.findByRole('button', { name: /^New rope, You, not packed/ }),
  ).toBeOnTheScreen();
});

test('a tick on 500 entries renders one row and rebuilds no plan', async () => {
  const otherItems = Array.from({ length: 499 }, (_, index) =>
    createGearItem({ name: `Item ${index + 1}` }),
  );
  const tickedItem = createGearItem({ name: 'Item 0' });
  const acknowledgeTick = jest.fn(() => buildStoredEntry(tickedItem, { packed: true }));
  const renderRow = jest.spyOn(listRowModule, 'ListRow');
  const buildPlan = jest.spyOn(planModule, 'buildPlan');
  await renderChecklist({
    listedItems: [tickedItem, ...otherItems],
    routes: { 'PATCH /outings/*/gear/*': acknowledgeTick },
  });
  await screen.findByRole('button', { name: /suggestions$/ });
  const row = await findEntry('Item 0');
  renderRow.mockClear();
  buildPlan.mockClear();

  await userEvent.press(row);
  await waitFor(() => expect(acknowledgeTick).toHaveReturned());
  await findTotal('300.00 kg, 1 of 500 packed');

  expect(new Set(renderRow.mock.calls.map(([props]) => props.title))).toEqual(new Set(['Item 0']));
  expect(buildPlan).not.toHaveBeenCalled();
});

test('“I have all” does not create a rope without a warning beside an expired one', async () => {
  await renderChecklist({ listedItems: [], spareItems: [expiredRope] });
  await pressButton('Start with the essentials');

  await pressButton(/^I have all/);

  expect(await screen.findByRole('button', { name: '1 suggestion' })).toBeOnTheScreen();
  expect(screen.getByText('Yours needs replacing')).toBeOnTheScreen();
});

test('an empty first checklist offers no kit and no copy', async () => {
  await renderChecklist({ listedItems: [] });

  await screen.findByRole('button', { name: 'Start with the essentials' });

  expect(screen.queryByRole('button', { name: /^(Add a kit|Copy from)/ })).toBeNull();
});

test('a catalog weight shows as an estimate', async () => {
  await renderChecklist({ listedItems: [{ ...harness, isWeightEstimated: true }] });

  expect(await findEntry('Harness, about 600 g')).toBeOnTheScreen();
  expect(await findTotal('600 g')).toHaveTextContent(/~600 g/);
});

test('the breakdown follows the unit setting', async () => {
  usePreferences.setState({ unitSystem: 'imperial' });
  await renderChecklist();

  await userEvent.press(await findTotal('1.85 lb'));

  expect(await screen.findByText('1.85 lb in 2 items')).toBeOnTheScreen();
});

test('a partner’s rope without a date says that its age is unknown', async () => {
  await renderChecklist({
    outing: buildOuting(WITH_PARTNER),
    routes: { 'GET /outings/*/team-gear': buildPartnerGear(rope) },
  });

  await userEvent.press(await screen.findByRole('tab', { name: 'Team' }));

  expect(await screen.findByText('Age unknown')).toBeOnTheScreen();
});

test('a completed outing shows the weights that the server copied, not older cached ones', async () => {
  let outing = buildOuting();
  let item = harness;
  await renderChecklist({
    outing,
    routes: {
      'GET /outings/*': () => outing,
      'GET /outings/*/gear': () => createPage([buildStoredEntry(item)]),
    },
  });
  await findTotal('600 g');
  outing = { ...outing, status: 'completed' };
  item = { ...harness, weightG: 320 };

  await act(async () => {
    getLatestWebSocket().receiveFrame('outing_changed', {
      outingId: outing.id,
      status: 'completed',
    });
  });

  expect(await findTotal('320 g')).toBeOnTheScreen();
});
