import type { fetch } from 'expo/fetch';

import type { Schemas } from '@/api/types';

export const QUOTA: Schemas['AssistantQuota'] = {
  limit: 30,
  remainingCount: 27,
  resetsAt: '2100-01-01T00:00:00Z',
};

export function createTurnPair(id: string): Schemas['AssistantEndEvent'] {
  const common = { userId: 'user', createdAt: '2027-07-01T08:00:00Z' };
  return {
    question: { ...common, id, role: 'user', text: 'When do we leave?', followUps: [] },
    answer: {
      ...common,
      id: `${id}-answer`,
      role: 'assistant',
      kind: 'answer',
      text: 'Check the forecast.\n\nStart early.',
      followUps: ['When should we turn back?'],
    },
  };
}

interface AnswerStream {
  fetch: typeof fetch;
  sendEvent: (name: string, data: object) => void;
  close: () => void;
}

/** Returns a stand-in for `expo/fetch` whose response body the test writes. */
export function createAnswerStream(): AnswerStream {
  let controller: ReadableStreamDefaultController<Uint8Array>;
  const body = new ReadableStream<Uint8Array>({
    start: (streamController): void => {
      controller = streamController;
    },
  });
  return {
    fetch: (_url, request): ReturnType<typeof fetch> => {
      request?.signal?.addEventListener('abort', () => {
        controller.error(new Error('request aborted'));
      });
      return Promise.resolve({ ok: true, body } as Awaited<ReturnType<typeof fetch>>);
    },
    sendEvent: (name, data): void => {
      controller.enqueue(
        new TextEncoder().encode(`event: ${name}\ndata: ${JSON.stringify(data)}\n\n`),
      );
    },
    close: (): void => {
      controller.close();
    },
  };
}
