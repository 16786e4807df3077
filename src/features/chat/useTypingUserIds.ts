import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { useRealtimeEvent, useSocketStatus } from '@/realtime';

import { joinThread } from './api';

/** A typing device sends a frame at this interval. */
export const TYPING_INTERVAL_MS = 3_000;
const TYPING_TIMEOUT_MS = 5_000;

/** Joins the thread while its screen is focused, and returns who is typing in it. */
export function useTypingUserIds(threadId: string): string[] {
  const [typists, setTypists] = useState<{ userId: string; expiresAt: number }[]>([]);
  const isSocketOpen = useSocketStatus() === 'open';

  useFocusEffect(
    useCallback(() => {
      if (isSocketOpen) joinThread(threadId);
    }, [isSocketOpen, threadId]),
  );

  useRealtimeEvent('typing', (event) => {
    if (event.threadId !== threadId) return;
    const typist = { userId: event.userId, expiresAt: Date.now() + TYPING_TIMEOUT_MS };
    setTypists((current) => [...current.filter(({ userId }) => userId !== event.userId), typist]);
  });
  useRealtimeEvent('message', (message) => {
    if (message.threadId !== threadId) return;
    setTypists((current) => current.filter(({ userId }) => userId !== message.author.id));
  });

  const [oldestTypist] = typists;
  useEffect(() => {
    if (!oldestTypist) return undefined;
    const timer = setTimeout(() => {
      setTypists((current) => current.filter((typist) => typist !== oldestTypist));
    }, oldestTypist.expiresAt - Date.now());
    return () => {
      clearTimeout(timer);
    };
  }, [oldestTypist]);

  return typists.map(({ userId }) => userId);
}
