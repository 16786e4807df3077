import { act, screen } from '@testing-library/react-native';

import { usePreferences } from '@/lib/preferences';
import { createErrorResponse, createPage } from '@/testing/fakeApi';
import { createGearItem } from '@/testing/gearFixtures';
import { fillField, pressControl, waitForBody } from '@/testing/gearScreens';
import { renderApp } from '@/testing/renderApp';

const harness = createGearItem({ weightG: 601, gearType: 'harness', completedOutingCount: 14 });
const rope = createGearItem({ name: 'Old rope', category: 'rope', expiresOn: '2020-05-02' });
const harnessRoute = `PATCH /gear/${harness.id}`;

function renderGear({ routes = {} } = {}) {
  return renderApp({
    path: 'gear',
    routes: {
      'GET /gear': createPage([harness, rope]),
      'POST /gear': ({ body }) => createGearItem(body),
      'PATCH /gear/*': ({ body }) => ({ ...harness, ...body }),
      ...routes,
    },
  });
}

async function editHarness() {
  await pressControl(/^Harness/);
  await pressControl('Edit');
}

async function openHarnessMenu() {
  await pressControl(/^Harness/);
  await pressControl('More options');
}

afterEach(() => act(async () => usePreferences.setState({ unitSystem: 'metric' })));

test('a row shows an unknown age and the completed outings', async () => {
  await renderGear();

  expect(await screen.findByText('Age unknown · 14 outings')).toBeOnTheScreen();
});

test('"Needs attention" keeps only the items with a warning', async () => {
  await renderGear();
  await pressControl('Needs attention 1', 'radio');

  expect(screen.getByText('Expired 2 May 2020')).toBeOnTheScreen();
  expect(screen.queryByText('Harness')).toBeNull();
});

test('a completed name brings its type, category and estimated weight', async () => {
  const { fakeApi } = await renderGear();
  await pressControl('Add gear');
  await fillField('Name', 'cramp');
  await pressControl('Crampons');
  await pressControl('Save');

  expect(await waitForBody(fakeApi, 'POST /gear')).toMatchObject({
    name: 'Crampons',
    gearType: 'crampons',
    category: 'protection',
    weightG: 991,
    isWeightEstimated: true,
  });
});

test('a chosen category and a weight typed in kilograms are kept', async () => {
  const { fakeApi } = await renderGear();
  await pressControl('Add gear');
  await pressControl('Camping', 'radio');
  await fillField('Name', 'Halbseil');
  await fillField('Weight of one', '2,4');
  await pressControl('Unit, Grams');
  await pressControl('Kilograms');
  await screen.findByRole('button', { name: 'Unit, Kilograms' });
  await pressControl('Save');

  expect(await waitForBody(fakeApi, 'POST /gear')).toMatchObject({
    gearType: 'rope',
    category: 'camping',
    weightG: 2400,
  });
});

test('a weight over the limit is refused under its field', async () => {
  await renderGear();
  await editHarness();
  await fillField('Weight of one', '50001');
  await pressControl('Save');

  expect(await screen.findByText('Enter at most 50.00 kg.')).toBeOnTheScreen();
});

test('a rename in imperial units sends only the name', async () => {
  usePreferences.setState({ unitSystem: 'imperial' });
  const { fakeApi } = await renderGear();
  await editHarness();
  await fillField('Name', 'Spare rope');
  await pressControl('Save');

  expect(await waitForBody(fakeApi, harnessRoute)).toEqual({ name: 'Spare rope' });
});

test('the month on the label gives a retirement date, and no typed expiry', async () => {
  const { fakeApi } = await renderGear();
  await editHarness();
  await pressControl('Made, Month');
  await fillField('Year', '2024');
  await pressControl('Mar', 'radio');
  await pressControl('Set to March 2024');
  await screen.findByText('Retire by March 2034');
  await pressControl('Save');

  expect(await waitForBody(fakeApi, harnessRoute)).toEqual({ manufacturedOn: '2024-03-01' });
});

