import { act, screen } from '@testing-library/react-native';

import { buildPartnerGear, buildStoredEntry, WITH_PARTNER } from '@/testing/checklistFixtures';
import { createPage } from '@/testing/fakeApi';
import { getLatestWebSocket } from '@/testing/FakeWebSocket';
import { createGearItem } from '@/testing/gearFixtures';
import { fillField, pressControl, waitForBody } from '@/testing/gearScreens';
import { buildOuting, TEST_CLIMBER, TEST_PARTNER } from '@/testing/outingFixtures';
import { renderApp } from '@/testing/renderApp';

const guest = { id: 'sam', name: 'Sam' };
const outing = buildOuting({
  ...WITH_PARTNER,
  participantCount: 3,
  guests: [guest],
  guestCount: 1,
  requiredGear: [
    { gearType: 'helmet', quantity: 1 },
    { gearType: 'harness', quantity: 1 },
  ],
});
const stove = createGearItem({ name: 'Stove', category: 'other', gearType: null });
const entryRoute = `PATCH /outings/${outing.id}/gear/${stove.id}`;
const guestEntryRoute = `PATCH /outings/${outing.id}/guest-gear/${stove.id}`;

async function renderChecklist(routes) {
  const { fakeApi } = await renderApp({
    path: `outings/${outing.id}/checklist`,
    routes: {
      'GET /gear': createPage([]),
      'GET /outings': createPage([]),
      'GET /outings/*': outing,
      'GET /outings/*/gear': createPage([]),
      ...routes,
    },
  });
  return fakeApi;
}

describe('a rented item', () => {
  async function openItem() {
    const entry = buildStoredEntry(stove);
    const fakeApi = await renderChecklist({
      'GET /outings/*/gear': createPage([
        { ...entry, item: { ...entry.item, acquisition: 'rent' } },
      ]),
    });
    await pressControl('Options for Stove');
    await pressControl('Edit name, weight or how you get it');
    return fakeApi;
  }

  test('sends only the changed field', async () => {
    const fakeApi = await openItem();

    await fillField('Name', 'Gas stove');
    await pressControl('Save');

    expect(await waitForBody(fakeApi, entryRoute)).toEqual({ unownedItem: { name: 'Gas stove' } });
  });

  test('queues nothing without a change', async () => {
    const fakeApi = await openItem();

    await pressControl('Save');
    await pressControl(/^Stove,/, 'checkbox');

    expect(await waitForBody(fakeApi, entryRoute)).toEqual({ packed: true });
  });
});

describe('a guest’s item', () => {
  function buildGuestGear(item) {
    const team = buildPartnerGear(item, { ownerId: guest.id, carrierId: guest.id });
    // A response has no undefined fields, which would replace the form's blank values.
    return JSON.parse(JSON.stringify(team));
  }

  async function openCarriers() {
    const fakeApi = await renderChecklist({ 'GET /outings/*/team-gear': buildGuestGear(stove) });
    await pressControl('Team', 'tab');
    await pressControl(/^Stove/);
    return fakeApi;
  }

  test('sends only the changed field', async () => {
    const fakeApi = await openCarriers();
    await pressControl('Edit or remove');

    await fillField('Name', 'Gas stove');
    await pressControl('Save');

    expect(await waitForBody(fakeApi, guestEntryRoute)).toEqual({ name: 'Gas stove' });
  });

  test('takes the name that another phone saves while its form is open', async () => {
    const fakeApi = await openCarriers();
    await pressControl('Edit or remove');
    await screen.findByDisplayValue('Stove');

    fakeApi.routes['GET /outings/*/team-gear'] = buildGuestGear({ ...stove, name: 'Gas stove' });
    act(() => getLatestWebSocket().receiveFrame('team_gear_changed', { outingId: outing.id }));

    expect(await screen.findByDisplayValue('Gas stove')).toBeOnTheScreen();
  });

  test('sends only the carrier when it is handed over', async () => {
    const fakeApi = await openCarriers();

    await pressControl(/^You/, 'radio');

    expect(await waitForBody(fakeApi, guestEntryRoute)).toEqual({ carrierId: TEST_CLIMBER.id });
  });
});

test('required gear sends only the changed type', async () => {
  const fakeApi = await renderChecklist({
    'GET /outings/*/team-gear': { members: [], entries: [] },
  });
  await pressControl('Team', 'tab');
  await pressControl('Edit list');

  await pressControl('Helmet, Each person');
  await pressControl('Save list');

  expect(await waitForBody(fakeApi, `PATCH /outings/${outing.id}/required-gear`)).toEqual({
    changedItems: [{ gearType: 'helmet', quantity: 1, isTeam: true }],
    removedGearTypes: [],
  });
});

describe('a participant whose team gear has not loaded', () => {
  const routes = {
    'GET /gear': createPage([stove]),
    'GET /outings/*/gear': createPage([buildStoredEntry(stove, { isTeam: true })]),
  };

  test('can be chosen as a carrier', async () => {
    const fakeApi = await renderChecklist(routes);
    await pressControl('Options for Stove');

    await pressControl(TEST_PARTNER.displayName, 'radio');
    await pressControl('Save');

    expect(await waitForBody(fakeApi, entryRoute)).toEqual({ carrierId: TEST_PARTNER.id });
  });

  test('has an unknown load', async () => {
    await renderChecklist({ ...routes, 'GET /outings/*/team-gear': { members: [], entries: [] } });
    await pressControl('Team', 'tab');

    await pressControl(/^Stove/);

    expect(await screen.findByText('Load not known yet')).toBeOnTheScreen();
  });
});
