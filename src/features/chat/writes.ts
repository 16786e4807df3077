import { ApiError } from '@/api/errors';
import { ignoreNotFound } from '@/api/ignoreNotFound';
import type { Schemas } from '@/api/types';
import { uploadFile } from '@/features/media';
import {
  defineWrite,
  isWriteOf,
  trackChangedFields,
  type QueuedWrite,
  type WriteDefinition,
} from '@/sync';

import { sendMessage, sendRead } from './api';
import { storeMembership, storeMessage, storeRead } from './cache';
import type { MembershipChange, Message, OutgoingMessage } from './types';
import { useUploadProgress } from './uploadProgress';

const MAX_DESCRIPTION_LENGTH = 40;

type MessageWrite = WriteDefinition<OutgoingMessage, Message>;

function describeMessage({ body, photo }: OutgoingMessage): string {
  if (photo) return 'Send a photo';
  const characters = Array.from(body);
  const ellipsis = characters.length > MAX_DESCRIPTION_LENGTH ? '…' : '';
  return `Send “${characters.slice(0, MAX_DESCRIPTION_LENGTH).join('')}${ellipsis}”`;
}

const sendOutgoingMessage: MessageWrite['send'] = async (client, payload, context) => {
  const { id, threadId, body, photo } = payload;
  const sendFrame = (mediaUrl?: string): Promise<Message> => {
    const delaySeconds = Math.floor((Date.now() - context.queuedAt) / 1000);
    return sendMessage({ id, threadId, body, mediaUrl, delaySeconds });
  };
  if (!photo) return sendFrame();
  if (payload.mediaUrl !== undefined) {
    try {
      return await sendFrame(payload.mediaUrl);
    } catch (error) {
      const hasUploadExpired = error instanceof ApiError && error.code === 'media_missing';
      if (!hasUploadExpired) throw error;
    }
  }
  const { url: mediaUrl } = await uploadFile(client, context.files, {
    file: photo,
    purpose: 'chat',
    signal: context.signal,
    onProgress: (fraction) => {
      useUploadProgress.setState({ messageId: id, fraction });
    },
  });
  await context.saveProgress({ ...payload, mediaUrl });
  return sendFrame(mediaUrl);
};

export const sendTextWrite: MessageWrite = {
  type: 'chat.sendText',
  lane: 'chat',
  describe: describeMessage,
  send: sendOutgoingMessage,
  acknowledge: (queryClient, _payload, message) => {
    storeMessage(queryClient, message, message.author.id);
  },
  creates: ({ id }) => [`message:${id}`],
};

/** A photo, or a text that follows an unsent photo of its thread. It waits for no post, and holds up no other thread's text. */
export const sendInMediaLaneWrite: MessageWrite = {
  ...sendTextWrite,
  type: 'chat.sendInMediaLane',
  lane: 'chatMedia',
  requires: ({ afterMessageId }) => (afterMessageId ? [`message:${afterMessageId}`] : []),
  dispose: ({ photo }, files) => photo && files.deleteStoredFile(photo.uri),
};

export const markThreadReadWrite = defineWrite({
  type: 'chat.markRead',
  lane: 'chat',
  describe: (_payload: Schemas['ThreadRead']) => 'Mark a chat as read',
  send: (_client, position) => sendRead(position).catch(ignoreNotFound),
  acknowledge: (queryClient, _payload, read) => {
    if (read) storeRead(queryClient, read, read.userId);
  },
});

export const updateMembershipWrite = defineWrite({
  type: 'chat.updateMembership',
  describe: ({ changes: { isMuted, hasLeft } }: MembershipChange) => {
    if (hasLeft !== undefined) return hasLeft ? 'Leave a chat' : 'Rejoin a chat';
    return isMuted ? 'Mute a chat' : 'Unmute a chat';
  },
  ...trackChangedFields<MembershipChange>(({ threadId }) => `thread/${threadId}`),
  send: (client, { threadId, changes }) =>
    client.patch('/threads/{id}', { path: { id: threadId }, body: changes }).catch(ignoreNotFound),
  acknowledge: storeMembership,
});

export const chatWrites: WriteDefinition[] = [
  sendTextWrite,
  sendInMediaLaneWrite,
  markThreadReadWrite,
  updateMembershipWrite,
];

export function isMessageWrite(write: QueuedWrite): write is QueuedWrite<OutgoingMessage> {
  return isWriteOf(write, sendTextWrite) || isWriteOf(write, sendInMediaLaneWrite);
}
