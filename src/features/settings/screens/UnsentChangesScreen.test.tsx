import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getAreaPrefix } from '@/sync/storageKeys';
import { pressControl } from '@/testing/gearScreens';
import { renderApp, TEST_USER } from '@/testing/renderApp';

const OUTAGE = { message: 'Something went wrong on our side.', status: 500, code: 'internal' };
const DELETED = { message: 'This item is no longer in your gear.', status: 404, code: 'not_found' };

function renderFailedEdits(...failures) {
  const entries = failures.map((failure, sequence) => {
    const id = `write-${sequence}`;
    const payload = { id: `item-${sequence}`, name: 'Rope', changes: { weightG: 700 } };
    const write = { id, sequence, type: 'gear.update', payload, createdAt: 0, serverErrorCount: 0 };
    const key = `${getAreaPrefix(TEST_USER.id, 'queue')}record:${id}`;
    return [key, JSON.stringify({ value: { ...write, failure } })];
  });
  return renderApp({
    path: 'settings/unsent',
    storedValues: Object.fromEntries(entries),
    routes: { 'PATCH /gear/*': {} },
  });
}

test('shows what a row will send', async () => {
  await renderFailedEdits(OUTAGE);

  expect(await screen.findByText('Weight: 700 g')).toBeOnTheScreen();
});

test('names a shared cause once', async () => {
  await renderFailedEdits(DELETED, OUTAGE, DELETED);

  expect(await screen.findAllByText(DELETED.message)).toHaveLength(1);
});

test('offers no Retry for a refusal that would repeat', async () => {
  await renderFailedEdits(DELETED);
  await screen.findByText(DELETED.message);

  expect(screen.queryByRole('button', { name: /^Retry/ })).toBeNull();
});

test('retries every write of a cause', async () => {
  await renderFailedEdits(OUTAGE, OUTAGE);

  fireEvent.press(await screen.findByRole('button', { name: /^Retry/ }));

  expect(await screen.findByText('Everything is saved')).toBeOnTheScreen();
});

test('discards all failed writes after a question', async () => {
  await renderFailedEdits(DELETED, OUTAGE);

  await pressControl('Discard all');
  await pressControl('Discard');

  await waitFor(() => expect(screen.getByText('Everything is saved')).toBeOnTheScreen());
});
