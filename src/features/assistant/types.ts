import type { Schemas } from '@/api/types';

export type Turn = Schemas['AssistantTurn'];
export type Quota = Schemas['AssistantQuota'];
export type AnswerKind = Schemas['AssistantAnswerKind'];
export type Question = Schemas['AssistantQuestion'] & { id: string };

/** A question with as much of its answer as has arrived. */
export interface Exchange {
  question: Question;
  status: 'streaming' | 'complete' | 'stopped' | 'failed';
  answerText: string;
  kind?: AnswerKind;
  followUps: string[];
  error?: unknown;
}
