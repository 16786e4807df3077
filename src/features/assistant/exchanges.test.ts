import { createTurnPair } from '@/testing/assistantFixtures';

import { listExchanges } from './exchanges';
import type { Exchange } from './types';

const turns = [createTurnPair('second'), createTurnPair('first')].flatMap(
  ({ question, answer }) => [answer, question],
);

test('orders exchanges oldest first', () => {
  expect(listExchanges(turns, undefined).map(({ question }) => question.id)).toEqual([
    'first',
    'second',
  ]);
});

test('shows the active exchange in place of its stored copy', () => {
  const active: Exchange = {
    question: { id: 'second', text: 'When?' },
    status: 'stopped',
    answerText: '',
    followUps: [],
  };

  expect(listExchanges(turns, active).map(({ status }) => status)).toEqual(['complete', 'stopped']);
});
