import type { Schemas } from '@/api/types';
import type { CompressedPhoto } from '@/services';

export type Thread = Schemas['Thread'];
export type Message = Schemas['Message'];

/** The payload of a queued message. `mediaUrl` is set once `photo` is uploaded. */
export type OutgoingMessage = Omit<Schemas['MessageCreate'], 'delaySeconds'> & {
  photo?: CompressedPhoto;
  /** The thread's previous unsent message. If that one is refused, this one waits with it. */
  afterMessageId?: string;
};

export interface MembershipChange {
  threadId: string;
  changes: Schemas['ThreadMembershipPatch'];
}
