export { useRealtimeConnection, useRealtimeEvent, useSocketStatus } from './hooks';
export { realtimeSocket } from './RealtimeSocket';
