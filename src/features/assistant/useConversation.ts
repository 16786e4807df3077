import { useInfiniteQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import type { Schemas } from '@/api/types';
import { updateCachedData, withPendingData, type QueryView } from '@/sync';

import { deleteTurns, quotaQuery, streamAnswer, turnsQuery } from './api';
import type { AnswerEvent } from './eventStream';
import { applyOutingChoice, listExchanges } from './exchanges';
import type { Exchange, Question } from './types';

interface Conversation {
  exchanges: QueryView<Exchange[]>;
  isStreaming: boolean;
  /** Asking again with the same id replays a stored answer and costs no question. */
  askQuestion: (question: Question) => Promise<void>;
  /** Answers a card's "Which outing?" on this phone, which costs no question. */
  chooseOuting: (questionId: string, outingId: string) => void;
  /** The outing that the user chose on the latest answer. */
  chosenOutingId: string | undefined;
  stopAnswer: () => void;
  loadOlderExchanges: () => void;
  clearConversation: () => Promise<void>;
}

export function useConversation(): Conversation {
  const queryClient = useQueryClient();
  const history = useInfiniteQuery(turnsQuery);
  const [active, setActive] = useState<Exchange>();
  const [chosenOutingIds, setChosenOutingIds] = useState<Partial<Record<string, string>>>({});
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => (): void => controllerRef.current?.abort(), []);

  function handleEvent({ name, data }: AnswerEvent): void {
    if (name === 'start') {
      const { quota, ...answerFields } = data;
      queryClient.setQueryData(quotaQuery.queryKey, quota);
      setActive((exchange) => exchange && { ...exchange, ...answerFields });
    } else if (name === 'delta') {
      setActive(
        (exchange) => exchange && { ...exchange, answerText: exchange.answerText + data.text },
      );
    } else {
      cacheTurns(queryClient, data);
      const { followUps } = data.answer;
      setActive((exchange) => exchange && { ...exchange, status: 'complete', followUps });
    }
  }

  async function askQuestion(question: Question): Promise<void> {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    setActive({ question, status: 'streaming', answerText: '', followUps: [] });
    try {
      await streamAnswer(question, controller, handleEvent);
    } catch (error) {
      setActive((exchange) =>
        exchange?.status === 'streaming' ? { ...exchange, status: 'failed', error } : exchange,
      );
      // The server may have counted and stored the question.
      void queryClient.invalidateQueries({ queryKey: ['assistant'] });
    } finally {
      controllerRef.current = null;
    }
  }

  function chooseOuting(questionId: string, outingId: string): void {
    setChosenOutingIds((ids) => ({ ...ids, [questionId]: outingId }));
  }

  function stopAnswer(): void {
    setActive((exchange) => exchange && { ...exchange, status: 'stopped' });
    controllerRef.current?.abort();
  }

  function loadOlderExchanges(): void {
    if (history.hasNextPage && !history.isFetching) void history.fetchNextPage();
  }

  async function clearConversation(): Promise<void> {
    await deleteTurns();
    setActive(undefined);
    updateCachedData(queryClient, turnsQuery, () => ({
      pages: [{ items: [], nextCursor: null }],
      pageParams: [undefined],
    }));
  }

  const turns = history.data?.pages.flatMap((page) => page.items);
  const exchanges =
    turns || active
      ? listExchanges(turns ?? [], active).map((exchange) =>
          applyOutingChoice(exchange, chosenOutingIds[exchange.question.id]),
        )
      : undefined;
  return {
    exchanges: withPendingData(history, exchanges),
    isStreaming: active?.status === 'streaming',
    askQuestion,
    chooseOuting,
    chosenOutingId: chosenOutingIds[exchanges?.at(-1)?.question.id ?? ''],
    stopAnswer,
    loadOlderExchanges,
    clearConversation,
  };
}

function cacheTurns(
  queryClient: QueryClient,
  { question, answer }: Schemas['AssistantEndEvent'],
): void {
  updateCachedData(queryClient, turnsQuery, (data) => {
    const [newestPage, ...olderPages] = data?.pages ?? [];
    if (!data || !newestPage || newestPage.items.some(({ id }) => id === answer.id)) return data;
    const items = [answer, question, ...newestPage.items];
    return { ...data, pages: [{ ...newestPage, items }, ...olderPages] };
  });
}
