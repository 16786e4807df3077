import type { Schemas } from '@/api/types';

export type Turn = Schemas['AssistantTurn'];
export type Quota = Schemas['AssistantQuota'];
export type AssistantCard = Schemas['AssistantCard'];
export type Question = Schemas['AssistantQuestion'] & { id: string };

/** A question with as much of its answer as has arrived. */
export interface Exchange {
  question: Question;
  status: 'streaming' | 'complete' | 'stopped' | 'failed';
  answerText: string;
  kind?: Schemas['AssistantAnswerKind'];
  card?: AssistantCard;
  situationIds?: string[];
  followUps: string[];
  error?: unknown;
}
