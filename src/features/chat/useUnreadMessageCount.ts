import { useThreads } from './useThreads';

export function useUnreadMessageCount(): number {
  return (useThreads().data ?? []).reduce((total, thread) => total + thread.unreadCount, 0);
}
