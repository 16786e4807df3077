export {
  getIsOnline,
  startConnectivityMonitor,
  subscribeToResume,
  useIsOnline,
} from './connectivity';
export {
  useLocalValue,
  usePendingWrites,
  useQueuedWrites,
  useRevalidator,
  useWriteCounts,
  useWriteQueue,
} from './hooks';
export { createQueryClient, keepOffline, updateCachedData } from './queryCache';
export { eraseUserStorage } from './storageKeys';
export { openUserStore, type UserStore } from './userStore';
export { UserStoreProvider } from './UserStoreProvider';
export {
  defineWrite,
  isWriteOf,
  type QueuedWrite,
  type WriteDefinition,
  type WriteFailure,
} from './writeDefinition';
export type { WriteQueue } from './WriteQueue';
export { getRowId, PendingView, upsertRows } from './PendingView';
export { pullList } from './pullList';
export { canRetry } from './retryPolicy';
export { omitFields, trackChangedFields } from './supersededWrites';
export { getResourceKey } from './resourceKeys';
export { withPendingData, type QueryView } from './queryView';
export { usePagedView, type PagedView } from './usePagedView';
export { useFetchListener } from './useFetchListener';
