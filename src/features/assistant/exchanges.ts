import type { Exchange, Turn } from './types';

/** Pairs `turns`, given newest first, into exchanges, oldest first, that end with `active`. */
export function listExchanges(turns: readonly Turn[], active: Exchange | undefined): Exchange[] {
  const exchanges = turns.flatMap((answer, index): Exchange[] => {
    const question = turns[index + 1];
    if (answer.role !== 'assistant' || !question || question.id === active?.question.id) return [];
    return [
      {
        question: { id: question.id, text: question.text },
        status: 'complete',
        answerText: answer.text,
        kind: answer.kind,
        followUps: answer.followUps,
      },
    ];
  });
  exchanges.reverse();
  return active ? [...exchanges, active] : exchanges;
}
