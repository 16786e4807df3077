import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { showErrorToast } from '@/components/query';
import { useCurrentUser } from '@/features/account';
import { useWriteQueue } from '@/sync';

import type { Message, Thread } from './types';
import { markThreadReadWrite } from './writes';

/** Marks the loaded messages as read while the newest is on screen and the app in the foreground. */
export function useMarkThreadRead(
  thread: Thread,
  messages: readonly Message[] | undefined,
  isAtNewest: boolean,
): void {
  const queue = useWriteQueue();
  const { id: userId } = useCurrentUser();
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const newestSequence = messages?.find(({ author }) => author.id !== userId)?.sequence ?? 0;

  const markRead = useEffectEvent((sequence: number) => {
    const readSequence = thread.members.find(({ user }) => user.id === userId)?.readSequence ?? 0;
    if (sequence <= readSequence) return;
    queue.enqueue(markThreadReadWrite, { threadId: thread.id, sequence }).catch(showErrorToast);
  });

  useEffect(() => {
    if (isScreenFocused && isAppActive && isAtNewest) markRead(newestSequence);
  }, [isScreenFocused, isAppActive, isAtNewest, newestSequence]);
}
