import { act, screen, userEvent } from '@testing-library/react-native';
import { fetch } from 'expo/fetch';

import { usePreferences } from '@/lib/preferences';
import { createPage } from '@/testing/fakeApi';
import { renderApp } from '@/testing/renderApp';

import { createAnswerStream, createTurnPair, QUOTA } from '@/testing/assistantFixtures';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

const routes = { 'GET /assistant/turns': createPage([]), 'GET /assistant/quota': QUOTA };

beforeEach(() => {
  usePreferences.getState().setUnitSystem('metric');
});

async function askQuestion(text: string) {
  await screen.findByText('Ask before you go');
  await userEvent.paste(screen.getByLabelText('Ask a question'), text);
  await userEvent.press(screen.getByRole('button', { name: 'Send' }));
}

test('shows the stored conversation with its follow-ups', async () => {
  const { question, answer } = createTurnPair('first');
  await renderApp({
    path: 'assistant',
    routes: { ...routes, 'GET /assistant/turns': createPage([answer, question]) },
  });

  expect(await screen.findByText('Start early.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'When should we turn back?' })).toBeOnTheScreen();
});

test('shows a stored answer in the preferred units', async () => {
  const { question, answer } = createTurnPair('first');
  const turns = [{ ...answer, text: 'Check the forecast.\n\n- Sleep below 2,500 m.' }, question];
  await renderApp({
    path: 'assistant',
    routes: { ...routes, 'GET /assistant/turns': createPage(turns) },
  });
  await screen.findByText('Sleep below 2,500 m.');

  await act(() => usePreferences.getState().setUnitSystem('imperial'));

  expect(screen.getByText('Sleep below 8,202 ft (2,500 m).')).toBeOnTheScreen();
});

test('keeps the partial answer after Stop', async () => {
  const stream = createAnswerStream();
  jest.mocked(fetch).mockImplementation(stream.fetch);
  await renderApp({ path: 'assistant', routes });
  await askQuestion('When do we leave?');
  stream.sendEvent('delta', { text: 'Check the forecast.\n' });
  await screen.findByText('Check the forecast.');

  await userEvent.press(screen.getByRole('button', { name: 'Stop' }));

  expect(await screen.findByText('You stopped this answer.')).toBeOnTheScreen();
  expect(screen.getByText('Check the forecast.')).toBeOnTheScreen();
});

test('retries a failed question with the same id', async () => {
  jest.mocked(fetch).mockReset().mockRejectedValue(new Error('connection refused'));
  await renderApp({ path: 'assistant', routes });
  await askQuestion('When do we leave?');

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  const [firstBody, secondBody] = jest.mocked(fetch).mock.calls.map(([, request]) => request?.body);
  expect(secondBody).toBe(firstBody);
});

test('hides the remaining count above 5', async () => {
  const stream = createAnswerStream();
  jest.mocked(fetch).mockImplementation(stream.fetch);
  await renderApp({ path: 'assistant', routes });
  await askQuestion('When do we leave?');

  stream.sendEvent('start', { kind: 'answer', quota: { ...QUOTA, remainingCount: 6 } });
  stream.sendEvent('delta', { text: 'Check the forecast.\n' });

  await screen.findByText('Check the forecast.');
  expect(screen.queryByText(/left today/)).toBeNull();
});

test('shows the remaining count from 5 down', async () => {
  const quota = { ...QUOTA, remainingCount: 5 };
  await renderApp({ path: 'assistant', routes: { ...routes, 'GET /assistant/quota': quota } });

  expect(await screen.findByText('5 questions left today')).toBeOnTheScreen();
});

test('opens the steps of a situation that an emergency reply offers', async () => {
  const { question, answer } = createTurnPair('first');
  const emergency = { ...answer, kind: 'emergency', situationIds: ['animal', 'bleeding'] };
  await renderApp({
    path: 'assistant',
    routes: { ...routes, 'GET /assistant/turns': createPage([emergency, question]) },
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Animal attack or snake bite' }));

  expect(await screen.findByText('Bitten, gored or trampled')).toBeOnTheScreen();
});

test('hides the guessed instructions of an emergency reply stored by version 1.0.0', async () => {
  const { question, answer } = createTurnPair('first');
  const emergency = { ...answer, kind: 'emergency', text: 'Advice\n\n- Switch all transceivers' };
  await renderApp({
    path: 'assistant',
    routes: { ...routes, 'GET /assistant/turns': createPage([emergency, question]) },
  });

  await screen.findByRole('button', { name: 'Call 112' });

  expect(screen.queryByText('Switch all transceivers')).toBeNull();
});
