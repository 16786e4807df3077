import { screen, userEvent } from '@testing-library/react-native';
import { fetch } from 'expo/fetch';

import { createPage } from '@/testing/fakeApi';
import { renderApp } from '@/testing/renderApp';

import { createAnswerStream, createTurnPair, QUOTA } from '@/testing/assistantFixtures';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

const routes = { 'GET /assistant/turns': createPage([]), 'GET /assistant/quota': QUOTA };

async function askQuestion(text: string) {
  await screen.findByText('Ask before you go');
  await screen.findByText('27 questions left today');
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
