export { useRealtimeConnection, useRealtimeEvent, useSocketStatus } from './hooks';
export { realtimeSocket } from './RealtimeSocket';
export { useLiveRefresh } from './useLiveRefresh';
