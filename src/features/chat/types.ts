import type { Schemas } from '@/api/types';
import type { CompressedPhoto } from '@/services';

export type Thread = Schemas['Thread'];
export type Message = Schemas['Message'];

/** The payload of a queued message. `mediaUrl` is set once `photo` is uploaded. */
export type OutgoingMessage = Schemas['MessageCreate'] & {
  photo?: CompressedPhoto;
  /** The thread's previous unsent message. If that one is refused, this one waits with it. */
  afterMessageId?: string;
};
