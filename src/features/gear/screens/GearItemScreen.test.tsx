import { screen, userEvent } from '@testing-library/react-native';

import { getToday } from '@/lib/calendarDate';
import { createPage } from '@/testing/fakeApi';
import { createGearItem } from '@/testing/gearFixtures';
import { fillField, pressControl, waitForBody } from '@/testing/gearScreens';
import { renderApp } from '@/testing/renderApp';

const fall = { id: 'fall-1', kind: 'fall', occurredOn: '2024-01-03', note: 'Over an edge' };
const rope = createGearItem({ name: 'Blue rope', category: 'rope', gearType: 'rope' });
const fallenRope = { ...rope, events: [fall], needsInspection: true };
const eventsRoute = `POST /gear/${rope.id}/events`;
const patchRoute = `PATCH /gear/${rope.id}`;

/** Writes have no route unless `routes` gives one, so the screen shows them as it does offline. */
function renderItem(item, { routes = {}, services = {} } = {}) {
  return renderApp({
    path: `gear/${item.id}`,
    routes: { 'GET /gear': createPage([item]), 'GET /gear/outings': createPage([]), ...routes },
    services,
  });
}

test('shows the warning with its cause', async () => {
  await renderItem(fallenRope);

  expect(await screen.findByText('It held a hard fall on 3 Jan 2024.')).toBeOnTheScreen();
});

test('lists only the outings for which the item was packed', async () => {
  const outing = { firstDay: '2024-08-21', lastDay: '2024-08-22' };
  const outings = [
    { ...outing, id: 'a', summitName: 'Piz Badile', packedItemIds: [rope.id] },
    { ...outing, id: 'b', summitName: 'Säntis', packedItemIds: ['other'] },
  ];
  await renderItem(
    { ...rope, completedOutingCount: 1 },
    { routes: { 'GET /gear/outings': createPage(outings) } },
  );

  expect(await screen.findByText('21 to 22 Aug 2024')).toBeOnTheScreen();
  expect(screen.queryByText('Säntis')).toBeNull();
});

test('a logged fall warns before it is sent', async () => {
  await renderItem(rope);
  await pressControl('Log an event');
  await pressControl('Hard fall', 'radio');
  await pressControl('Save');

  expect(await screen.findByText('Inspect before use')).toBeOnTheScreen();
});

test('a full history refuses a further event', async () => {
  const events = Array.from({ length: 200 }, (_, index) => ({ ...fall, id: `fall-${index}` }));
  await renderItem({ ...rope, events });
  await pressControl('Log an event');
  await pressControl('Repair', 'radio');
  await pressControl('Save');

  expect(await screen.findByText(/can hold up to 200 events/)).toBeOnTheScreen();
});

test('deleting a mistaken fall removes its warning', async () => {
  await renderItem(fallenRope);
  await pressControl(/^Hard fall/);
  await pressControl('Delete event');
  await pressControl('Delete');

  await screen.findByText(/^Nothing yet/);
  expect(screen.queryByText('Inspect before use')).toBeNull();
});

test('an inspection cannot pass before every check is ticked', async () => {
  await renderItem(fallenRope);
  await pressControl('Inspect');
  await pressControl(/^The sheath has no cuts/, 'checkbox');

  expect(screen.getByRole('button', { name: 'Passed' })).toBeDisabled();
});

test('a passed inspection names the fall of the same day', async () => {
  const events = [{ ...fall, occurredOn: getToday() }];
  const { fakeApi } = await renderItem({ ...fallenRope, events });
  await pressControl('Inspect');
  for (const checkbox of await screen.findAllByRole('checkbox')) await userEvent.press(checkbox);
  await pressControl('Passed');

  expect(await waitForBody(fakeApi, eventsRoute)).toMatchObject({
    kind: 'inspection_passed',
    clearedEventIds: [fall.id],
  });
});

test('a failed inspection marks the item retire', async () => {
  await renderItem(rope);
  await pressControl('Inspect');
  await pressControl('Failed');
  await pressControl('Retire');

  expect(await screen.findByText('Marked retire')).toBeOnTheScreen();
});

