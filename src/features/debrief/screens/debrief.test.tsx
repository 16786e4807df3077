import { screen, waitFor } from '@testing-library/react-native';

import { buildStoredEntry } from '@/testing/checklistFixtures';
import { createErrorResponse, createPage } from '@/testing/fakeApi';
import { createGearItem } from '@/testing/gearFixtures';
import { fillField, pressControl, waitForBody } from '@/testing/gearScreens';
import { buildOuting } from '@/testing/outingFixtures';
import { renderApp } from '@/testing/renderApp';

const camera = createGearItem({ name: 'Camera', category: 'other' });
const endedOuting = buildOuting({ startAt: '2020-07-17T04:00:00Z' });
const completedOuting = { ...endedOuting, status: 'completed' };
const resultRoute = `PATCH /outings/${endedOuting.id}/result`;

function renderOuting(outing, screenPath, entryFields = {}, routes = {}) {
  return renderApp({
    path: `outings/${outing.id}/${screenPath}`,
    routes: {
      'GET /gear': createPage([camera]),
      'GET /outings': createPage([]),
      'GET /outings/*': outing,
      'GET /outings/*/gear': createPage([
        buildStoredEntry(camera, { packed: true, ...entryFields }),
      ]),
      ...routes,
    },
  });
}

test('completing needs a result', async () => {
  await renderOuting(endedOuting, 'result');

  await pressControl('Complete');

  expect(await screen.findByText('Say whether you reached the top.')).toBeOnTheScreen();
});

test('a refused completion says why', async () => {
  const refusal = createErrorResponse(409, 'This outing is cancelled.');
  await renderOuting(endedOuting, 'result', {}, { 'PATCH /outings/*/result': refusal });

  await pressControl(/^Turned back/, 'radio');
  await pressControl('Complete');

  expect(await screen.findByText('This outing is cancelled.')).toBeOnTheScreen();
});

test('completing without a note sends only the outcome', async () => {
  const { fakeApi } = await renderOuting(endedOuting, 'result');

  await pressControl(/^Turned back/, 'radio');
  await pressControl('Complete');

  expect(await waitForBody(fakeApi, resultRoute)).toEqual({ outcome: 'turned_back' });
});

test('a correction of the note sends only the note', async () => {
  const { fakeApi } = await renderOuting({ ...completedOuting, outcome: 'summited' }, 'result');

  await fillField('Conditions', 'Dry');
  await pressControl('Save');

  expect(await waitForBody(fakeApi, resultRoute)).toEqual({ conditionsNote: 'Dry' });
});

test('the debrief sends what was marked', async () => {
  const { fakeApi } = await renderOuting(completedOuting, 'debrief');

  await pressControl('Unused', 'checkbox');
  await pressControl('Save 1 change');

  await waitFor(() => {
    expect(fakeApi.requests.find(({ route }) => route.endsWith('/debrief'))?.body).toEqual({
      entries: [{ gearItemId: camera.id, outcome: 'unused' }],
    });
  });
});

test('deleting a lost item asks first', async () => {
  await renderOuting(completedOuting, 'debrief');

  await pressControl('Lost', 'checkbox');
  await pressControl('Save 1 change');

  expect(await screen.findByText('Delete 1 lost item?')).toBeOnTheScreen();
});

test('saved damage offers no marks until it is corrected', async () => {
  await renderOuting(completedOuting, 'debrief', { outcome: 'damaged' });

  expect(await screen.findByRole('button', { name: 'Camera, Damaged' })).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
});

test('unticking an entry reports that it stayed at home', async () => {
  const { fakeApi } = await renderOuting(completedOuting, 'debrief');

  await pressControl('Went along: Camera', 'checkbox');
  await pressControl('Save 1 change');

  await waitFor(() => {
    expect(fakeApi.requests.find(({ route }) => route.endsWith('/debrief'))?.body).toEqual({
      entries: [{ gearItemId: camera.id, packed: false }],
    });
  });
});

test('taking back saved damage asks first', async () => {
  const damage = {
    id: 'damage',
    kind: 'damage',
    occurredOn: '2020-07-17',
    outingId: endedOuting.id,
  };
  const routes = { 'GET /gear': createPage([{ ...camera, events: [damage] }]) };
  await renderOuting(completedOuting, 'debrief', { outcome: 'damaged' }, routes);

  await pressControl('Undo: Camera');
  await pressControl('Save 1 change');

  expect(await screen.findByText('Was it marked by mistake?')).toBeOnTheScreen();
});

test('the next checklist hints at gear that three debriefs marked unused', async () => {
  const pastOutings = ['1', '2', '3'].map((id) => ({ ...completedOuting, id }));
  const routes = {
    'GET /outings': ({ query }) => createPage(query.scope === 'past' ? pastOutings : []),
  };

  await renderOuting(buildOuting(), 'checklist', { outcome: 'unused' }, routes);

  expect(await screen.findByText('Unused on your last 3 outings')).toBeOnTheScreen();
});
