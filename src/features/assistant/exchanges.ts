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
        card: answer.card,
        situationIds: answer.situationIds,
        followUps: answer.followUps,
      },
    ];
  });
  exchanges.reverse();
  return active ? [...exchanges, active] : exchanges;
}

/** Sets the outing of the exchange's card to the one that the user chose for it, if any. */
export function applyOutingChoice(exchange: Exchange, outingId: string | undefined): Exchange {
  return exchange.card && outingId
    ? { ...exchange, card: { ...exchange.card, outingId } }
    : exchange;
}
