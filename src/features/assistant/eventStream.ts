import type { Schemas } from '@/api/types';

export type AnswerEvent =
  | { name: 'start'; data: Schemas['AssistantStartEvent'] }
  | { name: 'delta'; data: Schemas['AssistantDeltaEvent'] }
  | { name: 'end'; data: Schemas['AssistantEndEvent'] };

const EVENT_PATTERN = /^event: (start|delta|end)\ndata: (.*)$/s;

/** Returns a function that takes the next bytes of a stream and returns the events they complete. */
export function createEventParser(): (bytes: Uint8Array) => AnswerEvent[] {
  const decoder = new TextDecoder();
  let incompleteBlock = '';
  return (bytes) => {
    const blocks = (incompleteBlock + decoder.decode(bytes, { stream: true })).split('\n\n');
    incompleteBlock = blocks.pop() ?? '';
    return blocks.flatMap((block) => {
      const [, name, json] = EVENT_PATTERN.exec(block) ?? [];
      return json === undefined ? [] : [{ name, data: JSON.parse(json) as unknown } as AnswerEvent];
    });
  };
}
