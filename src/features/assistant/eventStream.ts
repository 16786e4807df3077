import { createParser } from 'eventsource-parser';

import type { Schemas } from '@/api/types';

export type AnswerEvent =
  | { name: 'start'; data: Schemas['AssistantStartEvent'] }
  | { name: 'delta'; data: Schemas['AssistantDeltaEvent'] }
  | { name: 'end'; data: Schemas['AssistantEndEvent'] };

const EVENT_NAMES: readonly unknown[] = ['start', 'delta', 'end'];

/** Returns a function that takes the next bytes of a stream and returns the events they complete. */
export function createEventParser(): (bytes: Uint8Array) => AnswerEvent[] {
  const decoder = new TextDecoder();
  const events: AnswerEvent[] = [];
  const parser = createParser({
    onEvent: ({ event: name, data }) => {
      if (!EVENT_NAMES.includes(name)) return;
      events.push({ name, data: JSON.parse(data) as unknown } as AnswerEvent);
    },
  });
  return (bytes) => {
    parser.feed(decoder.decode(bytes, { stream: true }));
    return events.splice(0);
  };
}
