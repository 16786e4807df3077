import { useRef, useState } from 'react';

import { getErrorMessage } from '@/api/errors';
import { API_LIMITS } from '@/api/limits.gen';
import { showErrorToast } from '@/components/query';
import { showToast, useConfirm, useDiscardGuard, type ConfirmOptions } from '@/components/ui';
import { useCurrentUser } from '@/features/account';
import { storePhoto } from '@/features/media';
import { formatNumber } from '@/lib/numbers';
import { countCodePoints } from '@/lib/text';
import { useServices, type CompressedPhoto, type Photo } from '@/services';
import { useLocalValue, useWriteQueue } from '@/sync';

import { sendTyping } from './api';
import { enqueueMessage } from './outgoingMessages';
import { TYPING_INTERVAL_MS } from './useTypingUserIds';

const MAX_BODY_LENGTH = API_LIMITS.MessageCreate.body.maxLength;
const MAX_PHOTO_COUNT = 10;

const DISCARD_PHOTOS: ConfirmOptions = {
  title: 'Discard the attached photos?',
  message: 'They haven’t been sent. Any text that you typed is kept.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

interface Composer {
  text: string;
  photos: Photo[];
  error: string | undefined;
  canSend: boolean;
  /** True while photos are being compressed and queued. */
  isPreparing: boolean;
  changeText: (text: string) => void;
  pickPhotos: () => Promise<void>;
  removePhoto: (photo: Photo) => void;
  sendDraft: () => Promise<void>;
}

/** Holds a thread's draft, whose text survives a restart, and queues it as messages. */
export function useComposer(threadId: string): Composer {
  const services = useServices();
  const queue = useWriteQueue();
  const { id: userId } = useCurrentUser();
  const [text = '', storeText] = useLocalValue<string>(`chat.draft.${threadId}`);
  const [photos, setPhotos] = useState<Photo[]>([]);
  const [isPreparing, setIsPreparing] = useState(false);
  const [sendError, setSendError] = useState<string>();
  const lastTypingAt = useRef(0);
  const body = text.trim();
  const excessLength = countCodePoints(body) - MAX_BODY_LENGTH;
  const confirm = useConfirm();
  useDiscardGuard(photos.length > 0, () => confirm(DISCARD_PHOTOS));

  function setText(nextText: string): void {
    storeText(nextText === '' ? undefined : nextText).catch(showErrorToast);
  }

  function changeText(nextText: string): void {
    setText(nextText);
    if (nextText === '' || Date.now() - lastTypingAt.current < TYPING_INTERVAL_MS) return;
    lastTypingAt.current = Date.now();
    sendTyping(threadId);
  }

  async function pickPhotos(): Promise<void> {
    const limitMessage = `You can send up to ${String(MAX_PHOTO_COUNT)} photos at once.`;
    if (photos.length >= MAX_PHOTO_COUNT) {
      showToast({ message: limitMessage });
      return;
    }
    try {
      const selection = await services.photos.pickPhotos(MAX_PHOTO_COUNT - photos.length);
      setPhotos((current) => [...current, ...selection.photos]);
      if (selection.rejectedCount > 0) showToast({ message: limitMessage });
    } catch (error) {
      showErrorToast(error);
    }
  }

  function removePhoto(photo: Photo): void {
    setSendError(undefined);
    setPhotos((current) => current.filter((attached) => attached !== photo));
  }

  /** Stores every photo before it queues any, so that an unreadable one leaves the draft whole. */
  async function enqueuePhotos(): Promise<void> {
    const unqueuedFiles = new Map<Photo, CompressedPhoto>();
    try {
      for (const [index, photo] of photos.entries()) {
        unqueuedFiles.set(photo, await storePhoto(services, userId, photo, index));
      }
      for (const [photo, file] of unqueuedFiles) {
        await enqueueMessage(queue, { threadId, body: '', photo: file });
        unqueuedFiles.delete(photo);
        removePhoto(photo);
      }
    } finally {
      await Promise.allSettled(
        [...unqueuedFiles.values()].map(({ uri }) => services.files.deleteStoredFile(uri)),
      );
    }
  }

  async function sendDraft(): Promise<void> {
    setText('');
    setSendError(undefined);
    setIsPreparing(photos.length > 0);
    lastTypingAt.current = 0;
    try {
      await enqueuePhotos();
      if (body !== '') await enqueueMessage(queue, { threadId, body });
    } catch (error) {
      setText(text);
      setSendError(getErrorMessage(error));
    }
    setIsPreparing(false);
  }

  return {
    text,
    photos,
    error:
      excessLength > 0
        ? `A message can have ${formatNumber(MAX_BODY_LENGTH)} characters. Remove ${formatNumber(excessLength)}.`
        : sendError,
    canSend: (body !== '' || photos.length > 0) && excessLength <= 0 && !isPreparing,
    isPreparing,
    changeText,
    pickPhotos,
    removePhoto,
    sendDraft,
  };
}
