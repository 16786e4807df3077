import { useQuery } from '@tanstack/react-query';

import { useNow } from '@/lib/clock';

import { quotaQuery } from './api';
import type { Quota } from './types';

/** Returns the loaded quota, refilled if its reset time has passed since. */
export function useQuota(): Quota | undefined {
  const { data: quota } = useQuery(quotaQuery);
  const now = useNow();
  return quota && new Date(quota.resetsAt) <= now
    ? { ...quota, remainingCount: quota.limit }
    : quota;
}
