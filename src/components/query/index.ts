export { PendingBadge } from './PendingBadge';
export { QueryBoundary } from './QueryBoundary';
export { showErrorToast } from './showErrorToast';
export { SyncNotice } from './SyncNotice';
export { usePullToRefresh } from './usePullToRefresh';
export { SubmitErrorNotice } from './SubmitErrorNotice';
export { ConnectionRequiredNotice } from './ConnectionRequiredNotice';