test('a Petzl serial number offers its date', async () => {
  const { fakeApi } = await renderGear();
  await editHarness();
  await fillField('Serial number', '16C 2368951 124');
  await pressControl('Use this date');
  await pressControl('Save');

  expect(await waitForBody(fakeApi, harnessRoute)).toEqual({
    serialNumber: '16C 2368951 124',
    manufacturedOn: '2016-03-01',
  });
});

test('"Save and add another" starts the next item from a blank form', async () => {
  const { fakeApi } = await renderGear();
  await pressControl('Add gear');
  await fillField('Name', 'Halbseil');
  await fillField('Weight of one', '2400');
  await pressControl('Save and add another');
  await screen.findByText('Added Halbseil');
  await fillField('Name', 'Stirnlampe');
  await pressControl('Save');

  expect(await waitForBody(fakeApi, 'POST /gear', 1)).toMatchObject({
    gearType: 'headlamp',
    category: 'navigation',
    weightG: 0,
  });
});

test('a saved item that the search hides is confirmed', async () => {
  await renderGear();
  await fillField('Search your gear', 'rope');
  await pressControl('Add gear');
  await fillField('Name', 'Compass');
  await pressControl('Save');

  expect(await screen.findByText('Saved Compass')).toBeOnTheScreen();
});

test('Show all gear empties the search field', async () => {
  await renderGear();
  await fillField('Search your gear', 'no such item');

  await pressControl('Show all gear');

  expect(screen.getByLabelText('Search your gear')).toHaveDisplayValue('');
});

test('a harness has no Consumable switch', async () => {
  await renderGear();
  await editHarness();
  await screen.findByLabelText('Notes');

  expect(screen.queryByText('Consumable')).toBeNull();
});

test('Duplicate adds a copy with a new id', async () => {
  const { fakeApi } = await renderGear();
  await openHarnessMenu();
  await pressControl('Duplicate');
  await screen.findByDisplayValue('Harness (copy)');
  await pressControl('Save');

  const body = await waitForBody(fakeApi, 'POST /gear');
  expect(body).toMatchObject({ name: 'Harness (copy)', weightG: 601 });
  expect(body.id).not.toBe(harness.id);
});

test('Undo restores a deleted item before any request', async () => {
  const { fakeApi } = await renderGear();
  await openHarnessMenu();
  await pressControl('Delete');
  await pressControl('Undo');

  expect(await screen.findByRole('button', { name: /^Harness/ })).toBeOnTheScreen();
  expect(fakeApi.requests.filter(({ route }) => route.startsWith('DELETE'))).toEqual([]);
});

test('a refused edit can be corrected and sent again', async () => {
  const { fakeApi } = await renderGear({
    routes: { 'PATCH /gear/*': createErrorResponse(422, 'Check the name.') },
  });
  await editHarness();
  await fillField('Name', 'Refused');
  await pressControl('Worn', 'radio');
  await pressControl('Save');
  await pressControl('1 change not saved');
  await pressControl('Edit: Edit Refused');
  await fillField('Name', 'Corrected');
  await pressControl('Save');

  expect(await waitForBody(fakeApi, harnessRoute, 1)).toEqual({
    name: 'Corrected',
    condition: 'worn',
  });
});

test('a starter preset adds its gear in one request, except what is owned', async () => {
  const { fakeApi } = await renderGear({ routes: { 'POST /gear/batch': createPage([]) } });
  await pressControl('More options');
  await pressControl(/^Pick from a starter list/);
  await pressControl('Alpinism', 'checkbox');
  await pressControl(/^Add \d+ items/);

  const { items } = await waitForBody(fakeApi, 'POST /gear/batch');
  const typeIds = items.map(({ gearType }) => gearType);
  expect(typeIds).toEqual(expect.arrayContaining(['helmet', 'crampons', 'ice-axe']));
  expect(typeIds).not.toContain('harness');
});
