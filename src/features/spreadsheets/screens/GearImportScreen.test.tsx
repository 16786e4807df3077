import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createPage } from '@/testing/fakeApi';
import { renderApp } from '@/testing/renderApp';

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

async function chooseFile(text, size = text.length) {
  const app = await renderApp({
    path: 'gear/import',
    routes: { 'GET /gear': createPage([]), 'POST /gear/batch': createPage([]) },
    services: {
      files: {
        pickDocument: async () => ({ uri: 'file', name: 'list.csv', size, mimeType: 'text/csv' }),
        readBytes: jest.fn(async () => new TextEncoder().encode(text)),
      },
    },
  });
  await pressButton('Choose a file');
  return app;
}

test('the preview names a refused row and its reason', async () => {
  await chooseFile('Item,g\nHelmet,240\nAxe,heavy');

  expect(await screen.findByText('Row 3 · Axe')).toBeOnTheScreen();
  expect(screen.getByText('“heavy” is not a weight.')).toBeOnTheScreen();
});

test('the preview asks for a missing unit', async () => {
  await chooseFile('Item,Weight\nPicket,1.5');
  await userEvent.press(await screen.findByRole('radio', { name: 'Pounds' }));

  expect(await screen.findAllByText('680 g')).not.toHaveLength(0);
});

test('an oversized file is refused without being read', async () => {
  const { services } = await chooseFile('', 3_000_000);
  await screen.findByText(/over 2 MB/);

  expect(services.files.readBytes).not.toHaveBeenCalled();
});

test('a large import is sent in batches of 1,000', async () => {
  const rows = Array.from({ length: 1_001 }, (_, index) => `Peg ${index},10`);
  const { fakeApi } = await chooseFile(['Item,g', ...rows].join('\n'));
  await pressButton('Add 1,001 items');

  const getBatchSizes = () =>
    fakeApi.requests
      .filter(({ route }) => route === 'POST /gear/batch')
      .map(({ body }) => body.items.length);
  await waitFor(() => expect(getBatchSizes()).toEqual([1_000, 1]));
});

test('the preview flags an expired item', async () => {
  await chooseFile('Item,g,Expires\nRope,2400,2020-05-02');

  expect(await screen.findByText('Expired 2 May 2020')).toBeOnTheScreen();
});

test('one tap turns a total into an item', async () => {
  await chooseFile('Item,g\nHelmet,240\nTotal,240');
  await pressButton('Make item of row 3');

  expect(await screen.findByRole('button', { name: 'Add 2 items' })).toBeOnTheScreen();
});

test('an ignored column can be mapped', async () => {
  await chooseFile('Item,g,Verdikt\nRope,2400,replace');
  await pressButton(/1 column ignored/);
  await pressButton('Verdikt, Ignored');
  await userEvent.press(await screen.findByRole('radio', { name: 'Condition or status' }));
  await userEvent.press(screen.getByRole('tab', { name: 'Rows' }));

  expect(await screen.findByText('Marked retire')).toBeOnTheScreen();
});

test('an unknown status can be mapped', async () => {
  await chooseFile('Item,g,Status\nRope,2400,C');
  await pressButton('Meaning of C, Choose');
  await userEvent.press(await screen.findByText('Retire'));

  expect(await screen.findByText('Marked retire')).toBeOnTheScreen();
});