test('"Inspect my gear" steps through the load-bearing items only', async () => {
  const items = [rope, createGearItem({ name: 'Socks', category: 'clothing', gearType: 'socks' })];
  await renderApp({ path: 'gear-inspection', routes: { 'GET /gear': createPage(items) } });
  await screen.findByText('1 of 1');
  await pressControl('Skip');

  expect(await screen.findByText('1 not inspected.')).toBeOnTheScreen();
});

test('a loan sends the borrower and the date', async () => {
  const services = { datePicker: { pickDate: async () => '2099-01-20' } };
  const { fakeApi } = await renderItem(rope, { services });
  await pressControl('More options');
  await pressControl('Lend it out');
  await fillField('Lent to', 'Jonas');
  await pressControl(/^Until/);
  await screen.findByRole('button', { name: /^Until, .*2099/ });
  await pressControl('Save');

  expect(await waitForBody(fakeApi, patchRoute)).toEqual({
    lentTo: 'Jonas',
    lentUntil: '2099-01-20',
  });
});

describe('a change of a loan', () => {
  async function openLoan() {
    const services = { datePicker: { pickDate: async () => '2098-01-20' } };
    const lentRope = { ...rope, lentTo: 'Jonas', lentUntil: '2099-01-20' };
    const { fakeApi } = await renderItem(lentRope, { services });
    await pressControl('More options');
    await pressControl('Change the loan');
    return fakeApi;
  }

  test('sends a new date alone', async () => {
    const fakeApi = await openLoan();
    await pressControl(/^Until/);
    await screen.findByRole('button', { name: /^Until, .*2098/ });
    await pressControl('Save');

    expect(await waitForBody(fakeApi, patchRoute)).toEqual({ lentUntil: '2098-01-20' });
  });

  test('sends a new borrower with the date', async () => {
    const fakeApi = await openLoan();
    await fillField('Lent to', 'Aiko');
    await pressControl('Save');

    expect(await waitForBody(fakeApi, patchRoute)).toEqual({
      lentTo: 'Aiko',
      lentUntil: '2099-01-20',
    });
  });

  test('queues nothing without a change', async () => {
    const fakeApi = await openLoan();
    await pressControl('Save');
    await pressControl('Mark returned');

    expect(await waitForBody(fakeApi, patchRoute)).toEqual({ lentTo: null, lentUntil: null });
  });
});

test('a returned item loses its loan', async () => {
  const { fakeApi } = await renderItem({ ...rope, lentTo: 'Jonas', lentUntil: '2099-01-20' });
  await pressControl('Mark returned');

  expect(await waitForBody(fakeApi, patchRoute)).toEqual({ lentTo: null, lentUntil: null });
});

test('an untyped item is asked about once', async () => {
  await renderItem({ ...rope, name: 'Old faithful', gearType: null });
  await screen.findByText('Age unknown');
  await pressControl(/^What is it\?/);
  await pressControl('None of these');

  await screen.findByText('Outings');
  expect(screen.queryByText('What is it?')).toBeNull();
});

describe('splitting 2 off 6 slings', () => {
  async function splitSlings() {
    const slings = { ...fallenRope, gearType: 'sling', quantity: 6 };
    const kit = {
      id: 'kit-1',
      name: 'Rack',
      entries: [{ gearItemId: rope.id, quantity: 5, wornQuantity: 0 }],
    };
    const routes = {
      'GET /kits': createPage([kit]),
      'POST /gear': ({ body }) => createGearItem(body),
      'PATCH /gear/*': ({ body }) => ({ ...slings, ...body }),
    };
    const { fakeApi } = await renderItem(slings, { routes });
    await pressControl('More options');
    await pressControl(/^Split/);
    await fillField('How many?', '2');
    await pressControl('Split off 2 of 6');
    return fakeApi;
  }

  test('gives the new item their fall', async () => {
    expect(await waitForBody(await splitSlings(), 'POST /gear')).toMatchObject({
      quantity: 2,
      events: [{ kind: 'fall', id: expect.not.stringMatching(fall.id) }],
    });
  });

  test('leaves 4', async () => {
    expect(await waitForBody(await splitSlings(), patchRoute)).toEqual({ quantity: 4 });
  });

  test('keeps 5 in a kit of 5', async () => {
    expect(await waitForBody(await splitSlings(), 'PATCH /kits/kit-1')).toMatchObject({
      changedEntries: [{ gearItemId: rope.id, quantity: 4 }, { quantity: 1 }],
    });
  });
});
