import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Schemas } from '@/api/types';
import { showErrorToast } from '@/components/query';
import { showToast, useConfirm } from '@/components/ui';
import {
  getIsOnline,
  isWriteOf,
  usePendingWrites,
  useWriteQueue,
  withPendingData,
  type QueryView,
} from '@/sync';

import { blockedUsersQuery, fetchBlockExceptions } from './api';
import { formatBlockEffects } from './formatBlockEffects';
import { applyBlockChange, safetyWrites, setBlockWrite, type BlockChange } from './writes';

type User = Schemas['PublicUser'];

interface Blocking {
  blockedUsers: QueryView<User[]>;
  blockedUserIds: ReadonlySet<string>;
  /** Asks for confirmation first. */
  blockUser: (user: User) => Promise<void>;
  unblockUser: (user: User) => Promise<void>;
}

/** Returns the users whom the current user has blocked, with unsent changes applied. */
export function useBlocking(): Blocking {
  const query = useQuery(blockedUsersQuery);
  const writes = usePendingWrites(safetyWrites);
  const queue = useWriteQueue();
  const confirm = useConfirm();

  const users = useMemo(() => {
    let currentUsers = query.data;
    for (const write of writes) {
      if (isWriteOf(write, setBlockWrite)) {
        currentUsers = applyBlockChange(currentUsers ?? [], write.payload);
      }
    }
    return currentUsers;
  }, [query.data, writes]);
  const blockedUserIds = useMemo(() => new Set(users?.map(({ id }) => id)), [users]);

  async function saveChange(change: BlockChange): Promise<void> {
    try {
      await queue.submit(setBlockWrite, change);
      showToast({
        message: `${change.user.displayName} is ${change.isBlocked ? 'blocked' : 'unblocked'}`,
      });
    } catch (error) {
      showErrorToast(error);
    }
  }

  async function blockUser(user: User): Promise<void> {
    const exceptions = getIsOnline() ? await fetchBlockExceptions(user.id) : undefined;
    const isConfirmed = await confirm({
      title: `Block ${user.displayName}?`,
      message: formatBlockEffects(exceptions),
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (isConfirmed) await saveChange({ user, isBlocked: true });
  }

  return {
    blockedUsers: withPendingData(query, users),
    blockedUserIds,
    blockUser,
    unblockUser: (user) => saveChange({ user, isBlocked: false }),
  };
}
