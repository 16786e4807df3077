import { createId } from '@/lib/id';
import type { WriteQueue } from '@/sync';

import type { OutgoingMessage } from './types';
import { isMessageWrite, sendInMediaLaneWrite, sendTextWrite } from './writes';

/** Queues a message in the lane that keeps its thread in order. Rejects with StorageError. */
export async function enqueueMessage(
  queue: WriteQueue,
  content: Pick<OutgoingMessage, 'threadId' | 'body' | 'photo'>,
): Promise<void> {
  const message = { ...content, id: createId() };
  const previous = queue.state
    .getState()
    .writes.filter(isMessageWrite)
    .findLast((write) => !write.failure && write.payload.threadId === content.threadId);

  if (content.photo || previous?.type === sendInMediaLaneWrite.type) {
    await queue.enqueue(sendInMediaLaneWrite, { ...message, afterMessageId: previous?.payload.id });
  } else {
    await queue.enqueue(sendTextWrite, message);
  }
}

/** Drops one unsent message, and sends those that wait for it. Resolves false when it was delivered first. */
export async function cancelMessage(queue: WriteQueue, writeId: string): Promise<boolean> {
  const followers = queue.state
    .getState()
    .writes.filter(isMessageWrite)
    .filter((write) => write.failure?.blockedBy === writeId);
  for (const { id, payload } of followers) {
    await queue.revise(id, { ...payload, afterMessageId: undefined });
  }
  return queue.cancel(writeId);
}
